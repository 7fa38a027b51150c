import { randomUUID } from 'node:crypto';

import { differencesBetween } from '@/domain/compare';
import { planOf } from '@/domain/layout';
import { writeLayout } from '@/domain/publishing';
import { newRow, type Fields, type Store } from '@/domain/rows';
import { newVisit } from '@/domain/visits';

import { aFixture, aPlanogram, aPosition, aProduct, aSegment, aStore } from './rows';

export const LONG_AGO = '2020-03-31';
export const FAR_OFF = '2099-03-31';

/** Publishes a shelf with five facings of one product, and makes the rows of stores that are to set it. */
export function aPublishedShelf(dueOn = LONG_AGO) {
  const product = aProduct();

  function shelfIn(storeId: string, facingsWide: number, name = 'Breakfast') {
    const planogram = aPlanogram({ storeId, name, status: 'active' });
    const segment = aSegment({ planogramId: planogram.id });
    const fixture = aFixture({ segmentId: segment.id });
    const position = aPosition({ fixtureId: fixture.id, productId: product.id, facingsWide });
    const inside = { segments: [segment], fixtures: [fixture], positions: [position] };
    const plan = planOf({ planogram, ...inside, products: [product] });
    return { planogram, fixture, position, plan, tables: { planograms: [planogram], ...inside } };
  }

  const source = shelfIn(randomUUID(), 5).plan;
  const fields = { sourceId: source.planogram.id, number: 1, name: 'Breakfast', note: '', dueOn, withdrawn: false };
  const plan = newRow<'publishedPlans'>(randomUUID(), fields);
  const layout = newRow<'publishedLayouts'>(plan.id, { layout: writeLayout({ plan: source, storeIds: [] }) });

  function assignedStore(given: Partial<Store>) {
    const store = aStore(given);
    const assignment = newRow<'assignments'>(randomUUID(), { storeId: store.id, planId: plan.id });
    return { store, assignment, tables: { stores: [store], assignments: [assignment] } };
  }

  /** Its reset was finished with this many facings on the shelf. */
  function doneStore(given: Partial<Store>, facings: number, finishedAt = new Date(Date.now() + 60_000)) {
    const { store, assignment, tables } = assignedStore(given);
    const shelf = shelfIn(store.id, facings);
    const visit = newVisit(randomUUID(), new Date(Date.now() - 3_600_000), {
      storeId: store.id,
      planogramId: shelf.planogram.id,
      assignmentId: assignment.id,
      kind: 'reset',
      finishedAt: finishedAt.toISOString(),
      differences: JSON.stringify(differencesBetween(source, shelf.plan)),
    });
    return { ...shelf, store, assignment, visit, tables: { ...tables, ...shelf.tables, visits: [visit] } };
  }

  const tables = { products: [product], publishedPlans: [plan], publishedLayouts: [layout] };
  return { product, plan, tables, shelfIn, assignedStore, doneStore };
}

export function aFinding(visitId: string, given: Partial<Fields<'findings'>> = {}) {
  const blank = { positionId: null, productId: null, step: null, name: '', place: '', text: '' };
  return newRow<'findings'>(randomUUID(), { visitId, kind: 'outOfStock', ...blank, ...given });
}
