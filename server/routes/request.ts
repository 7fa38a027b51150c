import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { StampedRow } from '@/domain/rows';
import { id } from '@/domain/rows/values';
import { authenticate } from '@/server/accounts/sessions';
import { RequestRefusal, requireManager } from '@/server/request-refusal';
import type { WorkspaceStorage } from '@/server/storage/rows';
import type { Storage } from '@/server/storage/storage';

declare module 'fastify' {
  interface FastifyRequest {
    user: StampedRow<'users'>;
    /** The caller's workspace. Signed-in routes reach rows and files only through it. */
    workspace: WorkspaceStorage;
  }
}

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function idInPath(request: FastifyRequest): string {
  const parsed = id.safeParse((request.params as { id?: string }).id);
  if (!parsed.success) throw new RequestRefusal(404, 'not_found', 'The id in this address is not a UUID.');
  return parsed.data;
}

/** A route's options. It refuses before any body is read. */
export const MANAGERS_ONLY = { onRequest: async ({ user }: FastifyRequest): Promise<void> => requireManager(user) };

/** Refuses every route of `app` without a live token, before any body is read. */
export function requireSignIn(app: FastifyInstance, storage: Storage): void {
  app.decorateRequest('user');
  app.decorateRequest('workspace');
  app.addHook('onRequest', async (request) => {
    request.user = await authenticate(storage, tokenOf(request));
    request.workspace = { ...storage, workspaceId: request.user.workspaceId };
  });
}
