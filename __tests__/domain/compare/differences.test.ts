import '@/locales';

import { differencesBetween, makeEqual, resetSteps } from '@/domain/compare';
import * as edits from '@/domain/editing';
import { planOf, withChanges } from '@/domain/layout';
import { differenceWords, type Voice } from '@/hooks/differences/words';

import { after, newId, PEGBOARD, stocked } from '../../support/plans';
import { aFixture, aProduct } from '../../support/rows';

const said = (from, to, voice: Voice = 'finding') =>
  resetSteps(differencesBetween(from, to)).map((step) => Object.values(differenceWords(step, voice)).join(' | '));

test('one + is one difference, though the neighbours give way', () => {
  const { plan, a } = stocked('20x1@0 20x1@20 20x1@40');
  const more = after(plan, edits.setFacings(plan, a, { facingsWide: 2 }));
  expect(said(plan, more)).toEqual(['A | 2 wide instead of 1 wide | Segment 1, shelf 1, 1st from left']);
  expect(said(more, plan, 'instruction')).toEqual([
    'A | Set to 1 wide (was 2 wide) | Segment 1, shelf 1, 1st from left',
  ]);
  expect(makeEqual(more, plan, newId).filter(({ incidental }) => !incidental)).toMatchObject([{ id: a }]);
});

test('the product that was carried along the shelf has moved, and those that it passed have not', () => {
  const { plan, a, fixture } = stocked('20x1@0 20x1@20 20x1@40');
  const moved = after(plan, edits.dropPosition(plan, a, { fixtureId: fixture.id, xCm: 90, yCm: 0 }));
  expect(said(plan, moved)).toEqual([
    'A | Moved from Segment 1, shelf 1, 1st from left | Segment 1, shelf 1, 3rd from left',
  ]);
});

test('of a product that stands in two places, the right one is removed', () => {
  const { rows, a } = stocked('20x1@0 20x1@20 20x1@40');
  rows.positions[2].productId = rows.positions[0].productId;
  const plan = planOf(rows);
  expect(differencesBetween(plan, after(plan, edits.deletePosition(plan, a)))).toMatchObject([
    { kind: 'removed', from: { id: a } },
  ]);
});

test('products ride along with a shelf that is raised', () => {
  const { plan, fixture } = stocked('20x1@0 20x1@20');
  const raised = after(plan, edits.editFixture(plan, fixture.id, { yCm: 55 }));
  expect(said(plan, raised, 'instruction')).toEqual([
    'Shelf | Change to 55 cm above the floor (was 40 cm) | Segment 1, shelf 1',
  ]);
});

test('a segment that is put in front moves nothing in the others', () => {
  const { plan } = stocked('20x1@0');
  const longer = after(plan, edits.addSegment(plan, newId));
  const shifted = after(longer, edits.moveSegment(longer, longer.segments[1].segment.id, 0));
  expect(said(plan, shifted)).toEqual(['Segment | Added: 120 cm wide, 180 cm high | Segment 1']);
});

test('on pegs, another hole is another place', () => {
  const { plan, a, fixture } = stocked('10x1@0', PEGBOARD);
  const moved = after(plan, edits.dropPosition(plan, a, { fixtureId: fixture.id, xCm: 25.4, yCm: 100 }));
  expect(said(plan, moved, 'instruction')).toEqual([
    'A | Move here from Segment 1, pegboard 1, row 1, column 1 | Segment 1, pegboard 1, row 1, column 11',
  ]);
});

test('each of a wall of bins that was nudged is the same bin', () => {
  const { rows, fixture } = stocked('');
  const wall = (nudge) => {
    const spots = Array.from({ length: 200 }, (_, at) => ({
      xCm: (at % 10) * 11 + nudge,
      yCm: Math.floor(at / 10) * 8,
    }));
    const fixtures = spots.map((spot) => aFixture({ ...spot, segmentId: fixture.segmentId, type: 'bin', widthCm: 9 }));
    return planOf({ ...rows, fixtures });
  };
  const numbers = differencesBetween(wall(0), wall(1)).map(({ from, to }) =>
    [from, to].map((side) => side.address.fixture.number),
  );
  expect(numbers.sort(([one], [other]) => one - other)).toEqual(
    Array.from({ length: 200 }, (_, at) => [at + 1, at + 1]),
  );
});

test('steps come in working order', () => {
  const { plan, a, b, c, fixture } = stocked('10x1@0 10x1@10 10x1@20 10x1@30 10x1@40');
  const target = [
    (now) => edits.turnPosition(now, a, 'side'),
    (now) => edits.dropPosition(now, b, { fixtureId: fixture.id, xCm: 100, yCm: 0 }),
    (now) => edits.deletePosition(now, c),
    (now) => edits.addPosition(now, fixture.id, aProduct(), newId),
    (now) => edits.editFixture(now, fixture.id, { depthCm: 50 }),
  ].reduce((now, edit) => after(now, edit(now)), plan);
  const kinds = resetSteps(differencesBetween(plan, target)).map(({ kind }) => kind);
  expect(kinds).toEqual(['fixture', 'removed', 'moved', 'added', 'turned']);
});

test('a second reset does not take an id that the first gave to what is now another product', () => {
  const [{ plan: empty }, { plan: target, a, rows }] = [stocked(''), stocked('20x1@0')];
  const newIdFor = (id) => `new-${id}`;
  const first = withChanges(empty, makeEqual(empty, target, newIdFor), rows.products);
  const other = aProduct();
  const swap = edits.updated('positions', first.rows.positions.get(`new-${a}`), { productId: other.id });
  expect(makeEqual(withChanges(first, [swap], [other]), target, newIdFor)).toMatchObject([
    { id: `new-${a}`, after: null },
    { id: `new-new-${a}`, before: null },
  ]);
});
