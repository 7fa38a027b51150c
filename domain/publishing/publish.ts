import { z } from 'zod';

import { added, singleChange, updated, type ChangeSet, type NewId } from '@/domain/editing';
import type { Plan } from '@/domain/layout';
import { newRow, publishedPlans, type PublishedPlan } from '@/domain/rows';
import { id } from '@/domain/rows/values';

import { writeLayout } from './layout-text';
import { nextNumber } from './numbers';

export const publicationFields = publishedPlans.fields.pick({ dueOn: true, note: true }).extend({
  storeIds: z.array(id),
});

export type Publication = z.output<typeof publicationFields>;

/** One action, which copies nothing into the stores. `earlier` are the numbers that this planogram already has. */
export function publish(
  plan: Plan,
  { storeIds: chosen, dueOn, note }: Publication,
  earlier: readonly PublishedPlan[],
  newId: NewId,
): ChangeSet {
  const planId = newId();
  const storeIds = [...new Set(chosen)];
  const { id: sourceId, name } = plan.planogram;
  const fields = { sourceId, number: nextNumber(earlier), name, note, dueOn, withdrawn: false };
  return {
    action: { verb: 'publish', table: 'publishedPlans', rowId: planId },
    changes: [
      added('publishedPlans', newRow<'publishedPlans'>(planId, fields)),
      added('publishedLayouts', newRow<'publishedLayouts'>(planId, { layout: writeLayout({ plan, storeIds }) })),
      ...storeIds.map((storeId) => added('assignments', newRow<'assignments'>(newId(), { storeId, planId }))),
    ],
  };
}

export type Amendment = Partial<Pick<PublishedPlan, 'dueOn' | 'withdrawn'>>;

/** Moves the date or withdraws the plan, for all its stores at once. */
export function amend(plan: PublishedPlan, patch: Amendment): ChangeSet {
  return singleChange(updated('publishedPlans', plan, patch));
}
