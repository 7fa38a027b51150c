import { useWindowDimensions } from 'react-native';

/** From here on, a list's columns fit beside the rail. */
const DESKTOP_WIDTH = 1100;

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= DESKTOP_WIDTH;
}
