import type { ViewStyle } from 'react-native';

/** Fills a view with a square tile, from its bottom left corner. */
export function tiled(gradient: string, size: number): ViewStyle {
  return {
    experimental_backgroundImage: gradient,
    experimental_backgroundSize: [{ x: size, y: size }],
    experimental_backgroundPosition: [{ bottom: 0, left: 0 }],
  };
}
