import { matchCount, matchesRule, misfitsAfter, planWarnings } from '@/domain/analysis';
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
  turnPosition,
} from '@/domain/editing';
import { facingsThatFit, findFixture, neighbourOf, planOf, withChanges } from '@/domain/layout';
import { toLength } from '@/domain/rows';

import {
  after,
  changesOf,
  drawn,
  drawnXs,
  newId,
  PEGBOARD,
  refusalOf,
  rowsOf,
  spareCm,
  stocked,
} from '../../support/plans';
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
const mirror = (name) => edit((plan, shelf) => mirrorPosition(plan, shelf[name]));
const typeX = (name, xCm) => edit((plan, shelf) => editPosition(plan, shelf[name], { xCm }));
const addAfter = (name) =>
  edit((plan, shelf) =>
    addPosition(plan, shelf.fixture.id, aProduct({ name: 'C' }), newId, { afterId: shelf[name], facingsWide: 2 }),
  );
const THREE = '30x1@0 60x1@30 25x1@90';
const widenA = (plan, { rows }) => withChanges(plan, [], [{ ...rows.products[0], widthCm: 20.1 }]);

test.each([
  ['a tenth is left', 100, '33.3x2@0', [more('a')], [0], 0.1],
  ['an exact fit is not over', 119.7, '17.1x6@0', [more('a')], [0], 0],
  ['inches add up exactly', 121.92, '7.62x15@0', [more('a')], [0], 0],
  ['quarter inches add up exactly', 121.92, '5.715x8@0 9.525x7@45.72', [more('b')], [0, 45.72], 0],
  ['neighbours give way to the left of a mirror', 120, THREE, [mirror('a')], [90, 5, 65], 5],
  ['a second mirror leads back', 120, THREE, [mirror('a'), mirror('a')], [0, 30, 90], 5],
  ['neighbours give way to the left of a typed x', 120, THREE, [typeX('a', 90)], [90, 5, 65], 5],
  ['an add can follow a position', 120, '20x1@0 20x1@20', [addAfter('a')], [0, 40, 20], 60],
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
  ['a drop into an overfull row keeps its place', 120, '60x1@0 50x1@60 80x1@110', [drop('a', 70)], [50, 0, 110], -70],
  ['a drop is ordered before it is clamped', 120, '10x1@0 60x1@10', [drop('b', -30)], [60, 0], 50],
  [
    'a typed x is kept, and the neighbour changes sides',
    120,
    '10x1@0 60x1@10',
    [edit((plan, { b }) => editPosition(plan, b, { xCm: 0 }))],
    [60, 0],
    50,
  ],
  ['a wider product pushes', 120, '20x3@0 30x2@60', [widenA], [0, 60.3], -0.3],
  ['a segment mirrors', 120, '10x3@0', [mirrorAll], [90], 90],
  ['an overfull segment mirrors', 120, '30x2@0 35x2@60', [mirrorAll], [70, 0], -10],
  ['a position mirrors', 120, '30x1@0 20x1@100', [edit((plan, { a }) => mirrorPosition(plan, a))], [90, 70], 70],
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

test('an x that the neighbours cannot leave free becomes the nearest, with a notice, and they only give way', () => {
  const { plan, a } = stocked(THREE);
  const result = editPosition(plan, a, { xCm: 45 });
  expect(result.notice).toEqual({ code: 'placedNearby', params: { cm: 60 } });
  expect(changesOf(result).map(({ after: row, incidental }) => [row.xCm, incidental])).toEqual([
    [60, undefined],
    [0, true],
  ]);
  expect(editPosition(plan, a, { xCm: 90 }).notice).toBeUndefined();
});

test.each([
  [500, 410],
  [-20, 20],
  [90.01, 0.01],
])('a typed x of %p is refused', (xCm, cm) => {
  for (const given of [{}, PEGBOARD]) {
    const { plan, a } = stocked('30x1@0', given);
    expect(refusalOf(editPosition(plan, a, { xCm }))).toEqual({ code: 'outsideFixture', params: { cm } });
  }
});

test('a turn lowers the facings deep if that is enough, and is refused if not', () => {
  const { rows, a } = stocked('20x2@0 50x1@40');
  rows.positions[0].facingsDeep = 5;
  const plan = planOf(rows);
  const turned = turnPosition(plan, a, 'side');
  expect(turned.notice).toEqual({ code: 'depthLowered', params: { count: 2 } });
  expect(drawn(after(plan, turned), a)).toMatchObject({ width: toLength(16), height: toLength(20) });
  expect(refusalOf(turnPosition(plan, rows.positions[1].id, 'side'))).toEqual({ code: 'tooDeep', params: { cm: 5 } });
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

  test('a larger product names what would no longer fit, in any direction', () => {
    const misfits = (size) =>
      misfitsAfter(plan, [{ ...rows.products[1], ...size }]).map(({ code, cm, address }) => [
        code,
        cm,
        address.fixture.number,
      ]);
    expect(misfits({ widthCm: 10.9 })).toEqual([]);
    expect(misfits({ widthCm: 11 })).toEqual([['overflow', 1, 2]]);
    expect(misfits({ heightCm: 58 })).toEqual([['tooTall', 1, 1]]);
    expect(misfits({ depthCm: 47 })).toEqual([
      ['tooDeep', 2, 2],
      ['tooDeep', 2, 1],
    ]);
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

test('a rule ignores accents', () => {
  const stock = { product: aProduct({ brand: 'Nestlé' }), position: aPosition() };
  expect(matchesRule(aRule({ field: 'brand', value: 'Nestle' }), stock)).toBe(true);
});

test('the count of matches follows a tap and a change of rule', () => {
  const shelf = stocked('10x1@0 10x1@50 10x2@80');
  const single = aRule({ field: 'facingsWide', op: 'lt', value: '2' });
  expect(matchCount(shelf.plan, single)).toBe(2);
  expect(matchCount(tap('a', 1)(shelf.plan, shelf), single)).toBe(1);
  expect(matchCount(shelf.plan, { ...single, value: '3' })).toBe(3);
});
