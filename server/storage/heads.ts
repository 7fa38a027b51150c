import { randomBytes } from 'node:crypto';

import { RequestRefusal } from '@/server/request-refusal';

import type { WorkspaceStorage } from './rows';

const DIGITS = 15;
const HEAD_PATTERN = /^(\d{15})\.(\d{15})\./;

function padded(milliseconds: number): string {
  return String(milliseconds).padStart(DIGITS, '0');
}

/** Logs a commit and returns its head. The stamp leads, so a newer head sorts after an older one. */
export async function logHead({ db, workspaceId, now }: WorkspaceStorage, stamp: number): Promise<string> {
  const committedAt = Math.floor(now());
  const head = `${padded(stamp)}.${padded(committedAt)}.${randomBytes(9).toString('base64url')}`;
  await db.insertInto('heads').values({ workspace_id: workspaceId, stamp, committed_at: committedAt, head }).execute();
  return head;
}

/** Zero for a text that is not a head. */
export function timesOf(head = ''): { stamp: number; committedAt: number } {
  const [, stamp = 0, committedAt = 0] = HEAD_PATTERN.exec(head) ?? [];
  return { stamp: Number(stamp), committedAt: Number(committedAt) };
}

/** Refuses a caller who saw a commit that this database does not have. */
export async function checkHead({ db, workspaceId }: WorkspaceStorage, head: string | undefined): Promise<void> {
  if (!head) return;
  const { stamp, committedAt } = timesOf(head);
  const shared = await db
    .selectFrom('heads')
    .select(['stamp', 'head'])
    .where('workspace_id', '=', workspaceId)
    .where('stamp', '<=', stamp)
    // Stamps run ahead of the time after a large write, so a commit since the restore can have an older stamp.
    .where('committed_at', '<=', committedAt)
    .orderBy('stamp', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (shared?.head === head) return;
  const upTo = new Date(shared?.stamp ?? 0).toISOString();
  throw new RequestRefusal(409, 'restored', 'The server was restored from a backup. Download everything again.', {
    upTo,
  });
}
