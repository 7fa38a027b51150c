import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { elevation } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import type { Box, Point } from '@/domain/layout';

import { frame } from './elevation/drawing';

interface DragGhostProps {
  box: Box;
  refused: boolean;
  by: SharedValue<Point>;
  scale: number;
}

/** Follows the finger freely, while the item itself shows where it would land. */
export function DragGhost({ box, refused, by, scale }: DragGhostProps): ReactElement {
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: by.get().x * scale }, { translateY: -by.get().y * scale }],
  }));
  return (
    <Animated.View testID="drag-ghost" style={[styles.ghost, refused && styles.refused, frame(box, scale), moved]} />
  );
}

const styles = StyleSheet.create({
  ghost: {
    position: 'absolute',
    zIndex: 2,
    pointerEvents: 'none',
    backgroundColor: elevation.ghost,
    borderColor: colours.brand.DEFAULT,
    // Never dashed, which iOS draws as a bitmap of the view's full size.
    borderWidth: 1.5,
  },
  refused: { backgroundColor: elevation.overflow, borderColor: colours.alert.solid },
});
