import { setTimeout as delay } from 'node:timers/promises';

import { isFinished, type JobProgress } from '@/domain/history/jobs';
import type { RowRef } from '@/domain/rows';
import { replaceIn } from '@/server/catalogue/replace';
import { restore } from '@/server/history/restore';
import { withLockedClock, type LockedWorkspace } from '@/server/storage/locked-clock';
import { rowById, type WorkspaceStorage } from '@/server/storage/rows';
import type { Schema } from '@/server/storage/schema';

import { readJob, unfinishedJobs } from './jobs';
import type { Outcome } from './step';

/** A commit takes no further planogram after this long, and pushes have their turn in the pause after it. */
const COMMIT_MS = 40;
const PAUSE_MS = 10;
const MOST_FAILURES_NAMED = 50;

function count(progress: JobProgress, outcome: Outcome): void {
  progress.done++;
  if (outcome === 'changed') progress.changed++;
  else if (outcome !== 'unchanged' && ++progress.failed <= MOST_FAILURES_NAMED) progress.failures.push(outcome);
}

/** The progress is read and saved under the clock's lock, so no step is lost or taken twice, also by two servers. */
async function advance(locked: LockedWorkspace, job: Schema['jobs'], targets: RowRef[]): Promise<boolean> {
  const { id, oldId, ...progress } = await readJob(locked, job.id);
  const user = await rowById(locked, 'users', job.user_id);
  if (user?.role !== 'manager' || user.disabled) {
    progress.failed += progress.total - progress.done;
    progress.done = progress.total;
  } else {
    const until = performance.now() + COMMIT_MS;
    for (const target of targets.slice(progress.done)) {
      const swap = oldId && job.new_id && { oldId, newId: job.new_id };
      count(progress, await (swap ? replaceIn(locked, user, swap, target.rowId) : restore(locked, user, target)));
      if (performance.now() > until) break;
    }
  }
  const finished = isFinished(progress);
  await locked.db
    .updateTable('jobs')
    .set({ progress: JSON.stringify(progress), ...(finished && { finished: 1, targets: '[]' }) })
    .where('workspace_id', '=', locked.workspaceId)
    .where('id', '=', id)
    .execute();
  return finished;
}

/** Works through each workspace's unfinished jobs, one at a time. */
export class JobRunner {
  private readonly runs = new Map<string, Promise<void>>();
  private readonly waiting = new Set<string>();
  private isClosed = false;

  constructor(private readonly onError: (error: unknown) => void) {}

  /** Takes up what a stopped server left unfinished. Only the first call for a workspace does anything. */
  resume(workspace: WorkspaceStorage): void {
    if (!this.runs.has(workspace.workspaceId)) this.wake(workspace);
  }

  wake(workspace: WorkspaceStorage): void {
    const { workspaceId } = workspace;
    if (this.waiting.has(workspaceId)) return;
    this.waiting.add(workspaceId);
    const earlier = this.runs.get(workspaceId) ?? Promise.resolve();
    this.runs.set(workspaceId, earlier.then(() => this.runAll(workspace)).catch(this.onError));
  }

  /** Resolves once the commits under way have ended. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(this.runs.values());
  }

  private async runAll(workspace: WorkspaceStorage): Promise<void> {
    this.waiting.delete(workspace.workspaceId);
    for (const { id } of await unfinishedJobs(workspace)) await this.run(workspace, id).catch(this.onError);
  }

  private async run(workspace: WorkspaceStorage, id: string): Promise<void> {
    const job = await workspace.db
      .selectFrom('jobs')
      .selectAll()
      .where('workspace_id', '=', workspace.workspaceId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const targets = JSON.parse(job.targets) as RowRef[];
    while (!this.isClosed) {
      const { value: finished } = await withLockedClock(workspace, (locked) => advance(locked, job, targets));
      if (finished) return;
      await delay(PAUSE_MS);
    }
  }
}
