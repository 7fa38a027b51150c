import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';

import { RequestRefusal } from '@/server/request-refusal';
import { inTransaction, type Storage } from '@/server/storage/storage';

/** Anyone may ask, so one test answers for this long. */
const TEST_HOLDS_MS = 1000;
/** A nearly full disk takes the test's small writes, and refuses a large push. */
const FAILURE_HOLDS_MS = 10_000;
const TEST_FILE_BYTES = 64 * 1024;

/** The system's, SQLite's and PostgreSQL's codes for a disk that is full, broken or read-only. */
const CANNOT_WRITE = /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO|SQLITE_(FULL|IOERR|READONLY).*|53100|58030|25006)$/;

async function testWrites(storage: Storage): Promise<void> {
  const id = randomUUID();
  // A commit that reaches the disk and leaves nothing behind. SQLite would skip an update that changes no byte.
  await inTransaction(storage, async ({ db }) => {
    await db.insertInto('sign_in_attempts').values({ id, email: '', address: '', tried_at: 0 }).execute();
    await db.deleteFrom('sign_in_attempts').where('id', '=', id).execute();
  });
  if (!storage.dataDir) return;
  const file = join(storage.dataDir, `health-${id}`);
  await writeFile(file, Buffer.alloc(TEST_FILE_BYTES), { flush: true }).finally(() => rm(file, { force: true }));
}

/** Register it before the routes whose failures it should notice. */
export function healthRoute(app: FastifyInstance, storage: Storage): void {
  let failedAt = -Infinity;
  let testedAt = -Infinity;
  let passes = Promise.resolve(true);

  async function test(): Promise<boolean> {
    testedAt = Infinity;
    try {
      await testWrites(storage);
      return true;
    } catch (error) {
      app.log.error({ err: error }, 'cannot write');
      return false;
    } finally {
      testedAt = performance.now();
    }
  }

  app.addHook('onError', async (_request, _reply, error) => {
    if (CANNOT_WRITE.test(error.code)) failedAt = performance.now();
  });

  app.get('/health', async () => {
    if (performance.now() - testedAt > TEST_HOLDS_MS) passes = test();
    if ((await passes) && performance.now() - failedAt > FAILURE_HOLDS_MS) return { status: 'ok' };
    throw new RequestRefusal(503, 'unhealthy', 'The server cannot write. Its log says why.');
  });
}
