import type { Selectable } from 'kysely';

import { jobRequest, type Job, type JobProgress, type JobTask } from '@/domain/history/jobs';
import type { Actor, RowRef } from '@/domain/rows';
import { checkSwap } from '@/server/catalogue/replace';
import { deletedBy } from '@/server/history/deleted';
import { parseInput, RequestRefusal } from '@/server/request-refusal';
import { rowById, type WorkspaceStorage } from '@/server/storage/rows';
import type { Schema } from '@/server/storage/schema';

declare module '@/server/storage/schema' {
  interface Schema {
    jobs: {
      workspace_id: string;
      id: string;
      user_id: string;
      finished: number;
      /** The products of a replacement. A job without them restores. */
      old_id: string | null;
      new_id: string | null;
      /** A `JobProgress`. */
      progress: string;
      /** The `RowRef`s to go through. */
      targets: string;
    };
  }
}

const SHOWN = ['id', 'old_id', 'progress'] as const;

function jobOf({ id, old_id, progress }: Pick<Selectable<Schema['jobs']>, (typeof SHOWN)[number]>): Job {
  return { id, oldId: old_id, ...(JSON.parse(progress) as JobProgress) };
}

async function targetsOf(workspace: WorkspaceStorage, task: JobTask): Promise<RowRef[]> {
  switch (task.kind) {
    case 'restore':
      if (await rowById(workspace, task.table, task.rowId)) return [{ table: task.table, rowId: task.rowId }];
      throw new RequestRefusal(404, 'not_found', 'There is no such planogram or store.');
    case 'restoreAll':
      return deletedBy(workspace, task);
    case 'replace':
      await checkSwap(workspace, task);
      return [...new Set(task.planogramIds)].map((rowId) => ({ table: 'planograms', rowId }));
  }
}

export async function readJob({ db, workspaceId }: WorkspaceStorage, id: string): Promise<Job> {
  const found = db.selectFrom('jobs').select(SHOWN).where('workspace_id', '=', workspaceId).where('id', '=', id);
  return jobOf(
    await found.executeTakeFirstOrThrow(() => new RequestRefusal(404, 'not_found', 'There is no such job.')),
  );
}

export async function unfinishedJobs({ db, workspaceId }: WorkspaceStorage): Promise<Job[]> {
  const found = db.selectFrom('jobs').select(SHOWN).where('workspace_id', '=', workspaceId).where('finished', '=', 0);
  return (await found.execute()).map(jobOf);
}

export async function addJob(workspace: WorkspaceStorage, actor: Actor, body: unknown): Promise<Job> {
  const { id, task } = parseInput(jobRequest, body);
  const targets = await targetsOf(workspace, task);
  const progress: JobProgress = { total: targets.length, done: 0, changed: 0, failed: 0, failures: [] };
  await workspace.db
    .insertInto('jobs')
    .values({
      workspace_id: workspace.workspaceId,
      id,
      user_id: actor.id,
      finished: 0,
      ...(task.kind === 'replace' && { old_id: task.oldId, new_id: task.newId }),
      progress: JSON.stringify(progress),
      targets: JSON.stringify(targets),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readJob(workspace, id);
}
