import type { FastifyInstance } from 'fastify';

import { isFinished, MAX_JOB_TARGETS } from '@/domain/history/jobs';
import { allProductUses } from '@/server/catalogue/product-uses';
import { previewReplacements } from '@/server/catalogue/replace';
import { readDeleted } from '@/server/history/deleted';
import { readAction, readHistory } from '@/server/history/read';
import { addJob, readJob, unfinishedJobs } from '@/server/jobs/jobs';
import { JobRunner } from '@/server/jobs/runner';

import { idInPath, MANAGERS_ONLY } from './request';

const BYTES_PER_ID = 40;

export function historyRoutes(app: FastifyInstance): void {
  const runner = new JobRunner((error) => app.log.error(error));
  app.addHook('onRequest', async ({ workspace }) => runner.resume(workspace));
  app.addHook('onClose', () => runner.close());

  app.get('/history', ({ workspace, user, query }) => readHistory(workspace, user, query));

  app.get('/history/action', ({ workspace, user, query }) => readAction(workspace, user, query));

  app.get('/history/deleted', MANAGERS_ONLY, ({ workspace, query }) => readDeleted(workspace, query));

  app.get('/history/jobs', MANAGERS_ONLY, async ({ workspace }) => ({ jobs: await unfinishedJobs(workspace) }));

  app.post('/history/jobs', { ...MANAGERS_ONLY, bodyLimit: MAX_JOB_TARGETS * BYTES_PER_ID }, async (request) => {
    const job = await addJob(request.workspace, request.user, request.body);
    runner.wake(request.workspace);
    return job;
  });

  app.get('/history/jobs/:id', MANAGERS_ONLY, async (request) => {
    const job = await readJob(request.workspace, idInPath(request));
    // A fault of the database may have stopped it.
    if (!isFinished(job)) runner.wake(request.workspace);
    return job;
  });

  app.get('/catalogue/all-uses/:id', MANAGERS_ONLY, async (request) => ({
    uses: await allProductUses(request.workspace, request.user, idInPath(request)),
  }));

  app.post('/catalogue/replacement-preview', MANAGERS_ONLY, async ({ workspace, body }) => ({
    previews: await previewReplacements(workspace, body),
  }));
}
