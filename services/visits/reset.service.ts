import type { ChangeSet } from '@/domain/editing';
import { inTurn } from '@/domain/in-turn';
import { planOf, type Plan } from '@/domain/layout';
import { dayOf, isOpen, type StoreAssignment } from '@/domain/publishing';
import type { Product, Visit } from '@/domain/rows';
import {
  carriedOver,
  newVisit,
  noting,
  planReset,
  starting,
  writeDifferences,
  type FindingDraft,
} from '@/domain/visits';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { findRow } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { selectPlanogramRows } from '@/services/planograms/planogram-rows.queries';
import { loadLayout } from '@/services/publishing/layouts.service';
import { findAssignment } from '@/services/publishing/publishing.queries';
import type { SyncEngine } from '@/services/sync/sync-engine.service';

import { finishOf } from './finish.service';
import { findOpenVisit, selectCatalogue, selectFindings } from './visits.queries';

interface Device {
  database: LocalDatabase;
  engine: SyncEngine;
}

export class ResetRefused extends Error {
  constructor(readonly reason: 'closed' | 'absent' | 'unreadable') {
    super(`The reset cannot start: ${reason}.`);
  }
}

export interface StartedReset {
  planogramId: string;
  /** Published products that the catalogue no longer has. */
  leftOut: Product[];
}

type Opening = StartedReset & Pick<Visit, 'steps'> & { changeSets: ChangeSet[] };

/** A colleague has changed the planogram already, and may have corrected it since. Their steps are shared. */
async function joining(sql: Sql, { state, resets: [last], planogramId }: StoreAssignment): Promise<Opening | null> {
  if (state !== 'started' || !planogramId || last?.planogramId !== planogramId) return null;
  const theirs = await findRow(sql, 'visits', last.id);
  return theirs && { planogramId, leftOut: [], steps: theirs.steps, changeSets: [] };
}

async function resetting(
  sql: Sql,
  { holdings }: LocalDatabase,
  item: StoreAssignment,
  published: Plan,
): Promise<Opening> {
  const current = item.planogramId ? await selectPlanogramRows(sql, item.planogramId, []) : null;
  const catalogue = await selectCatalogue(sql, published.rows.products.keys());
  const { changeSet, steps, leftOut } = planReset(item, published, catalogue, current && planOf(current));
  // They may only be still to come.
  if (leftOut.length > 0 && !holdings.hasCatalogue) throw new ResetRefused('absent');
  return { planogramId: changeSet.action.rowId, leftOut, steps: writeDifferences(steps), changeSets: [changeSet] };
}

/** The visit is an action of its own, so no conflict over the layout ever holds it back. */
async function visiting(
  sql: Sql,
  database: LocalDatabase,
  { assignment: { id: assignmentId, storeId } }: StoreAssignment,
  { planogramId, steps, leftOut, changeSets }: Opening,
): Promise<ChangeSet[]> {
  const now = database.serverNow();
  const open = await findOpenVisit(sql, database, { storeId, planogramId });
  const visit = newVisit(database.newId(), now, { kind: 'reset', storeId, planogramId, assignmentId, steps });
  const missing = leftOut.map(({ id, name }): FindingDraft => ({ kind: 'missing', productId: id, name }));
  // An open reset to another plan will never be finished, and so would never reach a manager.
  const earlier = open?.kind === 'reset' ? carriedOver(await selectFindings(sql, open.id)) : [];
  const stillTrue = earlier.filter(
    ({ kind, productId }) => kind !== 'missing' || !leftOut.some(({ id }) => id === productId),
  );
  return [
    // What a check has found so far is about the old layout.
    ...(open?.kind === 'check' ? await finishOf(sql, open.id, now, '') : []),
    ...changeSets,
    starting(visit),
    ...[...stillTrue, ...missing].map((draft) => noting(visit.id, draft, database.newId)),
  ];
}

async function start(device: Device, assignmentId: string): Promise<StartedReset> {
  const { database, engine } = device;
  const find = async (): Promise<StoreAssignment> => {
    const item = await database.read((sql) => findAssignment(sql, assignmentId, dayOf(database.serverNow())));
    if (!item) throw new ResetRefused('closed');
    return item;
  };
  const { assignment, planogramId, state } = await find();
  const { storeId, planId } = assignment;
  const open = planogramId
    ? await database.read((sql) => findOpenVisit(sql, database, { storeId, planogramId }))
    : null;
  if (planogramId && open?.kind === 'reset' && open.assignmentId === assignmentId) return { planogramId, leftOut: [] };
  if (!isOpen(state)) throw new ResetRefused('closed');

  // Without the store's whole list, its planogram might be created a second time.
  const isListed = planogramId && database.holdings.stores.get(storeId)?.isListed;
  await (isListed ? engine.ensurePlanogram(planogramId) : engine.ensureStores([storeId])).catch(() => {
    throw new ResetRefused('absent');
  });
  const layout = await loadLayout(device, planId);
  if (typeof layout === 'string') throw new ResetRefused(layout);

  const item = await find();
  const opening = await database.read(
    async (sql) => (await joining(sql, item)) ?? resetting(sql, database, item, layout.plan),
  );
  await database.commit(...(await database.read((sql) => visiting(sql, database, item, opening))));
  return { planogramId: opening.planogramId, leftOut: opening.leftOut };
}

/** Starts the user's reset of an assignment, or finds the one that they have open. It needs no connection. */
export function startReset(device: Device, assignmentId: string): Promise<StartedReset> {
  return inTurn(device.engine, () => start(device, assignmentId));
}
