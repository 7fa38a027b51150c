import type { z } from 'zod';

import {
  attachmentFields,
  fixtureFields,
  highlightRuleFields,
  planogramFields,
  positionFields,
  productFields,
  segmentFields,
  storeFields,
  userFields,
} from './fields';

/** The fields that users set, by table. Parents come before their children. */
export const TABLE_FIELDS = {
  users: userFields,
  stores: storeFields,
  products: productFields,
  planograms: planogramFields,
  segments: segmentFields,
  fixtures: fixtureFields,
  positions: positionFields,
  highlightRules: highlightRuleFields,
  attachments: attachmentFields,
} as const;

export type TableName = keyof typeof TABLE_FIELDS;

export const TABLE_NAMES = Object.keys(TABLE_FIELDS) as TableName[];

export type Fields<T extends TableName> = z.output<(typeof TABLE_FIELDS)[T]>;

export interface RowMeta {
  id: string;
  /** The server's stamp, or null on a row that the server has not accepted yet. */
  updatedAt: string | null;
  updatedBy: string | null;
  deleted: boolean;
}

/** What the server sets besides the meta fields. A row that it has not accepted yet lacks these. */
interface ServerFields extends Record<TableName, object> {
  users: { workspaceId: string };
  stores: { workspaceId?: string };
  products: { workspaceId?: string };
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

/** The live rows of one planogram, with the products that it places. */
export interface PlanogramRows {
  planogram: Planogram;
  segments: Segment[];
  fixtures: Fixture[];
  positions: Position[];
  products: Product[];
}

/** Keeps a planogram's largest action, such as a mirror, within one push. */
export const MAX_ROWS_PER_PLANOGRAM = 10_000;

export const FIELD_NAMES = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, Object.keys(TABLE_FIELDS[table].shape)]),
) as Record<TableName, string[]>;

export function fieldValue(row: object, field: string): unknown {
  return (row as Record<string, unknown>)[field];
}

export function newRow<T extends TableName>(id: string, fields: Fields<T>): RowMeta & Fields<T> {
  return { ...fields, id, updatedAt: null, updatedBy: null, deleted: false };
}

/** The user's fields of `after` that differ from `before`; all of them when there is no `before`. */
export function changedFields(table: TableName, before: Row | null, after: Row): Record<string, unknown> {
  const changed: Record<string, unknown> = {};
  for (const field of FIELD_NAMES[table]) {
    const value = fieldValue(after, field);
    if (before === null || fieldValue(before, field) !== value) changed[field] = value;
  }
  return changed;
}

/** Whether two rows say the same, whoever stamped them and when. */
export function sameFields(table: TableName, one: Row, other: Row): boolean {
  return FIELD_NAMES[table].every((field) => fieldValue(one, field) === fieldValue(other, field));
}

/** A pending edit or delete leaves the stamp as it was, so that alone does not tell. */
export function sameVersion(table: TableName, one: Row, other: Row): boolean {
  return one.updatedAt === other.updatedAt && one.deleted === other.deleted && sameFields(table, one, other);
}
