import type { ChangeSet, RowChange } from '@/domain/editing/change-set';
import { groupBy } from '@/domain/group-by';
import { changedFields, contentOf, isLive, rowKey, type Row, type TableName } from '@/domain/rows';
import { withPatch } from '@/services/queue/overlay';

/** What a query can depend on. */
export type Topic = TableName | 'queue' | 'conflicts' | 'uploads' | 'holdings';

/**
 * - `local`: a commit on this device became durable.
 * - `acknowledged`: the server accepted one, so the row has a new stamp.
 * - `remote`: someone else changed the row.
 * - `conflict`: the server refused a change, or the user resolved a conflict.
 * - `download`: rows of what the device did not have yet. `rows` is empty.
 * - `reset`: too much changed to list. `rows` is empty; read again.
 */
export type ChangeOrigin = 'local' | 'acknowledged' | 'remote' | 'conflict' | 'download' | 'reset';

/** `row` is what the user should now see, or null if it is deleted or gone. */
export type ChangedRow<T extends TableName = TableName> = {
  [K in T]: { table: K; id: string; row: Row<K> | null };
}[T];

export interface DataChange {
  origin: ChangeOrigin;
  topics: ReadonlySet<Topic>;
  /** Edits whose commit is still under way are already on top, so a listener can take these rows as they are. */
  rows: readonly ChangedRow[];
}

export interface VisibleRow {
  table: TableName;
  rowId: string;
  visible: Row | null;
}

function withEdit(row: Row | null, { table, id, before, after, incidental }: RowChange): Row | null {
  if (!after || (incidental && !isLive(row))) return null;
  return withPatch(row ?? after, {
    table,
    rowId: id,
    op: 'upsert',
    payload: before ? changedFields(table, before, after) : contentOf(after),
  });
}

export class ChangeFeed {
  private readonly listeners = new Set<(change: DataChange) => void>();
  private readonly committing = new Set<{ changeSet: ChangeSet }>();

  subscribe(listener: (change: DataChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Keeps an edit on top of every announced row until the returned function is called. */
  holdOnTop(changeSet: ChangeSet): () => void {
    const held = { changeSet };
    this.committing.add(held);
    return () => this.committing.delete(held);
  }

  announce(origin: ChangeOrigin, stored: readonly VisibleRow[], alsoChanged: readonly Topic[] = []): void {
    const edits = groupBy(
      [...this.committing].flatMap(({ changeSet }) => changeSet.changes),
      ({ table, id }) => rowKey({ table, rowId: id }),
    );
    const topics = new Set(alsoChanged);
    const rows = stored.map((item) => {
      topics.add(item.table);
      const onTop = edits.size > 0 ? edits.get(rowKey(item)) : undefined;
      const row = onTop ? onTop.reduce(withEdit, item.visible) : item.visible;
      return { table: item.table, id: item.rowId, row: row?.deleted ? null : row } as ChangedRow;
    });
    if (topics.size === 0) return;
    for (const listener of [...this.listeners]) {
      try {
        listener({ origin, topics, rows });
      } catch (error) {
        // The write is durable, so a listener's fault must not be reported as a failed save.
        setTimeout(() => {
          throw error;
        });
      }
    }
  }
}
