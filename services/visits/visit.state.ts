import { createStore } from 'zustand/vanilla';

import type { Difference } from '@/domain/compare';
import { dayOf, heldAgainst, type StoreAssignment } from '@/domain/publishing';
import type { Finding } from '@/domain/rows';
import { marksIn, stepsOf, type Mark, type SubjectKey } from '@/domain/visits';
import { watchQuery, type QueryObserver } from '@/services/database/live-query.service';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { findRow } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { selectStoreAssignments } from '@/services/publishing/publishing.queries';

import { findOpenVisit, findSite, selectFindings } from './visits.queries';

/** What the database says of the user's visit to a planogram. */
export interface OpenVisit {
  visitId: string | null;
  isReset: boolean;
  steps: Difference[];
  findings: Finding[];
  marks: Map<SubjectKey | null, Mark>;
  /** The published plan that the shelf is held against, also outside a visit. */
  planId: string | null;
  /** What has become of that plan. */
  news: 'withdrawn' | 'superseded' | null;
}

export interface VisitState extends OpenVisit {
  /** From the published plan to the shelf, a moment behind the last edit. Null while nothing needs them. */
  differences: Difference[] | null;
  plannedFacings: Map<string, number>;
}

const NO_VISIT: OpenVisit = {
  visitId: null,
  isReset: false,
  steps: [],
  findings: [],
  marks: new Map(),
  planId: null,
  news: null,
};

/** Belongs to the planogram that is open in the editor. */
export const currentVisit = createStore<VisitState>(() => ({
  ...NO_VISIT,
  differences: null,
  plannedFacings: new Map(),
}));

/** Neither a mark nor an edit of the layout is among them, since reading a store's visits takes long. */
const TOPICS = ['visits', 'assignments', 'publishedPlans'] as const;

function newsOf({ plan }: StoreAssignment, all: StoreAssignment[]): OpenVisit['news'] {
  if (plan.withdrawn) return 'withdrawn';
  const newest = all.find((other) => other.plan.sourceId === plan.sourceId && !other.plan.withdrawn);
  return newest?.plan.id === plan.id ? null : 'superseded';
}

/** `known` spares reading the steps again. */
export async function selectOpenVisit(
  sql: Sql,
  database: LocalDatabase,
  planogramId: string,
  known = NO_VISIT,
): Promise<OpenVisit> {
  const site = await findSite(sql, planogramId);
  if (!site) return NO_VISIT;
  const visit = await findOpenVisit(sql, database, site);
  const all = await selectStoreAssignments(sql, site.storeId, dayOf(database.serverNow()));
  const held = visit
    ? all.find(({ assignment }) => assignment.id === visit.assignmentId)
    : heldAgainst(all, planogramId);
  const against = { planId: held?.plan.id ?? null, news: held ? newsOf(held, all) : null };
  if (!visit) return { ...NO_VISIT, ...against };
  const whole = visit.id === known.visitId ? null : await findRow(sql, 'visits', visit.id);
  const findings = await selectFindings(sql, visit.id);
  const steps = whole ? stepsOf(whole) : known.steps;
  return { ...against, visitId: visit.id, isReset: visit.kind === 'reset', steps, findings, marks: marksIn(findings) };
}

const unsavedMarks = new Set<{ key: SubjectKey; mark: Mark | null }>();

function withUnsaved(saved: OpenVisit['marks']): OpenVisit['marks'] {
  const marks = new Map(saved);
  for (const { key, mark } of unsavedMarks) {
    if (mark) marks.set(key, mark);
    else marks.delete(key);
  }
  return marks;
}

/** Shows a mark while it is `saving`, so that a quick walk never comes round to it again. A failure takes it away. */
export async function showMark(key: SubjectKey, mark: Mark | null, saving: Promise<void>): Promise<void> {
  const unsaved = { key, mark };
  unsavedMarks.add(unsaved);
  currentVisit.setState(({ marks }) => ({ marks: withUnsaved(marks) }));
  try {
    await saving.finally(() => unsavedMarks.delete(unsaved));
  } catch (error) {
    currentVisit.setState(({ findings }) => ({ marks: withUnsaved(marksIn(findings)) }));
    throw error;
  }
}

/** Keeps `currentVisit` up to date, until the returned function is called. */
export function followVisit(
  database: LocalDatabase,
  planogramId: string,
  observer: QueryObserver<OpenVisit>,
): () => void {
  const query = (sql: Sql): Promise<OpenVisit> => selectOpenVisit(sql, database, planogramId, currentVisit.getState());
  const marked = async (sql: Sql): Promise<Finding[]> => selectFindings(sql, currentVisit.getState().visitId ?? '');
  const stops = [
    watchQuery(database, query, TOPICS, {
      error: observer.error,
      next(visit) {
        currentVisit.setState({ ...visit, marks: withUnsaved(visit.marks) });
        observer.next(visit);
      },
    }),
    watchQuery(database, marked, ['findings'], {
      error: observer.error,
      next: (findings) => currentVisit.setState({ findings, marks: withUnsaved(marksIn(findings)) }),
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    currentVisit.setState(NO_VISIT);
  };
}
