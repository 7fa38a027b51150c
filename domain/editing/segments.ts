import {
  clamp,
  findSegment,
  greatest,
  isPegboard,
  mirroredX,
  pegGridOf,
  pegMirror,
  sum,
  topOf,
  type FixtureLayout,
  type Plan,
  type SegmentLayout,
} from '@/domain/layout';
import {
  holdsPositions,
  MAX_DIMENSION_CM,
  newRow,
  sameFields,
  toCm,
  toLength,
  type Planogram,
  type Segment,
} from '@/domain/rows';

import { settleRow } from './arrange';
import {
  added,
  gaveWay,
  removed,
  updated,
  type Action,
  type ActionVerb,
  type NewId,
  type RowChange,
} from './change-set';
import { copyContents, copyOf } from './copy';
import { removalOf, reshape } from './fixtures';
import { accept, checked, GONE, refuse, refuseIfFull, type EditResult, type Refused } from './result';

export type SegmentSize = Partial<Pick<Segment, 'widthCm' | 'heightCm'>>;

function action(verb: ActionVerb, rowId: string): Action {
  return { verb, table: 'segments', rowId };
}

export function segmentRows(plan: Plan): Segment[] {
  return plan.segments.map(({ segment }) => segment);
}

/**
 * The action that leaves exactly `lineUp` standing side by side, gives the planogram their size,
 * and then changes their `contents`.
 */
export function restack(
  plan: Plan,
  what: Action,
  lineUp: readonly Segment[],
  contents: RowChange[] = [],
  planogramPatch: Partial<Planogram> = {},
): EditResult {
  const width = sum(lineUp, (segment) => toLength(segment.widthCm));
  const excess = width - toLength(MAX_DIMENSION_CM);
  if (excess > 0 && width > plan.width) return refuse({ code: 'tooWide', params: { cm: toCm(excess) } });

  let x = 0;
  const segments = lineUp.map((segment, index) => {
    const after = { ...segment, index, xCm: toCm(x) };
    x += toLength(segment.widthCm);
    const before = plan.rows.segments.get(segment.id);
    if (!before) return added('segments', after);
    const isEdited = what.rowId === segment.id || what.verb === 'mirror' || !sameFields('segments', before, segment);
    return (isEdited ? updated : gaveWay)('segments', before, after);
  });
  // Two people who each add a segment offline can pass the limit together; the row must still be valid.
  const size = { widthCm: Math.min(toCm(width), MAX_DIMENSION_CM), heightCm: greatest(lineUp, (one) => one.heightCm) };
  const resized = Object.keys(planogramPatch).length > 0 ? updated : gaveWay;
  const planogram = resized('planograms', plan.planogram, { ...planogramPatch, ...(lineUp.length > 0 && size) });
  const changes = [planogram, ...segments, ...contents];
  return (
    refuseIfFull(
      plan,
      sum(changes, ({ before }) => (before ? 0 : 1)),
    ) ?? accept(what, changes)
  );
}

/** At the right end, and as large as the last segment unless `size` says otherwise. */
export function addSegment(plan: Plan, newId: NewId, size: SegmentSize = {}): EditResult {
  const valid = checked('segments', size);
  if (!valid.ok) return valid;
  const lineUp = segmentRows(plan);
  const { widthCm, heightCm } = { ...(lineUp[lineUp.length - 1] ?? plan.planogram), ...valid.patch };
  const segment = newRow<'segments'>(newId(), { planogramId: plan.planogram.id, index: 0, xCm: 0, widthCm, heightCm });
  return restack(plan, action('add', segment.id), [...lineUp, segment]);
}

/** Fixtures that hold products and span the segment follow its width. The others are only kept inside it. */
export function refitContents(layout: SegmentLayout, next: Segment): { ok: true; changes: RowChange[] } | Refused {
  const highest = greatest(layout.fixtures, topOf);
  if (toLength(next.heightCm) < Math.min(highest, layout.height)) {
    return refuse({ code: 'heightTooSmall', params: { cm: toCm(highest) } });
  }
  const room = toLength(next.widthCm);
  const changes: RowChange[] = [];
  for (const fixture of room === layout.width ? [] : layout.fixtures) {
    const follows = fixture.width === layout.width && holdsPositions(fixture.fixture.type);
    const width = follows ? room : Math.min(fixture.width, room);
    const reshaped = reshape(fixture, { xCm: toCm(clamp(fixture.x, 0, room - width)), widthCm: toCm(width) }, gaveWay);
    if (!reshaped.ok) return reshaped;
    changes.push(...reshaped.changes);
  }
  return { ok: true, changes };
}

export function resizeSegment(plan: Plan, segmentId: string, size: SegmentSize): EditResult {
  const layout = findSegment(plan, segmentId);
  if (!layout) return GONE;
  const valid = checked('segments', size);
  if (!valid.ok) return valid;
  const next = { ...layout.segment, ...valid.patch };
  const refitted = refitContents(layout, next);
  if (!refitted.ok) return refitted;
  const lineUp = segmentRows(plan).map((segment) => (segment.id === segmentId ? next : segment));
  return restack(plan, action('resize', segmentId), lineUp, refitted.changes);
}

/** The copy stands to the right of the original. */
export function duplicateSegment(plan: Plan, segmentId: string, newId: NewId): EditResult {
  const layout = findSegment(plan, segmentId);
  if (!layout) return GONE;
  const copy = copyOf('segments', layout.segment, newId(), {});
  const lineUp = segmentRows(plan).flatMap((segment) => (segment.id === segmentId ? [segment, copy] : [segment]));
  return restack(plan, action('duplicate', copy.id), lineUp, copyContents(layout, copy.id, newId));
}

/** `toIndex` is the place that it has afterwards, from 0. */
export function moveSegment(plan: Plan, segmentId: string, toIndex: number): EditResult {
  const segment = plan.rows.segments.get(segmentId);
  if (!segment) return GONE;
  const lineUp = segmentRows(plan).filter((other) => other !== segment);
  lineUp.splice(clamp(toIndex, 0, lineUp.length), 0, segment);
  return restack(plan, action('move', segmentId), lineUp);
}

export function deleteSegment(plan: Plan, segmentId: string): EditResult {
  const layout = findSegment(plan, segmentId);
  if (!layout) return GONE;
  if (plan.segments.length === 1) return refuse({ code: 'lastSegment' });
  const fixtures = layout.fixtures.map(({ fixture }) => fixture);
  const lineUp = segmentRows(plan).filter(({ id }) => id !== segmentId);
  const removal = [...removalOf(plan, fixtures), removed('segments', layout.segment)];
  return restack(plan, action('delete', segmentId), lineUp, removal);
}

function mirrorStock(layout: FixtureLayout): RowChange[] {
  const { fixture, positions, width } = layout;
  if (!isPegboard(fixture.type)) {
    return settleRow(layout, positions.map((item) => ({ ...item, x: mirroredX(item, width) })).reverse(), updated);
  }
  const reflected = pegMirror(pegGridOf(fixture), positions);
  return positions.map((item) => updated('positions', item.position, { xCm: toCm(reflected(item)) }));
}

/** Reflects every fixture and position within its own container. */
export function mirrorContents(segment: SegmentLayout): RowChange[] {
  return segment.fixtures.flatMap((layout) => [
    updated('fixtures', layout.fixture, { xCm: toCm(mirroredX(layout, segment.width)) }),
    ...mirrorStock(layout),
  ]);
}

export function mirrorSegment(plan: Plan, segmentId: string): EditResult {
  const layout = findSegment(plan, segmentId);
  return layout ? accept(action('mirror', segmentId), mirrorContents(layout)) : GONE;
}
