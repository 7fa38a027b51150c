import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { waitRequest } from '@/domain/protocol/requests';
import { MAX_PUSH_BYTES, type WaitReply } from '@/domain/protocol/wire';
import { mergeTwins } from '@/server/catalogue/merge-twins';
import { productUses } from '@/server/catalogue/product-uses';
import { parseInput } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';
import { pullJson, storesFor } from '@/server/sync/pull';
import { checkPush } from '@/server/sync/push';
import { PushQueue } from '@/server/sync/push-queue';
import { snapshotJson } from '@/server/sync/snapshot';
import { WaitingRoom } from '@/server/sync/waiting-room';

import { idInPath } from './request';

/** Below this, compressing saves a packet or two at most. */
const COMPRESS_FROM_BYTES = 4096;

/** Room for the ids of some thousand stores. */
const STORE_LIST_BYTES = 256 * 1024;

function sendJson(reply: FastifyReply, json: string): FastifyReply {
  void reply.type('application/json; charset=utf-8');
  if (json.length < COMPRESS_FROM_BYTES) return reply.send(json);
  reply.compress(json);
  return reply;
}

export async function syncRoutes(app: FastifyInstance, storage: Storage): Promise<void> {
  await app.register(compress, {
    global: false,
    encodings: ['br', 'gzip'],
    // Rows are mostly random ids, which slower levels hardly shrink further.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
  });
  const pushes = new PushQueue();
  const waiting = new WaitingRoom(storage);
  app.addHook('preClose', async () => waiting.close());

  // A list of stores that is too long for an address comes as a body.
  const reading = { method: ['GET', 'POST'], bodyLimit: STORE_LIST_BYTES };

  app.route({
    ...reading,
    url: '/sync/pull',
    handler: async ({ workspace, user, query, body }, reply) =>
      sendJson(reply, await pullJson(workspace, user, body ?? query)),
  });

  app.get('/sync/planograms', async ({ workspace, user, query }, reply) =>
    sendJson(reply, await snapshotJson(workspace, user, query)),
  );

  app.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES }, async ({ workspace, user, body }, reply) => {
    const pushed = await pushes.add(workspace, await checkPush(workspace, user, body));
    return sendJson(reply, JSON.stringify(pushed));
  });

  app.route({
    ...reading,
    url: '/sync/wait',
    async handler({ workspace: { workspaceId }, user, query, body }, reply): Promise<WaitReply> {
      const { since, stores } = parseInput(waitRequest, body ?? query);
      const wish = { workspaceId, since: since ? Date.parse(since) : 0, stores: storesFor(user, stores) };
      return { changed: await waiting.wait(wish, (stop) => void reply.raw.once('close', stop)) };
    },
  });

  app.get('/catalogue/uses/:id', (request) => productUses(request.workspace, request.user, idInPath(request)));

  app.post('/catalogue/merge-twins', async ({ workspace, user }) => ({ merged: await mergeTwins(workspace, user) }));
}
