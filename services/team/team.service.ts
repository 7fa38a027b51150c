import type { NewUserRequest, PasswordChangeRequest, UserChangeRequest } from '@/domain/accounts/requests';
import type { LoginReply, UserReply } from '@/domain/protocol/wire';
import { writeServerRows } from '@/services/database/stored-rows.queries';
import { isRecord } from '@/services/http/call-error';
import type { HttpRequest } from '@/services/http/http-client.service';
import { isLoginReply } from '@/services/http/sync-api.service';
import type { Workspace } from '@/services/workspace/workspace.service';

/** Stores the reply, so that the list shows the change without waiting for a pull. */
async function saveUser({ http, database }: Workspace, request: HttpRequest): Promise<void> {
  const { user } = await http.request<UserReply>({ ...request, expects: (reply) => isRecord(reply.user) });
  await database.write(['users'], (tx) => writeServerRows(tx, 'users', [user]));
}

export function addUser(workspace: Workspace, body: NewUserRequest): Promise<void> {
  return saveUser(workspace, { method: 'POST', path: '/users', body });
}

export function changeUser(workspace: Workspace, id: string, body: UserChangeRequest): Promise<void> {
  return saveUser(workspace, { method: 'PATCH', path: `/users/${id}`, body });
}

export function changeOwnPassword({ http }: Workspace, body: PasswordChangeRequest): Promise<LoginReply> {
  return http.request({ method: 'POST', path: '/auth/password', body, expects: isLoginReply });
}
