import type { Change, SyncApi } from '@/domain/protocol/wire';

import { isRecord } from './call-error';
import type { HttpClient } from './http-client.service';

export function isLoginReply({ token, user }: Record<string, unknown>): boolean {
  return typeof token === 'string' && isRecord(user) && typeof user.id === 'string';
}

function isPullReply({ tables, cursor, hasMore, head }: Record<string, unknown>): boolean {
  const hasTables = isRecord(tables) && Object.values(tables).every(Array.isArray);
  return hasTables && typeof cursor === 'string' && typeof hasMore === 'boolean' && typeof head === 'string';
}

function answersEach(changes: Change[], { results, head, covers }: Record<string, unknown>): boolean {
  if (!Array.isArray(results) || typeof head !== 'string') return false;
  if (covers !== undefined && !(isRecord(covers) && typeof covers.cursor === 'string')) return false;
  return changes.every(({ id = null }, index) => {
    const result: unknown = results[index];
    return isRecord(result) && result.id === id && (result.status === 'ok' || result.status === 'conflict');
  });
}

function isLoneGroup(changes: Change[]): boolean {
  const groupId = changes[0]?.groupId;
  return groupId === undefined ? changes.length === 1 : groupId === changes.at(-1)?.groupId;
}

export function createSyncApi(http: HttpClient): SyncApi {
  return {
    login: (body) => http.request({ method: 'POST', path: '/auth/login', body, expects: isLoginReply }),
    pull: (query) => http.request({ method: 'GET', path: '/sync/pull', query, expects: isPullReply }),
    push: (body) =>
      http.request({
        method: 'POST',
        path: '/sync/push',
        body,
        expects: (reply) => answersEach(body.changes, reply),
        patient: isLoneGroup(body.changes),
      }),
    wait: (since, signal) =>
      http.request({
        method: 'GET',
        path: '/sync/wait',
        query: { since },
        signal,
        expects: ({ changed }) => typeof changed === 'boolean',
      }),
  };
}
