import { fixtureShapes, type Shape } from '@/domain/drawing';
import {
  boxInPlan,
  fixturesBackToFront,
  segmentsBackToFront,
  shifted,
  clamp,
  greatest,
  rightOf,
  topOf,
  type Box,
  type FixturePlace,
  type SegmentLayout,
} from '@/domain/layout';
import { toCm, toLength } from '@/domain/rows';
import { CM_PER_UNIT, type Units } from '@/domain/units';

import { drawShape } from './draw-fixture';
import { drawPosition } from './draw-position';
import { element } from './markup';
import { BODY } from './paper';
import { hatched, line, paragraph, path, rectangle, tag, tagSize, type Area } from './shapes';
import { arrange, GUTTER, type Strip } from './strips';
import type { Job } from './types';

const RULER_STEPS: Record<Units, number[]> = {
  cm: [10, 20, 50, 100, 200, 500, 1000],
  in: [3, 6, 12, 24, 48, 120, 240, 480],
};
const CLOSEST_RULER_MARKS = 24;

/** Where one strip lies on the page. */
interface Frame {
  scale: number;
  areaOf: (box: Box) => Area;
}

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

function drawFixture(job: Job, place: FixturePlace, { scale, areaOf }: Frame): string {
  const origin = boxInPlan(place);
  const { behind, inFront } = fixtureShapes(place.fixture);
  const paint = (shape: Shape): string => drawShape(shape, areaOf(shifted(shape, origin)), scale, job.texts);
  const stock = place.fixture.positions.map(({ position }) => {
    const entry = job.entries.get(position.id);
    return entry ? drawPosition(job, entry, areaOf(boxInPlan(entry))) : '';
  });
  return [...behind.map(paint), ...stock, ...inFront.map(paint)].join('');
}

/** In the screen's order. */
function drawStrip(job: Job, strip: Strip, frame: Frame): string {
  const fontSize = clamp(frame.scale * toLength(4), 7, 11);
  let [drawn, marks] = [ruler(job, strip, frame), ''];
  for (const segment of segmentsBackToFront(strip.segments)) {
    drawn += panel(job, segment, frame);
    for (const fixture of fixturesBackToFront(segment)) {
      drawn += drawFixture(job, { segment, fixture }, frame);
      if (fixture.overflow > 0) marks += overflowMark(job, { segment, fixture }, frame, fontSize);
    }
  }
  return drawn + marks;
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
