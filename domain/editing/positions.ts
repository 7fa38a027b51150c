import {
  findFixture,
  findPosition,
  firstFreePeg,
  firstGap,
  hungFrom,
  isPegboard,
  mirroredPegX,
  mirroredX,
  nearestPeg,
  pegGridOf,
  positionSize,
  topOf,
  type FixtureLayout,
  type Plan,
  type Point,
  type PositionLayout,
  type PositionPlace,
  type Span,
} from '@/domain/layout';
import { holdsPositions, newRow, toCm, toLength, type Position, type Product } from '@/domain/rows';

import { drawnFields, insertInRow, leaveGap, refuseIfBlocked, settleRow } from './arrange';
import { added, removed, updated, type Action, type ActionVerb, type NewId } from './change-set';
import { depthKept, refuseIfDeeper, setFacings, type Facings } from './facings';
import { accept, checked, GONE, refuse, refuseIfFull, type EditResult } from './result';

const HOLDS_NOTHING = refuse({ code: 'holdsNothing' });

function action(verb: ActionVerb, rowId: string): Action {
  return { verb, table: 'positions', rowId };
}

/** One facing, in the first place where it fits; in a row with no such gap, after the last position. */
export function addPosition(plan: Plan, fixtureId: string, product: Product, newId: NewId): EditResult {
  const layout = findFixture(plan, fixtureId)?.fixture;
  if (!layout) return GONE;
  if (!holdsPositions(layout.fixture.type)) return HOLDS_NOTHING;
  const facings = { facingsWide: 1, facingsHigh: 1, facingsDeep: 1 };
  const position = newRow<'positions'>(newId(), {
    fixtureId,
    productId: product.id,
    xCm: 0,
    yCm: 0,
    orientation: 'front',
    ...facings,
  });
  const refused = refuseIfFull(plan, 1) ?? refuseIfDeeper(position, product, layout.fixture, 0);
  if (refused) return refused;

  const size = positionSize(position, product);
  const adding = action('add', position.id);
  if (isPegboard(layout.fixture.type)) {
    const peg = firstFreePeg(pegGridOf(layout.fixture), layout.positions, size);
    if (!peg) return refuse({ code: 'noFreePeg', params: { name: product.name } });
    const hung = { ...position, xCm: toCm(peg.x), yCm: toCm(peg.y) };
    return { ...accept(adding, [added('positions', hung)]), products: [product] };
  }
  const x = firstGap(layout.positions, size.width, layout.width) ?? Infinity;
  const { xCm, neighbours } = insertInRow(layout, { position, x, width: size.width }, (other) => x <= other.x);
  return { ...accept(adding, [added('positions', { ...position, xCm }), ...neighbours]), products: [product] };
}

interface Move {
  verb: ActionVerb;
  target: FixtureLayout;
  /** The left edge, and for pegboards the top edge, relative to the target. */
  to: Point;
  orderedBy: 'centre' | 'leftEdge';
  facings?: Partial<Facings>;
}

function move(
  { fixture: source, position: item }: PositionPlace,
  { verb, target, to, orderedBy, facings }: Move,
): EditResult {
  const { id } = item.position;
  const fields = { ...facings, fixtureId: target.fixture.id };
  const position = { ...item.position, ...fields };
  const tooDeep = refuseIfDeeper(position, item.product, target.fixture, item.tooDeepBy);
  if (tooDeep) return tooDeep;

  const size = positionSize(position, item.product);
  const leftBehind = source === target ? [] : leaveGap(source, id);
  if (isPegboard(target.fixture.type)) {
    const box = hungFrom(nearestPeg(pegGridOf(target.fixture), to), size);
    const own = updated('positions', item.position, { ...fields, ...drawnFields(target, box) });
    return refuseIfBlocked(target, id, box) ?? accept(action(verb, id), [own, ...leftBehind]);
  }
  const slot = { position, x: to.x, width: size.width };
  const rank = (span: Span): number => (orderedBy === 'centre' ? span.x + span.width / 2 : span.x);
  const { xCm, neighbours } = insertInRow(target, slot, (other) => rank(slot) <= rank(other));
  const own = updated('positions', item.position, { ...fields, xCm, yCm: 0 });
  return accept(action(verb, id), [own, ...neighbours, ...leftBehind]);
}

/** `to` is the left edge, and on a pegboard also the top edge, relative to the fixture that it is dropped on. */
export function dropPosition(
  plan: Plan,
  positionId: string,
  to: Pick<Position, 'fixtureId' | 'xCm' | 'yCm'>,
): EditResult {
  const place = findPosition(plan, positionId);
  const target = findFixture(plan, to.fixtureId)?.fixture;
  if (!place || !target) return GONE;
  if (!holdsPositions(target.fixture.type)) return HOLDS_NOTHING;

  const isShallower = target.fixture.depthCm < place.fixture.fixture.depthCm;
  const { notice, ...facings } = isShallower ? depthKept(place.position, target.fixture) : { notice: undefined };
  const point = { x: toLength(to.xCm), y: toLength(to.yCm) };
  const result = move(place, { verb: 'move', target, to: point, orderedBy: 'centre', facings });
  return result.ok ? { ...result, notice } : result;
}

/** Saves a form's touched fields. A typed x is ordered by its left edge; y counts only on a multi-row pegboard. */
export function editPosition(
  plan: Plan,
  positionId: string,
  patch: Partial<Facings & Pick<Position, 'xCm' | 'yCm'>>,
): EditResult {
  const place = findPosition(plan, positionId);
  if (!place) return GONE;
  const valid = checked('positions', patch);
  if (!valid.ok) return valid;

  const { xCm, yCm, ...facings } = valid.patch;
  if (xCm === undefined && yCm === undefined) return setFacings(plan, positionId, facings);
  const drawn = drawnFields(place.fixture, place.position);
  const to = { x: toLength(xCm ?? drawn.xCm), y: toLength(yCm ?? drawn.yCm) };
  return move(place, { verb: 'edit', target: place.fixture, to, orderedBy: 'leftEdge', facings });
}

/** The x of a position once it is reflected within its fixture. */
export function reflectedX(layout: FixtureLayout, item: PositionLayout): number {
  const { fixture, width } = layout;
  return isPegboard(fixture.type) ? mirroredPegX(pegGridOf(fixture), item) : mirroredX(item, width);
}

export function mirrorPosition(plan: Plan, positionId: string): EditResult {
  const place = findPosition(plan, positionId);
  if (!place) return GONE;
  const to = { x: reflectedX(place.fixture, place.position), y: topOf(place.position) };
  return move(place, { verb: 'mirror', target: place.fixture, to, orderedBy: 'leftEdge' });
}

export function deletePosition(plan: Plan, positionId: string): EditResult {
  const place = findPosition(plan, positionId);
  if (!place) return GONE;
  return accept(action('delete', positionId), [
    removed('positions', place.position.position),
    ...leaveGap(place.fixture, positionId),
  ]);
}

/** Packs a shelf, bar, bin or chest from the left. Positions on pegs stay where they hang. */
export function closeGaps(plan: Plan, fixtureId: string): EditResult {
  const layout = findFixture(plan, fixtureId)?.fixture;
  if (!layout) return GONE;
  const packed = isPegboard(layout.fixture.type) ? [] : layout.positions.map((item) => ({ ...item, x: 0 }));
  return accept({ verb: 'closeGaps', table: 'fixtures', rowId: fixtureId }, settleRow(layout, packed, updated));
}
