import type { Difference } from '@/domain/compare';
import type { PlanogramHead, VisitHead } from '@/domain/publishing';
import type { Assignment, Attachment, Finding, PublishedPlan, Row, Verdict, Visit } from '@/domain/rows';
import { differencesOf, photoIdsIn } from '@/domain/visits';

const DIFFERENCES_SHOWN = 2;

/** When something happened, and the id of the user who did it. */
export interface Deed {
  at: string;
  by: string | null;
}

export interface PlanogramFacts extends PlanogramHead {
  edit: Deed | null;
  /** Null where they were not counted. */
  overflows: number | null;
  photos: Pick<Attachment, 'id' | 'createdAt'>[] | null;
}

export interface VisitFacts extends VisitHead {
  /** Null if there was no plan to compare with. */
  differences: number | null;
  firstDifferences: Difference[];
  /** Null where the findings are not known. */
  outOfStock: number | null;
  photoIds: string[];
}

/** All that one store's review is made from. It is small, where the rows behind it are many. */
export interface StoreFacts {
  planograms: PlanogramFacts[];
  visits: VisitFacts[];
  assignments: Assignment[];
  plans: PublishedPlan[];
  verdicts: Verdict[];
}

/** Pass deleted rows too, since a delete is an edit. */
export function lastEditAmong(rows: readonly Row[]): Deed | null {
  let last: Deed | null = null;
  for (const { editedAt: at, updatedBy: by } of rows) if (at && at > (last?.at ?? '')) last = { at, by };
  return last;
}

/** Whether a photo came in with this visit or after it. Without a visit, all did. */
export function isPhotoSince(
  visit: Pick<VisitFacts, 'startedAt' | 'photoIds'> | null,
  { id, createdAt }: Pick<Attachment, 'id' | 'createdAt'>,
): boolean {
  return !visit || createdAt >= visit.startedAt || visit.photoIds.includes(id);
}

export function visitFacts(visit: Visit, findings: Finding[] | null): VisitFacts {
  const { id, planogramId, assignmentId, kind, startedAt, finishedAt, updatedBy } = visit;
  const differences = differencesOf(visit);
  return {
    ...{ id, planogramId, assignmentId, kind, startedAt, finishedAt, updatedBy },
    differences: differences?.length ?? null,
    firstDifferences: differences?.slice(0, DIFFERENCES_SHOWN) ?? [],
    outOfStock: findings && findings.filter((finding) => finding.kind === 'outOfStock').length,
    photoIds: photoIdsIn(findings ?? []),
  };
}
