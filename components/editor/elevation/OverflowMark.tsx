/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { elevation } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import { restingY, rightOf, shifted, type FixtureLayout } from '@/domain/layout';
import { toCm, type Length } from '@/domain/rows';

import { frame } from './drawing';
import { Patch } from './Patch';
import { hatched } from './stripes';

interface OverflowMarkProps {
  layout: FixtureLayout;
  segmentX: Length;
  scale: number;
  labelled: boolean;
}

const LABEL = { width: 220, height: 20 };
const HATCH = hatched(elevation.overflowStripe);

/** Hatches what sticks out of a fixture. The label ends at the fixture's edge, where nothing covers it. */
export const OverflowMark = memo(function OverflowMark({
  layout,
  segmentX,
  scale,
  labelled,
}: OverflowMarkProps): ReactElement {
  const { t } = useTranslation();
  const box = shifted(layout, { x: segmentX, y: 0 });
  const base = (box.y + restingY(layout.fixture, 0)) * scale;
  // On the other side of the fixture from its products.
  const bottom = layout.fixture.type === 'bar' ? base : base - LABEL.height;
  const labelAt = { left: rightOf(box) * scale - LABEL.width + 12, bottom };
  return (
    <>
      {layout.positions
        .filter((item) => rightOf(item) > layout.width)
        .map((item) => {
          const x = Math.max(item.x, layout.width);
          const part = shifted({ ...item, x, width: rightOf(item) - x }, box);
          return (
            <Patch key={item.position.id} testID="overflow-hatch" style={[styles.part, HATCH, frame(part, scale)]} />
          );
        })}
      {labelled && (
        <Patch style={[styles.labelRow, labelAt]}>
          <Text allowFontScaling={false} style={styles.label}>
            {t('editor.overBy', { cm: toCm(layout.overflow) })}
          </Text>
        </Patch>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  part: {
    minWidth: 2,
    backgroundColor: elevation.overflow,
    outlineColor: colours.alert.solid,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
  labelRow: { ...LABEL, alignItems: 'flex-end' },
  label: {
    color: colours.card,
    backgroundColor: colours.alert.solid,
    fontSize: 12,
    lineHeight: LABEL.height,
    fontWeight: '700',
    paddingHorizontal: 8,
    borderRadius: LABEL.height / 2,
    overflow: 'hidden',
  },
});
