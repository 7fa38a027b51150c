import { readingsOf, tidy } from '@/domain/sheets';
import { unitNamed } from '@/domain/units';

import { sampleOf, type ColumnPlan } from './columns';
import { LENGTH_FIELDS, type Field, type SheetKind } from './fields';

/** What a file leaves open, so that a screen asks for no more than that. */
export type OpenQuestions = Record<
  'unit' | 'depth' | 'store' | 'storeIsNamed' | 'segmentWidth' | 'shelfOrder',
  boolean
>;

export function openQuestionsOf(kind: SheetKind, { columns, unitWords, rows }: ColumnPlan): OpenQuestions {
  const sample = sampleOf(rows);
  const has = (field: Field): boolean => columns[field] !== undefined;
  const isBare = (field: Field): boolean =>
    !unitNamed(unitWords[field] ?? '') &&
    sample.some(({ cells }) => {
      const readings = readingsOf(tidy(cells[columns[field] ?? -1] ?? ''));
      return readings && !readings.unit && !unitNamed(tidy(cells[columns.unit ?? -1] ?? ''));
    });
  const isLacking = (field: Field, beside: Field): boolean =>
    rows.some(({ cells }) => !cells[columns[field] ?? -1] && cells[columns[beside] ?? -1]);
  const isList = kind === 'planograms';
  return {
    unit: LENGTH_FIELDS.filter(has).some(isBare),
    depth: isLacking('depth', 'width'),
    store: isList,
    storeIsNamed: has('store'),
    segmentWidth: isList && isLacking('segmentWidth', 'upc') && isLacking('shelfWidth', 'upc'),
    shelfOrder: isList && has('shelf') && !has('fixtureY'),
  };
}
