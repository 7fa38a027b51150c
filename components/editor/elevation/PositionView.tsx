/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { elevation } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import type { PositionLayout } from '@/domain/layout';
import { selectAndReveal } from '@/hooks/editor/use-editor';

import { activation } from './activation';
import { frame, packColoursOf, type Look } from './drawing';
import { Facings } from './Facings';
import { hatched } from './stripes';

/** In points: a smaller facing cannot be told from its neighbour. */
const SMALLEST_FACING = 4;

interface PositionViewProps {
  item: PositionLayout;
  look: Look;
  /** Close enough to the viewport to be drawn in full. */
  near: boolean;
}

export const PositionView = memo(function PositionView({ item, look, near }: PositionViewProps): ReactElement {
  const { id, facingsWide, facingsHigh } = item.position;
  const pack = packColoursOf(item, look.rule);
  const detailed =
    near && Math.min(item.width / facingsWide, item.height / facingsHigh) * look.scale >= SMALLEST_FACING;
  const crowded = item.clashes || item.collides;
  const cautioned = item.tooDeepBy > 0 || item.tooTallBy > 0 || item.obstructed;
  return (
    <View
      testID={`position-${id}`}
      // The arrow keys walk the positions; hundreds of tab stops would bury the controls.
      tabIndex={-1}
      aria-label={look.names.ofStock(item)}
      style={[styles.box, frame(item, look.scale), !detailed && { backgroundColor: pack.edge }]}
      {...activation(() => selectAndReveal({ kind: 'position', id }))}
    >
      {detailed && <Facings item={item} look={look} pack={pack} />}
      {crowded && <View style={[styles.cover, styles.clash, CLASH_HATCH]} />}
      {cautioned && !crowded && (
        <View style={[styles.cover, styles.caution]}>
          <View style={styles.flag} />
        </View>
      )}
    </View>
  );
});

const CLASH_HATCH = hatched(elevation.overflowStripe);

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  cover: { position: 'absolute', left: 0, right: 0, top: 0, bottom: 0, pointerEvents: 'none' },
  clash: { backgroundColor: elevation.overflow, borderColor: colours.alert.solid, borderWidth: 2 },
  // Never dashed, which iOS draws as a bitmap of the view's full size.
  caution: { borderColor: colours.caution.DEFAULT, borderWidth: 2, alignItems: 'flex-end' },
  flag: {
    width: 10,
    height: 10,
    maxWidth: '100%',
    maxHeight: '100%',
    backgroundColor: colours.caution.DEFAULT,
    borderBottomLeftRadius: 10,
  },
});
