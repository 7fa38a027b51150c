import { createHash, randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { credentials } from '@/domain/accounts/requests';
import type { LoginReply } from '@/domain/protocol/wire';
import { bringUpToDate, type StampedRow } from '@/domain/rows';
import { RequestRefusal, parseInput } from '@/server/request-refusal';
import { withLockedClock } from '@/server/storage/locked-clock';
import { rowById } from '@/server/storage/rows';
import type { Schema } from '@/server/storage/schema';
import type { Storage } from '@/server/storage/storage';

import { isPassword, waitAsLongAsCheck } from './passwords';
import { limitGuesses, type Attempt } from './sign-in-limit';

const HOUR_MS = 3_600_000;
const UNUSED_LIFETIME_MS = 30 * 24 * HOUR_MS;
/** A token's use is noted this seldom, so that reading does not cost a write. */
const NOTE_USE_EVERY_MS = HOUR_MS;

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function accountByEmail({ db }: Storage, email: string): Promise<Schema['accounts'] | undefined> {
  return db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

/** The account, if the password is right. Wrong guesses count against the sign-in limit. */
export async function checkPassword(
  storage: Storage,
  attempt: Attempt & { password: string },
): Promise<Schema['accounts'] | null> {
  let wasSkipped = false;
  const found = await limitGuesses(storage, attempt, async (othersWait) => {
    const account = await accountByEmail(storage, attempt.email);
    // Guesses at e-mails that have no account must not keep a colleague at the same address waiting.
    wasSkipped = !account && othersWait();
    return !wasSkipped && (await isPassword(account?.password_hash, attempt.password)) && account ? account : null;
  });
  if (wasSkipped) await waitAsLongAsCheck();
  return found;
}

export async function signIn(storage: Storage, body: unknown, address: string): Promise<LoginReply> {
  const wrong = new RequestRefusal(401, 'wrong_credentials', 'The e-mail or password is wrong.');
  const account = await checkPassword(storage, { ...parseInput(credentials, body), address });
  if (!account) throw wrong;

  // Under the lock that team changes take, so that no token outlives a password changed during the check.
  const { value } = await withLockedClock({ ...storage, workspaceId: account.workspace_id }, async (locked) => {
    const user = await rowById(locked, 'users', account.user_id);
    if (!user || (await accountByEmail(locked, account.email))?.password_hash !== account.password_hash) throw wrong;
    if (user.disabled) throw new RequestRefusal(401, 'disabled', 'This account is disabled. Ask a manager.');

    const token = randomBytes(32).toString('base64url');
    const expired = storage.now() - UNUSED_LIFETIME_MS;
    await locked.db.deleteFrom('sessions').where('user_id', '=', user.id).where('used_at', '<', expired).execute();
    await locked.db
      .insertInto('sessions')
      .values({ token_hash: hashOf(token), user_id: user.id, used_at: storage.now() })
      .execute();
    return { token, user };
  });
  return value;
}

/** The token's user as they are now, so that a new role holds from the next request. */
export async function authenticate({ db, now }: Storage, token: string): Promise<StampedRow<'users'>> {
  const tokenHash = hashOf(token);
  const { rows } = await sql<{ used_at: number; body: string }>`
    select s.used_at, r.body from sessions s
    join synced_rows r on r.id = s.user_id and r.table_name = 'users'
    where s.token_hash = ${tokenHash}`.execute(db);
  const [session] = rows;
  if (!session || now() - session.used_at > UNUSED_LIFETIME_MS)
    throw new RequestRefusal(401, 'unauthorized', 'Sign in again.');
  if (now() - session.used_at > NOTE_USE_EVERY_MS) {
    await db.updateTable('sessions').set({ used_at: now() }).where('token_hash', '=', tokenHash).execute();
  }
  return bringUpToDate('users', JSON.parse(session.body) as StampedRow<'users'>);
}

export async function signOut({ db }: Storage, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', hashOf(token)).execute();
}
