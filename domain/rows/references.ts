import { descriptorOf } from '@/domain/rows/tables';

import type { Reference, TableName } from './descriptor';
import { byTable, fieldValue, type FieldValues, type Row } from './row';
import type { RowRef } from './row-ref';

const REFERENCES = byTable((table) => {
  const { parent, uses } = descriptorOf(table);
  return parent ? [parent, ...uses] : uses;
});

/** The rows that must be live for a row of `table` to be written, its parent first. */
export function referencesOf(table: TableName): readonly Reference[] {
  return REFERENCES[table];
}

/** The rows that `fields`, a row or a part of one, needs to be live. */
export function referencesIn(table: TableName, fields: object | null | undefined): RowRef[] {
  return referencesOf(table).flatMap((reference) => {
    const rowId = fields && fieldValue(fields, reference.field);
    return typeof rowId === 'string' ? [{ table: reference.table, rowId }] : [];
  });
}

/** One step up from a row: its parent, or what it is about. */
export function ownerOf(table: TableName, row: object): RowRef | null {
  const { parent, subject } = descriptorOf(table);
  if (parent) return { table: parent.table, rowId: fieldValue(row, parent.field) as string };
  return subject && { table: subject.tableOf(row as FieldValues), rowId: fieldValue(row, subject.field) as string };
}

/** The references that lead from `table` up to `ancestor`, or null if its rows lie in none. */
export function pathUp(table: TableName, ancestor: TableName): Reference[] | null {
  if (table === ancestor) return [];
  const { parent } = descriptorOf(table);
  const rest = parent && pathUp(parent.table, ancestor);
  return parent && rest && [parent, ...rest];
}

export type LookUp = (ref: RowRef) => Row | null | undefined;

/** `ref` and all that it lies in, innermost first. It ends after the first row that `lookUp` does not have. */
export function ancestryOf(ref: RowRef, lookUp: LookUp): RowRef[] {
  const row = lookUp(ref);
  const owner = row && ownerOf(ref.table, row);
  return owner ? [ref, ...ancestryOf(owner, lookUp)] : [ref];
}

/** The id of the row of `table` that `ref` is, or lies in. */
export function enclosingId(table: TableName, ref: RowRef, lookUp: LookUp): string | null {
  return ancestryOf(ref, lookUp).find((above) => above.table === table)?.rowId ?? null;
}

/** Has `read` fetch `refs`, then what they lie in, a level at a time. */
export async function readAncestry(refs: RowRef[], read: (level: RowRef[]) => Promise<LookUp>): Promise<void> {
  if (refs.length === 0) return;
  const lookUp = await read(refs);
  const owners = refs.flatMap((ref) => {
    const row = lookUp(ref);
    return (row && ownerOf(ref.table, row)) ?? [];
  });
  await readAncestry(owners, read);
}
