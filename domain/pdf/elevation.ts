import { fixtureShapes, type Shape } from '@/domain/drawing';
import {
  boxInPlan,
  fixturesBackToFront,
  segmentsBackToFront,
  shifted,
  greatest,
  topOf,
  type FixturePlace,
  type SegmentLayout,
} from '@/domain/layout';
import { toCm, toLength } from '@/domain/rows';
import { CM_PER_UNIT, type Units } from '@/domain/units';

import { drawShape } from './draw-fixture';
import { drawPosition } from './draw-position';
import { frameAt, GUTTER, type Frame } from './frame';
import { element } from './markup';
import { overflowHatch, overflowTag } from './overflow-mark';
import { BODY } from './paper';
import { line, paragraph, path, rectangle } from './shapes';
import { arrange, type Strip } from './strips';
import type { Job } from './types';

const RULER_STEPS: Record<Units, number[]> = {
  cm: [10, 20, 50, 100, 200, 500, 1000],
  in: [3, 6, 12, 24, 48, 120, 240, 480],
};
const CLOSEST_RULER_MARKS = 24;

function ruler({ units }: Job, { extent, segments }: Strip, { scale, areaOf }: Frame): string {
  const height = greatest(segments, topOf);
  const { x, y, height: length } = areaOf({ x: extent.x, y: 0, width: 0, height });
  const pixels = (amount: number): number => toLength(amount * CM_PER_UNIT[units]) * scale;
  const step = RULER_STEPS[units].find((amount) => pixels(amount) >= CLOSEST_RULER_MARKS) ?? Infinity;
  let marks = path('ruler', ['M', x - 5, y, 'v', length]);
  for (let amount = 0; pixels(amount) <= length; amount += step) {
    const at = y + length - pixels(amount);
    marks += path('ruler', ['M', x - 8, at, 'h', 3]) + line('caption', String(amount), x - 19, at - 4.5, 8);
  }
  return marks;
}

function panel({ plan, texts }: Job, segment: SegmentLayout, { areaOf }: Frame): string {
  const area = areaOf(segment);
  const name = texts.segment(plan.segments.indexOf(segment) + 1, toCm(segment.width));
  const below = { ...area, y: area.y + area.height + 1, height: GUTTER.bottom - 1 };
  return rectangle('panel', area) + paragraph('caption', name, below, 10);
}

function drawFixture(job: Job, place: FixturePlace, { scale, areaOf }: Frame): string {
  const origin = boxInPlan(place);
  const { behind, inFront } = fixtureShapes(place.fixture);
  const paint = (shape: Shape): string => drawShape(shape, areaOf(shifted(shape, origin)), scale, job.texts);
  const stock = place.fixture.positions.flatMap(({ position }) => {
    const entry = job.entries.get(position.id);
    return entry ? drawPosition(job, entry, areaOf(boxInPlan(entry))) : [];
  });
  return [
    ...behind.map(paint),
    ...stock.map(({ packs }) => packs),
    ...inFront.map(paint),
    ...stock.map(({ letters }) => letters),
  ].join('');
}

/** In the screen's order. */
export function drawSegments(job: Job, segments: readonly SegmentLayout[], frame: Frame): string {
  const places = segments.flatMap((segment) => segment.fixtures.map((fixture) => ({ segment, fixture })));
  const lettered = places
    .flatMap((place) =>
      place.fixture.fixture.type === 'sign'
        ? place
        : place.fixture.positions.map((position) => ({ ...place, position })),
    )
    .map((place) => frame.areaOf(boxInPlan(place)));
  const drawn = segmentsBackToFront(segments).flatMap((segment) => [
    panel(job, segment, frame),
    ...fixturesBackToFront(segment).map((fixture) => drawFixture(job, { segment, fixture }, frame)),
  ]);
  const marks = places
    .filter(({ fixture }) => fixture.overflow > 0)
    .map((place) => overflowHatch(place, frame) + overflowTag(job, place, frame, lettered));
  return [...drawn, ...marks].join('');
}

/** The whole planogram to scale, as one drawing that fills the body of a page. */
export function drawElevation(job: Job): string {
  const { strips, scale } = arrange(job.plan);
  const widest = greatest(strips, ({ extent }) => extent.width) * scale;
  const left = GUTTER.left + (BODY.width - GUTTER.left - GUTTER.right - widest) / 2;
  const drawn = strips.map((strip, at) => {
    const { extent } = strip;
    const spare = BODY.height / strips.length - GUTTER.top - GUTTER.bottom - extent.height * scale;
    const top = (at * BODY.height) / strips.length + GUTTER.top + spare / 2;
    const frame = frameAt(extent, scale, left, top);
    return ruler(job, strip, frame) + drawSegments(job, strip.segments, frame);
  });
  return element('svg', { ...BODY }, ...drawn);
}
