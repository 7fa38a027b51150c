import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { StampedRow } from '@/domain/rows';
import { authenticate } from '@/server/accounts/sessions';
import type { Scope } from '@/server/storage/rows';
import type { Storage } from '@/server/storage/storage';

declare module 'fastify' {
  interface FastifyRequest {
    user: StampedRow<'users'>;
    /** The caller's workspace. Signed-in routes reach rows and files only through it. */
    scope: Scope;
  }
}

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Refuses every route of `app` without a live token, before any body is read. */
export function requireSignIn(app: FastifyInstance, storage: Storage): void {
  app.decorateRequest('user');
  app.decorateRequest('scope');
  app.addHook('onRequest', async (request) => {
    request.user = await authenticate(storage, tokenOf(request));
    request.scope = { ...storage, workspaceId: request.user.workspaceId };
  });
}
