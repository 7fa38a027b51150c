import { groupBy } from '@/domain/group-by';
import {
  enclosingId,
  ownerOf,
  referencesIn,
  rowKey,
  type Row,
  type RowRef,
  type TableName,
  type Visit,
} from '@/domain/rows';

import { selectByIds } from './rows.queries';
import type { Sql } from './sql.types';

/** Reads rows and all that they point to in a few statements, so that they can then be looked up at once. */
export class RowCache {
  private readonly rows = new Map<string, Row | null>();
  private readonly remembered = new Map<string, Row>();

  constructor(private readonly sql: Sql) {}

  /** Offers a row that the device may no longer hold, such as one whose add was refused. */
  remember(ref: RowRef, row: Row | null): void {
    if (row) this.remembered.set(rowKey(ref), row);
  }

  async load(refs: RowRef[]): Promise<void> {
    const unread = refs.filter((ref) => !this.rows.has(rowKey(ref)));
    if (unread.length === 0) return;
    for (const ref of unread) this.rows.set(rowKey(ref), null);
    for (const [table, wanted] of groupBy(unread, (ref) => ref.table)) {
      const found = await selectByIds(this.sql, table, new Set(wanted.map(({ rowId }) => rowId)));
      for (const row of found) this.rows.set(rowKey({ table, rowId: row.id }), row);
    }
    await this.load(unread.flatMap((ref) => this.pointedToBy(ref)));
  }

  /** The row on the device, deleted or not. */
  held(ref: RowRef): Row | null {
    return this.rows.get(rowKey(ref)) ?? null;
  }

  /** The row on the device, or else as it was remembered. */
  known<T extends TableName>(ref: { table: T; rowId: string }): Row<T> | null {
    return (this.held(ref) ?? this.remembered.get(rowKey(ref)) ?? null) as Row<T> | null;
  }

  /** The row of `table` that `ref` is, or lies in. */
  enclosing<T extends TableName>(table: T, ref: RowRef): Row<T> | null {
    const rowId = enclosingId(table, ref, (above) => this.known(above));
    return rowId ? this.known({ table, rowId }) : null;
  }

  private pointedToBy(ref: RowRef): RowRef[] {
    const row = this.known(ref);
    if (!row) return [];
    const parent = ownerOf(ref.table, row);
    const author: RowRef[] = row.updatedBy ? [{ table: 'users', rowId: row.updatedBy }] : [];
    const visited: RowRef[] =
      ref.table === 'visits' ? [{ table: 'planograms', rowId: (row as Visit).planogramId ?? '' }] : [];
    return [...(parent ? [parent] : []), ...visited, ...referencesIn(ref.table, row), ...author];
  }
}
