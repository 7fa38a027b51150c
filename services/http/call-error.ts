import type { ErrorReply } from '@/domain/protocol/wire';

/**
 * - `offline`: no reply, or one that is not the server's, such as a Wi-Fi portal's page.
 * - `busy`: 408, 429 or 5xx.
 * - `invalid`: the server's own 400 or 422.
 * - `restored`: the server went back to a backup.
 * - `refused`: any other 4xx.
 */
export type CallErrorKind =
  'offline' | 'timeout' | 'busy' | 'unauthorized' | 'too_large' | 'invalid' | 'restored' | 'refused';

interface Details {
  status?: number;
  /** The server's own account, if it gave one. */
  reply?: ErrorReply;
  retryAfterMs?: number;
}

/** A mistaken header must not hold back unsent work for days. */
const LONGEST_RETRY_AFTER_MS = 3_600_000;

const MESSAGES: Record<CallErrorKind, string> = {
  offline: 'The server cannot be reached.',
  timeout: 'The server took too long to answer.',
  busy: 'The server cannot answer right now.',
  unauthorized: 'Sign in again.',
  too_large: 'This is more than the server accepts at once.',
  invalid: 'The server refused this as invalid.',
  restored: 'The server was restored from a backup.',
  refused: 'The server refused the request.',
};

export class CallError extends Error {
  constructor(
    readonly kind: CallErrorKind,
    readonly details: Details = {},
  ) {
    super(details.reply?.message ?? (details.status ? `${MESSAGES[kind]} (${details.status})` : MESSAGES[kind]));
    this.name = 'CallError';
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isErrorReply(body: unknown): body is ErrorReply {
  return isRecord(body) && typeof body.error === 'string' && typeof body.message === 'string';
}

function kindOf(status: number, reply: ErrorReply | undefined): CallErrorKind {
  // 511 is how a well-behaved Wi-Fi portal asks for a sign-in of its own.
  if (status < 400 || status === 511) return 'offline';
  if (status === 408 || status === 429 || status >= 500) return 'busy';
  if (status === 401) return 'unauthorized';
  if (status === 413) return 'too_large';
  // Only the server's own verdict may turn an edit into a conflict; a proxy's 400 says nothing about it.
  if ((status === 400 || status === 422) && reply) return 'invalid';
  return status === 409 && reply?.error === 'restored' ? 'restored' : 'refused';
}

/** The header holds seconds or a date. */
function delayOf(retryAfter: string): number | undefined {
  const delay = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
  return delay > 0 ? Math.min(delay, LONGEST_RETRY_AFTER_MS) : undefined;
}

/** For any reply that is not the expected one. `body` is parsed JSON where the reply held some. */
export function errorForReply(status: number, body: unknown, retryAfter = ''): CallError {
  const reply = isErrorReply(body) ? body : undefined;
  const kind = kindOf(status, reply);
  return new CallError(kind, kind === 'offline' ? {} : { status, reply, retryAfterMs: delayOf(retryAfter) });
}
