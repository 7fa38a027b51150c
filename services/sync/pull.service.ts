import type { PulledTables, PullReply } from '@/domain/protocol/wire';
import { TABLE_NAMES } from '@/domain/rows';
import { leaveDeleted, selectUnseenDeletes } from '@/services/conflicts/unseen-deletes.service';
import type { VisibleRow } from '@/services/database/change-feed.service';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Transaction } from '@/services/database/sql.types';

import { keepDueStores, loseStores } from './kept-stores.service';
import { readAhead } from './read-ahead';
import { saveCounts, saveTables } from './save-tables.service';
import type { ServerLink } from './server-link.service';

/** The tables that decide what the device keeps. */
const RESHAPING = ['users', 'stores', 'planograms', 'publishedPlans', 'assignments'] as const;

/** Saves, oldest first, the pages that waited for this one. Returns whether there were any. */
async function releaseHeldPages(tx: Transaction, save: (tables: PulledTables) => Promise<unknown>): Promise<boolean> {
  const held = await tx.all<{ seq: number }>('SELECT seq FROM heldPages ORDER BY seq');
  for (const { seq } of held) {
    const [page] = await tx.all<{ tables: string }>('DELETE FROM heldPages WHERE seq = ? RETURNING tables', [seq]);
    if (page) await save(JSON.parse(page.tables) as PulledTables);
  }
  return held.length > 0;
}

/** Commits a page with its cursor. Pages are held back until the last, as one may end in the middle of an action. */
function savePage(database: LocalDatabase, page: PullReply): Promise<void> {
  const { journal, holdings, feed } = database;
  const { tables, cursor, head, hasMore, planogramCounts } = page;
  return database.connection.transaction('sync', async (tx) => {
    const clockOffsetMs = page.now ? Date.parse(page.now) - database.now().getTime() : 0;
    const lastSyncAt = new Date(database.now().getTime() + clockOffsetMs).toISOString();
    await journal.advance(tx, { cursor, head, clockOffsetMs, ...(!hasMore && { lastSyncAt }) });
    await saveCounts(tx, planogramCounts);
    await loseStores(tx, database, page.denied ?? []);
    if (hasMore) return tx.run('INSERT INTO heldPages (tables) VALUES (?)', [JSON.stringify(tables)]);

    const unseen: string[] = [];
    const save = async (pulled: PulledTables, listNews = false): Promise<VisibleRow[]> => {
      unseen.push(...(await selectUnseenDeletes(tx, database, pulled)));
      return saveTables(tx, database, pulled, listNews);
    };
    const isBulk = await releaseHeldPages(tx, save);
    const news = await save(tables, !isBulk);
    await leaveDeleted(tx, database, unseen);
    const reshapes = isBulk || planogramCounts || RESHAPING.some((table) => tables[table]?.length);
    if (reshapes) {
      await holdings.refresh(tx);
      if (!journal.checkpoint.owed.includes('users')) await keepDueStores(tx, database);
    }
    tx.afterCommit(() =>
      isBulk
        ? feed.announce('reset', [], TABLE_NAMES)
        : feed.announce('remote', news, reshapes || page.denied ? ['holdings'] : []),
    );
  });
}

/** Fetches what has changed in the kept part of the workspace. Returns false if `shouldYield` cut it short. */
export async function pullNews(
  database: LocalDatabase,
  link: ServerLink,
  shouldYield: () => boolean,
): Promise<boolean> {
  const { journal, holdings } = database;
  const fetchAfter = (since: string | null, head?: string): Promise<PullReply> =>
    link.pull({
      since: since ?? undefined,
      stores: holdings.storeIds,
      placed: !holdings.hasCatalogue,
      ...(head && { head }),
    });
  let isDone = false;
  await readAhead(
    fetchAfter(journal.checkpoint.cursor),
    (page) => {
      isDone = !page.hasMore;
      return isDone || shouldYield() ? null : fetchAfter(page.cursor, page.head);
    },
    (page) => savePage(database, page),
  );
  return isDone;
}
