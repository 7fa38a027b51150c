import { differencesBetween, type Difference } from '@/domain/compare';
import { groupBy } from '@/domain/group-by';
import { planOf, type Plan } from '@/domain/layout';
import { readLayout, verdictOn } from '@/domain/publishing';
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
import { differencesOf, photoIdsIn } from '@/domain/visits';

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

/** One row of the review with one of its visits, and all that is needed to judge that. */
export interface ReviewDetail {
  row: ReviewRow;
  /** The row's finished visits, the last one first. */
  visits: (Deed & { id: string })[];
  visit: Visit | null;
  verdict: Verdict | null;
  /** Null where they are not known. */
  findings: Finding[] | null;
  /** What the visit was held against, or without a visit what the store is to set. */
  plan: PublishedPlan | null;
  layout: string | null;
  /** The planogram as it is now. */
  shelf: PlanogramRows | null;
  photos: PlacedPhoto[];
}

/** The server's rows, or a device's. */
export interface DetailSource {
  visit(id: string): Promise<Visit | null>;
  findings(visit: Visit): Promise<Finding[] | null>;
  layout(planId: string): Promise<string | null>;
  shelf(planogramId: string): Promise<Shelf | null>;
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
    visits: visits.map(({ id, finishedAt, updatedBy }) => ({ id, at: finishedAt ?? '', by: updatedBy })),
    visit,
    verdict: verdictOn(visit?.id, facts.verdicts),
    findings,
    plan: facts.plans.find(({ id }) => id === planId) ?? null,
    layout: planId ? await source.layout(planId) : null,
    shelf: shelf?.rows ?? null,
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

export interface Comparison {
  published: Plan | null;
  shelf: Plan | null;
  /** At the visit's finish; without a visit, now. Null if there is nothing to compare. */
  differences: Difference[] | null;
  /** From the published plan to the shelf that is drawn. */
  differencesNow: Difference[];
  /** The shelf that is drawn is no longer the one that the visit left. */
  hasChanged: boolean;
  /** By the segment's number. Those of the whole planogram, or of a segment that is gone, are under 0. */
  photos: Map<number, Attachment[]>;
}

function gist(differences: readonly Difference[]): string {
  // Boxes shift, and names change, with edits of the catalogue, which leave the shelf as it was.
  return JSON.stringify(differences, (key, value: unknown) => (key === 'box' || key === 'product' ? undefined : value));
}

export function compareShelf({ row, visit, layout, shelf: rows, photos }: ReviewDetail): Comparison {
  const published = (layout && readLayout(layout)?.plan) || null;
  const shelf = rows && planOf(rows);
  const now = published && shelf && differencesBetween(published, shelf);
  const found = visit && differencesOf(visit);
  const isEditedSince = !!visit?.finishedAt && (row.edit?.at ?? '') > visit.finishedAt;
  const numberOf = ({ segmentId }: PlacedPhoto): number =>
    (shelf?.segments.findIndex(({ segment }) => segment.id === segmentId) ?? -1) + 1;
  const bySegment = [...groupBy(photos, numberOf)].map(
    ([number, own]) => [number, own.map(({ attachment }) => attachment)] as [number, Attachment[]],
  );
  return {
    published,
    shelf,
    differences: visit ? found : now,
    differencesNow: now ?? [],
    // A colleague's earlier edit may have arrived only after the finish, so the time alone does not tell.
    hasChanged: isEditedSince || (!!found && !!now && gist(found) !== gist(now)),
    photos: new Map(bySegment),
  };
}
