import type { NewUserRequest, PasswordChangeRequest, UserChangeRequest } from '@/domain/accounts/requests';
import type { LoginReply, UserReply } from '@/domain/protocol/wire';
import { writeServerRows } from '@/services/database/stored-rows.queries';
import { CallError, isRecord } from '@/services/http/call-error';
import { HttpClient, type HttpRequest } from '@/services/http/http-client.service';
import { createSyncApi, isLoginReply } from '@/services/http/sync-api.service';
import type { Workspace } from '@/services/workspace/workspace.service';

/** The call was sent, and the server may have carried it out. */
export class NoAnswerError extends Error {}

/** For a call that is never queued. It is sent only if the server is in reach, so `offline` means that nothing changed. */
async function callOnce<Reply>(http: HttpClient, request: HttpRequest): Promise<Reply> {
  if (!(await http.isInReach())) throw new CallError('offline');
  return http.request<Reply>(request).catch((error: CallError) => {
    const isFromProxy = error.kind === 'busy' && !error.details.reply;
    throw error.kind === 'offline' || error.kind === 'timeout' || isFromProxy ? new NoAnswerError() : error;
  });
}

/** Stores the reply, so that the list shows the change without waiting for a pull. */
async function saveUser({ http, database }: Workspace, request: HttpRequest): Promise<void> {
  const { user } = await callOnce<UserReply>(http, { ...request, expects: (reply) => isRecord(reply.user) });
  await database.write(['users'], (tx) => writeServerRows(tx, 'users', [user]));
}

export function addUser(workspace: Workspace, body: NewUserRequest): Promise<void> {
  return saveUser(workspace, { method: 'POST', path: '/users', body });
}

export function changeUser(workspace: Workspace, id: string, body: UserChangeRequest): Promise<void> {
  return saveUser(workspace, { method: 'PATCH', path: `/users/${id}`, body });
}

/** The change ends the token that asked for it. So if the reply is lost, only a sign-in tells whether it was made. */
export async function changeOwnPassword(
  { http }: Workspace,
  email: string,
  body: PasswordChangeRequest,
): Promise<LoginReply> {
  try {
    return await callOnce(http, { method: 'POST', path: '/auth/password', body, expects: isLoginReply });
  } catch (error) {
    // A 401 also comes when a browser repeats the call by itself, or the user does.
    const isUncertain = error instanceof NoAnswerError || (error instanceof CallError && error.kind === 'unauthorized');
    if (!isUncertain) throw error;
    const signIn = createSyncApi(new HttpClient({ baseUrl: http.baseUrl })).login({
      email,
      password: body.newPassword,
    });
    return signIn.catch(() => Promise.reject(error));
  }
}
