import { setImmediate as nextTurn } from 'node:timers/promises';

import { planOf, type Plan } from '@/domain/layout';
import type { Change } from '@/domain/protocol/wire';
import { previewReplacement, previewRequest, replaceThroughout, type ReplacementPreview } from '@/domain/replacing';
import { changedFields, isLive, type Actor, type Product, type Row, type TableName } from '@/domain/rows';
import { applyAsOne, type Outcome } from '@/server/jobs/step';
import { parseInput, RequestRefusal } from '@/server/request-refusal';
import type { LockedWorkspace } from '@/server/storage/locked-clock';
import { rowsInPlanogram } from '@/server/storage/planogram-rows';
import { rowById, rowsById, type WorkspaceStorage } from '@/server/storage/rows';

export interface ProductSwap {
  oldId: string;
  newId: string;
}

const NO_NEW_PRODUCT = 'The new product was deleted, or is not on the server.';
const NO_ROOM = 'The old product stays where the new one is too deep or has no room on its pegs.';

async function loadPlan(workspace: WorkspaceStorage, id: string): Promise<Plan | null> {
  const rows = await rowsInPlanogram(workspace, id, ['planograms', 'segments', 'fixtures', 'positions'], 'live');
  const rowsOf = <T extends TableName>(wanted: T): Row<T>[] =>
    rows.filter(({ table }) => table === wanted).map(({ row }) => row as Row<T>);
  const [planogram] = rowsOf('planograms');
  if (!planogram) return null;
  const positions = rowsOf('positions');
  const products = await rowsById(workspace, 'products', [...new Set(positions.map(({ productId }) => productId))]);
  return planOf({ planogram, segments: rowsOf('segments'), fixtures: rowsOf('fixtures'), positions, products });
}

/** Returns the new product, or refuses. */
export async function checkSwap(workspace: WorkspaceStorage, { oldId, newId }: ProductSwap): Promise<Product> {
  if (oldId === newId) throw new RequestRefusal(400, 'invalid', 'Choose another product than the old one.');
  const product = await rowById(workspace, 'products', newId);
  if (!isLive(product)) throw new RequestRefusal(404, 'not_found', NO_NEW_PRODUCT);
  return product;
}

export async function previewReplacements(workspace: WorkspaceStorage, body: unknown): Promise<ReplacementPreview[]> {
  const request = parseInput(previewRequest, body);
  const product = await checkSwap(workspace, request);
  const previews: ReplacementPreview[] = [];
  for (const id of request.planogramIds) {
    const plan = await loadPlan(workspace, id);
    if (plan) previews.push(previewReplacement(plan, request.oldId, product));
    await nextTurn();
  }
  return previews;
}

export async function replaceIn(
  locked: LockedWorkspace,
  actor: Actor,
  { oldId, newId }: ProductSwap,
  planogramId: string,
): Promise<Outcome> {
  const plan = await loadPlan(locked, planogramId);
  if (!plan) return 'unchanged';
  const store = await rowById(locked, 'stores', plan.planogram.storeId);
  const name = `${store?.name} › ${plan.planogram.name}`;
  const product = await rowById(locked, 'products', newId);
  if (!isLive(product)) return { name, message: NO_NEW_PRODUCT };
  const { changes, kept } = replaceThroughout(plan, oldId, product);
  const edits = changes.flatMap(({ table, id, before, after }): Change[] =>
    before && after
      ? [
          {
            table,
            rowId: id,
            op: 'upsert',
            payload: changedFields(table, before, after),
            baseUpdatedAt: before.updatedAt,
          },
        ]
      : [],
  );
  const outcome = await applyAsOne(locked, actor, name, edits);
  return typeof outcome === 'string' && kept.length > 0 ? { name, message: NO_ROOM } : outcome;
}
