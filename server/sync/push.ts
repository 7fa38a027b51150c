import { applyPush } from '@/domain/protocol/apply-push';
import type { WrittenRow } from '@/domain/protocol/ledger';
import { loadLedger, type LedgerSource, type Push } from '@/domain/protocol/load-ledger';
import type { PushContext } from '@/domain/protocol/propose-row';
import { pushRequest } from '@/domain/protocol/requests';
import { MAX_CHANGES_PER_PUSH, type PushReply, type PushRequest } from '@/domain/protocol/wire';
import { ROW_FORMAT } from '@/domain/rows';
import { recordActions } from '@/server/history/record';
import { removeFilesOf } from '@/server/media/files';
import { parseInput, RequestRefusal } from '@/server/request-refusal';
import { checkHead } from '@/server/storage/heads';
import { withLockedClock, type LockedWorkspace } from '@/server/storage/locked-clock';
import { receiptsByKey, saveReceipts } from '@/server/storage/receipts';
import { planogramSizes, rowsById, rowsWithCodes, someReferrers, type WorkspaceStorage } from '@/server/storage/rows';
import { saveRows } from '@/server/storage/save-rows';

function sourceOf(workspace: WorkspaceStorage): LedgerSource {
  return {
    receipts: (keys) => receiptsByKey(workspace, keys),
    rows: (table, ids) => rowsById(workspace, table, ids),
    someReferrers: (table, reference, ids, except) => someReferrers(workspace, table, reference, ids, except),
    withCodes: (table, codes) => rowsWithCodes(workspace, table, codes),
    planogramSizes: (ids) => planogramSizes(workspace, ids),
  };
}

/** Refuses a malformed request, or one from before a restore, before any lock is taken. */
export async function checkPush(workspace: WorkspaceStorage, actor: Push['actor'], body: unknown): Promise<Push> {
  const changes = (body as Partial<PushRequest> | null | undefined)?.changes;
  if (Array.isArray(changes) && changes.length > MAX_CHANGES_PER_PUSH) {
    throw new RequestRefusal(413, 'too_large', `A push holds at most ${MAX_CHANGES_PER_PUSH} changes.`);
  }
  const request = parseInput(pushRequest, body);
  await checkHead(workspace, request.head);
  return { ...request, actor };
}

function answer(context: PushContext, one: Push): Omit<PushReply, 'head'> {
  const since = new Date(context.clock.last).toISOString();
  const results = applyPush(context, one);
  const cursor = new Date(context.clock.last).toISOString();
  return cursor === since ? { results } : { results, covers: { since, cursor } };
}

/** Applies pushes in order, within a commit that the caller holds. */
export async function applyPushes(
  locked: LockedWorkspace,
  pushes: Push[],
): Promise<{ replies: Omit<PushReply, 'head'>[]; written: WrittenRow[] }> {
  const ledger = await loadLedger(pushes, sourceOf(locked));
  const replies = pushes.map((one) => answer({ ...locked, ledger }, one));
  const written = ledger.writtenRows();
  await saveRows(locked, written);
  await saveReceipts(locked, ledger.newReceipts);
  await recordActions(locked, ledger.actions, ({ table, rowId }) => ledger.get(table, rowId));
  return { replies, written };
}

/** Applies pushes to one workspace, in order and in one commit. */
export async function commitPushes(workspace: WorkspaceStorage, pushes: Push[]): Promise<PushReply[]> {
  const { value, head } = await withLockedClock(workspace, (locked) => applyPushes(locked, pushes));
  await removeFilesOf(workspace, value.written);
  return value.replies.map((reply) => ({ ...reply, head, format: ROW_FORMAT }));
}

export async function push(workspace: WorkspaceStorage, actor: Push['actor'], body: unknown): Promise<PushReply> {
  const [reply] = await commitPushes(workspace, [await checkPush(workspace, actor, body)]);
  return reply as PushReply;
}
