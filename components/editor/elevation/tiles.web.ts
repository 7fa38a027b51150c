import type { ViewStyle } from 'react-native';

export function tiled(gradient: string, size: number): ViewStyle {
  return {
    backgroundImage: gradient,
    backgroundSize: `${size}px ${size}px`,
    backgroundPosition: 'left bottom',
  } as ViewStyle;
}
