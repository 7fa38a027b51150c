import { setMaxListeners } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import {
  awaitingRows,
  detailQuery,
  exportQuery,
  reviewFilter,
  reviewPage,
  reviewQuery,
  type ExportPage,
} from '@/domain/review';
import type { AwaitingReply, DetailReply, ReviewReply } from '@/domain/review/replies';
import { parseInput, RequestRefusal } from '@/server/request-refusal';
import { catchUp } from '@/server/review/catch-up';
import { detailOf, exportPage } from '@/server/review/reports';
import { ReviewKeeper } from '@/server/review/review-keeper';
import type { WorkspaceStorage } from '@/server/storage/rows';

import { MANAGERS_ONLY } from './request';

/** How long a request works on summaries that are behind, before it answers with what there is. */
const CATCH_UP_MS = { screen: 120, export: 5000 };

/** Gives each workspace a keeper, from its first request of any kind until the server closes. */
function keepSummaries(app: FastifyInstance): (workspace: WorkspaceStorage) => ReviewKeeper {
  const keepers = new Map<string, { keeper: ReviewKeeper; work: Promise<void> }>();
  const closing = new AbortController();
  // Each workspace's keeper listens.
  setMaxListeners(0, closing.signal);

  function keeperOf(workspace: WorkspaceStorage): ReviewKeeper {
    const known = keepers.get(workspace.workspaceId)?.keeper;
    if (known) return known;
    const keeper = new ReviewKeeper(workspace);
    keepers.set(workspace.workspaceId, { keeper, work: keeper.keepUp(closing.signal) });
    return keeper;
  }

  app.addHook('onRequest', async ({ workspace }) => void keeperOf(workspace));
  app.addHook('onClose', async () => {
    closing.abort();
    await Promise.all([...keepers.values()].map(({ work }) => work));
  });
  return keeperOf;
}

export function reviewRoutes(app: FastifyInstance): void {
  const keeperOf = keepSummaries(app);

  app.get('/reports/review', MANAGERS_ONLY, async ({ workspace, query }): Promise<ReviewReply> => {
    const wanted = parseInput(reviewQuery, query);
    const isCurrent = await catchUp(workspace, CATCH_UP_MS.screen);
    const page = await reviewPage(await keeperOf(workspace).reviews(), wanted, () => nextTurn());
    return { ...page, isCurrent };
  });

  app.get('/reports/review/awaiting', MANAGERS_ONLY, async ({ workspace, query }): Promise<AwaitingReply> => {
    const filter = parseInput(reviewFilter, query);
    const isCurrent = await catchUp(workspace, CATCH_UP_MS.screen);
    return { rows: awaitingRows(await keeperOf(workspace).reviews(), filter), isCurrent };
  });

  app.get('/reports/review/detail', MANAGERS_ONLY, async ({ workspace, query }): Promise<DetailReply> => {
    const wanted = parseInput(detailQuery, query);
    const isCurrent = await catchUp(workspace, CATCH_UP_MS.screen);
    return { detail: await detailOf(workspace, wanted), isCurrent };
  });

  app.get('/reports/review/export', MANAGERS_ONLY, async ({ workspace, query }): Promise<ExportPage> => {
    const wanted = parseInput(exportQuery, query);
    // A file has no place for a warning, so it is refused rather than incomplete.
    if (!wanted.after && !(await catchUp(workspace, CATCH_UP_MS.export)))
      throw new RequestRefusal(503, 'catching_up', 'The server is still counting recent changes. Try again shortly.');
    return exportPage(workspace, await keeperOf(workspace).reviews(), wanted);
  });
}
