import { sql } from 'kysely';

import { groupBy } from '@/domain/group-by';
import { shelfOf, type Shelf } from '@/domain/review';
import { isLive, type Row, type TableName } from '@/domain/rows';
import { isAnyOf } from '@/server/storage/bulk';
import { isOf, rowsById, type WorkspaceStorage } from '@/server/storage/rows';

interface Stored {
  planogram_id: string;
  table_name: TableName;
  product_id: string | null;
  body: string;
}

/** Those of these planograms that are live, each as of one moment. */
export async function readShelves(workspace: WorkspaceStorage, ids: string[]): Promise<Shelf[]> {
  const { rows: stored } = await sql<Stored>`select planogram_id, table_name, product_id, body from synced_rows
    where ${isAnyOf(workspace, 'planogram_id', ids)} and ${isOf(workspace)}`.execute(workspace.db);
  const productIds = new Set(stored.flatMap(({ product_id }) => product_id ?? []));
  const products = new Map((await rowsById(workspace, 'products', [...productIds])).map((row) => [row.id, row]));

  return [...groupBy(stored, ({ planogram_id }) => planogram_id).values()].flatMap((own) => {
    const tables = groupBy(own, ({ table_name }) => table_name);
    const all = <T extends TableName>(table: T): Row<T>[] =>
      (tables.get(table) ?? []).map(({ body }) => JSON.parse(body) as Row<T>);
    const [planogram] = all('planograms');
    if (!isLive(planogram)) return [];
    const [segments, fixtures, positions] = [all('segments'), all('fixtures'), all('positions')];
    const placed = new Set(own.flatMap(({ product_id }) => products.get(product_id ?? '') ?? []));
    return shelfOf({ planogram, segments, fixtures, positions, products: [...placed] }, all('attachments'));
  });
}
