import type { ViewStyle } from 'react-native';

import type { TileSide } from './tiles';

export function tiled(gradient: string, width: TileSide, height: TileSide): ViewStyle {
  return {
    backgroundImage: gradient,
    backgroundSize: [width, height].map((side) => (side === '100%' ? side : `${side}px`)).join(' '),
    backgroundPosition: 'left bottom',
  } as ViewStyle;
}
