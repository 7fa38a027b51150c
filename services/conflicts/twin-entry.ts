import type { NewId } from '@/domain/editing/change-set';
import { unmergedFields } from '@/domain/protocol/twins';
import type { ChangeResult } from '@/domain/protocol/wire';
import type { ConflictEntry, QueuedAction, RefusedChange } from '@/services/queue/queue.types';

/** The server merged some added products into others with their codes. Where their values differ, the user chooses. */
export function entryForTwins(
  accepted: QueuedAction[],
  results: Map<string, ChangeResult>,
  newId: NewId,
): ConflictEntry[] {
  const last = new Map(
    accepted
      .flatMap((action) => action.changes.filter(({ table }) => table === 'products'))
      .map(({ rowId, id }) => [rowId, id]),
  );
  const changes = [...last.values()].flatMap((id): RefusedChange[] => {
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
  if (!first) return [];
  const subject = { table: first.table, rowId: first.rowId };
  const id = newId();
  const createdAt = accepted.at(-1)?.createdAt ?? '';
  const actions = [{ id, action: { verb: 'add', ...subject } as const, planogramId: null, createdAt, changes }];
  return [{ id, causes: [{ ...subject, reason: 'twin', message: null }], actions }];
}
