/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { elevation } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import {
  clamp,
  fixturesBackToFront,
  overlap,
  reachOf,
  rightOf,
  shifted,
  type Box,
  type SegmentLayout,
} from '@/domain/layout';
import { toLength } from '@/domain/rows';
import { selectAndReveal } from '@/hooks/editor/use-editor';

import { Patch } from './Patch';
import { frame, type Look } from './drawing';
import { FixtureView } from './FixtureView';

interface SegmentViewProps {
  layout: SegmentLayout;
  /** From 1. */
  number: number;
  /** From the back. */
  depth: number;
  selected: boolean;
  look: Look;
  nearby: Box;
}

const ROOM_FOR_WIDTH = 120;

export const SegmentView = memo(function SegmentView({
  layout,
  number,
  depth,
  selected,
  look,
  nearby,
}: SegmentViewProps): ReactElement {
  const { t } = useTranslation();
  const { id, widthCm } = layout.segment;
  const width = layout.width * look.scale;
  const upright = clamp(toLength(1.2) * look.scale, 0.5, 8);
  const near = shifted(nearby, { x: -layout.x, y: 0 });
  const depths = new Map(fixturesBackToFront(layout).map((fixture, at) => [fixture, at]));
  return (
    <Patch style={[frame(layout, look.scale), { zIndex: depth }]}>
      <Patch
        style={[styles.panel, { borderLeftWidth: upright, borderRightWidth: upright, borderBottomWidth: upright * 2 }]}
      />
      <Patch
        testID={`segment-${id}`}
        label={t('editor.segment', { number })}
        style={styles.tabRow}
        onActivate={() => selectAndReveal({ kind: 'segment', id })}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.tab, selected && styles.selectedTab, width < 40 && styles.tightTab]}
        >
          {width < ROOM_FOR_WIDTH ? number : t('editor.segmentTab', { number, width: widthCm })}
        </Text>
      </Patch>
      {layout.fixtures.map((fixture) => {
        const reach = reachOf(fixture);
        const isNear = overlap(reach, near);
        if (look.culls && !isNear) return null;
        const from = isNear ? Math.max(near.x, reach.x) - fixture.x : 0;
        const to = isNear ? Math.min(rightOf(near), rightOf(reach)) - fixture.x : 0;
        return (
          <FixtureView
            key={fixture.fixture.id}
            layout={fixture}
            look={look}
            depth={depths.get(fixture) ?? 0}
            from={from}
            to={to}
          />
        );
      })}
    </Patch>
  );
});

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    height: '100%',
    backgroundColor: elevation.panel,
    borderColor: elevation.upright,
    borderTopWidth: 1,
  },
  tabRow: {
    left: 0,
    width: '100%',
    top: -44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 8,
  },
  tab: {
    color: colours.ink.soft,
    backgroundColor: colours.card,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
    overflow: 'hidden',
  },
  tightTab: { paddingHorizontal: 2, fontSize: 10 },
  selectedTab: { color: colours.card, backgroundColor: colours.brand.DEFAULT },
});
