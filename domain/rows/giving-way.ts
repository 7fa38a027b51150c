import { descriptorOf } from '@/domain/rows/tables';

import type { TableName } from './descriptor';
import { fieldValue, type FieldValues, type Row } from './row';

/** The stamp of the row's last deliberate edit, by which an edit of it is judged stale. */
export function editStampOf(row: Row): string | null {
  return row.editStamp ?? row.updatedAt;
}

/** The row as people set it, whatever room it has made since. */
export function asSet<Held extends Row>(row: Held): Held {
  return row.gaveWay ? { ...row, ...row.gaveWay } : row;
}

/**
 * The row once it has made room: each field moves only if it still is as the change saw it, in the same parent.
 * Returns `row` itself if none does.
 */
export function afterGivingWay(table: TableName, row: Row, payload: FieldValues, seen: FieldValues): Row {
  const { parent, givesWay } = descriptorOf(table);
  const isAsSeen = (field: string): boolean => fieldValue(row, field) === seen[field];
  if (row.deleted || (parent && !isAsSeen(parent.field))) return row;
  const moving = givesWay.filter((field) => field in payload && isAsSeen(field));
  if (moving.length === 0) return row;
  const valuesIn = (source: object): FieldValues =>
    Object.fromEntries(moving.map((field) => [field, fieldValue(source, field)]));
  return { ...row, ...valuesIn(payload), gaveWay: { ...valuesIn(row), ...row.gaveWay } };
}

/** What is left of `gaveWay` once a user has set `payload` on purpose. */
export function stillGivingWay({ gaveWay }: Row, payload: FieldValues): Pick<Row, 'gaveWay'> {
  if (!gaveWay) return {};
  const left = Object.entries(gaveWay).filter(([field]) => !(field in payload));
  return { gaveWay: left.length > 0 ? Object.fromEntries(left) : null };
}
