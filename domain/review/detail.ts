import { verdictOn } from '@/domain/publishing';
import {
  isLive,
  type Attachment,
  type Finding,
  type PlanogramRows,
  type PublishedPlan,
  type Store,
  type Verdict,
  type Visit,
} from '@/domain/rows';
import { photoIdsIn } from '@/domain/visits';

import { isPhotoSince, lastEditAmong, type Deed, type StoreFacts } from './facts';
import { rowOf, type ReviewRow } from './filter';
import type { DetailQuery } from './query';
import { reviewOfStore, visitsBehind } from './summaries';

/** A photo of a planogram or of something in it. */
export interface PlacedPhoto {
  attachment: Attachment;
  /** Also where its fixture or position has since been deleted. */
  segmentId: string | null;
}

/** A planogram as it is now. */
export interface Shelf {
  rows: PlanogramRows;
  photos: PlacedPhoto[];
  edit: Deed | null;
}

/** A planogram as a visit left it. Null where that is not known, as on a device, which has no history. */
export type AsFound = PlanogramRows | 'unchanged' | null;

/** One row of the review with one of its visits, and all that is needed to judge that. */
export interface ReviewDetail {
  row: ReviewRow;
  /** The row's finished visits, the last one first. */
  visits: (Deed & Pick<Visit, 'id' | 'kind' | 'assignmentId'>)[];
  visit: Visit | null;
  verdict: Verdict | null;
  /** Null where they are not known. */
  findings: Finding[] | null;
  /** What the visit was held against, or without a visit what the store is to set. */
  plan: PublishedPlan | null;
  layout: string | null;
  /** The planogram as it is now. */
  shelf: PlanogramRows | null;
  asFound: AsFound;
  photos: PlacedPhoto[];
}

/** The server's rows, or a device's. */
export interface DetailSource {
  visit(id: string): Promise<Visit | null>;
  findings(visit: Visit): Promise<Finding[] | null>;
  layout(planId: string): Promise<string | null>;
  shelf(planogramId: string): Promise<Shelf | null>;
  asFound(visit: Visit, now: PlanogramRows): Promise<AsFound>;
}

export async function readDetail(
  { store, facts }: { store: Store; facts: StoreFacts },
  query: DetailQuery,
  source: DetailSource,
): Promise<ReviewDetail | null> {
  const review = reviewOfStore(store, facts);
  // The row of a plan that was still to be set up goes by its planogram's id from then on.
  const setUp = facts.visits.find(({ assignmentId }) => assignmentId === query.id)?.planogramId;
  const [summary] = [query.id, setUp].flatMap((wanted) => review.summaries.filter(({ id }) => id === wanted));
  if (!summary) return null;
  const visits = visitsBehind(summary.id, facts);
  const chosen = visits.find(({ id }) => id === (query.visitId ?? summary.visit?.id));
  const visit = chosen ? await source.visit(chosen.id) : null;
  const planId = visit ? facts.assignments.find(({ id }) => id === visit.assignmentId)?.planId : summary.plan?.id;
  const findings = visit ? await source.findings(visit) : [];
  const shelf = summary.planogramId ? await source.shelf(summary.planogramId) : null;
  const since = visit && { startedAt: visit.startedAt, photoIds: photoIdsIn(findings ?? []) };
  return {
    row: rowOf(review.store, { ...summary, edit: shelf?.edit ?? null }, query.today),
    visits: visits.map(({ id, kind, assignmentId, finishedAt, updatedBy }) => ({
      id,
      kind,
      assignmentId,
      at: finishedAt ?? '',
      by: updatedBy,
    })),
    visit,
    verdict: verdictOn(visit?.id, facts.verdicts),
    findings,
    plan: facts.plans.find(({ id }) => id === planId) ?? null,
    layout: planId ? await source.layout(planId) : null,
    shelf: shelf?.rows ?? null,
    asFound: visit && shelf && (await source.asFound(visit, shelf.rows)),
    photos: shelf?.photos.filter(({ attachment }) => isPhotoSince(since, attachment)) ?? [],
  };
}

/** `stored` includes the deleted rows: a delete is an edit, and a photo outlives what it shows. */
export function shelfOf(stored: PlanogramRows, files: readonly Attachment[]): Shelf {
  const { planogram, segments, fixtures, positions } = stored;
  const segmentOf = new Map(fixtures.map(({ id, segmentId }) => [id, segmentId]));
  const fixtureOf = new Map(positions.map(({ id, fixtureId }) => [id, fixtureId]));
  const photos = files
    .filter(({ kind, deleted }) => kind === 'image' && !deleted)
    .map((attachment) => {
      const segmentId = segmentOf.get(fixtureOf.get(attachment.parentId) ?? attachment.parentId) ?? null;
      return { attachment, segmentId };
    });
  const live = {
    segments: segments.filter(isLive),
    fixtures: fixtures.filter(isLive),
    positions: positions.filter(isLive),
  };
  return {
    rows: { ...stored, ...live },
    photos,
    edit: lastEditAmong([planogram, ...segments, ...fixtures, ...positions]),
  };
}
