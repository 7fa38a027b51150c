import { randomUUID } from 'node:crypto';

import { ApiError } from '@/server/api-error';
import type { Storage } from '@/server/storage/storage';

const WINDOW_MS = 15 * 60_000;
const TRIES_PER_EMAIL_AND_ADDRESS = 10;
const TRIES_PER_EMAIL = 100;
/** Past this an address gets one try per e-mail, which still lets in a colleague who types it right. */
const TRIES_PER_ADDRESS = 100;

export interface Attempt {
  email: string;
  address: string;
}

/**
 * Counts an attempt as failed until `forgiveAttempts`, so that parallel guesses cannot outrun the count.
 * The counts are in the database, where every server sees them.
 */
export async function admitAttempt({ db, now }: Storage, { email, address }: Attempt): Promise<void> {
  const id = randomUUID();
  const time = now();
  await db
    .deleteFrom('sign_in_attempts')
    .where('tried_at', '<=', time - WINDOW_MS)
    .execute();
  await db.insertInto('sign_in_attempts').values({ id, email, address, tried_at: time }).execute();

  const others = db.selectFrom('sign_in_attempts').select(['address', 'tried_at']).where('id', '!=', id);
  const forEmail = await others.where('email', '=', email).execute();
  const fromHere = forEmail.filter((attempt) => attempt.address === address);
  const fromAddress = await others.where('address', '=', address).limit(TRIES_PER_ADDRESS).execute();
  const allowedHere = fromAddress.length >= TRIES_PER_ADDRESS ? 1 : TRIES_PER_EMAIL_AND_ADDRESS;
  if (fromHere.length < allowedHere && forEmail.length < TRIES_PER_EMAIL) return;

  await db.deleteFrom('sign_in_attempts').where('id', '=', id).execute();
  const blocking = fromHere.length >= allowedHere ? fromHere : forEmail;
  const retryAfterSeconds = Math.ceil((Math.min(...blocking.map((one) => one.tried_at)) + WINDOW_MS - time) / 1000);
  const message = `Too many wrong passwords. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
  throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds });
}

export async function forgiveAttempts({ db }: Storage, { email, address }: Attempt): Promise<void> {
  await db.deleteFrom('sign_in_attempts').where('email', '=', email).where('address', '=', address).execute();
}
