import type { Difference } from '@/domain/compare';
import { added, changeSet, updated, type ChangeSet } from '@/domain/editing';
import { newRow, type Fields, type Visit } from '@/domain/rows';

import { readDifferences, writeDifferences } from './differences-text';

type Opening = Pick<Fields<'visits'>, 'storeId' | 'planogramId' | 'assignmentId' | 'kind'> & Partial<Fields<'visits'>>;

export function newVisit(id: string, now: Date, opening: Opening): Visit {
  const blank = { startedAt: now.toISOString(), finishedAt: null, note: '', steps: null, differences: null };
  return newRow<'visits'>(id, { ...blank, ...opening });
}

export function starting(visit: Visit): ChangeSet {
  return changeSet({ verb: 'start', table: 'visits', rowId: visit.id }, [added('visits', visit)]);
}

/** `differences` is null if there is no published plan, or no planogram any more. */
export function finishing(visit: Visit, now: Date, note: string, differences: Difference[] | null): ChangeSet {
  const report = {
    finishedAt: now.toISOString(),
    note,
    differences: differences && writeDifferences(differences),
  };
  return changeSet({ verb: 'finish', table: 'visits', rowId: visit.id }, [updated('visits', visit, report)]);
}

/** From the published plan to the shelf at the finish. Null if there was nothing to compare, or the text is damaged. */
export function differencesOf({ differences }: Pick<Visit, 'differences'>): Difference[] | null {
  return differences === null ? null : readDifferences(differences);
}

export function stepsOf({ steps }: Pick<Visit, 'steps'>): Difference[] {
  return readDifferences(steps ?? '[]') ?? [];
}
