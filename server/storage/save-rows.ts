import { sql } from 'kysely';

import { groupBy } from '@/domain/group-by';
import type { WrittenRow } from '@/domain/protocol/ledger';
import type { TableRow } from '@/domain/protocol/stamps';
import {
  codeKeyOf,
  descriptorOf,
  fieldValue,
  ownerOf,
  rowKey,
  TABLE_NAMES,
  type Planogram,
  type Reference,
  type RowRef,
  type StampedRow,
  type TableName,
} from '@/domain/rows';

import { insertMany, isAnyOf } from './bulk';
import { isIn, isOf, type WorkspaceStorage } from './rows';

/** The `store_id` of rows that every device gets. */
export const EVERY_STORE = '';

/** That of rows which no pull by store brings. They are fetched as planograms are, by their own id. */
export const ON_DEMAND = '-';

const KEYS = ['workspace_id', 'table_name', 'id'];
const CONTENT = ['stamp', 'body'];
const LINKS = ['deleted', 'parent_id', 'product_id', 'code'];
const PLACE = ['store_id', 'planogram_id'];

interface Place {
  store_id: string;
  planogram_id: string | null;
}

const NOWHERE: Place = { store_id: EVERY_STORE, planogram_id: null };

function linksOf(table: TableName, row: StampedRow): unknown[] {
  if (row.deleted) return [1, null, null, null];
  const { parent, uses } = descriptorOf(table);
  const idIn = (reference?: Reference | null): unknown =>
    reference ? (fieldValue(row, reference.field) ?? null) : null;
  return [0, idIn(parent), idIn(uses[0]), codeKeyOf(table, row)];
}

function keepsLinks({ table, row, stored }: WrittenRow): boolean {
  if (!stored) return false;
  const before = linksOf(table, stored);
  return linksOf(table, row).every((link, at) => link === before[at]);
}

/** The place of each row, by `rowKey`: that of its owner, which is among `rows` or stored. */
async function placesOf(workspace: WorkspaceStorage, rows: TableRow[]): Promise<Map<string, Place>> {
  const places = new Map<string, Place>();
  const tables = groupBy(rows, ({ table }) => table);
  for (const table of TABLE_NAMES) {
    const { reach } = descriptorOf(table);
    const isScoped = reach === 'store';
    const owned = (tables.get(table) ?? []).map(({ row }) => ({
      id: row.id,
      owner: isScoped ? ownerOf(table, row) : null,
    }));
    const isUnread = (owner: RowRef | null): owner is RowRef =>
      !!owner && owner.table !== 'stores' && !places.has(rowKey(owner));
    const unread = [
      ...new Set(
        owned
          .map(({ owner }) => owner)
          .filter(isUnread)
          .map(({ rowId }) => rowId),
      ),
    ];
    if (unread.length > 0) {
      const found = await sql<Place & RowRef>`select table_name as "table", id as "rowId", store_id, planogram_id
        from synced_rows where ${isAnyOf(workspace, 'id', unread)} and ${isOf(workspace)}`.execute(workspace.db);
      for (const place of found.rows) places.set(rowKey(place), place);
    }
    for (const { id, owner } of owned) {
      if (reach === 'demand') places.set(rowKey({ table, rowId: id }), { store_id: ON_DEMAND, planogram_id: id });
      const around =
        owner?.table === 'stores' ? { ...NOWHERE, store_id: owner.rowId } : owner && places.get(rowKey(owner));
      if (around)
        places.set(rowKey({ table, rowId: id }), table === 'planograms' ? { ...around, planogram_id: id } : around);
    }
  }
  return places;
}

function upsert(
  workspace: WorkspaceStorage,
  rows: TableRow[],
  changing: string[],
  places?: Map<string, Place>,
): Promise<void> {
  const updates = changing.map((column) => `${column} = excluded.${column}`).join();
  return insertMany(
    workspace,
    {
      table: 'synced_rows',
      columns: [...KEYS, ...CONTENT, ...LINKS, ...PLACE],
      onConflict: `on conflict (id, table_name, workspace_id) do update set ${updates}`,
    },
    rows.map(({ table, row }) => {
      const { store_id, planogram_id } = places?.get(rowKey({ table, rowId: row.id })) ?? NOWHERE;
      return [
        workspace.workspaceId,
        table,
        row.id,
        Date.parse(row.updatedAt),
        row,
        ...linksOf(table, row),
        store_id,
        planogram_id,
      ];
    }),
  );
}

async function countPlanograms(workspace: WorkspaceStorage, planograms: Planogram[]): Promise<void> {
  if (planograms.length === 0) return;
  const stamps = new Map<string, number>();
  for (const { storeId, updatedAt } of planograms)
    stamps.set(storeId, Math.max(stamps.get(storeId) ?? 0, Date.parse(updatedAt ?? '')));
  const { rows } = await sql<{ id: string; total: number }>`
    select parent_id as id, count(*) as total from synced_rows
    where ${isAnyOf(workspace, 'parent_id', [...stamps.keys()])} and ${isIn(workspace, 'planograms')}
    group by parent_id`.execute(workspace.db);
  const totals = new Map(rows.map(({ id, total }) => [id, total]));
  await insertMany(
    workspace,
    {
      table: 'planogram_counts',
      columns: ['workspace_id', 'store_id', 'stamp', 'planograms'],
      onConflict:
        'on conflict (workspace_id, store_id) do update set stamp = excluded.stamp, planograms = excluded.planograms',
    },
    [...stamps].map(([id, stamp]) => [workspace.workspaceId, id, stamp, totals.get(id) ?? 0]),
  );
}

/** Every write of rows ends here. They must have been stamped by the clock that this transaction has locked. */
export async function saveRows(workspace: WorkspaceStorage, rows: WrittenRow[]): Promise<void> {
  const byLinks = groupBy(rows, keepsLinks);
  const relinked = byLinks.get(false) ?? [];
  // SQLite rewrites the index pages of every column that is set, changed or not, and most edits move nothing.
  await upsert(workspace, byLinks.get(true) ?? [], CONTENT);
  await upsert(workspace, relinked, [...CONTENT, ...LINKS, ...PLACE], await placesOf(workspace, relinked));
  await countPlanograms(
    workspace,
    relinked.flatMap(({ table, row }) => (table === 'planograms' ? [row as Planogram] : [])),
  );
}
