import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { UserReply } from '@/domain/protocol/wire';
import { signIn, signOut } from '@/server/accounts/sessions';
import { addUser, changeOwnPassword, changeUser } from '@/server/accounts/team';
import { RequestRefusal } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';

import { idInPath, tokenOf } from './request';

async function requireManager(request: FastifyRequest): Promise<void> {
  if (request.user.role !== 'manager')
    throw new RequestRefusal(403, 'forbidden', 'Only a manager can change the team.');
}

/** With room for the longest list of stores. */
const managersOnly = { onRequest: requireManager, bodyLimit: 128 * 1024 };

export function signInRoutes(app: FastifyInstance, storage: Storage): void {
  app.post('/auth/login', (request) => signIn(storage, request.body, request.ip));

  app.post('/auth/logout', async (request) => {
    await signOut(storage, tokenOf(request));
    return {};
  });
}

export function teamRoutes(app: FastifyInstance): void {
  app.post('/auth/password', ({ workspace, user, body, ip }) => changeOwnPassword(workspace, user, body, ip));

  app.post('/users', managersOnly, async ({ workspace, user, body }): Promise<UserReply> => ({
    user: await addUser(workspace, body, user.id),
  }));

  app.patch('/users/:id', managersOnly, async (request): Promise<UserReply> => ({
    user: await changeUser(request.workspace, idInPath(request), request.body, request.user.id),
  }));
}
