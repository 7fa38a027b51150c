import type { NewId } from '@/domain/editing/change-set';
import { unmergedFields } from '@/domain/protocol/twins';
import type { ChangeResult } from '@/domain/protocol/wire';
import type { ConflictEntry, QueuedAction, RefusedChange } from '@/services/queue/queue.types';

/** The server merged some added products into others with their codes. Where their values differ, the user chooses. */
export function entryForTwins(
  { changes: sent, createdAt }: QueuedAction,
  results: Map<string, ChangeResult>,
  newId: NewId,
): ConflictEntry | null {
  const changes = sent.flatMap(({ id }): RefusedChange[] => {
    const { row, twin } = results.get(id) ?? {};
    if (!row || !twin) return [];
    return [
      {
        id: newId(),
        table: 'products',
        rowId: twin.id,
        op: 'upsert',
        payload: unmergedFields(row, twin),
        was: {},
        baseUpdatedAt: null,
        row: twin,
      },
    ];
  });
  const [first] = changes;
  if (!first) return null;
  const subject = { table: first.table, rowId: first.rowId };
  const id = newId();
  return {
    id,
    causes: [{ ...subject, reason: 'twin', message: null }],
    actions: [{ id, action: { verb: 'add', ...subject }, planogramId: null, createdAt, changes }],
  };
}
