import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import { Sittings, type DeletedItem, type DeletedReply, type MassDeletion } from '@/domain/history/deletions';
import { pageRequest } from '@/domain/history/requests';
import type { RowRef, StampedRow } from '@/domain/rows';
import { parseInput } from '@/server/request-refusal';
import { isOf, rowsById, type WorkspaceStorage } from '@/server/storage/rows';

import { stampBefore } from './read';

const ROWS_PER_TURN = 1000;

type Deleted = { [T in DeletedItem['table']]: { table: T; row: StampedRow<T> } }[DeletedItem['table']];

/** Newest first. The condition is word for word that of the index `deleted_places`. */
async function deletedBefore(workspace: WorkspaceStorage, before: number, limit: number): Promise<Deleted[]> {
  const { rows } = await sql<{ table_name: string; body: string }>`
    select table_name, body from synced_rows
    where ${isOf(workspace)} and stamp < ${before} and deleted = 1 and table_name in ('planograms', 'stores')
    order by stamp desc limit ${limit}`.execute(workspace.db);
  return rows.map(({ table_name, body }) => ({ table: table_name, row: JSON.parse(body) as unknown }) as Deleted);
}

async function* allDeleted(workspace: WorkspaceStorage, before: number): AsyncIterable<Deleted> {
  for (let until = before; ; await nextTurn()) {
    const page = await deletedBefore(workspace, until, ROWS_PER_TURN);
    yield* page;
    if (page.length < ROWS_PER_TURN) return;
    until = stampBefore(page.at(-1)?.row.updatedAt);
  }
}

async function massDeletionsIn(workspace: WorkspaceStorage): Promise<MassDeletion[]> {
  const sittings = new Sittings();
  for await (const { table, row } of allDeleted(workspace, stampBefore(undefined))) sittings.add(table, row);
  return sittings.massDeletions;
}

export async function readDeleted(workspace: WorkspaceStorage, query: unknown): Promise<DeletedReply> {
  const { before, limit } = parseInput(pageRequest, query);
  const found = await deletedBefore(workspace, stampBefore(before), limit + 1);
  const page = found.slice(0, limit);
  const storeIds = page.flatMap(({ table, row }) => (table === 'planograms' ? row.storeId : []));
  const stores = new Map(
    (await rowsById(workspace, 'stores', storeIds)).map(({ id, name, deleted }) => [id, { name, deleted }]),
  );
  return {
    items: page.map(({ table, row }) => ({
      table,
      id: row.id,
      name: row.name,
      store: table === 'planograms' ? stores.get(row.storeId) : undefined,
      userId: row.updatedBy,
      editedAt: row.editedAt ?? row.updatedAt,
      stamp: row.updatedAt,
    })),
    massDeletions: before ? [] : await massDeletionsIn(workspace),
    next: (found.length > limit && page.at(-1)?.row.updatedAt) || null,
  };
}

/** What one user deleted between two stamps, stores first. */
export async function deletedBy(
  workspace: WorkspaceStorage,
  { userId, from, to }: Pick<MassDeletion, 'userId' | 'from' | 'to'>,
): Promise<RowRef[]> {
  const refs: Record<Deleted['table'], RowRef[]> = { stores: [], planograms: [] };
  for await (const { table, row } of allDeleted(workspace, Date.parse(to) + 1)) {
    if (Date.parse(row.updatedAt) < Date.parse(from)) break;
    if (row.updatedBy === userId) refs[table].push({ table, rowId: row.id });
  }
  return [...refs.stores, ...refs.planograms];
}
