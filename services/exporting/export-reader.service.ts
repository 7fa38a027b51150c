import type { ExportReader } from '@/domain/exporting';
import { byPlanogram } from '@/domain/layout';
import { MAX_PLANOGRAMS_PER_SNAPSHOT, type PullReply, type PullRequest, type SyncApi } from '@/domain/protocol/wire';
import type { Planogram, PlanogramRows } from '@/domain/rows';
import { FileError } from '@/domain/sheets';
import { selectRows } from '@/services/database/rows.queries';
import { readerOf } from '@/services/importing/workspace-reader.service';
import type { Workspace } from '@/services/workspace/workspace.service';

/** Few enough to arrive within a call's timeout on a slow link. */
const ROWS_PER_REPLY = 2500;

function notReached(): never {
  throw new FileError('storeNotHere');
}

async function listOnServer(api: SyncApi, storeId: string): Promise<Planogram[]> {
  const request: PullRequest = { tables: ['planograms'], stores: [storeId], live: true, limit: ROWS_PER_REPLY };
  const byId = new Map<string, Planogram>();
  let page: PullReply | undefined;
  do {
    page = await api.pull({ ...request, since: page?.cursor }).catch(notReached);
    for (const planogram of page.tables.planograms) byId.set(planogram.id, planogram);
  } while (page.hasMore);
  return [...byId.values()];
}

/** Reads what the device has, with its unsent edits. The rest passes through from the server, and is not stored. */
export function exportReaderOf(device: Pick<Workspace, 'database' | 'engine'>, api: SyncApi): ExportReader {
  const { database } = device;
  const local = readerOf(device);
  const isHere = (id: string): boolean => database.holdings.hasPlanogram(id);
  let fetched = new Map<string, PlanogramRows | null>();

  /** The first of these planograms, and as many more as fit in one reply. Null for one that is gone. */
  async function fetchFirst(ids: string[]): Promise<Map<string, PlanogramRows | null>> {
    const request = { ids: ids.slice(0, MAX_PLANOGRAMS_PER_SNAPSHOT), live: true, placed: true, limit: ROWS_PER_REPLY };
    const { tables, ids: answered } = await api.snapshot(request).catch(notReached);
    const own = await local.productsWithIds(tables.products.map(({ id }) => id));
    const found = new Map<string, PlanogramRows | null>(answered.map((id) => [id, null]));
    for (const rows of byPlanogram({ ...tables, products: [...tables.products, ...own] })) {
      if (!rows.planogram.deleted) found.set(rows.planogram.id, rows);
    }
    return found;
  }

  return {
    stores: local.stores,
    products: local.products,
    async planogramsOf(storeId) {
      fetched.clear();
      const own = await database.read((sql) => selectRows(sql, 'planograms', 'WHERE storeId = ?', [storeId]));
      if (database.holdings.stores.get(storeId)?.isListed) return own.filter(({ deleted }) => !deleted);
      const others = (await listOnServer(api, storeId)).filter(({ id }) => !isHere(id));
      return [...others, ...own.filter(({ id, deleted }) => isHere(id) && !deleted)];
    },
    async planogramRows(id, following = []) {
      if (isHere(id)) return local.planogramRows(id);
      if (!fetched.has(id)) fetched = await fetchFirst([id, ...following.filter((next) => !isHere(next))]);
      return fetched.get(id) ?? null;
    },
  };
}
