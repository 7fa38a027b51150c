/** @jsxImportSource react */
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { elevation } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import { clamp, greatest } from '@/domain/layout';
import { toLength } from '@/domain/rows';

/** In points: less than this along the text, or across it, cannot be read. */
const LEAST = { along: 24, across: 10 };
const NARROW = 48;
/** A length on the shelf, so that all labels are of one size. */
const LETTER_HEIGHT = toLength(3.3);
/** As a share of the font size. */
const LETTER_WIDTH = 0.52;

interface PositionLabelProps {
  text: string;
  width: number;
  height: number;
  /** Points per step of a `Length`. */
  scale: number;
  /** Over several packs or a picture, the text needs a ground of its own. */
  plated: boolean;
  /** Otherwise it stands in the middle. */
  atFoot?: boolean;
}

/** The product's name, running upward on a narrow pack. */
export function PositionLabel({ text, width, height, scale, plated, atFoot }: PositionLabelProps): ReactElement | null {
  const upward = width < NARROW && height > width * 1.2;
  const [along, across] = upward ? [height * 0.85, width] : [width, height];
  if (along < LEAST.along || across < LEAST.across) return null;

  const fontSize = Math.round(clamp(Math.min(LETTER_HEIGHT * scale, along / 6, across / 2), 8, 14));
  const lineHeight = fontSize + 2;
  const length = along - 4;
  const splitsAWord = greatest(text.split(' '), (word) => word.length) * fontSize * LETTER_WIDTH > length;
  const mostLines = splitsAWord ? 1 : plated ? 2 : 3;
  return (
    <Text
      aria-hidden
      testID="product-label"
      allowFontScaling={false}
      numberOfLines={clamp(Math.floor((across - 4) / lineHeight), 1, mostLines)}
      style={[
        styles.text,
        plated && styles.plate,
        atFoot && styles.foot,
        upward && styles.upward,
        { fontSize, lineHeight, width: upward ? length : undefined, maxWidth: length },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { color: colours.ink.DEFAULT, fontWeight: '500', textAlign: 'center', pointerEvents: 'none' },
  plate: { backgroundColor: elevation.labelPlate, borderRadius: 2, paddingHorizontal: 1 },
  foot: { position: 'absolute', bottom: 0 },
  upward: { transform: [{ rotate: '-90deg' }] },
});
