/** @jsxImportSource react */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { elevation } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import { clamp, fixtureBox, pegGridOf } from '@/domain/layout';
import { toLength, type Fixture } from '@/domain/rows';

import { hatched } from './drawing';
import { tiled } from './tiles';

interface BodyProps {
  fixture: Fixture;
  scale: number;
}

/** In points: closer holes blur into a tint. */
const CLOSEST_HOLES = 4;
const HOLE = `radial-gradient(circle closest-side, ${elevation.pegHole} 0% 24%, transparent 34% 100%)`;
const WIRE = `${elevation.wire} 0% 12%, transparent 12% 100%`;
const MESH = tiled(`linear-gradient(90deg, ${WIRE})`, 8);
const OBSTRUCTION_HATCH = hatched(elevation.obstructionStripe);

function Pegboard({ fixture, scale }: BodyProps): ReactElement {
  const grid = pegGridOf(fixture);
  const pitch = grid.pitch * scale;
  // A hole is in the middle of its tile, so tiles start half a pitch from the pegs.
  const firstRow = grid.singleRow ? grid.top * scale - pitch : pitch;
  const holes = { left: pitch / 2, right: 0, bottom: firstRow - pitch / 2, top: 0 };
  return (
    <View style={[styles.fill, styles.board]}>
      {grid.singleRow && <View style={[styles.rail, { height: Math.max(2, pitch * 2) }]} />}
      {pitch >= CLOSEST_HOLES && <View style={[styles.layer, holes, tiled(HOLE, pitch)]} />}
      <View style={[styles.fill, styles.boardEdge]} />
    </View>
  );
}

function Sign({ fixture, scale }: BodyProps): ReactElement {
  const { t } = useTranslation();
  const text = fixture.text || t('editor.fixtureTypes.sign');
  const { width, height } = fixtureBox(fixture);
  const byArea = Math.sqrt((width * height) / text.length) * 0.85;
  const fontSize = Math.min(height * 0.5, width / 4, byArea) * scale;
  return (
    <View style={[styles.fill, styles.sign]}>
      {fontSize >= 4 && (
        <Text aria-hidden allowFontScaling={false} style={[styles.signText, { fontSize }]}>
          {text}
        </Text>
      )}
    </View>
  );
}

/** What stands behind the products. */
export function FixtureBack({ fixture, scale }: BodyProps): ReactElement {
  const height = fixtureBox(fixture).height * scale;
  switch (fixture.type) {
    case 'shelf':
      return (
        <View style={[styles.fill, styles.shelf]}>
          {height >= 5 && <View style={[styles.priceRail, { height: height * 0.34 }]} />}
        </View>
      );
    case 'bar':
      return (
        <View style={[styles.fill, styles.bar]}>
          <View style={[styles.bracket, { width: height, height: height * 2.2 }]} />
          <View style={[styles.bracket, { width: height, height: height * 2.2 }]} />
        </View>
      );
    case 'pegboard_multi':
    case 'pegboard_single':
      return <Pegboard fixture={fixture} scale={scale} />;
    case 'bin':
      return <View style={[styles.fill, styles.bin, MESH]} />;
    case 'chest':
      return (
        <View style={[styles.fill, styles.chest, { borderTopWidth: clamp(height / 20, 2, 16) }]}>
          <View style={[styles.lid, { height: height / 8 }]} />
          <View style={[styles.lid, { height: height / 8 }]} />
        </View>
      );
    case 'sign':
      return <Sign fixture={fixture} scale={scale} />;
    case 'obstruction':
      return <View style={[styles.fill, styles.obstruction, OBSTRUCTION_HATCH]} />;
  }
}

/** The low wire front of a bin, which its products stand behind. */
export function BinFront({ fixture, scale }: BodyProps): ReactElement {
  const height = Math.min(fixtureBox(fixture).height * 0.3, toLength(6)) * scale;
  return <View style={[styles.binFront, MESH, { height }]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  fill: { position: 'absolute', left: 0, right: 0, top: 0, bottom: 0, pointerEvents: 'none' },
  shelf: { backgroundColor: elevation.steel, borderRadius: 1.5, justifyContent: 'center', paddingHorizontal: 3 },
  priceRail: { backgroundColor: elevation.steelShine },
  bar: {
    backgroundColor: elevation.steelEdge,
    borderRadius: 99,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bracket: { backgroundColor: elevation.steelEdge, borderRadius: 2 },
  board: { backgroundColor: elevation.board, overflow: 'hidden' },
  boardEdge: { borderColor: elevation.boardEdge, borderWidth: 1 },
  rail: { backgroundColor: elevation.boardEdge },
  bin: {
    backgroundColor: elevation.binBack,
    borderColor: elevation.steel,
    borderWidth: 2,
    borderTopWidth: 0,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
  },
  binFront: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderColor: elevation.steel,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
  lid: { flex: 1, backgroundColor: elevation.chestLid, borderColor: elevation.chestEdge, borderWidth: 1 },
  chest: {
    flexDirection: 'row',
    backgroundColor: elevation.chestBack,
    borderColor: elevation.chestEdge,
    borderWidth: 2,
    borderRadius: 5,
  },
  sign: {
    backgroundColor: elevation.sign,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  signText: { color: colours.card, fontWeight: '700', textAlign: 'center', maxWidth: '96%' },
  obstruction: { backgroundColor: elevation.obstruction, borderColor: elevation.steelEdge, borderWidth: 1 },
});
