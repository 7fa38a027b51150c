import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { waitRequest } from '@/domain/protocol/requests';
import { MAX_PUSH_BYTES, type WaitReply } from '@/domain/protocol/wire';
import { isLoopback } from '@/server/addresses';
import { parseInput } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';
import { pullJson } from '@/server/sync/pull';
import { checkPush } from '@/server/sync/push';
import { PushQueue } from '@/server/sync/push-queue';
import { WaitingRoom } from '@/server/sync/waiting-room';

/** Below this, compressing saves a packet or two at most. */
const COMPRESS_FROM_BYTES = 4096;

function sendJson(reply: FastifyReply, json: string): FastifyReply {
  void reply.type('application/json; charset=utf-8');
  // A caller on this machine has no network to spare.
  if (json.length < COMPRESS_FROM_BYTES || isLoopback(reply.request.ip)) return reply.send(json);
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

  app.get('/sync/pull', async ({ workspace, query }, reply) => sendJson(reply, await pullJson(workspace, query)));

  app.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES }, async ({ workspace, user, body }, reply) => {
    const pushed = await pushes.add(workspace, await checkPush(workspace, user, body));
    return sendJson(reply, JSON.stringify(pushed));
  });

  app.get('/sync/wait', async ({ workspace, query }, reply): Promise<WaitReply> => {
    const { since } = parseInput(waitRequest, query);
    const onHangUp = (stop: () => void): void => void reply.raw.once('close', stop);
    return { changed: await waiting.wait(workspace.workspaceId, since ? Date.parse(since) : 0, onHangUp) };
  });
}
