import { randomBytes } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { hash, verify } from '@node-rs/argon2';

export function randomPassword(): string {
  return randomBytes(15).toString('base64url');
}

/** Keyboards differ in whether an accent is a character of its own. */
function normalised(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password));
}

let lastCheckMs = 0;

/** For a caller that skips a check, and must not answer sooner for it. */
export function waitAsLongAsCheck(): Promise<void> {
  return delay(lastCheckMs);
}

/** Takes as long without a stored hash, so that the time does not tell which e-mails have an account. */
export async function isPassword(storedHash: string | undefined, password: string): Promise<boolean> {
  const startedAt = performance.now();
  const isRight = await (storedHash
    ? verify(storedHash, normalised(password))
    : hashPassword(password).then(() => false));
  lastCheckMs = performance.now() - startedAt;
  return isRight;
}
