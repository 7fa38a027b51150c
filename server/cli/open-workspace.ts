import {
  codeKeyOf,
  descriptorOf,
  foldCase,
  SETTINGS_ID,
  type Reference,
  type Row,
  type Store,
  type TableName,
} from '@/domain/rows';
import type { Units } from '@/domain/units';
import type { WorkspaceReader } from '@/domain/workspace-reader';
import { findWorkspace } from '@/server/accounts/workspaces';
import { readSettings } from '@/server/settings';
import {
  liveReferrers,
  liveRows,
  rowById,
  rowsById,
  rowsWithCodes,
  type WorkspaceStorage,
} from '@/server/storage/rows';
import { withStorage } from '@/server/storage/storage';

function distinct<Item>(rows: Item[], idOf: (row: Item) => string): string[] {
  return [...new Set(rows.map(idOf))];
}

export function readerOf(workspace: WorkspaceStorage): WorkspaceReader {
  const childrenOf = <T extends TableName>(table: T, parents: { id: string }[]): Promise<Row<T>[]> =>
    liveReferrers(
      workspace,
      table,
      descriptorOf(table).parent as Reference,
      distinct(parents, ({ id }) => id),
    );

  return {
    stores: () => liveRows(workspace, 'stores'),
    products: () => liveRows(workspace, 'products'),
    productsWithKeys: (keys) =>
      rowsWithCodes(
        workspace,
        'products',
        keys.flatMap((upc) => codeKeyOf('products', { upc }) ?? []),
      ),
    productsWithIds: (ids) => rowsById(workspace, 'products', ids),
    planogramsOf: (id) => childrenOf('planograms', [{ id }]),
    async planogramIdsPlacing(productIds) {
      const positions = await liveReferrers(
        workspace,
        'positions',
        descriptorOf('positions').uses[0] as Reference,
        productIds,
      );
      const fixtures = await rowsById(
        workspace,
        'fixtures',
        distinct(positions, ({ fixtureId }) => fixtureId),
      );
      const segments = await rowsById(
        workspace,
        'segments',
        distinct(fixtures, ({ segmentId }) => segmentId),
      );
      return distinct(segments, ({ planogramId }) => planogramId);
    },
    async planogramRows(id) {
      const planogram = await rowById(workspace, 'planograms', id);
      if (!planogram || planogram.deleted) return null;
      const segments = await childrenOf('segments', [planogram]);
      const fixtures = await childrenOf('fixtures', segments);
      const positions = await childrenOf('positions', fixtures);
      const products = await rowsById(
        workspace,
        'products',
        distinct(positions, ({ productId }) => productId),
      );
      return { planogram, segments, fixtures, positions, products };
    },
    async fileNames(ids) {
      const live = (await rowsById(workspace, 'attachments', ids)).filter(({ deleted }) => !deleted);
      return new Map(live.map(({ id, fileName }) => [id, fileName]));
    },
  };
}

export interface OpenWorkspace {
  workspace: WorkspaceStorage;
  reader: WorkspaceReader;
  units: Units;
}

export function inWorkspace<Result>(
  name: string | undefined,
  work: (open: OpenWorkspace) => Promise<Result>,
): Promise<Result> {
  return withStorage(readSettings(), async (storage) => {
    const workspace = await findWorkspace(storage, name);
    const units = (await rowById(workspace, 'settings', SETTINGS_ID))?.units ?? 'cm';
    return work({ workspace, reader: readerOf(workspace), units });
  });
}

export async function storeWithCode(reader: WorkspaceReader, code: string): Promise<Store> {
  const store = (await reader.stores()).find((one) => foldCase(one.code) === foldCase(code));
  if (!store) throw new Error(`No store has the code ${code}.`);
  return store;
}
