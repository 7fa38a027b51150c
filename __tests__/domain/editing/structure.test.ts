import {
  addFixture,
  addPosition,
  addSegment,
  createPlanogram,
  deleteFixture,
  deletePlanogram,
  deleteSegment,
  duplicatePlanogram,
  duplicateSegment,
  editFixture,
  editPlanogram,
  mirrorPlanogram,
  moveFixture,
  moveSegment,
  resizeSegment,
} from '@/domain/editing';
import { boxInPlan, findPosition, overlap, planOf, walkFixtures } from '@/domain/layout';
import { FIXTURE_TYPES, MAX_ROWS_PER_PLANOGRAM, descriptorOf, toLength } from '@/domain/rows';

import { after, changesOf, drawnXs, newId, refusalOf, stocked } from '../../support/plans';
import { aPlanogram, aPosition, aProduct } from '../../support/rows';

const widths = (plan) => plan.segments.map(({ segment }) => [segment.index, segment.xCm, segment.widthCm]);
const tables = (result) => changesOf(result).map(({ table }) => table);

function twoBays() {
  const shelf = stocked('10x3@0');
  const plan = after(shelf.plan, addSegment(shelf.plan, newId, { widthCm: 80 }));
  return { ...shelf, plan, second: plan.segments[1].segment };
}

describe('planograms', () => {
  test('a new one shares its width among its segments', () => {
    const rows = changesOf(createPlanogram(aPlanogram({ widthCm: 100 }), newId, 3)).map((change) => change.after);
    expect(rows.map((row) => row.widthCm)).toEqual([100, 33.33, 33.33, 33.34]);
    expect(refusalOf(createPlanogram(aPlanogram({ widthCm: 2 }), newId, 3))).toEqual({
      code: 'widthTooSmall',
      params: { cm: 3 },
    });
    expect(refusalOf(createPlanogram(aPlanogram({ widthCm: 2001 }), newId))?.code).toBe('invalid');
  });

  test('a typed width resizes the last segment', () => {
    const { plan } = twoBays();
    expect(widths(after(plan, editPlanogram(plan, { widthCm: 230 })))).toEqual([
      [0, 0, 120],
      [1, 120, 110],
    ]);
    expect(refusalOf(editPlanogram(plan, { widthCm: 120 }))).toEqual({ code: 'widthTooSmall', params: { cm: 121 } });
  });

  test('a typed height cannot cut off a fixture', () => {
    const { plan } = twoBays();
    expect(after(plan, editPlanogram(plan, { heightCm: 200 })).segments.map(({ height }) => height)).toEqual([
      toLength(200),
      toLength(200),
    ]);
    expect(refusalOf(editPlanogram(plan, { heightCm: 42 }))).toEqual({ code: 'heightTooSmall', params: { cm: 43 } });
  });

  test('renaming writes one row', () => {
    expect(tables(editPlanogram(twoBays().plan, { name: 'Lunch' }))).toEqual(['planograms']);
  });

  test('a mirror reverses the segments and reflects what they hold', () => {
    const { plan, a } = twoBays();
    const mirrored = after(plan, mirrorPlanogram(plan));
    expect(widths(mirrored)).toEqual([
      [0, 0, 80],
      [1, 80, 120],
    ]);
    expect(boxInPlan(findPosition(mirrored, a)).x).toBe(toLength(170));
  });

  test('a duplicate is a draft of new rows, parents first, in the chosen store', () => {
    const { rows } = stocked('20x2@0 20x1@20');
    const plan = planOf({
      ...rows,
      planogram: { ...rows.planogram, status: 'active', version: 7, updatedAt: '2026-01-01T00:00:00.000Z' },
    });
    const storeId = newId();
    const [planogram, segment, fixture, ...positions] = changesOf(duplicatePlanogram(plan, { storeId }, newId)).map(
      (change) => change.after,
    );
    expect(planogram).toEqual({ ...rows.planogram, id: planogram.id, storeId });
    expect(planogram.id).not.toBe(rows.planogram.id);
    expect(
      drawnXs(planOf({ planogram, segments: [segment], fixtures: [fixture], positions, products: rows.products })),
    ).toEqual([0, 40]);
  });

  test('a delete goes children first, and takes in a position whose product is missing', () => {
    const { rows } = stocked('10x1@0');
    expect(tables(deletePlanogram(planOf({ ...rows, products: [] })))).toEqual([
      'positions',
      'fixtures',
      'segments',
      'planograms',
    ]);
  });

  test('the row limit refuses the row after the last', () => {
    const { rows, fixture, segment } = stocked('1x1@0');
    const [product] = rows.products;
    const positions = Array.from({ length: MAX_ROWS_PER_PLANOGRAM - 4 }, () =>
      aPosition({ fixtureId: fixture.id, productId: product.id }),
    );
    const nearly = planOf({ ...rows, positions });
    const full = after(nearly, addFixture(nearly, segment.id, 'sign', newId));
    const attempts = [
      addPosition(full, fixture.id, product, newId),
      addFixture(full, segment.id, 'bin', newId),
      addSegment(full, newId),
      duplicateSegment(full, segment.id, newId),
    ];
    expect(attempts.map((result) => refusalOf(result)?.code)).toEqual(Array(4).fill('tooManyRows'));
  });
});

describe('segments', () => {
  test('the planogram is as wide as they are together, up to 2,000 cm', () => {
    const { plan } = twoBays();
    expect(plan.planogram.widthCm).toBe(200);
    expect(addSegment(plan, newId, { widthCm: 1800 }).ok).toBe(true);
    expect(refusalOf(addSegment(plan, newId, { widthCm: 1800.5 }))).toEqual({ code: 'tooWide', params: { cm: 0.5 } });
  });

  test('a shelf that spans its segment follows its width', () => {
    const { plan, segment, fixture } = twoBays();
    const resized = after(plan, resizeSegment(plan, segment.id, { widthCm: 133 }));
    expect(widths(resized)).toEqual([
      [0, 0, 133],
      [1, 133, 80],
    ]);
    expect(resized.rows.fixtures.get(fixture.id).widthCm).toBe(133);
  });

  test('a sign that was narrowed with its segment does not grow with it', () => {
    const { plan, segment, fixture } = stocked('', { type: 'sign' });
    const narrow = after(plan, resizeSegment(plan, segment.id, { widthCm: 60 }));
    const wide = after(narrow, resizeSegment(narrow, segment.id, { widthCm: 200 }));
    expect(wide.rows.fixtures.get(fixture.id).widthCm).toBe(60);
  });

  test('they are duplicated in place, reordered and deleted, but for the last', () => {
    const { plan, segment, second } = twoBays();
    const doubled = after(plan, duplicateSegment(plan, segment.id, newId));
    expect([widths(doubled), drawnXs(doubled)]).toEqual([
      [
        [0, 0, 120],
        [1, 120, 120],
        [2, 240, 80],
      ],
      [0, 0],
    ]);
    expect(widths(after(plan, moveSegment(plan, second.id, 0)))).toEqual([
      [0, 0, 80],
      [1, 80, 120],
    ]);
    const single = after(plan, deleteSegment(plan, segment.id));
    expect([widths(single), single.planogram.widthCm, single.rows.positions.size]).toEqual([[[0, 0, 80]], 80, 0]);
    expect(refusalOf(deleteSegment(single, second.id))).toEqual({ code: 'lastSegment' });
  });
});

describe('fixtures', () => {
  const bare = () => {
    const { rows, segment } = stocked('');
    return { plan: planOf({ ...rows, fixtures: [] }), segment };
  };

  test.each(FIXTURE_TYPES)('a new %s is valid, and takes a product unless it is a sign or an obstruction', (type) => {
    const { plan, segment } = bare();
    const result = addFixture(plan, segment.id, type, newId);
    const fixture = changesOf(result)[0].after;
    expect(descriptorOf('fixtures').fields.safeParse(fixture).success).toBe(true);
    const refusal = refusalOf(addPosition(after(plan, result), fixture.id, aProduct(), newId));
    expect(refusal).toEqual(['sign', 'obstruction'].includes(type) ? { code: 'holdsNothing' } : null);
  });

  test('new shelves span the segment and never land on one another', () => {
    const { plan: empty, segment } = bare();
    let plan = empty;
    for (let count = 0; count < 12; count++) plan = after(plan, addFixture(plan, segment.id, 'shelf', newId));
    const shelves = walkFixtures(plan).map((place) => place.fixture);
    expect(shelves.every((shelf) => shelf.width === toLength(120))).toBe(true);
    expect(shelves.some((one) => shelves.some((other) => one !== other && overlap(one, other)))).toBe(false);
    expect([...plan.rows.fixtures.values()].slice(0, 5).map(({ yCm }) => yCm)).toEqual([10, 44, 78, 112, 146]);
  });

  test('in an inch workspace a new shelf has round inches', () => {
    const { plan, segment } = bare();
    const [{ after: shelf }] = changesOf(addFixture(plan, segment.id, 'shelf', newId, {}, 'in'));
    expect(shelf).toMatchObject({ yCm: 10.16, heightCm: 2.54, depthCm: 45.72 });
  });

  test('a move writes one row, stays inside, and narrows to a narrower segment', () => {
    const { plan, segment, second, fixture } = twoBays();
    expect(changesOf(moveFixture(plan, fixture.id, { segmentId: segment.id, xCm: 9, yCm: 500 }))).toMatchObject([
      { after: { xCm: 0, yCm: 177 } },
    ]);
    const across = moveFixture(plan, fixture.id, { segmentId: second.id, xCm: 0, yCm: 40 });
    expect(across).toMatchObject({ notice: { code: 'fixtureNarrowed', params: { cm: 80 } } });
    expect(after(plan, across).segments.map(({ fixtures }) => fixtures.length)).toEqual([0, 1]);
  });

  test('a typed size that leaves the segment is refused', () => {
    const { plan, fixture } = stocked('');
    expect(refusalOf(editFixture(plan, fixture.id, { xCm: 5 }))).toEqual({ code: 'outsideSegment', params: { cm: 5 } });
  });

  test('a delete takes its positions first', () => {
    const { plan, fixture } = stocked('10x1@0 10x1@10');
    expect(tables(deleteFixture(plan, fixture.id))).toEqual(['positions', 'positions', 'fixtures']);
  });
});
