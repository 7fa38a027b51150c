import { t } from 'i18next';

import { fieldLabel, valueText } from '@/components/sync-status/words';
import { valuesOf, type RecordedChange } from '@/domain/history/entries';
import { findItem, itemWithId, type Plan } from '@/domain/layout';
import { changedFields, ownerOf, type Fixture } from '@/domain/rows';
import { fixtureName, placeText } from '@/hooks/analysis/places';
import type { ProductsById } from '@/hooks/history/use-history';
import type { ShownValue } from '@/hooks/sync/use-pending-actions';

/** What ids are named by. */
export interface Names {
  plan: Plan;
  products: ProductsById;
}

function placeOf(plan: Plan, id: unknown): string | null {
  const item = itemWithId(plan, String(id));
  const place = item && findItem(plan, item);
  return place ? placeText(plan, place) : null;
}

/** Where the row is today, or if it is gone, what it lay in. */
export function whereText(plan: Plan, change: RecordedChange): string | undefined {
  return placeOf(plan, change.rowId) ?? placeOf(plan, ownerOf(change.table, valuesOf(change))?.rowId) ?? undefined;
}

export function subjectText({ products }: Names, change: RecordedChange): string {
  const values = valuesOf(change);
  if (change.table === 'fixtures') return fixtureName(values as unknown as Fixture);
  const name = products.get(values.productId)?.name ?? values.name ?? values.fileName;
  return typeof name === 'string' ? name : t(`syncStatus.kinds.${change.table}`);
}

function shownValue({ plan, products }: Names, field: string, value: unknown): string {
  if (field === 'productId') return products.get(value)?.name ?? t('syncStatus.kinds.products');
  if (field === 'fixtureId' || field === 'segmentId') return placeOf(plan, value) ?? t('history.deletedPlace');
  return valueText(field, value as ShownValue);
}

/** "Added", "Deleted", or "Facings wide: 5 → 3" for each field. */
export function changeLines(names: Names, { table, before, after }: RecordedChange): string[] {
  if (!before || !after) return [t(after ? 'history.added' : 'history.removed')];
  return Object.keys(changedFields(table, before, after)).map((field) =>
    t('history.fromTo', {
      field: fieldLabel(field),
      from: shownValue(names, field, before[field]),
      to: shownValue(names, field, after[field]),
    }),
  );
}
