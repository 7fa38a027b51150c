import type { FastifyInstance } from 'fastify';

import type { UserReply } from '@/domain/protocol/wire';
import { signIn, signOut } from '@/server/accounts/sessions';
import { addUser, changeOwnPassword, changeUser } from '@/server/accounts/team';
import type { Storage } from '@/server/storage/storage';

import { idInPath, MANAGERS_ONLY, tokenOf } from './request';

/** With room for the longest list of stores. */
const TEAM_CHANGE = { ...MANAGERS_ONLY, bodyLimit: 128 * 1024 };

export function signInRoutes(app: FastifyInstance, storage: Storage): void {
  app.post('/auth/login', (request) => signIn(storage, request.body, request.ip));

  app.post('/auth/logout', async (request) => {
    await signOut(storage, tokenOf(request));
    return {};
  });
}

export function teamRoutes(app: FastifyInstance): void {
  app.post('/auth/password', ({ workspace, user, body, ip }) => changeOwnPassword(workspace, user, body, ip));

  app.post('/users', TEAM_CHANGE, async ({ workspace, user, body }): Promise<UserReply> => ({
    user: await addUser(workspace, body, user.id),
  }));

  app.patch('/users/:id', TEAM_CHANGE, async (request): Promise<UserReply> => ({
    user: await changeUser(request.workspace, idInPath(request), request.body, request.user.id),
  }));
}
