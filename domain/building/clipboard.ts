import { drawnFields } from '@/domain/editing/arrange';
import { added, type NewId } from '@/domain/editing/change-set';
import { copyOf } from '@/domain/editing/copy';
import { depthKept, refuseIfDeeper } from '@/domain/editing/facings';
import { usualFixture } from '@/domain/editing/fixture-defaults';
import { addPosition } from '@/domain/editing/positions';
import { accept, GONE, refuse, refuseIfFull, type Accepted, type EditResult } from '@/domain/editing/result';
import { stockTarget } from '@/domain/editing/stock-target';
import {
  fixtureBox,
  isPegboard,
  overlap,
  shifted,
  type Place,
  type Plan,
  type SegmentLayout,
  type Stock,
} from '@/domain/layout';
import { toCm, toLength, type Fixture, type Length } from '@/domain/rows';
import type { Units } from '@/domain/units';

import { fittedTo } from './fitted-to';

/** A copied position, or a fixture with its stock, as it was drawn. It can be pasted into any planogram. */
export type Clip =
  { kind: 'position'; stock: [Stock] } | { kind: 'fixture'; stock: Stock[]; fixture: Fixture; segmentWidth: Length };

type FixtureClip = Extract<Clip, { kind: 'fixture' }>;

export function clipOf({ segment, fixture, position: item }: Place): Clip | null {
  if (!fixture) return null;
  if (item) return { kind: 'position', stock: [{ position: item.position, product: item.product }] };
  const stock = fixture.positions.map((one) => ({
    position: { ...one.position, ...drawnFields(fixture, one) },
    product: one.product,
  }));
  return { kind: 'fixture', stock, fixture: fixture.fixture, segmentWidth: segment.width };
}

function pastePosition(plan: Plan, stock: Stock, at: Place | null, newId: NewId): EditResult {
  const fixture = stockTarget(plan, at)?.fixture.fixture;
  if (!fixture) return refuse({ code: 'holdsNothing' });
  const { facingsWide, facingsHigh, orientation } = stock.position;
  const { facingsDeep, notice } = depthKept(stock, fixture);
  const given = { facingsWide, facingsHigh, facingsDeep, orientation, afterId: at?.position?.position.id };
  const result = addPosition(plan, fixture.id, stock.product, newId, given);
  return result.ok ? { ...result, notice: notice ?? result.notice } : result;
}

/** At its own height if nothing is there, or else where a new one would go. */
function copyIn(segment: SegmentLayout, clip: FixtureClip, id: string, units: Units): Fixture {
  const across = fittedTo(segment.width, clip.fixture, clip.segmentWidth);
  const copy = copyOf('fixtures', clip.fixture, id, { segmentId: segment.segment.id, ...across });
  const box = fixtureBox(copy);
  const taken = segment.fixtures.flatMap((other) => [other, ...other.positions.map((item) => shifted(item, other))]);
  const highest = segment.height - box.height;
  if (box.y <= highest && !taken.some((other) => overlap(other, box))) return copy;
  return { ...copy, yCm: toCm(Math.min(toLength(usualFixture(segment, copy.type, units).yCm), highest)) };
}

function pasteFixture(plan: Plan, clip: FixtureClip, at: Place | null, newId: NewId, units: Units): EditResult {
  const segment = at?.segment ?? plan.segments[0];
  if (!segment) return GONE;
  const { type } = clip.fixture;
  // Pegs differ from board to board, so a board always brings its own.
  const takesStock = clip.stock.length > 0 && !isPegboard(type) && at?.fixture?.positions.length === 0;
  const standing = takesStock && at.fixture?.fixture.type === type ? at.fixture.fixture : null;
  const fixture = standing ?? copyIn(segment, clip, newId(), units);
  if (!standing && fixture.yCm < 0) return refuse({ code: 'outsideSegment', params: { cm: -fixture.yCm } });

  const changes = standing ? [] : [added('fixtures', fixture)];
  let notice: Accepted['notice'];
  for (const stock of clip.stock) {
    const kept = depthKept(stock, fixture);
    const copy = copyOf('positions', stock.position, newId(), { fixtureId: fixture.id, facingsDeep: kept.facingsDeep });
    const tooDeep = standing && refuseIfDeeper(copy, stock.product, fixture, 0);
    if (tooDeep) return tooDeep;
    notice ??= kept.notice;
    changes.push(added('positions', copy));
  }
  const pasted = accept({ verb: standing ? 'edit' : 'add', table: 'fixtures', rowId: fixture.id }, changes, notice);
  return refuseIfFull(plan, changes.length) ?? { ...pasted, products: clip.stock.map(({ product }) => product) };
}

/**
 * A position goes after the selected one, or where a new product would. A fixture's stock goes onto the selected fixture
 * if that is an empty one of its type; otherwise the fixture is added to the selection's segment.
 */
export function paste(plan: Plan, clip: Clip, at: Place | null, newId: NewId, units: Units): EditResult {
  return clip.kind === 'position'
    ? pastePosition(plan, clip.stock[0], at, newId)
    : pasteFixture(plan, clip, at, newId, units);
}
