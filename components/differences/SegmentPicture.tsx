/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { frame, packColoursOf, type Look } from '@/components/editor/elevation/drawing';
import { Facings } from '@/components/editor/elevation/Facings';
import { OverflowMark } from '@/components/editor/elevation/OverflowMark';
import { Shapes } from '@/components/editor/elevation/Shapes';
import { elevation } from '@/constants/elevation';
import { fixturesBackToFront, type PositionLayout, type SegmentLayout } from '@/domain/layout';

/** In points: smaller facings are drawn as one box. */
const SMALLEST_FACING = 4;

function PositionPicture({ item, look }: { item: PositionLayout; look: Look }): ReactElement {
  const { facingsWide, facingsHigh } = item.position;
  const pack = packColoursOf(item, null);
  const detailed = Math.min(item.width / facingsWide, item.height / facingsHigh) * look.scale >= SMALLEST_FACING;
  return (
    <View
      testID="pictured-position"
      style={[styles.position, frame(item, look.scale), !detailed && { backgroundColor: pack.edge }]}
    >
      {detailed && <Facings item={item} look={look} pack={pack} />}
    </View>
  );
}

/** The editor's drawing of a segment, with nothing to tap. */
export const SegmentPicture = memo(function SegmentPicture({
  layout,
  look,
}: {
  layout: SegmentLayout;
  look: Look;
}): ReactElement {
  const { scale } = look;
  return (
    <View style={[styles.box, frame(layout, scale)]}>
      <View style={styles.panel} />
      {fixturesBackToFront(layout).map((fixture) => (
        <View key={fixture.fixture.id} style={[styles.box, frame(fixture, scale)]}>
          <Shapes layout={fixture} layer="behind" scale={scale} />
          {fixture.positions.map((item) => (
            <PositionPicture key={item.position.id} item={item} look={look} />
          ))}
          <Shapes layout={fixture} layer="inFront" scale={scale} />
        </View>
      ))}
      {layout.fixtures
        .filter(({ overflow }) => overflow > 0)
        .map((fixture) => (
          <OverflowMark key={fixture.fixture.id} layout={fixture} segmentX={0} scale={scale} labelled={false} />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  panel: { flex: 1, backgroundColor: elevation.panel, borderColor: elevation.upright, borderWidth: 1 },
  position: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
