import fc from 'fast-check';

import { differencesBetween, differencesSchema, makeEqual, resetSteps } from '@/domain/compare';
import { duplicatePlanogram } from '@/domain/editing';
import { addressOf, isPegboard, planOf, walkPositions, withChanges, type Plan } from '@/domain/layout';
import { descriptorOf } from '@/domain/rows';

import { changesOf, newId } from '../../support/plans';
import { aFixture, aPlanogram, aPosition, aProduct, aSegment } from '../../support/rows';

const products = [5, 8, 10, 14, 30].map((widthCm) => aProduct({ widthCm }));

const anyPosition = fc.record({
  productId: fc.constantFrom(...products.map(({ id }) => id)),
  xCm: fc.constantFrom(0, 10, 30, 60, 200),
  yCm: fc.constantFrom(20, 40),
  facingsWide: fc.integer({ min: 1, max: 3 }),
  facingsDeep: fc.constantFrom(1, 1, 2),
  orientation: fc.constantFrom('front', 'front', 'side'),
});
const anyFixture = fc.record({
  type: fc.constantFrom('shelf', 'shelf', 'shelf', 'bar', 'pegboard_multi'),
  yCm: fc.constantFrom(10, 50, 90, 130),
  widthCm: fc.constantFrom(60, 100),
  stock: fc.array(anyPosition, { maxLength: 7 }),
});
const anySegment = fc.record({
  widthCm: fc.constantFrom(100, 120),
  fixtures: fc.uniqueArray(anyFixture, { maxLength: 4, selector: ({ yCm }) => yCm }),
});

/** Few products and few heights, so that two such plans have much in common. */
const anyPlan = fc.array(anySegment, { minLength: 1, maxLength: 3 }).map((bays) => {
  const rows = { planogram: aPlanogram(), segments: [], fixtures: [], positions: [], products };
  bays.forEach(({ widthCm, fixtures }, index) => {
    const segment = aSegment({ planogramId: rows.planogram.id, index, widthCm });
    rows.segments.push(segment);
    for (const { stock, ...given } of fixtures) {
      const fixture = aFixture({ segmentId: segment.id, heightCm: 40, ...given });
      rows.fixtures.push(fixture);
      rows.positions.push(...stock.map((placed) => aPosition({ fixtureId: fixture.id, ...placed })));
    }
  });
  return planOf(rows);
});

const stance = ({ facingsWide, facingsHigh, facingsDeep, orientation }) => ({
  facings: [facingsWide, facingsHigh, facingsDeep],
  orientation,
});
const build = ({ type, yCm, widthCm }) => ({ type, yCm, widthCm });

/** The aisle as someone who stands in it knows it. */
function aisleOf(plan: Plan) {
  return plan.segments.map((segment) => ({
    id: segment.segment.id,
    widthCm: segment.segment.widthCm,
    fixtures: segment.fixtures.map((fixture) => ({
      id: fixture.fixture.id,
      ...build(fixture.fixture),
      packs: fixture.positions.map((position) => ({
        id: position.position.id,
        productId: position.product.id,
        peg: isPegboard(fixture.fixture.type) ? addressOf(plan, { segment, fixture, position }).position : null,
        ...stance(position.position),
      })),
    })),
  }));
}

function withoutIds(aisle) {
  return aisle.map(({ widthCm, fixtures }) => ({
    widthCm,
    fixtures: [...fixtures]
      .sort((one, other) => one.yCm - other.yCm)
      .map((fixture) => {
        const packs = fixture.packs.map((pack) =>
          JSON.stringify([pack.productId, pack.peg, pack.facings, pack.orientation]),
        );
        return { ...build(fixture), packs: isPegboard(fixture.type) ? packs.sort() : packs };
      }),
  }));
}

/** Does what the steps say, knowing nothing else of the plan that they lead to. */
function follow(start: Plan, steps) {
  const aisle = aisleOf(start);
  const fixtures = aisle.flatMap((segment) => segment.fixtures);
  const items = new Map(
    [...aisle, ...fixtures, ...fixtures.flatMap(({ packs }) => packs)].map((item) => [item.id, item]),
  );
  const ofKind = (...kinds) => steps.filter(({ kind }) => kinds.includes(kind));
  const takeOut = (lists, { id }) => {
    const list = lists.find((held) => held.includes(items.get(id)));
    list.splice(list.indexOf(items.get(id)), 1);
  };

  for (const { from, to } of ofKind('fixture'))
    if (!to)
      takeOut(
        aisle.map((segment) => segment.fixtures),
        from,
      );
  for (const { from, to } of ofKind('segment')) {
    if (!to) takeOut([aisle], from);
    else if (from) items.get(from.id).widthCm = to.widthCm;
    else aisle.splice(to.address.segment - 1, 0, { id: to.id, widthCm: to.widthCm, fixtures: [] });
  }
  for (const { from, to } of ofKind('fixture')) {
    if (from && to) Object.assign(items.get(from.id), build(to));
    else if (to) aisle[to.address.segment - 1].fixtures.push({ id: to.id, ...build(to), packs: [] });
  }
  for (const { from } of ofKind('removed', 'moved'))
    takeOut(
      fixtures.map(({ packs }) => packs),
      from,
    );
  const leftToRight = (one, other) => one.to.box.x - other.to.box.x;
  for (const { from, to, product } of ofKind('moved', 'added').sort(leftToRight)) {
    const { segment, fixture, position } = to.address;
    const { packs } = aisle[segment - 1].fixtures
      .filter(({ type }) => type.startsWith(fixture.kind))
      .sort((one, other) => one.yCm - other.yCm)[fixture.number - 1];
    const pack = from ? items.get(from.id) : { productId: product.id, ...stance(to) };
    packs.splice((position.fromLeft ?? 1) - 1, 0, Object.assign(pack, { peg: position.fromLeft ? null : position }));
  }
  for (const { from, to } of ofKind('facings')) items.get(from.id).facings = stance(to).facings;
  for (const { from, to } of ofKind('turned')) items.get(from.id).orientation = to.orientation;
  return aisle;
}

const holds = (name, check) =>
  test(name, () => fc.assert(fc.property(anyPlan, anyPlan, check), { seed: 16, numRuns: 400 }));

holds('following the stored steps from any plan gives the other', (from, to) => {
  const stored = JSON.stringify(resetSteps(differencesBetween(from, to)));
  const steps = differencesSchema.parse(JSON.parse(stored));
  expect(steps).toEqual(JSON.parse(stored));
  expect(withoutIds(follow(from, steps))).toEqual(withoutIds(aisleOf(to)));
});

holds('a plan and its copy have no differences', (plan) => {
  const changes = changesOf(duplicatePlanogram(plan, {}, newId));
  const rowsIn = (table) => changes.filter((change) => change.table === table).map(({ after }) => after) as never[];
  const [segments, fixtures, positions] = ['segments', 'fixtures', 'positions'].map(rowsIn);
  expect(
    differencesBetween(plan, planOf({ planogram: plan.planogram, segments, fixtures, positions, products })),
  ).toEqual([]);
});

holds('makeEqual draws the target, and leaves nothing to do', (current, target) => {
  const made = withChanges(
    current,
    makeEqual(current, target, (id) => `new-${id}`),
  );
  const drawn = (plan) =>
    walkPositions(plan).map(({ position }) => `${position.product.id} ${position.x} ${position.y}`);
  expect(withoutIds(aisleOf(made))).toEqual(withoutIds(aisleOf(target)));
  expect(drawn(made).sort()).toEqual(drawn(target).sort());
  expect(differencesBetween(made, target)).toEqual([]);
  expect(makeEqual(made, target, (id) => `new-${id}`)).toEqual([]);
});

holds('makeEqual adds and deletes only what the differences name, and orphans no row on the way', (current, target) => {
  const changes = makeEqual(current, target, (id) => `new-${id}`);
  const differences = differencesBetween(current, target);
  expect(new Set(changes.filter(({ after }) => !after).map(({ id }) => id))).toEqual(
    new Set(differences.filter(({ to }) => !to).map(({ from }) => from.id)),
  );
  expect(new Set(changes.filter(({ before }) => !before).map(({ id }) => id))).toEqual(
    new Set(differences.filter(({ from }) => !from).map(({ to }) => `new-${to.id}`)),
  );
  expect(new Set(changes.map(({ id }) => id)).size).toBe(changes.length);
  changes.reduce((plan, change) => {
    const { parent } = descriptorOf(change.table);
    if (change.after && parent.table in plan.rows)
      expect(plan.rows[parent.table].has(change.after[parent.field])).toBe(true);
    const children = [...plan.rows.fixtures.values(), ...plan.rows.positions.values()];
    if (!change.after)
      expect(children.filter((row) => (row['segmentId'] ?? row['fixtureId']) === change.id)).toEqual([]);
    return withChanges(plan, [change]);
  }, current);
});
