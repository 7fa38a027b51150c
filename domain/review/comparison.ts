import { differencesBetween, type Difference } from '@/domain/compare';
import { groupBy } from '@/domain/group-by';
import { planOf, type Plan } from '@/domain/layout';
import { readLayout } from '@/domain/publishing';
import type { Attachment, PlanogramRows } from '@/domain/rows';
import { differencesOf } from '@/domain/visits';

import type { PlacedPhoto, ReviewDetail } from './detail';

interface Drawing {
  shelf: Plan | null;
  /** From the published plan to that shelf. Null if either is missing. */
  marks: Difference[] | null;
}

export interface Comparison extends Drawing {
  published: Plan | null;
  /** At the visit's finish; without a visit, now. Null if there is nothing to compare. */
  differences: Difference[] | null;
  /** The shelf that is drawn is the one that the visit left. Otherwise it is today's. */
  isAsFound: boolean;
  /** Today's shelf is not the one that the visit left. */
  hasChanged: boolean;
  /** By the segment's number. Those of the whole planogram, or of a segment that is not drawn, are under 0. */
  photos: Map<number, Attachment[]>;
}

function gist(differences: readonly Difference[]): string {
  // Boxes shift, and names change, with edits of the catalogue, which leave the shelf as it was.
  return JSON.stringify(differences, (key, value: unknown) => (key === 'box' || key === 'product' ? undefined : value));
}

function bySegment(photos: PlacedPhoto[], shelf: Plan | null): Comparison['photos'] {
  const numberOf = ({ segmentId }: PlacedPhoto): number =>
    (shelf?.segments.findIndex(({ segment }) => segment.id === segmentId) ?? -1) + 1;
  return new Map(
    [...groupBy(photos, numberOf)].map(([number, own]) => [number, own.map(({ attachment }) => attachment)]),
  );
}

export function compareShelf({ row, visit, layout, shelf: now, asFound, photos }: ReviewDetail): Comparison {
  const published = (layout && readLayout(layout)?.plan) || null;
  const reported = visit && differencesOf(visit);
  function draw(rows: PlanogramRows | null): Drawing {
    const shelf = rows && planOf(rows);
    return { shelf, marks: published && shelf && differencesBetween(published, shelf) };
  }

  const seemsUnchanged = asFound ? asFound === 'unchanged' : (row.edit?.at ?? '') <= (visit?.finishedAt ?? '');
  const left = visit && (seemsUnchanged ? now : (asFound as PlanogramRows | null));
  const found = left && draw(left);
  // A colleague's earlier edit may have reached the visitor only after the finish, so the times alone do not tell.
  const isAsFound = !!found && (!reported || !found.marks || gist(reported) === gist(found.marks));
  const drawn = found && (isAsFound || left === now) ? found : draw(now);
  return {
    ...drawn,
    published,
    // A visitor who did not have the published plan at the finish reported no differences.
    differences: reported ?? (isAsFound || !visit ? drawn.marks : null),
    isAsFound,
    hasChanged: !!visit && !!now && !(isAsFound && seemsUnchanged),
    photos: bySegment(photos, drawn.shelf),
  };
}
