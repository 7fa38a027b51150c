/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { elevation } from '@/constants/elevation';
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

import { Patch } from './Patch';
import { SegmentTab } from './SegmentTab';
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

export const SegmentView = memo(function SegmentView({
  layout,
  number,
  depth,
  selected,
  look,
  nearby,
}: SegmentViewProps): ReactElement {
  const width = layout.width * look.scale;
  const upright = clamp(toLength(1.2) * look.scale, 0.5, 8);
  const near = shifted(nearby, { x: -layout.x, y: 0 });
  const depths = new Map(fixturesBackToFront(layout).map((fixture, at) => [fixture, at]));
  return (
    <Patch style={[frame(layout, look.scale), { zIndex: depth }]}>
      <Patch
        style={[styles.panel, { borderLeftWidth: upright, borderRightWidth: upright, borderBottomWidth: upright * 2 }]}
      />
      <SegmentTab segment={layout.segment} number={number} selected={selected} width={width} />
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
});
