import { randomUUID } from 'node:crypto';

import { RequestRefusal } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';

import { FairLine } from './fair-line';

const WINDOW_MS = 15 * 60_000;
const TRIES_PER_EMAIL_AND_ADDRESS = 10;
const TRIES_PER_EMAIL = 100;
/** Past this an address gets one try per e-mail, which still lets in a colleague who types it right. */
const TRIES_PER_ADDRESS = 100;

export interface Attempt {
  email: string;
  address: string;
}

/** The last check in line for each e-mail. They take turns, so that parallel guesses cannot outrun the count. */
const lastInLine = new Map<string, Promise<unknown>>();

/** A hash takes one of the four threads that also read files and compress replies, so it may have half of them. */
const checks = new FairLine(2);

async function checkTriesLeft({ db, now }: Storage, { email, address }: Attempt): Promise<void> {
  const recent = db
    .selectFrom('sign_in_attempts')
    .select(['address', 'tried_at'])
    .where('tried_at', '>', now() - WINDOW_MS);
  const forEmail = await recent.where('email', '=', email).execute();
  const fromHere = forEmail.filter((attempt) => attempt.address === address);
  const fromAddress = await recent.where('address', '=', address).limit(TRIES_PER_ADDRESS).execute();
  const allowedHere = fromAddress.length >= TRIES_PER_ADDRESS ? 1 : TRIES_PER_EMAIL_AND_ADDRESS;
  if (fromHere.length < allowedHere && forEmail.length < TRIES_PER_EMAIL) return;

  const blocking = fromHere.length >= allowedHere ? fromHere : forEmail;
  const retryAfterSeconds = Math.ceil((Math.min(...blocking.map((one) => one.tried_at)) + WINDOW_MS - now()) / 1000);
  const message = `Too many wrong passwords. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
  throw new RequestRefusal(429, 'rate_limited', message, { retryAfterSeconds });
}

async function countOutcome({ db, now }: Storage, { email, address }: Attempt, wasRight: boolean): Promise<void> {
  const forget = db.deleteFrom('sign_in_attempts');
  if (wasRight) {
    await forget.where('email', '=', email).where('address', '=', address).execute();
  } else {
    await forget.where('tried_at', '<=', now() - WINDOW_MS).execute();
    await db.insertInto('sign_in_attempts').values({ id: randomUUID(), email, address, tried_at: now() }).execute();
  }
}

/** Runs `guess`, which returns null for a wrong password. The counts are in the database, where every server sees them. */
export async function limitGuesses<T>(
  storage: Storage,
  attempt: Attempt,
  guess: (othersWait: () => boolean) => Promise<T | null>,
): Promise<T | null> {
  const check = async (): Promise<T | null> => {
    await checkTriesLeft(storage, attempt);
    const found = await guess(() => checks.isCrowded);
    await countOutcome(storage, attempt, found !== null);
    return found;
  };
  const run = (): Promise<T | null> => checks.run(attempt.address, check);
  const turn = lastInLine.get(attempt.email)?.then(run, run) ?? run();
  lastInLine.set(attempt.email, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(attempt.email) === turn) lastInLine.delete(attempt.email);
  }
}
