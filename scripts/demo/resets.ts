import { addDays } from 'date-fns';

import { deletePosition, setFacings } from '@/domain/editing';
import type { Plan } from '@/domain/layout';
import { dayOf } from '@/domain/publishing';

import { BREAKFAST, DRINKS_AND_SNACKS, type Aisle } from './aisles';
import { placeAt, type FieldWork } from './field-work';

export const STORE_CODES = { office: 'HQ', harbour: 'HS-01', maple: 'MC-07', station: 'SE-12' } as const;

/** A store's planogram with the name of this aisle. */
export type Shelves = (store: keyof typeof STORE_CODES, aisle: Aisle) => Plan;

function inDays(days: number): string {
  return dayOf(addDays(new Date(), days));
}

/** Maple Cross is overdue, and Harbour Street has finished with something to report. */
async function resetBreakfast(work: FieldWork, shelves: Shelves): Promise<void> {
  const [harbour, maple] = [shelves('harbour', BREAKFAST), shelves('maple', BREAKFAST)];
  const published = await work.publish(shelves('office', BREAKFAST), {
    storeIds: [harbour.planogram.storeId, maple.planogram.storeId],
    dueOn: inDays(-2),
    note: 'Granola moves to the top, and tea joins the compote.',
  });
  const reset = await work.start(published, harbour);
  const [short, absent] = [placeAt(reset.shelf, 1), placeAt(reset.shelf, 6)];
  const { id, facingsWide } = short.position.position;
  await work.correct(reset, setFacings(reset.shelf, id, { facingsWide: facingsWide - 1 }));
  await work.find(reset, short, { kind: 'note', text: 'The shelf clip is broken, so one facing fewer.' });
  await work.find(reset, absent, { kind: 'missing' });
  await work.correct(reset, deletePosition(reset.shelf, absent.position.position.id));
  const soldOut = placeAt(reset.shelf, 9);
  await work.find(reset, soldOut, { kind: 'outOfStock' });
  await work.photograph(reset, soldOut);
  await work.finish(reset, 'One line has not been delivered yet.');
}

/** It waits in Harbour Street, and Station Express has set it as planned. */
async function resetDrinks(work: FieldWork, shelves: Shelves): Promise<void> {
  const [harbour, station] = [shelves('harbour', DRINKS_AND_SNACKS), shelves('station', DRINKS_AND_SNACKS)];
  const published = await work.publish(shelves('office', DRINKS_AND_SNACKS), {
    storeIds: [harbour.planogram.storeId, station.planogram.storeId],
    dueOn: inDays(5),
    note: 'The cordial makes room for more juice. Please photograph both bays when you are done.',
  });
  await work.finish(await work.start(published, station), '');
}

export async function addResets(work: FieldWork, shelves: Shelves): Promise<void> {
  await resetBreakfast(work, shelves);
  await resetDrinks(work, shelves);
}
