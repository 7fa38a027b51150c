import { t } from 'i18next';

import {
  sideOf,
  type Difference,
  type FixtureSide,
  type PositionSide,
  type ProductDifference,
  type SegmentSide,
  type Side,
} from '@/domain/compare';
import { addressText } from '@/hooks/analysis/address-text';

/** A finding says what is so in the second plan, and an instruction what to do to get there. */
export type Voice = 'finding' | 'instruction';

export interface DifferenceWords {
  /** The product's name, or the sort of fixture. */
  subject: string;
  change: string;
  place: string;
}

const COUNTS = ['facingsWide', 'facingsHigh', 'facingsDeep'] as const;
const MEASURES = ['yCm', 'xCm', 'widthCm', 'heightCm', 'depthCm', 'pegPitchCm'] as const;

type Build = SegmentSide & Partial<FixtureSide>;

type Stance = Omit<PositionSide, keyof Side>;

function countsText(side: Stance, counts: readonly (typeof COUNTS)[number][]): string {
  return counts.map((field) => t(`differences.facings.${field}`, { count: side[field] })).join(', ');
}

/** "3 wide, 2 deep": what is not the usual single, upright pack is said too. */
export function stanceText(stance: Stance): string {
  const counts = COUNTS.filter((field) => field === 'facingsWide' || stance[field] > 1);
  const face = stance.orientation === 'front' ? [] : [t(`differences.faces.${stance.orientation}`)];
  return [countsText(stance, counts), ...face].join(', ');
}

function productChange({ kind, from, to }: ProductDifference, voice: Voice): string {
  if (kind === 'removed') return t(`differences.${voice}.removed`);
  if (kind === 'added') return t(`differences.${voice}.added`, { facings: stanceText(to) });
  const changed = COUNTS.filter((field) => from[field] !== to[field]);
  const textOf = {
    moved: (side: PositionSide): string => addressText(side.address),
    facings: (side: PositionSide): string => countsText(side, changed),
    turned: (side: PositionSide): string => t(`differences.faces.${side.orientation}`),
  }[kind];
  return t(`differences.${voice}.${kind}`, { was: textOf(from), now: textOf(to) });
}

function buildChange(from: Build | null, to: Build | null, voice: Voice): string {
  if (!to) return t(`differences.${voice}.dismantled`);
  const parts = MEASURES.flatMap((field): string | string[] => {
    const [was, cm] = [from?.[field], to[field]];
    if (cm == null || cm === was || (!from && field === 'xCm' && cm === 0)) return [];
    const now = t(`differences.measures.${field}`, { cm });
    return was == null ? now : t('differences.was', { now, cm: was });
  });
  if ((from?.text ?? '') !== (to.text ?? '')) {
    parts.push(to.text ? t('differences.text', { text: to.text }) : t('differences.noText'));
  }
  return t(`differences.${voice}.${from ? 'rebuilt' : 'built'}`, { now: parts.join(', ') });
}

export function differenceWords(difference: Difference, voice: Voice): DifferenceWords {
  const place = addressText(sideOf(difference).address);
  if ('product' in difference) {
    return { subject: difference.product.name, change: productChange(difference, voice), place };
  }
  const subject =
    difference.kind === 'fixture'
      ? t(`editor.fixtureTypes.${(difference.to ?? difference.from).type}`)
      : t('differences.segment');
  return { subject, change: buildChange(difference.from, difference.to, voice), place };
}
