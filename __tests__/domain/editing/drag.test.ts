import { scaleAt } from '@/domain/camera/view';
import { addSegment, dragEdit, gripAt, gripsOf } from '@/domain/editing';
import { boxInPlan, findItem, itemAt, planOf } from '@/domain/layout';
import { toLength } from '@/domain/rows';

import { after, changesOf, drawnXs, newId, PEGBOARD, refusalOf, stocked } from '../../support/plans';
import { aFixture } from '../../support/rows';

function drag(plan, kind, id, xCm, yCm, edge = null, units = 'cm') {
  const item = { kind, id };
  return dragEdit(plan, {
    item,
    edge,
    units,
    box: boxInPlan(findItem(plan, item)),
    by: { x: toLength(xCm), y: toLength(yCm) },
  });
}

function withFixture(shelf, given) {
  const other = aFixture({ segmentId: shelf.segment.id, ...given });
  return { ...shelf, other, plan: planOf({ ...shelf.rows, fixtures: [shelf.fixture, other] }) };
}

describe('a dragged position', () => {
  test('snaps to a neighbour within reach, and otherwise to whole centimetres', () => {
    const { plan, a } = stocked('10x1@0 10.25x1@50');
    expect(drawnXs(after(plan, drag(plan, 'position', a, 61.4, 2)))).toEqual([60.25, 50]);
    expect(drawnXs(after(plan, drag(plan, 'position', a, 22.4, 2)))).toEqual([22, 50]);
  });

  test('snaps to half inches in an inch workspace', () => {
    const { plan, a } = stocked('10x1@0');
    expect(drawnXs(after(plan, drag(plan, 'position', a, 22.4, 2, null, 'in')))).toEqual([22.86]);
  });

  test('lands on the fixture nearest to its foot, never on a sign', () => {
    const { plan, a, fixture, other } = withFixture(stocked('10x1@0'), { yCm: 90 });
    const landsOn = (current, id, yCm) => changesOf(drag(current, 'position', id, 30, yCm))[0].after.fixtureId;
    expect([landsOn(plan, a, 20), landsOn(plan, a, 30)]).toEqual([fixture.id, other.id]);
    const signed = withFixture(stocked('10x1@0'), { type: 'sign', yCm: 90 });
    expect(landsOn(signed.plan, signed.a, 53)).toBe(signed.fixture.id);
  });

  test('hangs from the peg nearest to its top left corner', () => {
    const { plan, a, other } = withFixture(stocked('10x1@0'), { ...PEGBOARD, yCm: 80 });
    expect(changesOf(drag(plan, 'position', a, 26, 67))[0].after).toMatchObject({
      fixtureId: other.id,
      xCm: 25.4,
      yCm: 50.8,
    });
  });

  test('is refused on top of another on pegs', () => {
    const { plan, a } = stocked('9x1@0 9x1@50.8', PEGBOARD);
    expect(refusalOf(drag(plan, 'position', a, 48, 0))?.code).toBe('inTheWay');
  });
});

test('a fixture moves to the segment under its middle, and a segment to the place under its own', () => {
  const shelf = stocked('10x1@0', { yCm: 40.25 });
  const plan = after(shelf.plan, addSegment(shelf.plan, newId));
  const second = plan.segments[1].segment.id;
  expect(changesOf(drag(plan, 'fixture', shelf.fixture.id, 70, 0.3))).toMatchObject([
    { after: { segmentId: second, xCm: 0, yCm: 40.25 } },
  ]);
  expect(changesOf(drag(plan, 'segment', shelf.segment.id, 50, 0))).toEqual([]);
  expect(after(plan, drag(plan, 'segment', shelf.segment.id, 70, 0)).segments[0].segment.id).toBe(second);
});

test('a handle moves one edge, and stops at the segment and at 1 cm', () => {
  const { plan, fixture } = stocked('', { type: 'sign', heightCm: 10 });
  const resized = (edge, x, y) => changesOf(drag(plan, 'fixture', fixture.id, x, y, edge))[0].after;
  expect(resized('left', 15.3, 9)).toMatchObject({ xCm: 15, widthCm: 105, yCm: 40 });
  expect(resized('top', 0, 500)).toMatchObject({ yCm: 40, heightCm: 140 });
  expect(resized('bottom', 0, 50)).toMatchObject({ yCm: 49, heightCm: 1 });
});

test('a thin shelf can be held a thumb away, and a segment only by its tab', () => {
  const { plan, fixture, segment } = stocked('');
  const held = (kind, id, x, y) => gripAt(gripsOf(findItem(plan, { kind, id }), scaleAt(1)), { x, y });
  expect(held('fixture', fixture.id, toLength(60), toLength(35))).toMatchObject({ edge: null });
  expect(held('fixture', fixture.id, toLength(124), toLength(41))).toMatchObject({ edge: 'right' });
  expect([
    held('segment', segment.id, toLength(60), toLength(90)),
    held('segment', segment.id, toLength(60), toLength(185))?.edge,
  ]).toEqual([null, null]);
});

test('a tap means the product under it, else what is near, else the segment', () => {
  const { plan, a, fixture, segment } = stocked('10x1@0');
  const tapped = (x, y) => itemAt(plan, { x, y }, toLength(6))?.id;
  expect([
    tapped(toLength(5), toLength(44)),
    tapped(toLength(60), toLength(47)),
    tapped(toLength(60), toLength(90)),
    tapped(toLength(200), toLength(90)),
  ]).toEqual([a, fixture.id, segment.id, undefined]);
});
