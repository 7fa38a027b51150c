import { randomBytes } from 'node:crypto';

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

/** Takes as long without a stored hash, so that the time does not tell which e-mails have an account. */
export async function isPassword(storedHash: string | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, normalised(password));
  await hashPassword(password);
  return false;
}
