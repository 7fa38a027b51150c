import { boxInPlan, rightOf, topOf, type Box, type Place, type Point } from '@/domain/layout';

export type Edge = 'left' | 'right' | 'top' | 'bottom';

/** Where the selected item can be held, relative to the planogram. */
export interface Grip extends Box {
  /** The edge that it resizes, or null if it moves the whole item. */
  edge: Edge | null;
}

/** In points. */
const THUMB = 44;
/** In points. Handles stand off their edges, which leaves the body of a small fixture free to be held. */
const HANDLE_GAP = 13;

/** The edges that have a resize handle. */
export function handlesOf({ fixture, position }: Place): Edge[] {
  if (position) return [];
  if (!fixture) return ['right'];
  const { type } = fixture.fixture;
  return type === 'shelf' || type === 'bar' ? ['left', 'right'] : ['left', 'right', 'top', 'bottom'];
}

export function handleCentre(box: Box, edge: Edge, scale: number): Point {
  const gap = HANDLE_GAP / scale;
  const x = edge === 'left' ? box.x - gap : edge === 'right' ? rightOf(box) + gap : box.x + box.width / 2;
  const y = edge === 'bottom' ? box.y - gap : edge === 'top' ? topOf(box) + gap : box.y + box.height / 2;
  return { x, y };
}

/** A segment is held by the tab above it, so that a pan across its back never reorders the aisle. */
export function tabOf(segment: Box, scale: number): Box {
  return { x: segment.x, y: topOf(segment), width: segment.width, height: THUMB / scale };
}

function thumbSized(box: Box, scale: number): Box {
  const width = Math.max(box.width, THUMB / scale);
  const height = Math.max(box.height, THUMB / scale);
  return { x: box.x - (width - box.width) / 2, y: box.y - (height - box.height) / 2, width, height };
}

/** Handles first, since they overlap the body. */
export function gripsOf(place: Place, scale: number): Grip[] {
  const box = boxInPlan(place);
  const handles = handlesOf(place).map((edge) => ({
    edge,
    ...thumbSized({ ...handleCentre(box, edge, scale), width: 0, height: 0 }, scale),
  }));
  return [...handles, { edge: null, ...(place.fixture ? thumbSized(box, scale) : tabOf(box, scale)) }];
}

export function gripAt(grips: readonly Grip[], { x, y }: Point): Grip | null {
  'worklet';
  return (
    grips.find((grip) => x >= grip.x && x <= grip.x + grip.width && y >= grip.y && y <= grip.y + grip.height) ?? null
  );
}
