import type { Point } from '@/domain/layout';

export interface Size {
  width: number;
  height: number;
}

/** A zoom of 1 fits the photo in its frame. `x` and `y` run from the frame's centre to the photo's, in points. */
export interface PhotoView extends Point {
  zoom: number;
}

export interface PhotoFrame {
  frame: Size;
  /** The photo's size at a zoom of 1. */
  fitted: Size;
  maxZoom: number;
}

export const FITTED: PhotoView = { x: 0, y: 0, zoom: 1 };

/** Even a small photo can be looked at closely. */
const LEAST_MAX_ZOOM = 4;

/** The closest view gives each of the photo's pixels a point. */
export function framePhoto(photo: Size, frame: Size): PhotoFrame {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  const fitted = { width: photo.width * scale, height: photo.height * scale };
  return { frame, fitted, maxZoom: Math.max(LEAST_MAX_ZOOM, 1 / scale) };
}

/** Leaves no gap at an edge that the photo could cover. */
export function keptInFrame({ x, y, zoom }: PhotoView, { frame, fitted }: PhotoFrame): PhotoView {
  'worklet';
  const spareX = Math.max(0, (fitted.width * zoom - frame.width) / 2);
  const spareY = Math.max(0, (fitted.height * zoom - frame.height) / 2);
  return { x: Math.min(spareX, Math.max(-spareX, x)), y: Math.min(spareY, Math.max(-spareY, y)), zoom };
}

/** What lies under `at`, measured from the frame's top left corner, stays there. */
export function zoomedAt(view: PhotoView, at: Point, wanted: number, framed: PhotoFrame): PhotoView {
  'worklet';
  const zoom = Math.min(framed.maxZoom, Math.max(1, wanted));
  const ratio = zoom / view.zoom;
  const x = at.x - framed.frame.width / 2;
  const y = at.y - framed.frame.height / 2;
  return keptInFrame({ x: x + (view.x - x) * ratio, y: y + (view.y - y) * ratio, zoom }, framed);
}
