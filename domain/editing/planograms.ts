import type { Plan } from '@/domain/layout';
import {
  MAX_ROWS_PER_PLANOGRAM,
  MIN_DIMENSION_CM,
  newRow,
  toCm,
  toLength,
  type Fields,
  type Segment,
} from '@/domain/rows';
import { CM_PER_UNIT, type Units } from '@/domain/units';

import { added, removed, updated, type Action, type ActionVerb, type NewId, type RowChange } from './change-set';
import { copyContents, copyOf } from './copy';
import { removalOf } from './fixtures';
import { accept, checked, refuse, TOO_MANY_ROWS, type EditResult, type Refused } from './result';
import { mirrorContents, refitContents, restack, segmentRows } from './segments';

type PlanogramFields = Fields<'planograms'>;

export type PlanogramPatch = Partial<Omit<PlanogramFields, 'storeId'>>;

const NARROWEST = toLength(MIN_DIMENSION_CM);

function action(verb: ActionVerb, rowId: string): Action {
  return { verb, table: 'planograms', rowId };
}

function refuseWidth(least: number): Refused {
  return refuse({ code: 'widthTooSmall', params: { cm: toCm(least) } });
}

/** The width is shared evenly by `segmentCount` segments, to a hundredth of a unit, and the last takes what is left over. */
export function createPlanogram(
  fields: PlanogramFields,
  newId: NewId,
  segmentCount = 1,
  units: Units = 'cm',
): EditResult {
  const valid = checked('planograms', fields);
  if (!valid.ok) return valid;
  if (!Number.isInteger(segmentCount) || segmentCount < 1) {
    return refuse({ code: 'invalid', params: { field: 'segmentCount', problem: 'choice' } });
  }
  const planogram = newRow<'planograms'>(newId(), valid.patch);
  const total = toLength(planogram.widthCm);
  const step = toLength(CM_PER_UNIT[units] / 100);
  const each = Math.floor(total / segmentCount / step) * step;
  if (each < NARROWEST) return refuseWidth(NARROWEST * segmentCount);

  const segments = Array.from({ length: segmentCount }, (_, index) =>
    newRow<'segments'>(newId(), {
      planogramId: planogram.id,
      index,
      xCm: toCm(each * index),
      widthCm: toCm(index === segmentCount - 1 ? total - each * index : each),
      heightCm: planogram.heightCm,
    }),
  );
  return accept(action('add', planogram.id), [
    added('planograms', planogram),
    ...segments.map((segment) => added('segments', segment)),
  ]);
}

/** A typed width resizes the last segment. A typed height is taken by every segment of full height or above it. */
export function editPlanogram(plan: Plan, patch: PlanogramPatch): EditResult {
  const valid = checked('planograms', patch);
  if (!valid.ok) return valid;
  const editing = action('edit', plan.planogram.id);
  const { widthCm, heightCm } = valid.patch;
  if (widthCm === undefined && heightCm === undefined) {
    return accept(editing, [updated('planograms', plan.planogram, valid.patch)]);
  }

  const lineUp: Segment[] = [];
  const contents: RowChange[] = [];
  for (const layout of plan.segments) {
    const next = { ...layout.segment };
    if (heightCm !== undefined && (layout.height === plan.height || next.heightCm > heightCm)) next.heightCm = heightCm;
    if (widthCm !== undefined && lineUp.length === plan.segments.length - 1) {
      const width = toLength(widthCm) - layout.x;
      if (width < NARROWEST) return refuseWidth(layout.x + NARROWEST);
      next.widthCm = toCm(width);
    }
    const refitted = refitContents(layout, next);
    if (!refitted.ok) return refitted;
    lineUp.push(next);
    contents.push(...refitted.changes);
  }
  return restack(plan, editing, lineUp, contents, valid.patch);
}

/** The copy is a draft, in the same store unless `fields` names another. */
export function duplicatePlanogram(
  plan: Plan,
  fields: Partial<Pick<PlanogramFields, 'name' | 'storeId' | 'category' | 'status'>>,
  newId: NewId,
): EditResult {
  const valid = checked('planograms', fields);
  if (!valid.ok) return valid;
  const planogram = copyOf('planograms', plan.planogram, newId(), { status: 'draft', ...valid.patch });
  const contents = plan.segments.flatMap((layout, index) => {
    const place = { planogramId: planogram.id, index, xCm: toCm(layout.x) };
    const segment = copyOf('segments', layout.segment, newId(), place);
    return [added('segments', segment), ...copyContents(layout, segment.id, newId)];
  });
  if (contents.length >= MAX_ROWS_PER_PLANOGRAM) return TOO_MANY_ROWS;
  return accept(action('duplicate', planogram.id), [added('planograms', planogram), ...contents]);
}

export function mirrorPlanogram(plan: Plan): EditResult {
  const mirroring = action('mirror', plan.planogram.id);
  return restack(plan, mirroring, segmentRows(plan).reverse(), plan.segments.flatMap(mirrorContents));
}

export function deletePlanogram(plan: Plan): EditResult {
  return accept(action('delete', plan.planogram.id), [
    ...removalOf(plan, [...plan.rows.fixtures.values()]),
    ...segmentRows(plan).map((segment) => removed('segments', segment)),
    removed('planograms', plan.planogram),
  ]);
}
