import type { ZodType } from 'zod';

import { descriptorOf } from '@/domain/rows/tables';

import type { TableName } from './descriptor';
import { byTable, fieldValue, type Row } from './row';

const LATER_FIELDS = byTable((table) => {
  const { fields, laterFields } = descriptorOf(table);
  return Object.entries(laterFields).map(([field, format = 1]) => ({
    field,
    format,
    usual: (fields.shape[field] as ZodType).parse(undefined),
  }));
});

/** Gives a row of any released format, just parsed, the fields of this one. It keeps those that it does not know. */
export function bringUpToDate<Stored extends Row>(table: TableName, row: Stored): Stored {
  if (row.editedAt === undefined) row.editedAt = row.updatedAt;
  for (const { field, usual } of LATER_FIELDS[table])
    if (usual !== undefined && !(field in row)) Object.assign(row, { [field]: usual });
  return row;
}

/** The oldest format of a server that keeps all of `fields`. One that lacks a field reads as its default. */
export function formatNeeded(table: TableName, fields: object | null): number {
  const set = LATER_FIELDS[table].filter(({ field, usual }) => (fieldValue(fields ?? {}, field) ?? usual) !== usual);
  return Math.max(descriptorOf(table).since, ...set.map(({ format }) => format));
}
