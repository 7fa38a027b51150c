import { added, type NewId, type RowChange } from '@/domain/editing/change-set';
import { copyOf } from '@/domain/editing/copy';
import { removalOf } from '@/domain/editing/fixtures';
import { accept, GONE, refuse, refuseIfFull, type EditResult } from '@/domain/editing/result';
import { findSegment, greatest, sum, topOf, type Plan, type SegmentLayout } from '@/domain/layout';
import { sameFields, toCm, type Fixture } from '@/domain/rows';

import { fittedTo } from './fitted-to';

/** The other segments that hold no product. */
export function unstockedBesides(plan: Plan, segmentId: string): SegmentLayout[] {
  return plan.segments.filter(
    ({ segment, fixtures }) => segment.id !== segmentId && fixtures.every(({ positions }) => positions.length === 0),
  );
}

function withoutLikes(fixtures: Fixture[], others: Fixture[]): Fixture[] {
  return fixtures.filter((one) => !others.some((other) => sameFields('fixtures', one, other)));
}

/** Gives every unstocked segment the fixtures of this one, empty, in place of its own. One that is already alike stays. */
export function copyFixturesToAll(plan: Plan, segmentId: string, newId: NewId): EditResult {
  const source = findSegment(plan, segmentId);
  if (!source) return GONE;
  const changes: RowChange[] = [];
  for (const target of unstockedBesides(plan, segmentId)) {
    const excess = greatest(source.fixtures, topOf) - target.height;
    if (excess > 0) return refuse({ code: 'outsideSegment', params: { cm: toCm(excess) } });
    const standing = target.fixtures.map(({ fixture }) => fixture);
    const wanted = source.fixtures.map(({ fixture }) =>
      copyOf('fixtures', fixture, newId(), {
        segmentId: target.segment.id,
        ...fittedTo(target.width, fixture, source.width),
      }),
    );
    changes.push(
      ...removalOf(plan, withoutLikes(standing, wanted)),
      ...withoutLikes(wanted, standing).map((copy) => added('fixtures', copy)),
    );
  }
  const moreRows = sum(changes, ({ before }) => (before ? -1 : 1));
  return (
    refuseIfFull(plan, moreRows) ?? accept({ verb: 'edit', table: 'planograms', rowId: plan.planogram.id }, changes)
  );
}
