import type { Change, PullRequest, SnapshotRequest, SyncApi } from '@/domain/protocol/wire';

import { isRecord } from './call-error';
import type { HttpClient, HttpRequest } from './http-client.service';

export function isLoginReply({ token, user }: Record<string, unknown>): boolean {
  return typeof token === 'string' && isRecord(user) && typeof user.id === 'string';
}

function hasTables({ tables, head }: Record<string, unknown>): boolean {
  return isRecord(tables) && Object.values(tables).every(Array.isArray) && typeof head === 'string';
}

function isPullReply(reply: Record<string, unknown>): boolean {
  return hasTables(reply) && typeof reply.cursor === 'string' && typeof reply.hasMore === 'boolean';
}

function answersEach(changes: Change[], { results, head, covers }: Record<string, unknown>): boolean {
  if (!Array.isArray(results) || typeof head !== 'string') return false;
  if (covers !== undefined && !(isRecord(covers) && typeof covers.cursor === 'string')) return false;
  return changes.every(({ id = null }, index) => {
    const result: unknown = results[index];
    return isRecord(result) && result.id === id && (result.status === 'ok' || result.status === 'conflict');
  });
}

/** More would not fit in the address that proxies allow. */
const MOST_STORES_IN_QUERY = 150;

function reading(
  path: string,
  request: PullRequest | SnapshotRequest,
): Pick<HttpRequest, 'method' | 'path' | 'query' | 'body' | 'compress'> {
  if ('stores' in request && (request.stores?.length ?? 0) > MOST_STORES_IN_QUERY)
    return { method: 'POST', path, body: request, compress: true };
  const given = Object.entries(request).filter(([, value]) => value !== false);
  const query = Object.fromEntries(
    given.map(([name, value]) => [name, Array.isArray(value) ? value.join() || 'none' : value]),
  );
  return { method: 'GET', path, query };
}

export function createSyncApi(http: HttpClient): SyncApi {
  return {
    login: (body) => http.request({ method: 'POST', path: '/auth/login', body, expects: isLoginReply }),
    pull: (request, signal) => http.request({ ...reading('/sync/pull', request), signal, expects: isPullReply }),
    snapshot: (request, signal) =>
      http.request({ ...reading('/sync/planograms', request), signal, expects: hasTables }),
    push: (body) =>
      http.request({
        method: 'POST',
        path: '/sync/push',
        body,
        // The servers that give brief replies also take compressed bodies.
        compress: body.brief,
        expects: (reply) => answersEach(body.changes, reply),
      }),
    wait: (request, signal) =>
      http.request({
        ...reading('/sync/wait', request),
        signal,
        expects: ({ changed }) => typeof changed === 'boolean',
      }),
  };
}
