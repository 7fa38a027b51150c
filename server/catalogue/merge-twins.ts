import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import { groupBy } from '@/domain/group-by';
import type { WrittenRow } from '@/domain/protocol/ledger';
import { stampInPassing, stampRow } from '@/domain/protocol/stamps';
import { codeKeyOf, mayEdit, positions, type Actor, type Product, type Reference } from '@/domain/rows';
import { saveAsAction } from '@/server/history/record';
import { RequestRefusal } from '@/server/request-refusal';
import { withLockedClock, type LockedWorkspace } from '@/server/storage/locked-clock';
import { isIn, liveReferrers, liveRows, rowsById, rowsWithCodes, type WorkspaceStorage } from '@/server/storage/rows';
import { saveRows } from '@/server/storage/save-rows';

/** Few enough that pushes get their turn between commits. */
const CODES_PER_COMMIT = 50;

async function doubledCodes(workspace: WorkspaceStorage): Promise<string[]> {
  const { rows } = await sql<{ code: string }>`
    select code from synced_rows where code is not null and ${isIn(workspace, 'products')}
    group by code having count(*) > 1`.execute(workspace.db);
  return rows.map(({ code }) => code);
}

function byLastEdit(one: Product, other: Product): number {
  return (other.editedAt ?? '').localeCompare(one.editedAt ?? '') || one.id.localeCompare(other.id);
}

async function merge(locked: LockedWorkspace, userId: string, codes: string[]): Promise<number> {
  const keptIds = new Map<string, string>();
  const written: WrittenRow[] = [];
  const edit = (row: Product): number =>
    written.push({ table: 'products', row: stampRow(locked, 'products', row, { userId }) });
  for (const twins of groupBy(await rowsWithCodes(locked, 'products', codes), (row) =>
    codeKeyOf('products', row),
  ).values()) {
    const [kept, ...others] = twins.sort(byLastEdit);
    if (!kept) continue;
    const imageUrl = twins.find((twin) => twin.imageUrl)?.imageUrl ?? null;
    if (imageUrl !== kept.imageUrl) edit({ ...kept, imageUrl });
    for (const twin of others) {
      edit({ ...twin, deleted: true, mergedInto: kept.id });
      keptIds.set(twin.id, kept.id);
    }
  }
  for (const row of await liveReferrers(locked, 'positions', positions.uses[0] as Reference, [...keptIds.keys()])) {
    written.push({
      table: 'positions',
      row: stampInPassing(locked, { ...row, productId: keptIds.get(row.productId) ?? row.productId }),
    });
  }
  await saveAsAction(locked, userId, written);
  return keptIds.size;
}

/** Files follow too, also those of a run that was cut off. */
async function moveFiles(locked: LockedWorkspace): Promise<void> {
  const files = (await liveRows(locked, 'attachments')).filter(({ parentType }) => parentType === 'product');
  const owners = await rowsById(
    locked,
    'products',
    files.map(({ parentId }) => parentId),
  );
  const keptIds = new Map(owners.map(({ id, deleted, mergedInto }) => [id, deleted && mergedInto]));
  const moved = files.flatMap((file) => {
    const parentId = keptIds.get(file.parentId);
    return parentId ? [{ table: 'attachments', row: stampInPassing(locked, { ...file, parentId }) } as const] : [];
  });
  await saveRows(locked, moved);
}

/** Leaves one product for each code: the one edited last, with the others' positions and files. Returns how many went. */
export async function mergeTwins(workspace: WorkspaceStorage, actor: Actor): Promise<number> {
  if (!mayEdit(actor, 'products')) throw new RequestRefusal(403, 'forbidden', 'Only a manager can merge products.');
  const codes = await doubledCodes(workspace);
  let merged = 0;
  for (let from = 0; from < codes.length; from += CODES_PER_COMMIT) {
    const batch = codes.slice(from, from + CODES_PER_COMMIT);
    merged += (await withLockedClock(workspace, (locked) => merge(locked, actor.id, batch))).value;
    await nextTurn();
  }
  await withLockedClock(workspace, moveFiles);
  return merged;
}
