import fc from 'fast-check';

import { analyse, planWarnings } from '@/domain/analysis';
import * as edits from '@/domain/editing';
import {
  greatest,
  isPegboard,
  overlap,
  planOf,
  rightOf,
  shifted,
  sum,
  walkFixtures,
  walkPositions,
} from '@/domain/layout';
import { FIXTURE_TYPES, descriptorOf, ORIENTATIONS, toCm, toLength } from '@/domain/rows';
import { formatAmount, parseLength } from '@/domain/units';

import { after, changesOf, drawing, drawn, newId, rowsOf, spareCm, stocked } from '../../support/plans';
import { aFixture, aPlanogram, aPosition, aProduct, aSegment } from '../../support/rows';

const cm = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);

const anyStock = fc.record({
  widthCm: cm(1, 40),
  facingsWide: fc.integer({ min: 1, max: 4 }),
  xCm: fc.oneof(cm(-50, 200), fc.constant(0)),
  yCm: cm(0, 40),
  orientation: fc.constantFrom(...ORIENTATIONS),
});
const anyFixture = fc.record({
  type: fc.constantFrom('shelf', 'bar', 'bin', 'chest', 'pegboard_multi', 'pegboard_single'),
  xCm: cm(0, 20),
  widthCm: cm(30, 100),
  stock: fc.array(anyStock, { maxLength: 6 }),
});

/** Rows as a sync may bring them: in any order, overlapping and past the edges. */
const anyPlan = fc.array(fc.array(anyFixture, { maxLength: 3 }), { minLength: 1, maxLength: 3 }).map((bays) => {
  const rows = {
    planogram: aPlanogram({ widthCm: 120 * bays.length }),
    segments: [],
    fixtures: [],
    positions: [],
    products: [],
  };
  bays.forEach((fixtures, index) => {
    const segment = aSegment({ planogramId: rows.planogram.id, index, xCm: 120 * index });
    rows.segments.push(segment);
    fixtures.forEach(({ stock, ...given }, level) => {
      const fixture = aFixture({ segmentId: segment.id, yCm: 10 + 50 * level, heightCm: 40, ...given });
      rows.fixtures.push(fixture);
      for (const { widthCm, ...placed } of stock) {
        const product = aProduct({ widthCm });
        rows.products.push(product);
        rows.positions.push(aPosition({ fixtureId: fixture.id, productId: product.id, ...placed }));
      }
    });
  });
  return planOf(rows);
});

const pick = (list, at) => list[at % list.length];
const idIn = (table, at) => pick([...table.keys()], at) ?? newId();

const EDITS = [
  (plan, { position, length }) => edits.setFacings(plan, position, { facingsWide: 1 + (Math.floor(length) % 5) }),
  (plan, { fixture, length }) =>
    edits.addPosition(plan, fixture, aProduct({ widthCm: 1 + Math.floor(length / 4) }), newId),
  (plan, { position, fixture, length }) =>
    edits.dropPosition(plan, position, { fixtureId: fixture, xCm: length - 20, yCm: length }),
  (plan, { position, length }) => edits.editPosition(plan, position, { xCm: length, facingsWide: 2 }),
  (plan, { position }) => edits.mirrorPosition(plan, position),
  (plan, { position, length }) => edits.turnPosition(plan, position, pick(ORIENTATIONS, Math.floor(length))),
  (plan, { position }) => edits.deletePosition(plan, position),
  (plan, { fixture }) => edits.closeGaps(plan, fixture),
  (plan, { segment, length }) => edits.addFixture(plan, segment, pick(FIXTURE_TYPES, Math.floor(length)), newId),
  (plan, { fixture, segment, length }) =>
    edits.moveFixture(plan, fixture, { segmentId: segment, xCm: length, yCm: length }),
  (plan, { fixture, length }) => edits.editFixture(plan, fixture, { widthCm: length }),
  (plan, { fixture }) => edits.deleteFixture(plan, fixture),
  (plan) => edits.addSegment(plan, newId),
  (plan, { segment, length }) => edits.resizeSegment(plan, segment, { widthCm: length }),
  (plan, { segment }) => edits.duplicateSegment(plan, segment, newId),
  (plan, { segment }) => edits.moveSegment(plan, segment, 0),
  (plan, { segment }) => edits.mirrorSegment(plan, segment),
  (plan, { segment }) => edits.deleteSegment(plan, segment),
  (plan) => edits.mirrorPlanogram(plan),
];

const anySession = fc.array(fc.tuple(fc.nat(EDITS.length - 1), fc.nat(50), fc.nat(50), cm(1, 150)), {
  maxLength: 25,
  size: 'max',
});

/** Calls `visit` with each accepted edit, and returns the last plan. */
function play(start, session, visit) {
  return session.reduce((plan, [kind, one, other, length]) => {
    const { positions, fixtures, segments } = plan.rows;
    const result = EDITS[kind](plan, {
      position: idIn(positions, one),
      fixture: idIn(fixtures, other),
      segment: idIn(segments, one),
      length,
    });
    if (!result.ok) return plan;
    const next = after(plan, result);
    visit(next, result.changeSet, plan);
    return next;
  }, start);
}

const holds = (name, ...parts) => test(name, () => fc.assert(fc.property(...parts), { seed: 4, numRuns: 150 }));
const rowFixtures = (plan) =>
  walkFixtures(plan)
    .map(({ fixture }) => fixture)
    .filter(({ fixture }) => !isPegboard(fixture.type));
const clashes = (plan) => walkPositions(plan).filter(({ position }) => position.clashes).length;

holds(
  'positions in a row never overlap, and what sticks out is the overflow',
  anyPlan,
  anySession,
  (start, session) => {
    const check = (plan) => {
      for (const { positions, width, overflow } of rowFixtures(plan)) {
        expect(positions.every((item, at) => item.x >= (at ? rightOf(positions[at - 1]) : 0))).toBe(true);
        expect(overflow).toBe(Math.max(0, sum(positions, (item) => item.width) - width));
        expect(greatest(positions, (item) => rightOf(item) - width)).toBe(overflow);
      }
    };
    check(start);
    play(start, session, check);
  },
);

holds('every overlap on pegs is marked, and no edit makes one', anyPlan, anySession, (start, session) => {
  for (const { fixture, position } of walkPositions(start)) {
    if (fixture.positions.some((other) => other !== position && overlap(other, position)))
      expect(position.clashes).toBe(true);
  }
  play(start, session, (plan, { action }, before) => {
    if (action.verb !== 'duplicate') expect(clashes(plan)).toBeLessThanOrEqual(clashes(before));
  });
});

holds('+ and − each write one row, and together restore the drawing', anyPlan, (plan) => {
  for (const { position: item } of walkPositions(plan)) {
    const { id, facingsWide } = item.position;
    const plus = edits.setFacings(plan, id, { facingsWide: facingsWide + 1 });
    if (!plus.ok) continue;
    const grown = after(plan, plus);
    const minus = edits.setFacings(grown, id, { facingsWide });
    expect([...changesOf(plus), ...changesOf(minus)].map((change) => change.id)).toEqual([id, id]);
    expect(drawing(after(grown, minus))).toEqual(drawing(plan));
  }
});

holds('mirroring a segment or the planogram twice restores the drawing', anyPlan, (plan) => {
  for (const mirror of [
    (current) => edits.mirrorSegment(current, plan.segments[0].segment.id),
    edits.mirrorPlanogram,
  ]) {
    const once = after(plan, mirror(plan));
    expect(drawing(after(once, mirror(once)))).toEqual(drawing(plan));
  }
});

holds(
  'undoing everything restores the rows, and redoing it restores the result',
  anyPlan,
  anySession,
  (start, session) => {
    let history = edits.NO_HISTORY;
    const end = play(start, session, (_plan, step) => (history = edits.withStep(history, step)));
    let plan = end;
    for (const [go, expected] of [
      [edits.undo, start],
      [edits.redo, end],
    ]) {
      for (let travel; (travel = go(plan, history));) [plan, history] = [after(plan, travel.result), travel.history];
      expect(drawing(plan)).toEqual(drawing(expected));
      expect(Object.fromEntries(plan.rows.positions)).toEqual(Object.fromEntries(expected.rows.positions));
    }
  },
);

holds('every device draws the same rows alike, however it came by them', anyPlan, anySession, (start, session) => {
  const plan = play(start, session, () => {});
  const { planogram, ...lists } = rowsOf(plan);
  const backwards = Object.fromEntries(Object.entries(lists).map(([table, list]) => [table, list.reverse()]));
  expect(planOf({ planogram, ...backwards }).segments).toEqual(plan.segments);
});

holds('every change set is one that the server takes, in its order', anyPlan, anySession, (start, session) => {
  play(start, session, (_plan, { changes }, before) => {
    expect(new Set(changes.map(({ id }) => id)).size).toBe(changes.length);
    const { planogram, segments, fixtures, positions } = rowsOf(before);
    const live = new Map([planogram, ...segments, ...fixtures, ...positions].map((row) => [row.id, row]));
    for (const { table, id, after: row } of changes) {
      if (row) {
        expect(descriptorOf(table).fields.safeParse(row).error).toBeUndefined();
        expect(table === 'planograms' || live.has(row[descriptorOf(table).parent.field])).toBe(true);
        live.set(id, row);
      } else {
        expect([...live.values()].some((child) => child.fixtureId === id || child.segmentId === id)).toBe(false);
        live.delete(id);
      }
    }
  });
});

holds('packs of different fixtures are marked just when they overlap', anyPlan, anySession, (start, session) => {
  const plan = play(start, session, () => {});
  for (const { segment, fixture, position } of walkPositions(plan)) {
    const others = segment.fixtures
      .filter((other) => other !== fixture)
      .flatMap((other) => other.positions.map((item) => shifted(item, other)));
    expect(position.collides).toBe(others.some((other) => overlap(other, shifted(position, fixture))));
  }
});

holds(
  'a pack added to pegs has no warning, and gives none to anything else',
  anyPlan,
  cm(1, 30),
  cm(1, 60),
  (plan, widthCm, heightCm) => {
    for (const { fixture } of walkFixtures(plan).filter((place) => isPegboard(place.fixture.fixture.type))) {
      const result = edits.addPosition(plan, fixture.fixture.id, aProduct({ widthCm, heightCm }), newId);
      if (result.ok) expect(planWarnings(after(plan, result))).toHaveLength(planWarnings(plan).length);
    }
  },
);

holds(
  'a turned pack takes the room of the same pack measured that way',
  fc.tuple(cm(1, 40), cm(1, 40), cm(1, 40)),
  fc.constantFrom(...ORIENTATIONS),
  fc.constantFrom('shelf', 'bar', 'bin', 'pegboard_multi'),
  ([w, h, d], orientation, type) => {
    const [widthCm, heightCm, depthCm] = {
      front: [w, h, d],
      front90: [h, w, d],
      side: [d, h, w],
      side90: [h, d, w],
      top: [w, d, h],
      top90: [d, w, h],
    }[orientation];
    const { rows, segment } = stocked('1x3@0 20x2@50.8', { type });
    const outcome = (size, turn) => {
      const plan = planOf({
        ...rows,
        products: [{ ...rows.products[0], ...size }, rows.products[1]],
        positions: [{ ...rows.positions[0], facingsHigh: 4, facingsDeep: 2, orientation: turn }, rows.positions[1]],
      });
      const warnings = planWarnings(plan).map(({ code, cm: by }) => [code, by]);
      return [drawing(plan), drawing(after(plan, edits.mirrorSegment(plan, segment.id))), warnings, analyse(plan)];
    };
    expect(outcome({ widthCm: w, heightCm: h, depthCm: d }, orientation)).toEqual(
      outcome({ widthCm, heightCm, depthCm }, 'front'),
    );
  },
);

holds(
  'inches typed as 32nds or hundredths fill their sum exactly, and the least more is seen to be over',
  fc.constantFrom(32, 100),
  fc.array(fc.tuple(fc.integer({ min: 50, max: 400 }), fc.integer({ min: 1, max: 9 })), { minLength: 1, maxLength: 6 }),
  (parts, stock) => {
    const inches = (count) => parseLength(`${count}/${parts}`, 'in');
    const total = sum(stock, ([width, facings]) => width * facings);
    const spare = (widthCm) => {
      const shelf = stocked(stock.map(([width, facings]) => `${inches(width)}x${facings}@0`).join(' '), { widthCm });
      return spareCm(shelf.plan, shelf.fixture.id);
    };
    expect(spare(inches(total))).toBe(0);
    expect(spare(inches(total - 1))).toBe(-inches(1));
    const leastOver = -spare(toCm(toLength(inches(total)) - 1));
    expect(['cm', 'in'].map((units) => Number(formatAmount(leastOver, units)) > 0)).toEqual([true, true]);
  },
);

holds(
  'a mirror gives x = width − x − own width if the neighbours can part there, and else the nearest',
  anyPlan,
  (plan) => {
    for (const row of rowFixtures(plan)) {
      for (const item of row.positions) {
        const { id } = item.position;
        const wanted = row.width - item.x - item.width;
        const others = row.positions.filter((other) => other !== item);
        const misses = [...Array(others.length + 1).keys()].map((at) => {
          const left = sum(others.slice(0, at), (other) => other.width);
          return Math.max(0, left - wanted, wanted - left - Math.max(0, row.width - row.used));
        });
        const result = edits.mirrorPosition(plan, id);
        const mirrored = after(plan, result);
        expect(Math.abs(drawn(mirrored, id).x - wanted)).toBe(Math.min(...misses));
        expect(result.notice !== undefined).toBe(Math.min(...misses) > 0);
        const xs = others.map(({ position }) => drawn(mirrored, position.id).x);
        expect(xs).toEqual([...xs].sort((one, other) => one - other));
        expect(changesOf(result).every((change) => change.id === id || change.incidental)).toBe(true);
      }
    }
  },
);
