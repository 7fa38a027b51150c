import type { Difference, DifferenceKind } from './difference';

export const PHASES = ['fixtures', 'remove', 'move', 'add', 'facings'] as const;

export type Phase = (typeof PHASES)[number];

export const PHASE_OF: Record<DifferenceKind, Phase> = {
  segment: 'fixtures',
  fixture: 'fixtures',
  removed: 'remove',
  moved: 'move',
  added: 'add',
  turned: 'facings',
  facings: 'facings',
};

/** The differences in working order: phase after phase, and each shelf by shelf as they were given. */
export function resetSteps(differences: readonly Difference[]): Difference[] {
  return PHASES.flatMap((phase) => differences.filter(({ kind }) => PHASE_OF[kind] === phase));
}
