import { updated } from '@/domain/editing/change-set';
import { accept, GONE, type EditResult } from '@/domain/editing/result';
import { findItem, packsThatFitDeep, walkPositions, type ItemRef, type Plan } from '@/domain/layout';
import { MAX_FACINGS } from '@/domain/rows';

/** Gives each position of `item`, or with none of the plan, as many facings deep as its fixture holds. */
export function fillDepth(plan: Plan, item: ItemRef | null): EditResult {
  if (item && !findItem(plan, item)) return GONE;
  const changes = walkPositions(plan).flatMap(({ segment, fixture: { fixture }, position: { position, product } }) => {
    const isWanted = !item || [position.id, fixture.id, segment.segment.id].includes(item.id);
    const facingsDeep = Math.min(packsThatFitDeep(product, position.orientation, fixture), MAX_FACINGS.facingsDeep);
    return isWanted && facingsDeep > 0 ? [updated('positions', position, { facingsDeep })] : [];
  });
  const table = item ? (`${item.kind}s` as const) : 'planograms';
  return accept({ verb: 'facings', table, rowId: item?.id ?? plan.planogram.id }, changes);
}
