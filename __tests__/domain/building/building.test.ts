import {
  clipOf,
  copyFixturesToAll,
  createShelving,
  fillDepth,
  paste,
  replaceProduct,
  spaceEvenly,
} from '@/domain/building';
import { NO_HISTORY, stockTarget, undo, withStep } from '@/domain/editing';
import { findFixture, findPosition, planOf, type Plan } from '@/domain/layout';
import { toCm, type Fixture } from '@/domain/rows';

import { after, changesOf, drawing, drawn, drawnXs, newId, PEGBOARD, refusalOf, stocked } from '../../support/plans';
import { aFixture, aPlanogram, aPosition, aProduct, aSegment } from '../../support/rows';

const heightsIn = (plan: Plan, index = 0) => plan.segments[index].fixtures.map(({ y }) => toCm(y)).reverse();

/** Segments of 120 cm unless a width is given, each with these fixtures. */
function bays(...given: { widthCm?: number; heightCm?: number; fixtures: Partial<Fixture>[] }[]) {
  const planogram = aPlanogram();
  const segments = given.map(({ fixtures: _, ...size }, index) =>
    aSegment({ planogramId: planogram.id, index, ...size }),
  );
  const fixtures = given.flatMap((bay, at) =>
    bay.fixtures.map((one) => aFixture({ segmentId: segments[at].id, ...one })),
  );
  const rows = { planogram, segments, fixtures, positions: [], products: [] };
  return { rows, segments, fixtures, plan: planOf(rows) };
}

describe('a new planogram', () => {
  const shelvesOf = (size: object, shelfCount: number, units: 'cm' | 'in') =>
    changesOf(createShelving(aPlanogram(size), { segmentCount: 3, shelfCount }, newId, units))
      .filter(({ table }) => table === 'fixtures')
      .map((change) => change.after as Fixture);

  test('has evenly spaced shelves that span each segment', () => {
    const shelves = shelvesOf({ widthCm: 300, heightCm: 190 }, 6, 'cm');
    expect(shelves).toHaveLength(18);
    expect(shelves.slice(0, 6).map(({ yCm }) => yCm)).toEqual([10, 40, 70, 100, 130, 160]);
    expect(shelves.every(({ widthCm }) => widthCm === 100)).toBe(true);
  });

  test('in inches has them at eighths of an inch', () => {
    for (const { yCm, widthCm } of shelvesOf({ widthCm: 365.76, heightCm: 182.88 }, 7, 'in')) {
      expect((yCm / 2.54) * 8).toBeCloseTo(Math.round((yCm / 2.54) * 8), 6);
      expect(widthCm).toBe(121.92);
    }
  });

  test('refuses shelves that would touch', () => {
    const result = createShelving(aPlanogram({ heightCm: 50 }), { segmentCount: 1, shelfCount: 20 }, newId, 'cm');
    expect(refusalOf(result)).toMatchObject({ params: { problem: 'shelvesTooClose' } });
  });
});

describe('Space evenly', () => {
  test('keeps the lowest shelf, and half shelves level', () => {
    const halves = [0, 60].map((xCm) => ({ yCm: 35, xCm, widthCm: 60 }));
    const { plan, segments } = bays({ fixtures: [{ yCm: 30 }, ...halves, { yCm: 170 }] });
    const spaced = after(plan, spaceEvenly(plan, segments[0].id, 'cm'));
    expect(heightsIn(spaced)).toEqual([30, 80, 80, 130]);
    expect(changesOf(spaceEvenly(spaced, segments[0].id, 'cm'))).toEqual([]);
  });

  test('takes no shelf past a pegboard', () => {
    const board = { ...PEGBOARD, yCm: 70, heightCm: 40 };
    const { plan, segments } = bays({ fixtures: [{ yCm: 10 }, { yCm: 15 }, board, { yCm: 120 }, { yCm: 125 }] });
    expect(heightsIn(after(plan, spaceEvenly(plan, segments[0].id, 'cm')))).toEqual([10, 40, 70, 120, 150]);
  });
});

describe('Copy fixtures to all segments', () => {
  const sign = { type: 'sign', yCm: 160, xCm: 70, widthCm: 40, heightCm: 15 } as const;

  test('fits them to each segment, leaves stocked ones alone, and is undone in one step', () => {
    const { rows, segments, fixtures } = bays(
      { fixtures: [{ yCm: 20 }, sign] },
      { widthCm: 90, fixtures: [{ yCm: 55, widthCm: 90 }] },
      { fixtures: [{ yCm: 77 }] },
    );
    const product = aProduct();
    const positions = [0, 3].map((at) => aPosition({ fixtureId: fixtures[at].id, productId: product.id }));
    const plan = planOf({ ...rows, positions, products: [product] });
    const result = copyFixturesToAll(plan, segments[0].id, newId);
    const copied = after(plan, result);

    expect(copied.segments[1].fixtures.map(({ fixture }) => fixture)).toMatchObject([
      { type: 'sign', xCm: 50, widthCm: 40 },
      { type: 'shelf', yCm: 20, widthCm: 90 },
    ]);
    expect(heightsIn(copied, 2)).toEqual([77]);
    expect(copied.rows.positions.size).toBe(2);
    expect(changesOf(copyFixturesToAll(copied, segments[0].id, newId))).toEqual([]);
    const history = result.ok ? withStep(NO_HISTORY, result.changeSet) : NO_HISTORY;
    expect(drawing(after(copied, undo(copied, history)!.result))).toEqual(drawing(plan));
  });

  test('is refused if a segment is too low', () => {
    const { plan, segments } = bays({ fixtures: [sign] }, { heightCm: 150, fixtures: [] });
    expect(refusalOf(copyFixturesToAll(plan, segments[0].id, newId))).toEqual({
      code: 'outsideSegment',
      params: { cm: 25 },
    });
  });
});

test('Fill depth counts the side that runs back, up to 50, and only where it is asked to', () => {
  const { rows, a, b, c } = stocked('10x1@0 15x1@20 10x1@40');
  rows.positions[1].orientation = 'side';
  rows.products[2].depthCm = 1;
  rows.fixtures[0].depthCm = 60;
  const plan = planOf(rows);
  const depths = (filled: Plan) => [a, b, c].map((id) => drawn(filled, id).position.facingsDeep);
  expect(depths(after(plan, fillDepth(plan, null)))).toEqual([7, 4, 50]);
  expect(depths(after(plan, fillDepth(plan, { kind: 'fixture', id: rows.fixtures[0].id })))).toEqual([7, 4, 50]);
  expect(depths(after(plan, fillDepth(plan, { kind: 'position', id: b })))).toEqual([1, 4, 1]);
});

describe('Replace', () => {
  test('keeps the place and facings, and lowers the depth', () => {
    const { rows, b } = stocked('10x1@0 10x3@30');
    rows.positions[1].facingsDeep = 5;
    const plan = planOf(rows);
    const result = replaceProduct(plan, b, aProduct({ name: 'Z', widthCm: 12, depthCm: 20 }));
    const item = drawn(after(plan, result), b);
    expect([item.product.name, toCm(item.x), toCm(item.width), item.position.facingsDeep]).toEqual(['Z', 30, 36, 2]);
    expect(result).toMatchObject({ notice: { code: 'depthLowered' } });
  });

  test('refuses a pack that is too deep, or that would reach its neighbour on the pegs', () => {
    const shelf = stocked('10x1@0');
    expect(refusalOf(replaceProduct(shelf.plan, shelf.a, aProduct({ depthCm: 50 })))?.code).toBe('tooDeep');
    const board = stocked('10x1@0 10x1@10.16', PEGBOARD);
    expect(refusalOf(replaceProduct(board.plan, board.a, aProduct({ widthCm: 14 })))?.code).toBe('inTheWay');
  });
});

describe('Paste', () => {
  test('puts a position after the selected one, with its facings and turn', () => {
    const source = stocked('10x2@0');
    source.rows.positions[0].orientation = 'side';
    const clip = clipOf(findPosition(planOf(source.rows), source.a)!)!;
    const { plan, a } = stocked('10x1@20 10x1@30');
    const pasted = after(plan, paste(plan, clip, findPosition(plan, a), newId, 'cm'));
    expect(pasted.segments[0].fixtures[0].positions.map(({ x, width }) => [toCm(x), toCm(width)])).toEqual([
      [20, 10],
      [30, 16],
      [46, 10],
    ]);
  });

  const source = stocked('10x2@0 20x1@50');
  const clip = clipOf(findFixture(source.plan, source.fixture.id)!)!;

  test('stocks the selected empty shelf', () => {
    const { plan, fixture } = stocked('', { yCm: 90 });
    const pasted = after(plan, paste(plan, clip, findFixture(plan, fixture.id), newId, 'cm'));
    expect([heightsIn(pasted), drawnXs(pasted)]).toEqual([[90], [0, 50]]);
  });

  test('otherwise adds the shelf, at its own height unless that is taken', () => {
    const { plan } = bays({ fixtures: [] });
    const once = after(plan, paste(plan, clip, null, newId, 'cm'));
    const twice = after(once, paste(once, clip, null, newId, 'cm'));
    expect(heightsIn(once)).toEqual([40]);
    expect(new Set(heightsIn(twice)).size).toBe(2);
    expect(twice.rows.positions.size).toBe(4);
  });
});

test('with nothing selected, products go to the first empty fixture', () => {
  const { plan, fixtures } = bays({ fixtures: [{ yCm: 20 }, { yCm: 90 }] }, { fixtures: [{}] });
  expect(stockTarget(plan, null)?.fixture.fixture.id).toBe(fixtures[1].id);
});
