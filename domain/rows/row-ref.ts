import type { TableName } from './descriptor';

export interface RowRef {
  table: TableName;
  rowId: string;
}

export function rowKey({ table, rowId }: RowRef): string {
  return `${table}/${rowId}`;
}
