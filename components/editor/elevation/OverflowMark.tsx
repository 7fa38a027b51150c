/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { elevation } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import { overlap, restingY, rightOf, shifted, type Box, type FixtureLayout, type SegmentLayout } from '@/domain/layout';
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

/** In points. `width` leaves room for any text, and `usualWidth` is that of "Over by 12.5 cm". */
const LABEL = { width: 220, usualWidth: 110, height: 20, overhang: 12 };
const HATCH = hatched(elevation.overflowStripe);

/** In points. It lies on the other side of the fixture from its products. */
function labelBox(layout: FixtureLayout, segmentX: Length, scale: number, width: number): Box {
  const base = (layout.y + restingY(layout.fixture, 0)) * scale;
  const x = (segmentX + rightOf(layout)) * scale + LABEL.overhang - width;
  return { x, y: layout.fixture.type === 'bar' ? base : base - LABEL.height, width, height: LABEL.height };
}

/** The fixtures whose label covers no earlier one. Zooming in makes room for the others. */
export function withRoomForLabel(
  overfull: { segment: SegmentLayout; fixture: FixtureLayout }[],
  scale: number,
): Set<FixtureLayout> {
  const taken: Box[] = [];
  const labelled = new Set<FixtureLayout>();
  for (const { segment, fixture } of overfull) {
    const box = labelBox(fixture, segment.x, scale, LABEL.usualWidth);
    if (taken.some((other) => overlap(box, other))) continue;
    taken.push(box);
    labelled.add(fixture);
  }
  return labelled;
}

/** Hatches what sticks out of a fixture. The label ends at the fixture's edge, where nothing covers it. */
export const OverflowMark = memo(function OverflowMark({
  layout,
  segmentX,
  scale,
  labelled,
}: OverflowMarkProps): ReactElement {
  const { t } = useTranslation();
  const box = shifted(layout, { x: segmentX, y: 0 });
  const { x: left, y: bottom } = labelBox(layout, segmentX, scale, LABEL.width);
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
        <Patch style={[styles.labelRow, { left, bottom }]}>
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
  // Above a neighbour's hatching.
  labelRow: { width: LABEL.width, height: LABEL.height, alignItems: 'flex-end', zIndex: 1 },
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
