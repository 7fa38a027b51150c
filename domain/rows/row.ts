import type { z } from 'zod';

import { descriptorOf, type TABLES } from '@/domain/rows/tables';

import { TABLE_NAMES, type TableName } from './descriptor';

export type Fields<T extends TableName> = z.output<(typeof TABLES)[T]['fields']>;

export type FieldValues = Record<string, unknown>;

export interface RowMeta {
  id: string;
  /** The server's stamp, or null on a row that the server has not accepted yet. */
  updatedAt: string | null;
  /** Who made the last deliberate edit, and when by the server's clock. */
  updatedBy: string | null;
  editedAt: string | null;
  deleted: boolean;
  /** The stamp of the last deliberate edit, if the row has only made room for others since. */
  editStamp?: string | null;
  /** What was last set on purpose, for each field that has since made room. */
  gaveWay?: FieldValues | null;
  /** The stamp of the version, lost in a restore, that a device has brought back. */
  broughtBack?: string | null;
}

interface SharedFields {
  workspaceId?: string;
  /** The server's proof of having held this content. */
  seal?: string;
}

/** What the server sets besides the meta fields. A row that it has not accepted yet lacks these. */
interface ServerFields extends Record<TableName, object> {
  users: { workspaceId: string };
  stores: SharedFields;
  /** A deleted twin names the product that took its place. */
  products: SharedFields & { mergedInto?: string | null };
  planograms: { version?: number };
  highlightRules: { workspaceId?: string };
  attachments: { createdBy: string; createdAt: string };
}

export type RowsByTable = { [T in TableName]: RowMeta & Fields<T> & ServerFields[T] };

export type Row<T extends TableName = TableName> = RowsByTable[T];

/** A row as the server holds it. */
export type StampedRow<T extends TableName = TableName> = Row<T> & { updatedAt: string };

export type User = Row<'users'>;
export type Store = Row<'stores'>;
export type Product = Row<'products'>;
export type Planogram = Row<'planograms'>;
export type Segment = Row<'segments'>;
export type Fixture = Row<'fixtures'>;
export type Position = Row<'positions'>;
export type HighlightRule = Row<'highlightRules'>;
export type Attachment = Row<'attachments'>;
export type PublishedPlan = Row<'publishedPlans'>;
export type Assignment = Row<'assignments'>;
export type Visit = Row<'visits'>;
export type Finding = Row<'findings'>;
export type Verdict = Row<'verdicts'>;

/** The live rows of one planogram, with the products that it places. */
export interface PlanogramRows {
  planogram: Planogram;
  segments: Segment[];
  fixtures: Fixture[];
  positions: Position[];
  products: Product[];
}

export function byTable<Value>(valueOf: (table: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, valueOf(table)])) as Record<TableName, Value>;
}

export const FIELD_NAMES = byTable((table) => Object.keys(descriptorOf(table).fields.shape));

type KeysOfAny<Shape> = Shape extends unknown ? keyof Shape : never;

const SET_BY_SERVER: Record<keyof RowMeta | KeysOfAny<ServerFields[TableName]>, true> = {
  id: true,
  updatedAt: true,
  updatedBy: true,
  editedAt: true,
  deleted: true,
  editStamp: true,
  gaveWay: true,
  broughtBack: true,
  workspaceId: true,
  seal: true,
  mergedInto: true,
  version: true,
  createdBy: true,
  createdAt: true,
};

export function fieldValue(row: object, field: string): unknown {
  return (row as FieldValues)[field];
}

export function newRow<T extends TableName>(id: string, fields: Fields<T>): RowMeta & Fields<T> {
  // A spread with fields after it gives each row a hidden class of its own in V8, at three times the memory.
  return Object.assign({}, fields, { id, updatedAt: null, updatedBy: null, editedAt: null, deleted: false });
}

/** All that users have set on a row, with any field that only a newer version knows. */
export function contentOf(row: object): FieldValues {
  const content: FieldValues = {};
  for (const field in row) if (!(field in SET_BY_SERVER)) content[field] = fieldValue(row, field);
  return content;
}

/** The user's fields of `after` that differ from `before`. */
export function changedFields(table: TableName, before: object, after: object): FieldValues {
  const changed: FieldValues = {};
  for (const field of FIELD_NAMES[table]) {
    const value = fieldValue(after, field);
    if (fieldValue(before, field) !== value) changed[field] = value;
  }
  return changed;
}

/** Whether two rows say the same, whoever stamped them and when. */
export function sameFields(table: TableName, one: object, other: object): boolean {
  return FIELD_NAMES[table].every((field) => fieldValue(one, field) === fieldValue(other, field));
}

/** A pending edit or delete leaves the stamp as it was, so that alone does not tell. */
export function sameVersion(table: TableName, one: Row, other: Row): boolean {
  return one.updatedAt === other.updatedAt && one.deleted === other.deleted && sameFields(table, one, other);
}

/** Equal for rows that share their table's unique code. Null in a table that has none. */
export function codeKeyOf(table: TableName, row: object): string | null {
  const { code } = descriptorOf(table);
  return code && `${table}/${code.of(row as FieldValues)}`;
}

/** The product that took the place of a deleted twin. */
export function mergedIntoOf(row: Row | null): string | null {
  return (row?.deleted && 'mergedInto' in row && row.mergedInto) || null;
}

export function isLive<Held extends Row>(row: Held | null | undefined): row is Held & { deleted: false } {
  return row?.deleted === false;
}
