import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { newUserRequest, passwordChangeRequest, userChangeRequest } from '@/domain/accounts/requests';
import type { LoginReply } from '@/domain/protocol/wire';
import { bringUpToDate, newRow, type StampedRow, type User } from '@/domain/rows';
import { RequestRefusal, parseInput } from '@/server/request-refusal';
import { withLockedClock, writeRow } from '@/server/storage/locked-clock';
import { liveRows, rowById, type WorkspaceStorage } from '@/server/storage/rows';

import { hashPassword } from './passwords';
import { checkPassword, signIn } from './sessions';
import { ALL_STORES, changeStoreAccess, sendWithheldRows } from './store-access';

function manages(user: User): boolean {
  return user.role === 'manager' && !user.disabled;
}

async function checkManagerRemains(workspace: WorkspaceStorage, before: User, after: User): Promise<void> {
  if (!manages(before) || manages(after)) return;
  if ((await liveRows(workspace, 'users')).some((other) => other.id !== before.id && manages(other))) return;
  throw new RequestRefusal(409, 'last_manager', 'This is the last manager. Make someone else a manager first.');
}

/** `by` is the manager who asked, or null for the command line. */
export async function addUser(
  workspace: WorkspaceStorage,
  request: unknown,
  by: string | null = null,
): Promise<StampedRow<'users'>> {
  const { email, name, password, ...access } = parseInput(newUserRequest, request);
  const { workspaceId } = workspace;
  const id = randomUUID();
  const account = { user_id: id, workspace_id: workspaceId, email, password_hash: await hashPassword(password) };

  const { value } = await withLockedClock(workspace, async (locked) => {
    const stores = await changeStoreAccess(locked, ALL_STORES, access);
    const fields = { email, name, role: access.role, ...stores, disabled: false };
    const user = { ...newRow<'users'>(id, fields), workspaceId };
    const inserted = await locked.db
      .insertInto('accounts')
      .values(account)
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('user_id')
      .executeTakeFirst();
    if (!inserted) throw new RequestRefusal(409, 'email_taken', `${email} already has an account.`);
    return writeRow(locked, 'users', user, by);
  });
  return value;
}

export async function changeUser(
  workspace: WorkspaceStorage,
  userId: string,
  request: unknown,
  by: string | null = null,
): Promise<StampedRow<'users'>> {
  const { password, ...fields } = parseInput(userChangeRequest, request);
  const passwordHash = password && (await hashPassword(password));

  const { value } = await withLockedClock(workspace, async (locked) => {
    const { db } = locked;
    const stored = await rowById(locked, 'users', userId);
    if (!stored) throw new RequestRefusal(404, 'not_found', 'There is no such user.');
    const before = bringUpToDate('users', stored);
    const { name, role = before.role, disabled = before.disabled } = fields;
    const stores = await changeStoreAccess(locked, before, { ...fields, role });
    const after = { ...before, ...stores, ...(name !== undefined && { name }), role, disabled };
    await checkManagerRemains(locked, before, after);
    await sendWithheldRows(locked, before, after);

    if (passwordHash) {
      await db.updateTable('accounts').set({ password_hash: passwordHash }).where('user_id', '=', userId).execute();
      await db.deleteFrom('sign_in_attempts').where('email', '=', before.email).execute();
    }
    if (passwordHash || after.disabled) await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
    // A new password stamps the row too, by which a restore tells the newer account.
    return !passwordHash && isDeepStrictEqual(before, after) ? before : writeRow(locked, 'users', after, by);
  });
  return value;
}

export async function changeOwnPassword(
  workspace: WorkspaceStorage,
  user: User,
  request: unknown,
  address: string,
): Promise<LoginReply> {
  const { currentPassword, newPassword } = parseInput(passwordChangeRequest, request);
  if (!(await checkPassword(workspace, { email: user.email, password: currentPassword, address }))) {
    // Not a 401, which tells a client that its token is dead.
    throw new RequestRefusal(403, 'wrong_password', 'The current password is wrong.');
  }
  await changeUser(workspace, user.id, { password: newPassword }, user.id);
  return signIn(workspace, { email: user.email, password: newPassword }, address);
}
