/** @jsxImportSource react */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { matchesRule } from '@/domain/analysis';
import { faceShown, isPictureRotated } from '@/domain/drawing';
import type { PositionLayout } from '@/domain/layout';
import { toLength } from '@/domain/rows';
import { useProductImage } from '@/hooks/catalogue/use-product-image';
import type { Look } from './drawing';
import { Patch } from './Patch';
import { PictureGrid } from './PictureGrid';
import { PositionLabel } from './PositionLabel';

/** The label keeps to the foot of the picture, as a shelf's price tag does: at most this share, and these points. */
const LABEL = { share: 0.3, tallest: 28 };
/** In points: a smaller picture is a smudge. */
const SMALLEST_PICTURE = 8;
const UNMATCHED_OPACITY = 0.25;
const TINT_OPACITY = '55';

interface PicturedFacingsProps {
  item: PositionLayout;
  look: Look;
  /** Drawn while the image is not on the device. */
  children: ReactElement;
}

export function showsPicture({ product, position }: PositionLayout, { showImages, scale }: Look): boolean {
  const longerSide = toLength(Math.max(product.widthCm, product.heightCm)) * scale;
  const hasPicture = product.imageUrl !== null && faceShown(position.orientation) === 'front';
  return showImages && hasPicture && longerSide >= SMALLEST_PICTURE;
}

export function PicturedFacings({ item, look, children }: PicturedFacingsProps): ReactElement {
  const uri = useProductImage(item.product);
  if (!uri) return children;

  const { scale, rule } = look;
  const { facingsWide, facingsHigh, orientation } = item.position;
  const [width, height] = [item.width * scale, item.height * scale];
  const tint = rule && matchesRule(rule, item) ? rule.colour : null;
  return (
    <>
      <PictureGrid
        uri={uri}
        columns={facingsWide}
        rows={facingsHigh}
        width={width / facingsWide}
        height={height / facingsHigh}
        rotated={isPictureRotated(orientation)}
        opacity={rule && !tint ? UNMATCHED_OPACITY : 1}
      />
      {tint && <Patch style={[styles.tint, { backgroundColor: tint + TINT_OPACITY, borderColor: tint }]} />}
      {look.showLabels && (
        <PositionLabel
          plated
          atFoot
          text={item.product.name}
          width={width}
          height={Math.min(height * LABEL.share, LABEL.tallest)}
          scale={scale}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tint: { left: 0, right: 0, top: 0, bottom: 0, borderWidth: 2, pointerEvents: 'none' },
});
