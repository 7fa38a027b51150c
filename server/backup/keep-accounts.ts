import { isDeepStrictEqual } from 'node:util';

import type { Selectable } from 'kysely';

import { bringUpToDate, contentOf, foldCase, type StampedRow } from '@/domain/rows';
import { timesOf } from '@/server/storage/heads';
import { withLockedClock, writeRow } from '@/server/storage/locked-clock';
import { liveRows } from '@/server/storage/rows';
import type { Schema } from '@/server/storage/schema';
import type { Storage } from '@/server/storage/storage';

type Workspace = Selectable<Schema['workspaces']>;

interface Account {
  user: StampedRow<'users'>;
  passwordHash: string;
}

/** Lists of e-mails. */
export interface AccountsReport {
  /** Added or changed since the backup. */
  kept: string[];
  /** Of data that has nothing to do with the backup. */
  dropped: string[];
}

function allWorkspaces({ db }: Storage): Promise<Workspace[]> {
  return db.selectFrom('workspaces').selectAll().execute();
}

async function accountsByEmail(storage: Storage): Promise<Map<string, Account>> {
  const records = await storage.db.selectFrom('accounts').select(['user_id', 'password_hash']).execute();
  const hashes = new Map(records.map((record) => [record.user_id, record.password_hash]));
  const accounts = new Map<string, Account>();
  for (const { id: workspaceId } of await allWorkspaces(storage)) {
    for (const user of await liveRows({ ...storage, workspaceId }, 'users')) {
      const passwordHash = hashes.get(user.id);
      if (passwordHash) accounts.set(user.email, { user: bringUpToDate('users', user), passwordHash });
    }
  }
  return accounts;
}

/** A backup can be the newer one, when it is restored over an older backup. */
function isNewer(live: Account, saved: Account | undefined): boolean {
  if (!saved) return true;
  const isSame =
    live.passwordHash === saved.passwordHash && isDeepStrictEqual(contentOf(live.user), contentOf(saved.user));
  return !isSame && live.user.updatedAt >= saved.user.updatedAt;
}

/**
 * The backup's workspaces, and those made since. With none in common the live data is another server's, such as the
 * empty workspace of a first start.
 */
async function relatedWorkspaces(live: Storage, backup: Storage): Promise<Workspace[]> {
  const [present, saved] = [await allWorkspaces(live), await allWorkspaces(backup)];
  const isSaved = ({ id }: Workspace): boolean => saved.some((one) => one.id === id);
  const hasFreeName = ({ name }: Workspace): boolean => saved.every((one) => foldCase(one.name) !== foldCase(name));
  return present.some(isSaved) ? present.filter((one) => isSaved(one) || hasFreeName(one)) : [];
}

async function writeAccounts(backup: Storage, live: Workspace, accounts: Account[]): Promise<void> {
  await backup.db
    .insertInto('workspaces')
    .values({ ...live, stamp: 0, head: '' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // Later than every lost commit in time and stamp, so that no device takes this one for history that it shares.
  const now = Math.max(backup.now(), timesOf(live.head).committedAt + 1);
  await withLockedClock({ ...backup, workspaceId: live.id, now: () => now }, async (locked) => {
    locked.clock.last = Math.max(locked.clock.last, live.stamp);
    for (const { user, passwordHash } of accounts) {
      await locked.db
        .insertInto('accounts')
        .values({ user_id: user.id, workspace_id: live.id, email: user.email, password_hash: passwordHash })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ password_hash: passwordHash }))
        .execute();
      await writeRow(locked, 'users', user, user.updatedBy, user.editedAt ?? undefined);
    }
  });
}

/** Writes into `backup`, a copy that is about to replace `live`, the accounts that have changed since it was made. */
export async function keepNewerAccounts(live: Storage, backup: Storage): Promise<AccountsReport> {
  const [present, saved] = [await accountsByEmail(live), await accountsByEmail(backup)];
  const workspaces = await relatedWorkspaces(live, backup);
  const belongs = ({ user: { email, workspaceId } }: Account): boolean =>
    workspaces.some(({ id }) => id === workspaceId) &&
    (saved.get(email)?.user.workspaceId ?? workspaceId) === workspaceId;
  const dropped = [...present.values()].filter((account) => !belongs(account));
  const kept = [...present.values()]
    .filter((account) => belongs(account) && isNewer(account, saved.get(account.user.email)))
    // Someone who was added again has a new id, and the backup's rows name the old one.
    .map(({ user, ...rest }) => ({ ...rest, user: { ...user, id: saved.get(user.email)?.user.id ?? user.id } }));

  for (const workspace of workspaces) {
    const accounts = kept.filter(({ user }) => user.workspaceId === workspace.id);
    if (accounts.length > 0) await writeAccounts(backup, workspace, accounts);
  }
  const emailsOf = (accounts: Account[]): string[] => accounts.map(({ user }) => user.email).sort();
  return { kept: emailsOf(kept), dropped: emailsOf(dropped) };
}
