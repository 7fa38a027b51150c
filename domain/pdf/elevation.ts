import {
  boxInPlan,
  clamp,
  greatest,
  rightOf,
  topOf,
  type Box,
  type FixturePlace,
  type SegmentLayout,
} from '@/domain/layout';
import { formatCm, toCm, toLength } from '@/domain/rows';

import { drawFixture } from './draw-fixture';
import { drawPosition } from './draw-position';
import { element } from './markup';
import { BODY } from './paper';
import { hatched, line, paragraph, path, rectangle, tag, tagSize, type Area } from './shapes';
import { arrange, GUTTER, type Strip } from './strips';
import type { Job } from './types';

const RULER_STEPS_CM = [10, 20, 50, 100, 200, 500, 1000];
const CLOSEST_RULER_MARKS = 24;

/** Where one strip lies on the page. */
interface Frame {
  scale: number;
  areaOf: (box: Box) => Area;
}

function ruler({ extent, segments }: Strip, { scale, areaOf }: Frame): string {
  const height = greatest(segments, topOf);
  const { x, y, height: length } = areaOf({ x: extent.x, y: 0, width: 0, height });
  const step = RULER_STEPS_CM.find((cm) => toLength(cm) * scale >= CLOSEST_RULER_MARKS) ?? Infinity;
  let marks = path('ruler', ['M', x - 5, y, 'v', length]);
  for (let cm = 0; cm <= toCm(height); cm += step) {
    const at = y + length - toLength(cm) * scale;
    marks += path('ruler', ['M', x - 8, at, 'h', 3]) + line('caption', String(cm), x - 19, at - 4.5, 8);
  }
  return marks;
}

function panel({ plan, texts }: Job, segment: SegmentLayout, { areaOf }: Frame): string {
  const area = areaOf(segment);
  const name = texts.segment(plan.segments.indexOf(segment) + 1, formatCm(toCm(segment.width)));
  const below = { ...area, y: area.y + area.height + 2, height: GUTTER.bottom - 6 };
  return rectangle('panel', area) + paragraph('caption', name, below, 10);
}

/** The part that sticks out, and above it by how much. */
function overflowMark({ texts }: Job, place: FixturePlace, { areaOf }: Frame, fontSize: number): string {
  const { width, overflow, positions } = place.fixture;
  const outside = positions.filter((item) => rightOf(item) > width);
  const top = Math.max(...outside.map(topOf));
  const y = Math.min(...outside.map((item) => item.y));
  const fixture = boxInPlan(place);
  const area = areaOf({ x: rightOf(fixture), y: fixture.y + y, width: overflow, height: top - y });
  const text = texts.warning({ code: 'overflow', cm: toCm(overflow) });
  const size = tagSize(text, fontSize);
  const x = clamp(area.x + area.width - size.width, 0, BODY.width - size.width);
  return hatched('overflow', area) + tag('alarm', text, x, Math.max(0, area.y - size.height - 1), fontSize);
}

/** In layers, so that what sticks out of one segment is not hidden by the next. */
function drawStrip(job: Job, strip: Strip, frame: Frame): string {
  const { scale, areaOf } = frame;
  const places = strip.segments.flatMap((segment) => segment.fixtures.map((fixture) => ({ segment, fixture })));
  const largestFirst = [...places].sort((one, other) => other.fixture.height - one.fixture.height);
  const positions = places.flatMap(({ fixture }) => fixture.positions);
  return [
    ruler(strip, frame),
    ...strip.segments.map((segment) => panel(job, segment, frame)),
    ...largestFirst.map((place) => drawFixture(place.fixture.fixture, areaOf(boxInPlan(place)), scale, job.texts)),
    ...positions.map(({ position }) => {
      const entry = job.entries.get(position.id);
      return entry ? drawPosition(job, entry, areaOf(boxInPlan(entry))) : '';
    }),
    ...places
      .filter(({ fixture }) => fixture.overflow > 0)
      .map((place) => overflowMark(job, place, frame, clamp(scale * toLength(4), 7, 11))),
  ].join('');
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
    const areaOf = (box: Box): Area => ({
      x: left + (box.x - extent.x) * scale,
      y: top + (topOf(extent) - topOf(box)) * scale,
      width: box.width * scale,
      height: box.height * scale,
    });
    return drawStrip(job, strip, { scale, areaOf });
  });
  return element('svg', { ...BODY }, ...drawn);
}
