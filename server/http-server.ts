import { existsSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import fastify, { type FastifyInstance } from 'fastify';

import { historyRoutes } from '@/server/routes/history';
import { reviewRoutes } from '@/server/routes/review';

import { isLoopback } from './addresses';
import { lockForServing } from './backup/serving-lock';
import { readJsonBodies } from './bodies/json-bodies';
import { signInRoutes, teamRoutes } from './routes/accounts';
import { attachmentRoutes } from './routes/attachments';
import { sendError } from './routes/errors';
import { healthRoute } from './routes/health';
import { requireSignIn } from './routes/request';
import { syncRoutes } from './routes/sync';
import { securityHeaders, webAppRoutes } from './routes/web-app';
import type { Settings } from './settings';
import type { Storage } from './storage/storage';

/** For every body but a push or an upload. */
const SMALL_BODY_BYTES = 16 * 1024;
/** A connection that stays silent this long is dropped. A slow upload may take as long as it needs. */
const STALL_MS = 120_000;
/** How long requests under way get to finish when the server stops. */
const CLOSE_GRACE_MS = 3000;

export interface ServerOptions extends Pick<Settings, 'host' | 'port' | 'tls' | 'trustProxy'> {
  /** The built browser app. The API runs without it. */
  webDir?: string;
}

export interface RunningServer {
  url: string;
  servesWebApp: boolean;
  close(): Promise<void>;
}

async function apiRoutes(api: FastifyInstance, storage: Storage): Promise<void> {
  api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  healthRoute(api, storage);
  signInRoutes(api, storage);
  await api.register(async (signedIn) => {
    requireSignIn(signedIn, storage);
    teamRoutes(signedIn);
    historyRoutes(signedIn);
    reviewRoutes(signedIn);
    await syncRoutes(signedIn, storage);
    await signedIn.register((files) => attachmentRoutes(files, storage));
  });
}

async function close(app: FastifyInstance): Promise<void> {
  // A connection that was busy when closing began would otherwise be kept alive.
  const idle = setInterval(() => app.server.closeIdleConnections(), 20);
  const overdue = setTimeout(() => app.server.closeAllConnections(), CLOSE_GRACE_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(overdue);
}

export async function startHttpServer(storage: Storage, options: ServerOptions): Promise<RunningServer> {
  const { host, port, tls, trustProxy } = options;
  const isHttps = Boolean(tls ?? trustProxy);
  if (!isHttps && !isLoopback(host)) {
    throw new Error(
      `On ${host}, passwords would cross the network unencrypted. Set TLS_CERT and TLS_KEY, or TRUST_PROXY if HTTPS ends at a proxy.`,
    );
  }
  const webDir = options.webDir && existsSync(join(options.webDir, 'index.html')) ? options.webDir : undefined;

  const app = fastify({
    ...(tls && { https: { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) } }),
    trustProxy,
    bodyLimit: SMALL_BODY_BYTES,
    connectionTimeout: STALL_MS,
    logger: { level: 'error', stream: process.stderr },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  readJsonBodies(app);
  await securityHeaders(app, isHttps);
  await app.register((api) => apiRoutes(api, storage));
  await webAppRoutes(app, webDir);
  const unlock = await lockForServing(storage);
  await app.listen({ host, port }).catch(async (error: unknown) => {
    await unlock();
    throw error;
  });

  const shownHost = host.includes(':') ? `[${host}]` : host;
  const url = `${tls ? 'https' : 'http'}://${shownHost}:${(app.server.address() as AddressInfo).port}`;
  return { url, servesWebApp: webDir !== undefined, close: () => close(app).finally(unlock) };
}
