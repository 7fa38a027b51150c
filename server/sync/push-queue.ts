import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Push } from '@/domain/protocol/load-ledger';
import { MAX_CHANGES_PER_PUSH, type PushReply } from '@/domain/protocol/wire';
import type { WorkspaceStorage } from '@/server/storage/rows';

import { commitPushes } from './push';

interface Waiting {
  push: Push;
  resolve(reply: PushReply): void;
  reject(error: unknown): void;
}

function takeBatch(line: Waiting[]): Waiting[] {
  let changes = 0;
  const firstLeft = line.findIndex(({ push }) => (changes += push.changes.length) > MAX_CHANGES_PER_PUSH);
  return line.splice(0, firstLeft === -1 ? line.length : firstLeft);
}

/** Pushes that arrive while their workspace is being written share the next commit, and so one disk flush. */
export class PushQueue {
  private readonly lines = new Map<string, Waiting[]>();

  add(workspace: WorkspaceStorage, push: Push): Promise<PushReply> {
    return new Promise((resolve, reject) => {
      const waiting = { push, resolve, reject };
      const line = this.lines.get(workspace.workspaceId);
      if (line) line.push(waiting);
      else void this.drain(workspace, [waiting]);
    });
  }

  private async drain(workspace: WorkspaceStorage, line: Waiting[]): Promise<void> {
    this.lines.set(workspace.workspaceId, line);
    while (line.length > 0) {
      // SQLite never yields, so let the requests that have already arrived join in.
      await nextTurn();
      const batch = takeBatch(line);
      try {
        const replies = await commitPushes(
          workspace,
          batch.map(({ push }) => push),
        );
        replies.forEach((reply, at) => batch[at]?.resolve(reply));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    this.lines.delete(workspace.workspaceId);
  }
}
