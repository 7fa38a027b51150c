import { planWarnings } from '@/domain/analysis';
import { addFixture, addPosition, dropPosition, moveFixture, setFacings } from '@/domain/editing';
import { faultyFixtures, planOf } from '@/domain/layout';
import { FIXTURE_TYPES } from '@/domain/rows';

import { after, newId, refusalOf, stocked } from '../../support/plans';
import { aFixture, aPosition, aProduct } from '../../support/rows';

const BOARD = { type: 'pegboard_multi', widthCm: 60, heightCm: 50, pegPitchCm: 2.54 };
const codes = (plan) => planWarnings(plan).map(({ code }) => code);

/** `stock` on the first fixture, and a second fixture that holds one pack with the fields `held`. */
function pair(stock, first, second, held) {
  const { rows, ...ids } = stocked(stock, first);
  const other = aFixture({ segmentId: ids.segment.id, ...second });
  const product = aProduct({ name: 'Held' });
  const pack = aPosition({ fixtureId: other.id, productId: product.id, ...held });
  const plan = planOf({
    ...rows,
    fixtures: [...rows.fixtures, other],
    products: [...rows.products, product],
    positions: [...rows.positions, ...(held ? [pack] : [])],
  });
  return { ...ids, plan, other, pack };
}

describe('a pack on pegs', () => {
  test('is not added where it would reach the stock below', () => {
    const { other, plan: empty } = pair('10x12@0', {}, { ...BOARD, yCm: 70 });
    const add = (plan) => addPosition(plan, other.id, aProduct({ widthCm: 25, heightCm: 45 }), newId);
    const two = [1, 2].reduce((plan) => after(plan, add(plan)), empty);
    expect([codes(two), refusalOf(add(two))?.code]).toEqual([[], 'noFreePeg']);
  });

  test('warns when it reaches stock, a shelf or the floor', () => {
    const { plan, pack } = pair('10x1@0', {}, { ...BOARD, yCm: 70 }, { yCm: 0 });
    expect(codes(plan)).toEqual(['collision', 'collision']);
    const stackedBy = (facingsHigh) => planWarnings(after(plan, setFacings(plan, pack.id, { facingsHigh })));
    expect(stackedBy(2)).toContainEqual(expect.objectContaining({ code: 'tooTall', cm: 13 }));

    const low = stocked('10x1@0', { ...BOARD, yCm: 0 });
    expect(planWarnings(after(low.plan, setFacings(low.plan, low.a, { facingsHigh: 3 })))).toMatchObject([
      { code: 'tooTall', cm: 10 },
    ]);
  });

  test("cannot be moved or stacked onto another board's pack", () => {
    const { plan, other, pack } = pair('10x1@0', { ...BOARD, yCm: 20 }, { ...BOARD, yCm: 70 }, { yCm: 48.26 });
    const refusal = { code: 'inTheWay', params: { name: 'A' } };
    expect(refusalOf(dropPosition(plan, pack.id, { fixtureId: other.id, xCm: 0, yCm: 5 }))).toEqual(refusal);
    expect(refusalOf(setFacings(plan, pack.id, { facingsHigh: 3 }))).toEqual(refusal);
  });
});

describe('fixtures', () => {
  test('a stocked shelf dropped on another is counted until it is moved away', () => {
    const { plan, other, segment } = pair('10x1@0', {}, { yCm: 100 }, { xCm: 5 });
    const moved = (from, yCm) => after(from, moveFixture(from, other.id, { segmentId: segment.id, xCm: 0, yCm }));
    expect(codes(moved(plan, 41))).toEqual(['overlap', 'collision', 'overlap', 'collision']);
    expect([41, 50].map((yCm) => faultyFixtures(moved(plan, yCm)).length)).toEqual([2, 2]);
    expect(codes(moved(moved(plan, 41), 63))).toEqual([]);
  });

  test('a sign over stock is counted, also when a + brings the stock behind it', () => {
    const { plan, a, other } = pair('10x1@0', {}, { type: 'sign', xCm: 15, yCm: 45, widthCm: 50, heightCm: 15 });
    expect(faultyFixtures(plan)).toEqual([]);
    const grown = after(plan, setFacings(plan, a, { facingsWide: 2 }));
    expect(faultyFixtures(grown).map(({ fixture }) => fixture.fixture.id)).toEqual([other.id]);
  });

  test('a shelf may be mounted on a pegboard, and an obstruction may stand in front of one', () => {
    expect(codes(pair('10x1@0', {}, { ...BOARD, yCm: 20 }).plan)).toEqual([]);
    expect(codes(pair('', {}, { type: 'obstruction', yCm: 0, heightCm: 100 }).plan)).toEqual([]);
  });

  test('all eight types do not fit in one segment, and it says so', () => {
    const { rows, segment } = stocked('');
    const full = FIXTURE_TYPES.reduce(
      (plan, type) => after(plan, addFixture(plan, segment.id, type, newId)),
      planOf({ ...rows, fixtures: [] }),
    );
    expect(new Set(codes(full))).toEqual(new Set(['overlap']));
  });
});
