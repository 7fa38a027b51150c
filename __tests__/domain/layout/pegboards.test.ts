import { planWarnings } from '@/domain/analysis';
import {
  addPosition,
  dropPosition,
  editFixture,
  editPosition,
  turnPosition,
  mirrorPosition,
  mirrorSegment,
  setFacings,
} from '@/domain/editing';
import { facingsThatFit, faultyFixtures, findFixture } from '@/domain/layout';

import { after, changesOf, drawn, drawnXs, newId, PEGBOARD, refusalOf, stocked } from '../../support/plans';
import { aProduct } from '../../support/rows';

const TOP_ROW = 99.06;
const B_IN_THE_WAY = { code: 'inTheWay', params: { name: 'B' } };

test('a drop snaps to a peg, and a tie snaps up', () => {
  const { plan, fixture, a } = stocked('9x1@0', PEGBOARD);
  const [change] = changesOf(dropPosition(plan, a, { fixtureId: fixture.id, xCm: 39.37, yCm: 50 }));
  expect(change.after).toMatchObject({ xCm: 40.64, yCm: 50.8 });
});

test('a single-row board keeps everything on its top row', () => {
  const { plan, fixture, a } = stocked('9x1@0', { ...PEGBOARD, type: 'pegboard_single' });
  const [change] = changesOf(dropPosition(plan, a, { fixtureId: fixture.id, xCm: 10, yCm: 20 }));
  expect(change.after).toMatchObject({ xCm: 10.16, yCm: TOP_ROW });
});

test('a position grows until it touches its neighbour, which never moves', () => {
  const { plan, fixture, a } = stocked('5.08x1@33.02 9x1@43.18', PEGBOARD);
  expect(facingsThatFit(findFixture(plan, fixture.id).fixture, drawn(plan, a))).toBe(1);
  expect(drawnXs(after(plan, setFacings(plan, a, { facingsWide: 2 })))).toEqual([33.02, 43.18]);
  expect(refusalOf(setFacings(plan, a, { facingsWide: 3 }))).toEqual(B_IN_THE_WAY);
});

test('nothing passes the last whole cell', () => {
  const { plan, fixture, a } = stocked('5.2x1@109.22', PEGBOARD);
  expect(refusalOf(setFacings(plan, a, { facingsWide: 2 }))).toEqual({ code: 'pastBoardSide' });
  expect(refusalOf(dropPosition(plan, a, { fixtureId: fixture.id, xCm: -3, yCm: 50 }))).toEqual({
    code: 'pastBoardSide',
  });
});

test('mirroring works in cells', () => {
  const { plan, segment, a } = stocked('9x1@0', PEGBOARD);
  expect(drawnXs(after(plan, mirrorPosition(plan, a)))).toEqual([109.22]);
  expect(drawnXs(after(plan, mirrorSegment(plan, segment.id)))).toEqual([109.22]);
});

test('a move or a mirror onto another position is refused', () => {
  const { plan, fixture, a } = stocked('9x1@0 9x1@106.68', PEGBOARD);
  expect(refusalOf(mirrorPosition(plan, a))).toEqual(B_IN_THE_WAY);
  expect(refusalOf(dropPosition(plan, a, { fixtureId: fixture.id, xCm: 100, yCm: 90 }))).toEqual(B_IN_THE_WAY);
});

test('new positions fill from the top left, and may hang below the board', () => {
  const { fixture, plan: empty } = stocked('', { ...PEGBOARD, heightCm: 26 });
  const card = aProduct({ name: 'Card', widthCm: 50 });
  let plan = empty;
  const pegs = [0, 1, 2, 3].map(() => {
    const result = addPosition(plan, fixture.id, card, newId);
    plan = after(plan, result);
    return [changesOf(result)[0].after.xCm, changesOf(result)[0].after.yCm];
  });
  expect(pegs).toEqual([
    [0, 25.4],
    [50.8, 25.4],
    [0, 5.08],
    [50.8, 5.08],
  ]);
  expect(refusalOf(addPosition(plan, fixture.id, card, newId))).toEqual({
    code: 'noFreePeg',
    params: { name: 'Card' },
  });
});

test('an overlap from elsewhere is marked, and − and moving out stay possible', () => {
  const { plan, fixture, a, b } = stocked('9x3@0 9x1@10.16', PEGBOARD);
  expect(planWarnings(plan).map(({ code, item }) => [code, item.id])).toEqual([
    ['clash', a],
    ['clash', b],
  ]);
  expect(setFacings(plan, a, { facingsWide: 2 }).ok).toBe(true);
  expect(refusalOf(setFacings(plan, a, { facingsWide: 4 }))).toEqual(B_IN_THE_WAY);
  expect(planWarnings(after(plan, dropPosition(plan, b, { fixtureId: fixture.id, xCm: 60, yCm: 99 })))).toEqual([]);
});

test('packs stored between pegs are drawn there, and clash only if they overlap', () => {
  const { plan, segment, fixture, c } = stocked('9x1@1.3 10.16x1@10.3 9x1@111', PEGBOARD);
  expect([drawnXs(plan), planWarnings(plan)]).toEqual([[1.3, 10.3, 111], []]);
  const mirrored = after(plan, mirrorSegment(plan, segment.id));
  expect([drawnXs(mirrored), planWarnings(mirrored)]).toEqual([[109.7, 99.54, 0], []]);
  expect(drawnXs(after(plan, dropPosition(plan, c, { fixtureId: fixture.id, xCm: 50, yCm: 50 })))[2]).toBe(50.8);
  expect(faultyFixtures(stocked('9x1@1.3 9x1@10.2', PEGBOARD).plan)).toHaveLength(1);
});

test('a typed place goes to the nearest peg and says so, and one off the board is refused', () => {
  const { plan, a } = stocked('9x1@0', PEGBOARD);
  expect(editPosition(plan, a, { xCm: 10, yCm: 50.8 }).notice).toEqual({ code: 'hungNearby' });
  expect(editPosition(plan, a, { xCm: 10.16, yCm: 50.8 }).notice).toBeUndefined();
  expect(refusalOf(editPosition(plan, a, { yCm: 110 }))).toEqual({ code: 'outsideFixture', params: { cm: 10 } });
});

test('a turn that would reach a neighbour is refused', () => {
  const { plan, a } = stocked('9x1@0 9x1@10.16', PEGBOARD);
  expect(refusalOf(turnPosition(plan, a, 'front90'))).toEqual(B_IN_THE_WAY);
});

test('a new pitch moves positions to its pegs, unless they would then clash', () => {
  const { plan, fixture } = stocked('9x1@0 9x1@10.16', PEGBOARD);
  expect(changesOf(editFixture(plan, fixture.id, { pegPitchCm: 5 }))[1].after).toMatchObject({ xCm: 10, yCm: 100 });
  expect(refusalOf(editFixture(plan, fixture.id, { pegPitchCm: 8 }))).toEqual({ code: 'pegsWouldClash' });
  expect(refusalOf(editFixture(plan, fixture.id, { widthCm: 15 }))).toEqual({ code: 'pegsWouldClash' });
});
