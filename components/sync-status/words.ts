import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { t } from 'i18next';

import type { Fields, FixtureType, HighlightRule, Orientation, PlanogramStatus, TableName } from '@/domain/rows';
import type { ActionSummary, Item, ShownValue } from '@/hooks/sync/use-pending-actions';

type FieldName = { [T in TableName]: keyof Fields<T> }[TableName];

const MOST_NAMES_LISTED = 10;

export function timeText(stamp: string): string {
  return format(stamp, isThisYear(stamp) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm');
}

export function itemText({ table, name, fixtureType }: Item): string {
  const kind = fixtureType ? t(`editor.fixtureTypes.${fixtureType}`) : t(`syncStatus.kinds.${table}`);
  if (name === null) return kind;
  if (table === 'segments') return t('editor.segment', { number: name });
  return ['positions', 'visits', 'findings'].includes(table) ? name : t('syncStatus.namedItem', { kind, name });
}

/** Tells one shelf from another. */
export function placedItemText(item: Item): string {
  return item.fixtureYCm === null
    ? itemText(item)
    : t('syncStatus.fixtureAt', { item: itemText(item), y: item.fixtureYCm });
}

export function listText(names: string[]): string {
  const items = names.slice(0, MOST_NAMES_LISTED).join(', ');
  const count = names.length - MOST_NAMES_LISTED;
  return count > 0 ? t('syncStatus.andMore', { items, count }) : items;
}

export function actionText({ verb, item }: ActionSummary): string {
  return t(`syncStatus.verbs.${verb}`, { item: itemText(item) });
}

/** The store and planogram around the item. Empty for a store or a product. */
export function placeText({ item, store, planogram }: ActionSummary): string {
  return [store, planogram].flatMap((place) => (place && place.id !== item.id ? place.name : [])).join(' › ');
}

export function fieldLabel(field: string): string {
  return t(`syncStatus.fields.${field as FieldName}`);
}

export function valueText(field: string, value: ShownValue): string {
  if (value === null || value === '') return t('syncStatus.none');
  if (typeof value === 'object') return placedItemText(value);
  if (field.endsWith('Cm')) return t('syncStatus.length', { cm: Number(value) });
  switch (field) {
    case 'index':
      return String(Number(value) + 1);
    case 'type':
      return t(`editor.fixtureTypes.${value as FixtureType}`);
    case 'orientation':
      return t(`editor.orientations.${value as Orientation}`);
    case 'status':
      return t(`planograms.statuses.${value as PlanogramStatus}`);
    case 'field':
      return fieldLabel(String(value));
    case 'op':
      return t(`highlights.operators.${value as HighlightRule['op']}`);
    case 'withdrawn':
      return t(value ? 'syncStatus.yes' : 'syncStatus.no');
    case 'startedAt':
    case 'finishedAt':
      return timeText(String(value));
    case 'layout':
    case 'steps':
    case 'differences':
      return t('syncStatus.recorded');
    case 'imageUrl':
      return t('syncStatus.picture');
    default:
      return String(value);
  }
}
