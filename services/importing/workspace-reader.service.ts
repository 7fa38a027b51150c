import type { Product } from '@/domain/rows';
import { FileError } from '@/domain/sheets';
import type { WorkspaceReader } from '@/domain/workspace-reader';
import { selectProductsByUpc } from '@/services/catalogue/products.queries';
import { selectByIds, selectRows } from '@/services/database/rows.queries';
import type { Workspace } from '@/services/workspace/workspace.service';

const PRODUCTS_PER_READ = 2000;

const PLANOGRAMS_PLACING = `SELECT DISTINCT planogramId FROM positions p
  JOIN fixtures f ON f.id = p.fixtureId JOIN segments s ON s.id = f.segmentId
  WHERE p.deleted = 0 AND p.productId IN (SELECT value FROM json_each(?))`;

export function readerOf({ database, engine }: Pick<Workspace, 'database' | 'engine'>): WorkspaceReader {
  return {
    stores: () => database.read((sql) => selectRows(sql, 'stores', 'WHERE deleted = 0')),
    async products() {
      const all: Product[] = [];
      const clauses = `WHERE deleted = 0 AND id > ? ORDER BY id LIMIT ${PRODUCTS_PER_READ}`;
      for (;;) {
        const page = await database.read((sql) => selectRows(sql, 'products', clauses, [all.at(-1)?.id ?? '']));
        all.push(...page);
        if (page.length < PRODUCTS_PER_READ) return all;
      }
    },
    productsWithKeys: (keys) => database.read((sql) => selectProductsByUpc(sql, keys)),
    productsWithIds: (ids) => database.read((sql) => selectByIds(sql, 'products', ids)),
    async planogramsOf(storeId) {
      await engine.ensureStores([storeId]).catch(() => {
        throw new FileError('storeNotHere');
      });
      return database.read((sql) => selectRows(sql, 'planograms', 'WHERE deleted = 0 AND storeId = ?', [storeId]));
    },
    async planogramIdsPlacing(productIds) {
      const found = await database.read((sql) =>
        sql.all<{ planogramId: string }>(PLANOGRAMS_PLACING, [JSON.stringify(productIds)]),
      );
      return found.map(({ planogramId }) => planogramId);
    },
    planogramRows: (id) => database.loadPlanogram(id),
    async fileNames(ids) {
      const [sent, unsent] = await database.read(
        async (sql) =>
          [
            await selectByIds(sql, 'attachments', ids),
            await sql.all<{ id: string; fileName: string }>(
              "SELECT id, doc ->> '$.attachment.fileName' AS fileName FROM uploads",
            ),
          ] as const,
      );
      return new Map([...sent.filter(({ deleted }) => !deleted), ...unsent].map(({ id, fileName }) => [id, fileName]));
    },
  };
}
