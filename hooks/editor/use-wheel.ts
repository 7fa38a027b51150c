import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Gets how much to zoom, and about which point of the view. */
export type OnWheel = (factor: number, x: number, y: number) => void;

/** Only the browser build has a wheel. */
export function useWheel(_view: RefObject<View | null>, _onWheel: OnWheel): void {}
