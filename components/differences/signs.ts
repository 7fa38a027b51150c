import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { DifferenceKind } from '@/domain/compare';

/** The same in a drawing and in a list, so that the list is the drawing's key. None is red, which means overflow. */
export const DIFFERENCE_SIGNS: Record<DifferenceKind, { icon: IconName; tone: Tone }> = {
  added: { icon: 'plus', tone: 'good' },
  removed: { icon: 'x', tone: 'caution' },
  moved: { icon: 'move', tone: 'brand' },
  facings: { icon: 'hash', tone: 'brand' },
  turned: { icon: 'rotate-cw', tone: 'brand' },
  fixture: { icon: 'tool', tone: 'neutral' },
  segment: { icon: 'tool', tone: 'neutral' },
};
