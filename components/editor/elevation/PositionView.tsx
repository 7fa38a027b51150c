/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { elevation } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import type { PositionLayout } from '@/domain/layout';
import { selectAndReveal } from '@/hooks/editor/use-editor';

import { Patch } from './Patch';
import { frame, isCautioned, isCrowded, packColoursOf, type Look } from './drawing';
import { Facings } from './Facings';
import { hatched } from './stripes';

/** In points: a smaller facing cannot be told from its neighbour. */
const SMALLEST_FACING = 4;

interface PositionViewProps {
  item: PositionLayout;
  look: Look;
  /** Otherwise it is a plain box. */
  showsPacks: boolean;
}

export const PositionView = memo(function PositionView({ item, look, showsPacks }: PositionViewProps): ReactElement {
  const { id, facingsWide, facingsHigh } = item.position;
  const pack = packColoursOf(item, look.rule);
  const detailed =
    showsPacks && Math.min(item.width / facingsWide, item.height / facingsHigh) * look.scale >= SMALLEST_FACING;
  const crowded = isCrowded(item);
  return (
    <Patch
      testID={`position-${id}`}
      // The arrow keys walk the positions; hundreds of tab stops would bury the controls.
      skipsTab
      label={look.names.ofStock(item)}
      style={[styles.box, frame(item, look.scale), !detailed && { backgroundColor: pack.edge }]}
      onActivate={() => selectAndReveal({ kind: 'position', id })}
    >
      {detailed && <Facings item={item} look={look} pack={pack} />}
      {crowded && <Patch style={[styles.cover, styles.clash, CLASH_HATCH]} />}
      {isCautioned(item) && !crowded && (
        <Patch style={[styles.cover, styles.caution]}>
          <Patch style={styles.flag} />
        </Patch>
      )}
    </Patch>
  );
});

const CLASH_HATCH = hatched(elevation.overflowStripe);

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  cover: { left: 0, right: 0, top: 0, bottom: 0, pointerEvents: 'none' },
  clash: { backgroundColor: elevation.overflow, borderColor: colours.alert.solid, borderWidth: 2 },
  // Never dashed, which iOS draws as a bitmap of the view's full size.
  caution: { borderColor: colours.caution.DEFAULT, borderWidth: 2 },
  flag: {
    top: 0,
    right: 0,
    width: 10,
    height: 10,
    maxWidth: '100%',
    maxHeight: '100%',
    backgroundColor: colours.caution.DEFAULT,
    borderBottomLeftRadius: 10,
  },
});
