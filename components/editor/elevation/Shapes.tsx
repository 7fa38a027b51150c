/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type ViewStyle } from 'react-native';

import { elevation } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import { fixtureShapes, HOLE_SIZE, type FixtureShapes, type Holes, type Part, type SignFace } from '@/domain/drawing';
import type { FixtureLayout } from '@/domain/layout';

import { frame } from './drawing';
import { Patch } from './Patch';
import { columns, hatched, slits } from './stripes';

/** In points: closer holes blur into a tint. */
const CLOSEST_HOLES = 4;
/** In points: a thinner price rail is not worth a view. */
const THINNEST_PRICE_RAIL = 1.5;
const MESH = columns(elevation.wire, 8, 0.12);

function PegHoles({ shape, scale }: { shape: Holes; scale: number }): ReactElement | null {
  const pitch = shape.pitch * scale;
  if (pitch < CLOSEST_HOLES) return null;
  return (
    <Patch style={[styles.shape, frame(shape, scale), columns(elevation.pegHole, pitch, HOLE_SIZE)]}>
      <Patch style={[StyleSheet.absoluteFill, slits(elevation.board, pitch, HOLE_SIZE)]} />
    </Patch>
  );
}

function Sign({ shape, scale }: { shape: SignFace; scale: number }): ReactElement {
  const { t } = useTranslation();
  const text = shape.text || t('editor.fixtureTypes.sign');
  const { width, height } = shape;
  const byArea = Math.sqrt((width * height) / text.length) * 0.85;
  const fontSize = Math.min(height * 0.5, width / 4, byArea) * scale;
  return (
    <Patch style={[styles.shape, frame(shape, scale), styles.sign]}>
      {fontSize >= 4 && (
        <Text aria-hidden allowFontScaling={false} style={[styles.signText, { fontSize }]}>
          {text}
        </Text>
      )}
    </Patch>
  );
}

interface ShapesProps {
  layout: FixtureLayout;
  layer: keyof FixtureShapes;
  scale: number;
}

/** A tap on + lays the fixture out anew, but changes none of its shapes. */
function paintAlike(one: ShapesProps, other: ShapesProps): boolean {
  return (
    one.layout.fixture === other.layout.fixture &&
    one.layout.overlaps === other.layout.overlaps &&
    one.layer === other.layer &&
    one.scale === other.scale
  );
}

/** Paints one layer of a fixture. */
export const Shapes = memo(function Shapes({ layout, layer, scale }: ShapesProps): ReactElement {
  const painted = fixtureShapes(layout)[layer].map((shape, at) => {
    if (shape.part === 'holes') return <PegHoles key={at} shape={shape} scale={scale} />;
    if (shape.part === 'sign') return <Sign key={at} shape={shape} scale={scale} />;
    if (shape.part === 'priceRail' && shape.height * scale < THINNEST_PRICE_RAIL) return null;
    const testID = shape.part === 'overlap' ? 'overlap-mark' : undefined;
    return <Patch key={at} testID={testID} style={[styles.shape, frame(shape, scale), PARTS[shape.part]]} />;
  });
  return <>{painted}</>;
}, paintAlike);

const PARTS = StyleSheet.create<Record<Part, ViewStyle>>({
  shelf: { backgroundColor: elevation.steel, borderRadius: 1.5 },
  priceRail: { backgroundColor: elevation.steelShine },
  bar: { backgroundColor: elevation.steelEdge, borderRadius: 2 },
  board: { backgroundColor: elevation.board, borderColor: elevation.boardEdge, borderWidth: 1 },
  rail: { backgroundColor: elevation.boardEdge },
  bin: { ...MESH, backgroundColor: elevation.binBack, borderColor: elevation.steel, borderWidth: 2, borderTopWidth: 0 },
  binFront: { ...MESH, borderColor: elevation.steel, borderWidth: 1.5 },
  chest: { backgroundColor: elevation.chestBack, borderColor: elevation.chestEdge, borderWidth: 2, borderRadius: 3 },
  lid: { backgroundColor: elevation.chestLid, borderColor: elevation.chestEdge, borderWidth: 1.5 },
  obstruction: {
    ...hatched(elevation.obstructionStripe),
    backgroundColor: elevation.obstruction,
    borderColor: elevation.steelEdge,
    borderWidth: 1,
  },
  overlap: {
    ...hatched(elevation.overlapStripe),
    outlineColor: colours.alert.solid,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
});

const styles = StyleSheet.create({
  shape: { pointerEvents: 'none' },
  sign: {
    backgroundColor: elevation.sign,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  signText: { color: colours.card, fontWeight: '700', textAlign: 'center', maxWidth: '96%' },
});
