import { applyPush, type PushContext } from '@/domain/protocol/apply-push';
import { loadLedger, type LedgerSource } from '@/domain/protocol/load-ledger';
import { pushRequest } from '@/domain/protocol/requests';
import { MAX_CHANGES_PER_PUSH, type PushReply, type PushRequest } from '@/domain/protocol/wire';
import type { Actor } from '@/domain/rows';
import { removeFilesOf } from '@/server/media/files';
import { RequestRefusal, parseInput } from '@/server/request-refusal';
import { checkHead } from '@/server/storage/heads';
import { withLockedClock } from '@/server/storage/locked-clock';
import { receiptsByKey, saveReceipts } from '@/server/storage/receipts';
import {
  liveReferrers,
  liveRows,
  planogramSizes,
  rowsById,
  saveRows,
  type WorkspaceStorage,
} from '@/server/storage/rows';

export interface CheckedPush extends PushRequest {
  actor: Actor;
}

function sourceOf(workspace: WorkspaceStorage): LedgerSource {
  return {
    receipts: (keys) => receiptsByKey(workspace, keys),
    rows: (table, ids) => rowsById(workspace, table, ids),
    liveReferrers: (table, reference, ids) => liveReferrers(workspace, table, reference, ids),
    liveStores: () => liveRows(workspace, 'stores'),
    planogramSizes: (ids) => planogramSizes(workspace, ids),
  };
}

/** Refuses a malformed request, or one from before a restore, before any lock is taken. */
export async function checkPush(workspace: WorkspaceStorage, actor: Actor, body: unknown): Promise<CheckedPush> {
  const changes = (body as Partial<PushRequest> | null | undefined)?.changes;
  if (Array.isArray(changes) && changes.length > MAX_CHANGES_PER_PUSH) {
    throw new RequestRefusal(413, 'too_large', `A push holds at most ${MAX_CHANGES_PER_PUSH} changes.`);
  }
  const request = parseInput(pushRequest, body);
  await checkHead(workspace, request.head);
  return { ...request, actor };
}

function answer(context: PushContext, one: CheckedPush): Omit<PushReply, 'head'> {
  const since = new Date(context.clock.last).toISOString();
  const results = applyPush(context, one);
  const cursor = new Date(context.clock.last).toISOString();
  return cursor === since ? { results } : { results, covers: { since, cursor } };
}

/** Applies pushes to one workspace, in order and in one commit. */
export async function commitPushes(workspace: WorkspaceStorage, pushes: CheckedPush[]): Promise<PushReply[]> {
  const { value, head } = await withLockedClock(workspace, async (locked) => {
    const ledger = await loadLedger(pushes, sourceOf(locked));
    const replies = pushes.map((one) => answer({ ...locked, ledger }, one));
    const written = ledger.writtenRows();
    await saveRows(locked, written);
    await saveReceipts(locked, ledger.newReceipts);
    return { replies, written };
  });
  await removeFilesOf(workspace, value.written);
  return value.replies.map((reply) => ({ ...reply, head }));
}

export async function push(workspace: WorkspaceStorage, actor: Actor, body: unknown): Promise<PushReply> {
  const [reply] = await commitPushes(workspace, [await checkPush(workspace, actor, body)]);
  return reply as PushReply;
}
