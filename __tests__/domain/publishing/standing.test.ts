import { randomUUID } from 'node:crypto';

import { aPlanogram } from '@/__tests__/support/rows';
import { heldAgainst, standingsOf, toDoOf, withPlanograms, type VisitHead } from '@/domain/publishing';
import { newRow, type Assignment, type PublishedPlan, type Verdict } from '@/domain/rows';

const TODAY = '2027-03-10';
const at = (hour: number) => `2027-03-09T${String(hour).padStart(2, '0')}:00:00.000Z`;

function aChain() {
  const [storeId, sourceId] = [randomUUID(), randomUUID()];
  const shelf = aPlanogram({ storeId, name: 'Aisle 4' });
  const rows = {
    plans: [] as PublishedPlan[],
    assignments: [] as Assignment[],
    visits: [] as VisitHead[],
    verdicts: [] as Verdict[],
  };
  return {
    rows,
    shelf,
    sourceId,
    states: () => standingsOf(rows, TODAY).map(({ state }) => state),
    publish(given: Partial<PublishedPlan> = {}, to = storeId) {
      const fields = { sourceId, number: rows.plans.length + 1, name: 'Breakfast', note: '', withdrawn: false };
      const plan = { ...newRow<'publishedPlans'>(randomUUID(), { ...fields, dueOn: TODAY }), ...given };
      const assignment = newRow<'assignments'>(randomUUID(), { storeId: to, planId: plan.id });
      rows.plans.push(plan);
      rows.assignments.push(assignment);
      return { plan, id: assignment.id };
    },
    visit(assignmentId: string | null, from: number, to?: number, kind: VisitHead['kind'] = 'reset') {
      const times = { startedAt: at(from), finishedAt: to ? at(to) : null };
      const visit = { id: randomUUID(), planogramId: shelf.id, assignmentId, kind, updatedBy: null, ...times };
      rows.visits.push(visit);
      return visit;
    },
    answer({ id: visitId }: VisitHead, verdict: Verdict['verdict'], hour: number) {
      const row = newRow<'verdicts'>(randomUUID(), { storeId, visitId, verdict, note: '' });
      rows.verdicts.push({ ...row, editedAt: at(hour) });
    },
  };
}

test('a plan is due through its last day, and overdue after it', () => {
  const chain = aChain();
  const { plan } = chain.publish();
  expect(chain.states()).toEqual(['due']);
  plan.dueOn = '2027-03-09';
  expect(chain.states()).toEqual(['overdue']);
});

test('a reset is started, done, returned, done again and accepted', () => {
  const chain = aChain();
  const { id } = chain.publish();
  const seen: string[] = [];
  const first = chain.visit(id, 1);
  chain.visit(id, 2); // A colleague's, left open.
  seen.push(...chain.states());
  first.finishedAt = at(3);
  seen.push(...chain.states());
  chain.answer(first, 'returned', 4);
  seen.push(...chain.states());
  const second = chain.visit(id, 5);
  seen.push(...chain.states());
  second.finishedAt = at(6);
  seen.push(...chain.states());
  chain.answer(second, 'accepted', 8);
  chain.answer(second, 'returned', 7);
  seen.push(...chain.states());
  expect(seen).toEqual(['started', 'done', 'returned', 'started', 'done', 'accepted']);
});

test('a check moves no assignment on', () => {
  const chain = aChain();
  chain.visit(chain.publish().id, 1, 2, 'check');
  expect(chain.states()).toEqual(['due']);
});

test('a newer number replaces an older one in its own stores, until it is withdrawn', () => {
  const chain = aChain();
  chain.publish();
  chain.publish({}, randomUUID());
  expect(chain.states()).toEqual(['due', 'due']);
  const { plan } = chain.publish();
  expect(chain.states()).toEqual(['due', 'due', 'replaced']);
  plan.withdrawn = true;
  expect(chain.states()).toEqual(['withdrawn', 'due', 'due']);
});

test('a started number stays until the newer one is started, and a finished one outlives its withdrawal', () => {
  const chain = aChain();
  const first = chain.publish();
  const visit = chain.visit(first.id, 1);
  const second = chain.publish();
  expect(chain.states()).toEqual(['due', 'started']);
  chain.visit(second.id, 2);
  expect(chain.states()).toEqual(['started', 'replaced']);
  first.plan.withdrawn = true;
  visit.finishedAt = at(3);
  expect(chain.states()).toEqual(['started', 'done']);
});

test('of two plans with one number, the same one is due in whatever order they arrive', () => {
  const chain = aChain();
  chain.publish({ number: 1 });
  chain.publish({ number: 1 });
  const before = standingsOf(chain.rows, TODAY);
  chain.rows.assignments.reverse();
  expect(standingsOf(chain.rows, TODAY)).toEqual(before);
  expect(chain.states()).toEqual(['due', 'replaced']);
});

test('an assignment is for the planogram of an earlier reset, else the source, else one of its name', () => {
  const chain = aChain();
  chain.visit(chain.publish().id, 1, 2);
  chain.publish();
  const source = aPlanogram({ id: chain.sourceId, name: 'Renamed' });
  const active = aPlanogram({ name: 'BREAKFAST', status: 'active' });
  const archived = aPlanogram({ status: 'archived' });
  const all = [chain.shelf, source, active, archived];
  const chosen = [0, 1, 2, 3, 4].map(
    (gone) => withPlanograms(standingsOf(chain.rows, TODAY), all.slice(gone))[0].planogramId,
  );
  expect(chosen).toEqual([...all.map(({ id }) => id), null]);
});

test('a shelf is held against the plan that it was last reset to, else the newest', () => {
  const chain = aChain();
  const held = () =>
    heldAgainst(withPlanograms(standingsOf(chain.rows, TODAY), [chain.shelf]), chain.shelf.id)?.plan.number;
  chain.publish();
  expect(held()).toBeUndefined();
  const second = chain.publish({ name: 'Aisle 4' });
  expect(held()).toBe(2);
  chain.visit(second.id, 1, 2);
  const third = chain.publish();
  expect(held()).toBe(2);
  chain.visit(third.id, 3);
  expect(held()).toBe(3);
});

test('the to-do list leads with what was returned, then goes by date', () => {
  const chain = aChain();
  const publish = (name: string, dueOn: string) => chain.publish({ name, dueOn, sourceId: randomUUID() });
  const listed = () =>
    toDoOf(chain.rows, [chain.shelf], TODAY).map((task) => ('plan' in task ? task.plan : task.planogram).name);
  publish('Later', '2027-04-01');
  publish('Late', '2027-01-01');
  publish('Soon', '2027-03-11');
  chain.visit(publish('Done', TODAY).id, 1, 2);
  chain.answer(chain.visit(null, 3, 4, 'check'), 'returned', 5);
  expect(listed()).toEqual(['Aisle 4', 'Late', 'Soon', 'Later']);
  chain.visit(null, 6, 7, 'check');
  expect(listed()).toEqual(['Late', 'Soon', 'Later']);
});
