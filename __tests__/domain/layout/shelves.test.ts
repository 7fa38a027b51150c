import { matchCount, matchesRule, planWarnings } from '@/domain/analysis';
import {
  addPosition,
  closeGaps,
  deletePosition,
  dropPosition,
  editFixture,
  editPosition,
  mirrorPosition,
  mirrorSegment,
  setFacings,
} from '@/domain/editing';
import { facingsThatFit, findFixture, neighbourOf, overfilledBy, planOf, withChanges } from '@/domain/layout';
import { toLength } from '@/domain/rows';

import { after, changesOf, drawn, drawnXs, newId, refusalOf, rowsOf, spareCm, stocked } from '../../support/plans';
import { aFixture, aPosition, aProduct, aRule } from '../../support/rows';

const tap = (name, by) => (plan, shelf) =>
  after(plan, setFacings(plan, shelf[name], { facingsWide: drawn(plan, shelf[name]).position.facingsWide + by }));
const more = (name) => tap(name, 1);
const fewer = (name) => tap(name, -1);
const edit = (make) => (plan, shelf) => after(plan, make(plan, shelf));
const add = (widthCm) =>
  edit((plan, { fixture }) => addPosition(plan, fixture.id, aProduct({ name: 'C', widthCm }), newId));
const drop = (name, xCm) =>
  edit((plan, shelf) => dropPosition(plan, shelf[name], { fixtureId: shelf.fixture.id, xCm, yCm: 0 }));
const mirrorAll = edit((plan, { segment }) => mirrorSegment(plan, segment.id));
const widenA = (plan, { rows }) => withChanges(plan, [], [{ ...rows.products[0], widthCm: 20.1 }]);

test.each([
  ['a tenth is left', 100, '33.3x2@0', [more('a')], [0], 0.1],
  ['an exact fit is not over', 119.7, '17.1x6@0', [more('a')], [0], 0],
  ['inches add up exactly', 121.92, '7.62x15@0', [more('a')], [0], 0],
  ['an overflow is saved', 120, '10x12@0', [more('a')], [0], -10],
  ['the smallest overflow counts', 120, '40.01x2@0', [more('a')], [0], -0.03],
  ['+ pushes only what it touches', 120, '20x1@0 20x1@25 20x1@80', [more('a')], [0, 40, 80], 40],
  ['+ at the edge pushes left', 120, '20x1@70 30x1@90', [more('b')], [40, 60], 40],
  ['+ then − restores', 120, '19.1x2@0 24.7x1@38.2', [more('a'), fewer('a')], [0, 38.2], 57.1],
  ['− ends an overflow', 120, '30x2@0 35x2@60', [fewer('a')], [0, 50], 20],
  ['a facing changes hands', 120, '20x3@0 20x3@60', [fewer('a'), more('b')], [0, 40], 0],
  [
    'a delete leaves the drawn gap',
    120,
    '20x1@0 20x1@20',
    [more('a'), edit((plan, { a }) => deletePosition(plan, a))],
    [40],
    100,
  ],
  ['an add takes the first gap', 120, '30x1@0 30x1@60', [add(25)], [0, 60, 30], 35],
  ['an add with no gap goes last', 120, '30x1@10 30x1@70', [add(45)], [10, 45, 75], 15],
  ['a drop on a tie goes first', 120, '40x1@0 40x1@40 40x1@80', [drop('c', 0)], [40, 80, 0], 0],
  ['a drop is ordered before it is clamped', 120, '10x1@0 60x1@10', [drop('b', -30)], [60, 0], 50],
  [
    'a typed x goes by its left edge',
    120,
    '10x1@0 60x1@10',
    [edit((plan, { b }) => editPosition(plan, b, { xCm: 0 }))],
    [60, 0],
    50,
  ],
  ['a wider product pushes', 120, '20x3@0 30x2@60', [widenA], [0, 60.3], -0.3],
  ['a segment mirrors', 120, '10x3@0', [mirrorAll], [90], 90],
  ['an overfull segment mirrors', 120, '30x2@0 35x2@60', [mirrorAll], [70, 0], -10],
  ['a position mirrors', 120, '30x1@0 20x1@100', [edit((plan, { a }) => mirrorPosition(plan, a))], [70, 100], 70],
  ['gaps close', 120, '20x1@10 20x1@90', [edit((plan, { fixture }) => closeGaps(plan, fixture.id))], [0, 20], 80],
])('%s', (_name, widthCm, stock, steps, xs, spare) => {
  for (const type of ['shelf', 'bar', 'bin', 'chest']) {
    const shelf = stocked(stock, { widthCm, type });
    const plan = steps.reduce((current, step) => step(current, shelf), shelf.plan);
    expect([drawnXs(plan), spareCm(plan, shelf.fixture.id)]).toEqual([xs, spare]);
  }
});

test.each([0, 100, 2.5, NaN])('%p facings are refused', (facingsWide) => {
  const { plan, a } = stocked('1x1@0');
  expect(refusalOf(setFacings(plan, a, { facingsWide }))).toEqual({
    code: 'invalid',
    params: { field: 'facingsWide', problem: 'facingsWide' },
  });
});

test('products stand on a shelf, hang below a bar and sit in a bin', () => {
  const bottoms = ['shelf', 'bar', 'bin']
    .map((type) => stocked('10x1@0', { type }))
    .map(({ plan, a }) => drawn(plan, a).y);
  expect(bottoms).toEqual([3, -20, 0].map(toLength));
});

test('the facings that still fit count the gaps too, and stop at 99', () => {
  const fit = ({ plan, fixture, a }) => facingsThatFit(findFixture(plan, fixture.id).fixture, drawn(plan, a));
  expect([fit(stocked('10x2@0 30x1@50')), fit(stocked('10x13@0')), fit(stocked('1x90@0'))]).toEqual([7, 0, 9]);
});

describe('depth', () => {
  test('too many facings deep are refused', () => {
    const { plan, a } = stocked('10x1@0');
    expect(setFacings(plan, a, { facingsDeep: 5 }).ok).toBe(true);
    expect(refusalOf(setFacings(plan, a, { facingsDeep: 6 }))).toEqual({ code: 'tooDeep', params: { cm: 3 } });
  });

  test('a fixture cannot become shallower than what it holds, nor take a deeper product', () => {
    const { plan, fixture } = stocked('10x1@0');
    expect(refusalOf(editFixture(plan, fixture.id, { depthCm: 7.5 }))).toEqual({
      code: 'tooDeep',
      params: { cm: 0.5 },
    });
    expect(refusalOf(addPosition(plan, fixture.id, aProduct({ depthCm: 46 }), newId))?.code).toBe('tooDeep');
  });

  test('a move to a shallower fixture lowers the facings if that is enough', () => {
    const { rows, segment, a } = stocked('10x1@0');
    const [shallow, ledge] = [20, 5].map((depthCm) => aFixture({ segmentId: segment.id, yCm: 100 + depthCm, depthCm }));
    const plan = planOf({
      ...rows,
      fixtures: [...rows.fixtures, shallow, ledge],
      positions: [{ ...rows.positions[0], facingsDeep: 5 }],
    });
    const moved = dropPosition(plan, a, { fixtureId: shallow.id, xCm: 0, yCm: 0 });
    expect(moved).toMatchObject({ notice: { code: 'depthLowered', params: { count: 2 } } });
    expect(drawn(after(plan, moved), a).position).toMatchObject({ fixtureId: shallow.id, facingsDeep: 2 });
    expect(refusalOf(dropPosition(plan, a, { fixtureId: ledge.id, xCm: 0, yCm: 0 }))?.code).toBe('tooDeep');
  });

  test('a breach from elsewhere warns, and blocks only what deepens it', () => {
    const { rows, fixture, a } = stocked('10x1@0');
    const plan = planOf({ ...rows, positions: [{ ...rows.positions[0], facingsDeep: 7 }] });
    expect(planWarnings(plan)).toMatchObject([{ code: 'tooDeep', cm: 11, item: { id: a } }]);
    expect(setFacings(plan, a, { facingsWide: 2 }).ok).toBe(true);
    expect(setFacings(plan, a, { facingsDeep: 6 }).ok).toBe(true);
    expect(changesOf(dropPosition(plan, a, { fixtureId: fixture.id, xCm: 50, yCm: 0 }))[0].after).toMatchObject({
      facingsDeep: 7,
    });
    expect(setFacings(plan, a, { facingsDeep: 8 }).ok).toBe(false);
  });
});

describe('height and obstructions', () => {
  const withFixture = ({ rows, segment }, given) =>
    planOf({ ...rows, fixtures: [...rows.fixtures, aFixture({ segmentId: segment.id, ...given })] });

  test('only what stands under the next shelf is too tall', () => {
    const shelf = stocked('10x1@0 10x1@60');
    expect(planWarnings(withFixture(shelf, { yCm: 60.5, widthCm: 60 }))).toMatchObject([
      { code: 'tooTall', cm: 2.5, item: { id: shelf.a } },
    ]);
    expect(planWarnings(withFixture(shelf, { yCm: 63 }))).toEqual([]);
  });

  test("the segment's top is a limit, and the edit is still saved", () => {
    const { plan, a } = stocked('10x1@0');
    expect(planWarnings(after(plan, setFacings(plan, a, { facingsHigh: 7 })))).toMatchObject([
      { code: 'tooTall', cm: 3 },
    ]);
  });

  test('a bar measures downward', () => {
    expect(planWarnings(withFixture(stocked('10x1@0', { type: 'bar' }), { yCm: 21 }))).toMatchObject([
      { code: 'tooTall', cm: 4 },
    ]);
    expect(planWarnings(stocked('10x1@0', { type: 'bar', yCm: 15 }).plan)).toMatchObject([{ code: 'tooTall', cm: 5 }]);
  });

  test('an obstruction warns and leaves the sum alone', () => {
    const shelf = stocked('10x1@0 10x1@10');
    const plan = withFixture(shelf, { type: 'obstruction', xCm: 10, yCm: 0, widthCm: 15, heightCm: 180 });
    expect(planWarnings(plan)).toMatchObject([{ code: 'obstructed', item: { id: shelf.b } }]);
    expect(spareCm(plan, shelf.fixture.id)).toBe(100);
  });
});

describe('a plan of two shelves', () => {
  const { rows, segment, fixture, a, b, c } = stocked('10x1@0 10x1@10 10x1@90');
  const upper = aFixture({ segmentId: segment.id, yCm: 100 });
  const onTop = aPosition({ fixtureId: upper.id, productId: rows.products[1].id, facingsWide: 11 });
  const plan = planOf({ ...rows, fixtures: [fixture, upper], positions: [...rows.positions, onTop] });

  test('a tap lays out one fixture, and only the positions that moved', () => {
    const tapped = after(plan, setFacings(plan, a, { facingsWide: 2 }));
    expect(findFixture(tapped, upper.id).fixture).toBe(findFixture(plan, upper.id).fixture);
    expect(drawn(tapped, b)).not.toBe(drawn(plan, b));
    expect(drawn(tapped, c)).toBe(drawn(plan, c));
  });

  test('reading the same rows again changes no layout', () => {
    expect(planOf(structuredClone(rowsOf(plan)), plan).segments[0]).toBe(plan.segments[0]);
  });

  test('walking goes from the top left and round', () => {
    expect([
      neighbourOf(plan, onTop.id, 1),
      neighbourOf(plan, a, 1),
      neighbourOf(plan, c, 1),
      neighbourOf(plan, onTop.id, -1),
    ]).toEqual([a, b, onTop.id, c]);
  });

  test('a wider product names the fixtures that it would overfill', () => {
    const overfilled = (widthCm) =>
      overfilledBy(plan, { ...rows.products[1], widthCm }).map((place) => [
        place.fixture.fixture.id,
        place.fixture.overflow,
      ]);
    expect(overfilled(10.9)).toEqual([]);
    expect(overfilled(11)).toEqual([[upper.id, toLength(1)]]);
  });
});

test.each([
  [{ field: 'brand', value: ' ACME' }, true],
  [{ field: 'brand', value: 'Acm' }, false],
  [{ field: 'category', op: 'lt', value: 'dairy' }, true],
  [{ field: 'facingsWide', op: 'gt', value: '9' }, true],
  [{ field: 'facingsWide', op: 'lt', value: '10' }, false],
  [{ field: 'facingsWide', value: '10,0' }, true],
])('the rule %j matches: %p', (rule, expected) => {
  expect(matchesRule(aRule(rule), { product: aProduct(), position: aPosition({ facingsWide: 10 }) })).toBe(expected);
});

test('the count of matches follows a tap and a change of rule', () => {
  const shelf = stocked('10x1@0 10x1@50 10x2@80');
  const single = aRule({ field: 'facingsWide', op: 'lt', value: '2' });
  expect(matchCount(shelf.plan, single)).toBe(2);
  expect(matchCount(tap('a', 1)(shelf.plan, shelf), single)).toBe(1);
  expect(matchCount(shelf.plan, { ...single, value: '3' })).toBe(3);
});
