import type { Access } from '@/domain/accounts/requests';
import { isLive, mayUseStore, type User } from '@/domain/rows';
import { RequestRefusal } from '@/server/request-refusal';
import type { LockedWorkspace } from '@/server/storage/locked-clock';
import { resendRows } from '@/server/storage/resend-rows';
import { liveRows, rowsById, type WorkspaceStorage } from '@/server/storage/rows';

export type StoreAccess = Pick<User, 'singleStoreId' | 'pinnedAt' | 'storeIds'>;

export const ALL_STORES: StoreAccess = { singleStoreId: null, pinnedAt: null, storeIds: null };

function invalid(message: string): RequestRefusal {
  return new RequestRefusal(400, 'invalid', message);
}

async function checkAreLive(workspace: WorkspaceStorage, field: keyof StoreAccess, ids: string[]): Promise<void> {
  const live = (await rowsById(workspace, 'stores', ids)).filter(isLive);
  if (live.length < ids.length) throw invalid(`${field}: This store is not on the server.`);
}

/** A user's stores after a request. Those that they have already may have been deleted since, and stay. */
export async function changeStoreAccess(
  workspace: WorkspaceStorage,
  before: StoreAccess,
  { role, singleStoreId: pinned, storeIds: allowed }: Access,
): Promise<StoreAccess> {
  if (role === 'manager' && allowed) throw invalid('storeIds: A manager works in every store.');
  const kept = role === 'manager' ? null : before.storeIds;
  const after = {
    singleStoreId: pinned === undefined ? before.singleStoreId : pinned,
    pinnedAt: pinned ? new Date(workspace.now()).toISOString() : before.pinnedAt,
    storeIds: allowed === undefined ? kept : allowed && [...new Set(allowed)].sort(),
  };
  if (pinned && pinned !== before.singleStoreId) await checkAreLive(workspace, 'singleStoreId', [pinned]);
  const had = new Set(before.storeIds);
  await checkAreLive(workspace, 'storeIds', after.storeIds?.filter((id) => !had.has(id)) ?? []);
  if (after.singleStoreId && !mayUseStore(after, after.singleStoreId)) {
    throw invalid('singleStoreId: The pinned store must be among the stores that the user may work in.');
  }
  return after;
}

/** A user who is no longer limited needs the published plans of other stores, which their pulls have left out. */
export async function sendWithheldRows(
  locked: LockedWorkspace,
  before: StoreAccess,
  after: StoreAccess,
): Promise<void> {
  if (!before.storeIds || after.storeIds) return;
  const plans = await liveRows(locked, 'publishedPlans');
  await resendRows(
    locked,
    plans.map((row) => ({ table: 'publishedPlans', row })),
  );
}
