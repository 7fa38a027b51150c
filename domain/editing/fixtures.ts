import {
  clamp,
  clashCount,
  findFixture,
  findSegment,
  fixtureBox,
  greatest,
  hungFrom,
  nearestPeg,
  pegGridOf,
  type Box,
  isPegboard,
  layOutFixture,
  OPEN_SPACE,
  rightOf,
  topOf,
  type FixtureLayout,
  type Plan,
  type SegmentLayout,
} from '@/domain/layout';
import { newRow, toCm, toLength, type Fields, type Fixture, type FixtureType } from '@/domain/rows';
import type { Units } from '@/domain/units';

import { drawnFields } from './arrange';
import {
  added,
  gaveWay,
  removed,
  updated,
  type Action,
  type ActionVerb,
  type NewId,
  type RowChange,
} from './change-set';
import { usualFixture } from './fixture-defaults';
import { accept, checked, GONE, refuse, refuseIfFull, type EditResult, type Refused } from './result';

export type FixturePatch = Partial<Omit<Fields<'fixtures'>, 'segmentId' | 'type'>>;

type FixtureBoxCm = Pick<Fixture, 'xCm' | 'yCm' | 'widthCm' | 'heightCm'>;

function action(verb: ActionVerb, rowId: string): Action {
  return { verb, table: 'fixtures', rowId };
}

function outsideBy(fixture: Fixture, segment: SegmentLayout): number {
  const box = fixtureBox(fixture);
  return Math.max(0, -box.x, -box.y, rightOf(box) - segment.width, topOf(box) - segment.height);
}

function refuseIfOutside(fixture: Fixture, segment: SegmentLayout, tolerated = 0): Refused | null {
  const excess = outsideBy(fixture, segment);
  return excess > tolerated ? refuse({ code: 'outsideSegment', params: { cm: toCm(excess) } }) : null;
}

/** A pack goes to the nearest peg when its board gets another pitch, or ends below it. */
function rehung(item: Box, board: Fixture, next: Fixture): Box {
  const stays = next.pegPitchCm === board.pegPitchCm && topOf(item) <= toLength(next.heightCm);
  return stays ? item : hungFrom(nearestPeg(pegGridOf(next), { x: item.x, y: topOf(item) }), item);
}

/** The changes that give a fixture new fields, unless its products would get too deep or clash on their pegs. */
export function reshape(
  layout: FixtureLayout,
  patch: Partial<Fields<'fixtures'>>,
  changed = updated,
): { ok: true; changes: RowChange[] } | Refused {
  const { fixture } = layout;
  const own = changed('fixtures', fixture, patch);
  const next = { ...fixture, ...patch };
  const pegged = isPegboard(fixture.type);
  const drawn = layout.positions.map((item) => ({
    product: item.product,
    position: { ...item.position, ...drawnFields(layout, pegged ? rehung(item, fixture, next) : item) },
  }));
  const after = layOutFixture(next, drawn, OPEN_SPACE);

  const tooDeep = greatest(after.positions, (item) => item.tooDeepBy);
  if (tooDeep > 0 && next.depthCm < fixture.depthCm) return refuse({ code: 'tooDeep', params: { cm: toCm(tooDeep) } });
  if (clashCount(after) > clashCount(layout)) return refuse({ code: 'pegsWouldClash' });

  const pegsMove = pegged && (next.heightCm !== fixture.heightCm || next.pegPitchCm !== fixture.pegPitchCm);
  if (next.widthCm === fixture.widthCm && !pegsMove) return { ok: true, changes: [own] };
  const places = new Map(after.positions.map((item) => [item.position.id, drawnFields(after, item)]));
  const moves = layout.positions.map(({ position }) => gaveWay('positions', position, places.get(position.id) ?? {}));
  return { ok: true, changes: [own, ...moves] };
}

/** `given` overrides the usual fields, as a sign's text does. */
export function addFixture(
  plan: Plan,
  segmentId: string,
  type: FixtureType,
  newId: NewId,
  given: FixturePatch = {},
  units: Units = 'cm',
): EditResult {
  const segment = findSegment(plan, segmentId);
  if (!segment) return GONE;
  const valid = checked('fixtures', given);
  if (!valid.ok) return valid;
  const fixture = newRow<'fixtures'>(newId(), { ...usualFixture(segment, type, units), ...valid.patch });
  const refused = refuseIfFull(plan, 1) ?? refuseIfOutside(fixture, segment);
  return refused ?? accept(action('add', fixture.id), [added('fixtures', fixture)]);
}

function change(plan: Plan, fixtureId: string, patch: FixturePatch, verb: ActionVerb): EditResult {
  const place = findFixture(plan, fixtureId);
  if (!place) return GONE;
  const valid = checked('fixtures', patch);
  if (!valid.ok) return valid;
  const { fixture } = place.fixture;
  const outside = refuseIfOutside({ ...fixture, ...valid.patch }, place.segment, outsideBy(fixture, place.segment));
  const reshaped = outside ?? reshape(place.fixture, valid.patch);
  return reshaped.ok ? accept(action(verb, fixtureId), reshaped.changes) : reshaped;
}

/** Saves a form's touched fields. */
export function editFixture(plan: Plan, fixtureId: string, patch: FixturePatch): EditResult {
  return change(plan, fixtureId, patch, 'edit');
}

export function resizeFixture(plan: Plan, fixtureId: string, box: FixtureBoxCm): EditResult {
  return change(plan, fixtureId, box, 'resize');
}

/** Keeps the fixture inside the segment that it is moved to, narrowing it if it must. */
export function moveFixture(plan: Plan, fixtureId: string, to: Pick<Fixture, 'segmentId' | 'xCm' | 'yCm'>): EditResult {
  const layout = findFixture(plan, fixtureId)?.fixture;
  const segment = findSegment(plan, to.segmentId);
  if (!layout || !segment) return GONE;
  if (layout.height > segment.height) {
    return refuse({ code: 'outsideSegment', params: { cm: toCm(layout.height - segment.height) } });
  }
  const width = Math.min(layout.width, segment.width);
  const reshaped = reshape(layout, {
    segmentId: to.segmentId,
    xCm: toCm(clamp(toLength(to.xCm), 0, segment.width - width)),
    yCm: toCm(clamp(toLength(to.yCm), 0, segment.height - layout.height)),
    widthCm: toCm(width),
  });
  if (!reshaped.ok) return reshaped;
  const notice = width < layout.width ? ({ code: 'fixtureNarrowed', params: { cm: toCm(width) } } as const) : undefined;
  return accept(action('move', fixtureId), reshaped.changes, notice);
}

/** Children first. It goes by the rows, since a position whose product is missing is not drawn. */
export function removalOf(plan: Plan, fixtures: readonly Fixture[]): RowChange[] {
  const ids = new Set(fixtures.map(({ id }) => id));
  const positions = [...plan.rows.positions.values()].filter(({ fixtureId }) => ids.has(fixtureId));
  return [...positions.map((row) => removed('positions', row)), ...fixtures.map((row) => removed('fixtures', row))];
}

export function deleteFixture(plan: Plan, fixtureId: string): EditResult {
  const fixture = plan.rows.fixtures.get(fixtureId);
  return fixture ? accept(action('delete', fixtureId), removalOf(plan, [fixture])) : GONE;
}
