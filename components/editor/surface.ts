import type { ViewProps, ViewStyle } from 'react-native';

// A phone needs neither of these hints.
export const OWN_LAYER: ViewStyle = {};
export const KEEPS_FINGERS: ViewProps = {};
