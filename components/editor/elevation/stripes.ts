import type { ViewStyle } from 'react-native';

import { tiled } from './tiles';

/** Android draws every tile apart, and a repeated image as one bitmap of the view's size. So a tile holds many. */
const STRIPES_PER_TILE = 8;

/** In points. */
const HATCH_TILE = 48;

/** `first` takes `share` of each stripe, and `second` the rest. */
function striped(degrees: number, first: string, second: string, share: number): string {
  const at = (stripes: number): string => `${+((100 * stripes) / STRIPES_PER_TILE).toFixed(3)}%`;
  const stops = Array.from(
    { length: STRIPES_PER_TILE },
    (_, n) => `${first} ${at(n)} ${at(n + share)}, ${second} ${at(n + share)} ${at(n + 1)}`,
  );
  return `linear-gradient(${degrees}deg, ${stops.join(', ')})`;
}

export function hatched(colour: string): ViewStyle {
  return tiled(striped(135, colour, 'transparent', 0.32), HATCH_TILE, HATCH_TILE);
}

/** Upright lines, `pitch` points apart and `share` of that wide. */
export function columns(colour: string, pitch: number, share: number): ViewStyle {
  return tiled(striped(90, colour, 'transparent', share), pitch * STRIPES_PER_TILE, '100%');
}

/** Covers all but level slits. Over `columns` it leaves a grid of dots, for the cost of one row and one column. */
export function slits(cover: string, pitch: number, share: number): ViewStyle {
  return tiled(striped(0, 'transparent', cover, share), '100%', pitch * STRIPES_PER_TILE);
}
