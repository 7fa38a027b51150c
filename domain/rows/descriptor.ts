import type { z } from 'zod';

/** Parents come before their children. */
export const TABLE_NAMES = [
  'users',
  'settings',
  'stores',
  'products',
  'planograms',
  'segments',
  'fixtures',
  'positions',
  'highlightRules',
  'attachments',
  'publishedPlans',
  'publishedLayouts',
  'assignments',
  'visits',
  'findings',
  'verdicts',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

export const ROLES = ['manager', 'field'] as const;

export type Role = (typeof ROLES)[number];

/** Rises with each release that adds a table or a field. */
export const ROW_FORMAT = 2;

export interface Reference {
  field: string;
  table: TableName;
}

/** All that the forms, the device and the server need to know of a table. */
export interface Descriptor<Schema extends z.ZodObject = z.ZodObject, Fields = z.output<Schema>> {
  noun: string;
  /** What users set. Rows are compared field by field, so one that is edited holds no list or object. */
  fields: Schema;
  /** The `ROW_FORMAT` that brought the table. */
  since: number;
  /** The formats that brought later fields, each of which has a default. */
  laterFields: { [Field in keyof Fields]?: number };
  /** What it lies in. That must be live for it to be written, and cannot be deleted before it. */
  parent: Reference | null;
  /** Other rows that bind it as its parent does. */
  uses: readonly Reference[];
  /** What it is about, if it has no parent. It outlives that row and never blocks its delete. */
  subject: { field: string; tables: readonly TableName[]; tableOf(row: Fields): TableName } | null;
  /** The roles that may push it. */
  writers?: readonly Role[];
  /** `store`: only devices that keep the store in which it lies, if it lies in one. `demand`: only those that ask for it. */
  reach: 'everyone' | 'store' | 'demand';
  /** Once it is added, `own`: only its author changes it. `final`: nobody does. */
  editing?: 'own' | 'final';
  /** The fields that change when it makes room for another row's edit. */
  givesWay: readonly (keyof Fields & string)[];
  /** What no two live rows share. */
  code: { of(row: Fields): string } | null;
  /** What a search on the device looks through. Lists are sorted by it. */
  search: { of(row: Fields): string } | null;
}

export function describeTable<Schema extends z.ZodObject>(descriptor: Descriptor<Schema>): Descriptor<Schema> {
  return descriptor;
}
