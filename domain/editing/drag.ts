import {
  boxInPlan,
  clamp,
  distanceTo,
  findItem,
  isPegboard,
  nearest,
  restingY,
  rightOf,
  roundedTo,
  segmentAt,
  shifted,
  topOf,
  walkFixtures,
  type Box,
  type FixturePlace,
  type ItemRef,
  type Plan,
  type Point,
} from '@/domain/layout';
import { holdsPositions, MIN_DIMENSION_CM, toCm, toLength, type Length } from '@/domain/rows';
import { CM_PER_UNIT, type Units } from '@/domain/units';

import { othersOn } from './arrange';
import { moveFixture, resizeFixture } from './fixtures';
import type { Edge } from './grips';
import { dropPosition } from './positions';
import { GONE, type EditResult } from './result';
import { moveSegment, resizeSegment } from './segments';

export interface Drag {
  item: ItemRef;
  /** The handle that is held, or null to move the whole item. */
  edge: Edge | null;
  /** Where the item was drawn when the drag began, relative to the planogram. */
  box: Box;
  by: Point;
  units: Units;
}

/** A centimetre, or half an inch. */
const GRID: Record<Units, Length> = { cm: toLength(1), in: toLength(CM_PER_UNIT.in / 2) };
const MAGNET = toLength(1.5);
const SMALLEST = toLength(MIN_DIMENSION_CM);
/** Lets a shelf win over the pegboard that it is mounted on. */
const PEGBOARD_HANDICAP = toLength(3);

/** To a magnet within reach, and otherwise to the grid. */
function snapped(length: Length, magnets: readonly Length[], units: Units): Length {
  const magnet = nearest(magnets, (candidate) => Math.abs(candidate - length));
  return magnet !== undefined && Math.abs(magnet - length) <= MAGNET ? magnet : roundedTo(length, GRID[units]);
}

/** An axis that the finger hardly moved along keeps its exact value. */
function nudged(from: Length, by: Length, units: Units): Length {
  return Math.abs(by) < GRID[units] / 2 ? from : roundedTo(from + by, GRID[units]);
}

function distanceToLanding(place: FixturePlace, moved: Box): Length {
  const { fixture } = place.fixture;
  const box = boxInPlan(place);
  const centre = { x: moved.x + moved.width / 2, y: moved.y + moved.height / 2 };
  if (isPegboard(fixture.type)) return distanceTo(box, { x: centre.x, y: topOf(moved) }) + PEGBOARD_HANDICAP;
  const line = { ...box, y: box.y + restingY(fixture, moved.height), height: 0 };
  return distanceTo(line, { x: centre.x, y: moved.y });
}

function dragPosition(plan: Plan, id: string, moved: Box, units: Units): EditResult {
  const holders = walkFixtures(plan).filter(({ fixture }) => holdsPositions(fixture.fixture.type));
  const target = nearest(holders, (place) => distanceToLanding(place, moved));
  if (!target) return GONE;
  const layout = target.fixture;
  const origin = boxInPlan(target);
  const left = moved.x - origin.x;
  const edges = othersOn(layout, id).flatMap((other) => [other.x - moved.width, rightOf(other)]);
  const x = isPegboard(layout.fixture.type) ? left : snapped(left, [0, layout.width - moved.width, ...edges], units);
  return dropPosition(plan, id, { fixtureId: layout.fixture.id, xCm: toCm(x), yCm: toCm(topOf(moved) - origin.y) });
}

function dragFixture(plan: Plan, { item, box, by, units }: Drag): EditResult {
  const segment = segmentAt(plan, box.x + by.x + box.width / 2);
  if (!segment) return GONE;
  const to = { xCm: toCm(nudged(box.x - segment.x, by.x, units)), yCm: toCm(nudged(box.y, by.y, units)) };
  return moveFixture(plan, item.id, { segmentId: segment.segment.id, ...to });
}

function dragFixtureEdge(plan: Plan, { segment, fixture }: FixturePlace, { edge, by, units }: Drag): EditResult {
  let [left, right, bottom, top] = [fixture.x, rightOf(fixture), fixture.y, topOf(fixture)];
  if (edge === 'left') left = clamp(nudged(left, by.x, units), 0, right - SMALLEST);
  if (edge === 'right') right = clamp(nudged(right, by.x, units), left + SMALLEST, segment.width);
  if (edge === 'bottom') bottom = clamp(nudged(bottom, by.y, units), 0, top - SMALLEST);
  if (edge === 'top') top = clamp(nudged(top, by.y, units), bottom + SMALLEST, segment.height);
  const box = { xCm: toCm(left), yCm: toCm(bottom), widthCm: toCm(right - left), heightCm: toCm(top - bottom) };
  return resizeFixture(plan, fixture.fixture.id, box);
}

/** The edit that letting go now would make. The screen previews it while the finger moves. */
export function dragEdit(plan: Plan, drag: Drag): EditResult {
  const { item, edge, box, by, units } = drag;
  const place = findItem(plan, item);
  if (!place) return GONE;
  const { segment, fixture } = place;
  if (item.kind === 'position') return dragPosition(plan, item.id, shifted(box, by), units);
  if (fixture) return edge ? dragFixtureEdge(plan, { segment, fixture }, drag) : dragFixture(plan, drag);
  if (edge) return resizeSegment(plan, item.id, { widthCm: toCm(Math.max(SMALLEST, nudged(box.width, by.x, units))) });
  return moveSegment(plan, item.id, plan.segments.indexOf(segmentAt(plan, box.x + by.x + box.width / 2) ?? segment));
}
