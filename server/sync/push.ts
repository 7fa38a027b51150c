import { applyPush, type PushContext } from '@/domain/protocol/apply-push';
import { loadLedger, type LedgerSource } from '@/domain/protocol/load-ledger';
import { pushRequest } from '@/domain/protocol/requests';
import { MAX_CHANGES_PER_PUSH, type PushReply, type PushRequest } from '@/domain/protocol/wire';
import type { Actor } from '@/domain/rows';
import { RequestRefusal, parseInput } from '@/server/request-refusal';
import { removeFilesOf } from '@/server/media/files';
import { checkHead } from '@/server/storage/heads';
import { withLockedClock } from '@/server/storage/locked-clock';
import { receiptsByKey, saveReceipts } from '@/server/storage/receipts';
import { liveReferrers, liveRows, planogramSizes, rowsById, saveRows, type Scope } from '@/server/storage/rows';

export interface CheckedPush extends PushRequest {
  actor: Actor;
}

function sourceOf(scope: Scope): LedgerSource {
  return {
    receipts: (keys) => receiptsByKey(scope, keys),
    rows: (table, ids) => rowsById(scope, table, ids),
    liveReferrers: (table, reference, ids) => liveReferrers(scope, table, reference, ids),
    liveStores: () => liveRows(scope, 'stores'),
    planogramSizes: (ids) => planogramSizes(scope, ids),
  };
}

/** Refuses a malformed request, or one from before a restore, before any lock is taken. */
export async function checkPush(scope: Scope, actor: Actor, body: unknown): Promise<CheckedPush> {
  const changes = (body as Partial<PushRequest> | null | undefined)?.changes;
  if (Array.isArray(changes) && changes.length > MAX_CHANGES_PER_PUSH) {
    throw new RequestRefusal(413, 'too_large', `A push holds at most ${MAX_CHANGES_PER_PUSH} changes.`);
  }
  const request = parseInput(pushRequest, body);
  await checkHead(scope, request.head);
  return { ...request, actor };
}

function answer(context: PushContext, one: CheckedPush): Omit<PushReply, 'head'> {
  const since = new Date(context.clock.last).toISOString();
  const results = applyPush(context, one);
  const cursor = new Date(context.clock.last).toISOString();
  return cursor === since ? { results } : { results, covers: { since, cursor } };
}

/** Applies pushes to one workspace, in order and in one commit. */
export async function commitPushes(scope: Scope, pushes: CheckedPush[]): Promise<PushReply[]> {
  const { value, head } = await withLockedClock(scope, async (locked) => {
    const ledger = await loadLedger(pushes, sourceOf(locked));
    const replies = pushes.map((one) => answer({ ...locked, ledger }, one));
    const written = ledger.writtenRows();
    await saveRows(locked, written);
    await saveReceipts(locked, ledger.newReceipts);
    return { replies, written };
  });
  await removeFilesOf(scope, value.written);
  return value.replies.map((reply) => ({ ...reply, head }));
}

export async function push(scope: Scope, actor: Actor, body: unknown): Promise<PushReply> {
  const [reply] = await commitPushes(scope, [await checkPush(scope, actor, body)]);
  return reply as PushReply;
}
