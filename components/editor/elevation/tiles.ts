import type { ViewStyle } from 'react-native';

/** In points, or the whole of the view. */
export type TileSide = number | '100%';

/** Fills a view with a tile, from its bottom left corner. */
export function tiled(gradient: string, width: TileSide, height: TileSide): ViewStyle {
  return {
    experimental_backgroundImage: gradient,
    experimental_backgroundSize: [{ x: width, y: height }],
    experimental_backgroundPosition: [{ bottom: 0, left: 0 }],
  };
}
