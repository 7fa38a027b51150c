/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PackColours } from '@/constants/elevation';
import { faceShown } from '@/domain/drawing';
import { clamp, type PositionLayout } from '@/domain/layout';

import type { Look } from './drawing';
import { Patch } from './Patch';
import { PicturedFacings, showsPicture } from './PicturedFacings';
import { PositionLabel } from './PositionLabel';

interface FacingsProps {
  item: PositionLayout;
  look: Look;
  pack: PackColours;
}

/** One pack for each facing, wide and high, under the position's label. */
function Packs({ item, look, pack }: FacingsProps): ReactElement {
  const { facingsWide, facingsHigh } = item.position;
  const width = (item.width * look.scale) / facingsWide;
  const height = (item.height * look.scale) / facingsHigh;
  const face = faceShown(item.position.orientation);
  const shape = {
    width,
    height,
    backgroundColor: pack.face,
    borderColor: pack.edge,
    borderTopWidth: clamp(Math.round(height / 9), 1, 14),
    borderRadius: clamp(Math.min(width, height) / 10, 1, 6),
  };
  return (
    <>
      {Array.from({ length: facingsWide * facingsHigh }, (_, at) => {
        const place = { left: Math.floor(at / facingsHigh) * width, bottom: (at % facingsHigh) * height };
        return <Patch key={at} style={[styles.pack, shape, place]} />;
      })}
      {(look.showLabels || face !== 'front') && (
        <PositionLabel
          text={face === 'front' ? item.product.name : look.names.ofFace(face, item.product)}
          width={width * facingsWide}
          height={height * facingsHigh}
          scale={look.scale}
          plated={facingsWide * facingsHigh > 1}
        />
      )}
    </>
  );
}

/** A tap shifts the position's neighbours, and a sync stamps it anew. Neither changes what is drawn inside. */
function drawAlike({ item: one, look }: FacingsProps, { item: other, look: otherLook }: FacingsProps): boolean {
  return (
    look === otherLook &&
    one.product === other.product &&
    one.position.orientation === other.position.orientation &&
    one.position.facingsWide === other.position.facingsWide &&
    one.position.facingsHigh === other.position.facingsHigh
  );
}

export const Facings = memo(function Facings(props: FacingsProps): ReactElement {
  const packs = <Packs {...props} />;
  return showsPicture(props.item, props.look) ? <PicturedFacings {...props}>{packs}</PicturedFacings> : packs;
}, drawAlike);

const styles = StyleSheet.create({
  pack: { borderWidth: 1, pointerEvents: 'none' },
});
