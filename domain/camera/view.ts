import {
  boxInPlan,
  clamp,
  greatest,
  reachOf,
  rightOf,
  shifted,
  topOf,
  type Box,
  type Place,
  type Plan,
  type Point,
} from '@/domain/layout';
import { STEPS_PER_CM } from '@/domain/rows';

export const MIN_ZOOM = 0.25;
export const MAX_ZOOM = 4;

const ZOOM_STEPS = [MIN_ZOOM, 0.5, 0.75, 1, 1.5, 2, 3, MAX_ZOOM];

const READABLE = { least: 1, most: 2 };

/** At 100%, 3 points per centimetre. */
const POINTS_PER_STEP = 3 / STEPS_PER_CM;

/** In points. */
const NEAR_STEP = 50;

/** Clear of the segment tabs above, the floating controls below and the handles at the sides. */
const MARGIN = { top: 44, bottom: 72, side: 30 };

/** A drag pans within `zone` points of the screen's edge, and at the edge itself by `speed` points a millisecond. */
const EDGE = { zone: 40, speed: 0.7 };

/** Where the planogram's bottom left corner is on screen, in points from the top left, and how large it is drawn. */
export interface View {
  x: number;
  y: number;
  zoom: number;
}

/** In points. */
export interface Viewport {
  width: number;
  height: number;
}

/** Points per step of a `Length`. */
export function scaleAt(zoom: number): number {
  'worklet';
  return zoom * POINTS_PER_STEP;
}

export function pointInPlan(view: View, x: number, y: number): Point {
  'worklet';
  return { x: (x - view.x) / scaleAt(view.zoom), y: (view.y - y) / scaleAt(view.zoom) };
}

/** Keeps what is under the screen point (x, y) in its place. */
export function zoomedAbout(view: View, x: number, y: number, zoom: number): View {
  'worklet';
  const ratio = zoom / view.zoom;
  return { x: x - (x - view.x) * ratio, y: y - (y - view.y) * ratio, zoom };
}

/** How far the view may pan: until an edge of `extent` reaches the middle of the screen. */
export function panLimits(zoom: number, extent: Box, viewport: Viewport): Record<'x' | 'y', [number, number]> {
  'worklet';
  const scale = scaleAt(zoom);
  return {
    x: [viewport.width / 2 - extent.width * scale, viewport.width / 2],
    y: [viewport.height / 2, viewport.height / 2 + extent.height * scale],
  };
}

export function keptInReach(view: View, extent: Box, viewport: Viewport): View {
  'worklet';
  const { x, y } = panLimits(view.zoom, extent, viewport);
  return { x: Math.max(x[0], Math.min(view.x, x[1])), y: Math.max(y[0], Math.min(view.y, y[1])), zoom: view.zoom };
}

/** From 1 at the start of `length` to -1 at its end, and 0 between the zones. */
function pushAt(at: number, from: number, length: number): number {
  'worklet';
  // Only towards the edge, so that picking up an item that lies there does not pan.
  const depth = at < from ? Math.max(0, EDGE.zone - at) : at > from ? Math.min(0, length - EDGE.zone - at) : 0;
  return Math.max(-1, Math.min(depth / EDGE.zone, 1));
}

/** No more of `step` than it takes to bring that end of a stretch inside its room. */
function stepWithin(step: number, start: number, end: number, roomStart: number, roomEnd: number): number {
  'worklet';
  return Math.max(Math.min(0, roomEnd - end), Math.min(step, Math.max(0, roomStart - start)));
}

/** Where a finger is and where it came down, in points from the top left. */
export type Stroke = Record<'at' | 'from', { x: number; y: number }>;

/** The view after a drag has lasted `ms` longer. Near the screen's edge it pans, until that end of `extent` shows. */
export function pannedByDrag(view: View, { at, from }: Stroke, ms: number, extent: Box, viewport: Viewport): View {
  'worklet';
  const { width, height } = viewport;
  const scale = scaleAt(view.zoom);
  const x = pushAt(at.x, from.x, width) * EDGE.speed * ms;
  const y = pushAt(at.y, from.y, height) * EDGE.speed * ms;
  return {
    x: view.x + stepWithin(x, view.x, view.x + extent.width * scale, MARGIN.side, width - MARGIN.side),
    y: view.y + stepWithin(y, view.y - extent.height * scale, view.y, MARGIN.top, height - MARGIN.bottom),
    zoom: view.zoom,
  };
}

/** The part of the planogram that is on screen or about to be. It moves in steps, so panning seldom redraws. */
export function nearViewport(view: View, viewport: Viewport): Box {
  'worklet';
  const step = NEAR_STEP / scaleAt(view.zoom);
  const from = pointInPlan(view, 0, viewport.height);
  const to = pointInPlan(view, viewport.width, 0);
  const x = (Math.floor(from.x / step) - 1) * step;
  const y = (Math.floor(from.y / step) - 1) * step;
  const span = (length: number): number => (Math.ceil(length / step) + 3) * step;
  return { x, y, width: span(to.x - from.x), height: span(to.y - from.y) };
}

/** The whole planogram with whatever sticks out at its right. */
export function extentOf(plan: Plan): Box {
  const right = greatest(plan.segments, (segment) =>
    greatest(segment.fixtures, (fixture) => segment.x + rightOf(fixture) + fixture.overflow),
  );
  return { x: 0, y: 0, width: Math.max(plan.width, right), height: plan.height };
}

function roomIn(viewport: Viewport): Viewport {
  return {
    width: Math.max(1, viewport.width - 2 * MARGIN.side),
    height: Math.max(1, viewport.height - MARGIN.top - MARGIN.bottom),
  };
}

function centredOn(box: Box, viewport: Viewport, zoom: number): View {
  const scale = scaleAt(zoom);
  return {
    x: Math.round(viewport.width / 2 - (box.x + box.width / 2) * scale),
    y: Math.round(MARGIN.top + roomIn(viewport).height / 2 + (box.y + box.height / 2) * scale),
    zoom,
  };
}

/** Shows all of `box`, unless that takes less than `leastZoom`. */
export function fitted(box: Box, viewport: Viewport, leastZoom = 0): View {
  const room = roomIn(viewport);
  const zoom = Math.min(room.width / box.width, room.height / box.height) / POINTS_PER_STEP;
  return centredOn(box, viewport, clamp(zoom, leastZoom, MAX_ZOOM));
}

/** The shortest move that brings a stretch inside its room, or that fills the room with it. */
function shortfall(start: number, length: number, roomStart: number, roomLength: number): number {
  const toStart = roomStart - start;
  const toEnd = toStart + roomLength - length;
  return Math.round(clamp(0, Math.min(toStart, toEnd), Math.max(toStart, toEnd)));
}

/** Pans no further than it takes to show `box`. */
function pannedTo(view: View, box: Box, viewport: Viewport): View {
  const scale = scaleAt(view.zoom);
  const room = roomIn(viewport);
  return {
    x: view.x + shortfall(view.x + box.x * scale, box.width * scale, MARGIN.side, room.width),
    y: view.y + shortfall(view.y - topOf(box) * scale, box.height * scale, MARGIN.top, room.height),
    zoom: view.zoom,
  };
}

/** The whole planogram, or its top left at the zoom last chosen. */
export function openingView(plan: Plan, viewport: Viewport, zoom: number | null): View {
  if (zoom === null) return fitted(extentOf(plan), viewport);
  const corner = { x: 0, y: plan.height, width: 0, height: 0 };
  return pannedTo(centredOn(extentOf(plan), viewport, zoom), corner, viewport);
}

/** The nearest view that shows `place`. From the overview it first zooms to its segment. */
export function revealing(from: View, place: Place, viewport: Viewport): View {
  const { segment, fixture, position } = place;
  const view = from.zoom < MIN_ZOOM ? fitted(segment, viewport, MIN_ZOOM) : from;
  if (!fixture || position) return pannedTo(view, boxInPlan(place), viewport);
  const reach = shifted(reachOf(fixture), segment);
  const near = pannedTo(view, reach, viewport);
  // Of a fixture wider than the screen, the end that overflows is the one worth seeing.
  return fixture.overflow > 0
    ? pannedTo(near, { ...reach, x: segment.x + rightOf(fixture), width: 0 }, viewport)
    : near;
}

/**
 * Zooms in until `place` can be read: its shelf fills the width, within `READABLE`. It never zooms out, and leaves
 * no more room around `extent` than it must.
 */
export function closeTo(from: View, place: Place, extent: Box, viewport: Viewport): View {
  const filling = roomIn(viewport).width / (place.fixture ?? place.segment).width / POINTS_PER_STEP;
  const zoom = clamp(filling, READABLE.least, READABLE.most);
  const zoomed = pannedTo(centredOn(boxInPlan(place), viewport, zoom), extent, viewport);
  return revealing(from.zoom < READABLE.least ? zoomed : from, place, viewport);
}

/** Where a zoom button leads, or null at the end of the range. */
export function nextZoom(zoom: number, direction: 1 | -1): number | null {
  const steps = direction === 1 ? ZOOM_STEPS : [...ZOOM_STEPS].reverse();
  return steps.find((step) => (step - zoom) * direction > 0.004) ?? null;
}
