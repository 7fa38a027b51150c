import {
  addFixture,
  addPosition,
  deleteFixture,
  deletePosition,
  NO_HISTORY,
  redo,
  setFacings,
  undo,
  updated,
  withStep,
} from '@/domain/editing';
import { withChanges } from '@/domain/layout';

import { after, changesOf, drawn, newId, refusalOf, stocked } from '../../support/plans';
import { aProduct } from '../../support/rows';

const CHANGED = { code: 'changedSince' };
const step = (plan, result) => ({ plan: after(plan, result), history: withStep(NO_HISTORY, result.changeSet) });

test('the last 50 steps can be undone and redone', () => {
  const shelf = stocked('1x1@0');
  let { plan } = shelf;
  let history = NO_HISTORY;
  for (let facingsWide = 2; facingsWide <= 61; facingsWide++) {
    const result = setFacings(plan, shelf.a, { facingsWide });
    [plan, history] = [after(plan, result), withStep(history, result.changeSet)];
  }
  const exhaust = (go) => {
    for (let travel; (travel = go(plan, history));) [plan, history] = [after(plan, travel.result), travel.history];
    return drawn(plan, shelf.a).position.facingsWide;
  };
  expect([exhaust(undo), exhaust(redo)]).toEqual([11, 61]);
});

test("the acknowledgement of one's own change does not block its undo", () => {
  const shelf = stocked('10x1@0');
  const { plan, history } = step(shelf.plan, setFacings(shelf.plan, shelf.a, { facingsWide: 2 }));
  const updatedAt = '2026-03-01T00:00:00.000Z';
  const acknowledged = withChanges(plan, [updated('positions', drawn(plan, shelf.a).position, { updatedAt })]);
  expect(changesOf(undo(acknowledged, history).result)).toMatchObject([
    { before: { facingsWide: 2, updatedAt }, after: { facingsWide: 1, updatedAt } },
  ]);
});

test('a step whose row a colleague changed is refused and dropped', () => {
  const shelf = stocked('10x1@0');
  const { plan, history } = step(shelf.plan, setFacings(shelf.plan, shelf.a, { facingsWide: 2 }));
  const travel = undo(after(plan, setFacings(plan, shelf.a, { facingsHigh: 2 })), history);
  expect([refusalOf(travel.result), travel.history]).toEqual([CHANGED, NO_HISTORY]);
});

test('an undo never deletes a fixture that a colleague has filled', () => {
  const shelf = stocked('');
  const adding = addFixture(shelf.plan, shelf.segment.id, 'shelf', newId);
  const { plan, history } = step(shelf.plan, adding);
  const filled = after(plan, addPosition(plan, changesOf(adding)[0].id, aProduct(), newId));
  expect(refusalOf(undo(filled, history).result)).toEqual(CHANGED);
});

test('an undo never restores a position to a fixture that is gone', () => {
  const shelf = stocked('10x1@0');
  const { plan, history } = step(shelf.plan, deletePosition(shelf.plan, shelf.a));
  expect(refusalOf(undo(after(plan, deleteFixture(plan, shelf.fixture.id)), history).result)).toEqual(CHANGED);
});
