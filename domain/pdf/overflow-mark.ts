import { boxInPlan, clamp, overlap, rightOf, topOf, type FixturePlace } from '@/domain/layout';
import { toCm, toLength } from '@/domain/rows';

import type { Frame } from './frame';
import { hatched, tag, tagSize, type Area } from './shapes';
import type { Job } from './types';

/** In pixels. */
const SEARCH_STEP = 3;
const FURTHEST = 60;

/** The part of a fixture's products that sticks out. */
export function overflowHatch(place: FixturePlace, { areaOf }: Frame): string {
  const { width, overflow, positions } = place.fixture;
  const outside = positions.filter((item) => rightOf(item) > width);
  const top = Math.max(...outside.map(topOf));
  const y = Math.min(...outside.map((item) => item.y));
  const fixture = boxInPlan(place);
  return hatched('overflow', areaOf({ x: rightOf(fixture), y: fixture.y + y, width: overflow, height: top - y }));
}

/**
 * Says by how much, at the fixture's right end, on the nearest spot that is not `taken`, and takes that.
 * Where there is none it shrinks onto the fixture's edge.
 */
export function overflowTag({ texts }: Job, place: FixturePlace, frame: Frame, taken: Area[]): string {
  const text = texts.warning({ code: 'overflow', cm: toCm(place.fixture.overflow) });
  const fontSize = clamp(frame.scale * toLength(4), 7, 11);
  const size = tagSize(text, fontSize);
  const body = frame.areaOf(boxInPlan(place));
  const x = Math.max(frame.area.x, rightOf(body) - size.width);
  for (let distance = 0; distance <= FURTHEST; distance += SEARCH_STEP) {
    const spot = [body.y + distance, body.y - distance]
      .map((y) => ({ x, y, ...size }))
      .find(
        (area) =>
          area.y >= frame.area.y && topOf(area) <= topOf(frame.area) && !taken.some((other) => overlap(other, area)),
      );
    if (spot) {
      taken.push(spot);
      return tag('alarm', text, spot.x, spot.y, fontSize);
    }
  }
  const small = Math.min(fontSize, body.height / tagSize(text, 1).height);
  return tag('alarm', text, Math.max(frame.area.x, rightOf(body) - tagSize(text, small).width), body.y, small);
}
