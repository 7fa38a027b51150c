import {
  findFixture,
  findPosition,
  firstFreePeg,
  firstGap,
  hungFrom,
  isPegboard,
  partFor,
  pegMirror,
  rightOf,
  solidsAround,
  sum,
  type Size,
  type FixturePlace,
  mirroredX,
  nearestPeg,
  pegGridOf,
  positionSize,
  topOf,
  type FixtureLayout,
  type Plan,
  type Point,
  type PositionPlace,
} from '@/domain/layout';
import { holdsPositions, newRow, toCm, toLength, type Length, type Position, type Product } from '@/domain/rows';

import { drawnFields, insertInRow, leaveGap, othersOn, refuseIfBlocked, settleRow, storeRow } from './arrange';
import { added, removed, updated, type Action, type ActionVerb, type NewId, type RowChange } from './change-set';
import { depthKept, refuseIfDeeper, setFacings, type Facings } from './facings';
import { accept, checked, GONE, refuse, refuseIfFull, type EditResult, type Notice, type Refused } from './result';

const HOLDS_NOTHING = refuse({ code: 'holdsNothing' });

function action(verb: ActionVerb, rowId: string): Action {
  return { verb, table: 'positions', rowId };
}

export interface NewPosition extends Partial<Facings & Pick<Position, 'orientation'>> {
  /** In a row, the position that it goes straight after. */
  afterId?: string;
}

/** One facing unless given more, in the first place where it fits; in a row with no such gap, last. */
export function addPosition(
  plan: Plan,
  fixtureId: string,
  product: Product,
  newId: NewId,
  { afterId, ...given }: NewPosition = {},
): EditResult {
  const place = findFixture(plan, fixtureId);
  if (!place) return GONE;
  const { segment, fixture: layout } = place;
  if (!holdsPositions(layout.fixture.type)) return HOLDS_NOTHING;
  const valid = checked('positions', given);
  if (!valid.ok) return valid;
  const position = newRow<'positions'>(newId(), {
    fixtureId,
    productId: product.id,
    xCm: 0,
    yCm: 0,
    orientation: 'front',
    facingsWide: 1,
    facingsHigh: 1,
    facingsDeep: 1,
    ...valid.patch,
  });
  const refused = refuseIfFull(plan, 1) ?? refuseIfDeeper(position, product, layout.fixture, 0);
  if (refused) return refused;

  const size = positionSize(position, product);
  const adding = action('add', position.id);
  if (isPegboard(layout.fixture.type)) {
    const peg = firstFreePeg(pegGridOf(layout.fixture), solidsAround(segment, layout), size, -layout.y);
    if (!peg) return refuse({ code: 'noFreePeg', params: { name: product.name } });
    const hung = { ...position, xCm: toCm(peg.x), yCm: toCm(peg.y) };
    return { ...accept(adding, [added('positions', hung)]), products: [product] };
  }
  const leader = layout.positions.find((item) => item.position.id === afterId);
  const x = leader ? rightOf(leader) : (firstGap(layout.positions, size.width, layout.width) ?? Infinity);
  const { xCm, neighbours } = insertInRow(layout, { position, x, width: size.width }, (other) => x <= other.x);
  return { ...accept(adding, [added('positions', { ...position, xCm }), ...neighbours]), products: [product] };
}

/** Where a position ends up on a fixture, and how its new neighbours give way. */
interface Landing extends Pick<Position, 'xCm' | 'yCm'> {
  neighbours?: RowChange[];
  notice?: Notice;
}

/** Finds the landing for a position that already has its new facings and fixture. */
type Lander = (position: Position, size: Size) => Landing | Refused;

function move(
  from: PositionPlace,
  verb: ActionVerb,
  target: FixtureLayout,
  facings: Partial<Facings>,
  land: Lander,
): EditResult {
  const { fixture: source, position: item } = from;
  const fields = { ...facings, fixtureId: target.fixture.id };
  const position = { ...item.position, ...fields };
  const landing =
    refuseIfDeeper(position, item.product, target.fixture, item.tooDeepBy) ??
    land(position, positionSize(position, item.product));
  if ('refusal' in landing) return landing;

  const { neighbours = [], notice, ...at } = landing;
  const own = updated('positions', item.position, { ...fields, ...at });
  const leftBehind = source === target ? [] : leaveGap(source, position.id);
  return accept(action(verb, position.id), [own, ...neighbours, ...leftBehind], notice);
}

function hungAt(board: FixturePlace, corner: Point, notice?: Notice): Lander {
  return ({ id }, size) => {
    const box = hungFrom(corner, size);
    return refuseIfBlocked(board, id, box) ?? { ...drawnFields(board.fixture, box), notice };
  };
}

/** In the order of its middle, which is what a finger means. */
function slottedNear(row: FixtureLayout, x: Length): Lander {
  return (position, { width }) => ({
    yCm: 0,
    ...insertInRow(row, { position, x, width }, (other) => x + width / 2 <= other.x + other.width / 2),
  });
}

/** At exactly `x` if the neighbours can make room there. */
function setAt(row: FixtureLayout, x: Length): Lander {
  return ({ id }, { width }) => {
    const parted = partFor({ x, width }, othersOn(row, id), row.width);
    const xCm = toCm(parted.x);
    return {
      xCm,
      yCm: 0,
      neighbours: storeRow(parted.others),
      notice: parted.x === x ? undefined : { code: 'placedNearby', params: { cm: xCm } },
    };
  };
}

/** `to` is the left edge, and on a pegboard also the top edge, relative to the fixture that it is dropped on. */
export function dropPosition(
  plan: Plan,
  positionId: string,
  to: Pick<Position, 'fixtureId' | 'xCm' | 'yCm'>,
): EditResult {
  const place = findPosition(plan, positionId);
  const target = findFixture(plan, to.fixtureId);
  if (!place || !target) return GONE;
  const { fixture } = target.fixture;
  if (!holdsPositions(fixture.type)) return HOLDS_NOTHING;

  const isShallower = fixture.depthCm < place.fixture.fixture.depthCm;
  const { notice, ...facings } = isShallower ? depthKept(place.position, fixture) : { notice: undefined };
  const point = { x: toLength(to.xCm), y: toLength(to.yCm) };
  const land = isPegboard(fixture.type)
    ? hungAt(target, nearestPeg(pegGridOf(fixture), point))
    : slottedNear(target.fixture, point.x);
  const result = move(place, 'move', target.fixture, facings, land);
  return result.ok ? { ...result, notice } : result;
}

/** How far a typed corner would put a position off its fixture. An overfull row reaches as far as its products do. */
function outsideBy(layout: FixtureLayout, position: Position, size: Size, corner: Point): Length {
  const pegged = isPegboard(layout.fixture.type);
  const needed = pegged ? 0 : size.width + sum(othersOn(layout, position.id), (other) => other.width);
  const pastRight = rightOf(hungFrom(corner, size)) - Math.max(layout.width, needed);
  return Math.max(-corner.x, pastRight, ...(pegged ? [-corner.y, corner.y - layout.height] : []));
}

function typedAt(place: FixturePlace, corner: Point): Lander {
  const { fixture } = place.fixture;
  if (!isPegboard(fixture.type)) return setAt(place.fixture, corner.x);
  const peg = nearestPeg(pegGridOf(fixture), corner);
  return hungAt(place, peg, peg.x === corner.x && peg.y === corner.y ? undefined : { code: 'hungNearby' });
}

/** Saves a form's touched fields. y counts only on a multi-row pegboard. */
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
  const corner = { x: toLength(xCm ?? drawn.xCm), y: toLength(yCm ?? drawn.yCm) };
  return move(place, 'edit', place.fixture, facings, (position, size) => {
    const excess = outsideBy(place.fixture, position, size, corner);
    if (excess > 0) return refuse({ code: 'outsideFixture', params: { cm: toCm(excess) } });
    return typedAt(place, corner)(position, size);
  });
}

export function mirrorPosition(plan: Plan, positionId: string): EditResult {
  const place = findPosition(plan, positionId);
  if (!place) return GONE;
  const { fixture: layout, position: item } = place;
  const land = isPegboard(layout.fixture.type)
    ? hungAt(place, { x: pegMirror(pegGridOf(layout.fixture), [item])(item), y: topOf(item) })
    : setAt(layout, mirroredX(item, layout.width));
  return move(place, 'mirror', layout, {}, land);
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
