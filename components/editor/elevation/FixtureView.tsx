/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { rightOf, type FixtureLayout } from '@/domain/layout';
import type { Length } from '@/domain/rows';
import { selectAndReveal } from '@/hooks/editor/use-editor';

import { activation } from './activation';
import { frame, type Look } from './drawing';
import { Shapes } from './Shapes';
import { PositionView } from './PositionView';

interface FixtureViewProps {
  layout: FixtureLayout;
  look: Look;
  /** From the back of its segment. */
  depth: number;
  /** The stretch of the fixture that is near the viewport. Numbers, so that most pans change no prop. */
  from: Length;
  to: Length;
}

export const FixtureView = memo(function FixtureView({
  layout,
  look,
  depth,
  from,
  to,
}: FixtureViewProps): ReactElement {
  const { fixture } = layout;
  return (
    <View style={[styles.box, frame(layout, look.scale), { zIndex: depth }]}>
      <View
        testID={`fixture-${fixture.id}`}
        aria-label={look.names.ofFixture(fixture)}
        style={StyleSheet.absoluteFill}
        {...activation(() => selectAndReveal({ kind: 'fixture', id: fixture.id }))}
      >
        <Shapes layout={layout} layer="behind" scale={look.scale} />
      </View>
      {layout.positions.map((item) => {
        const near = item.x < to && rightOf(item) > from;
        return (near || !look.culls) && <PositionView key={item.position.id} item={item} look={look} near={near} />;
      })}
      <Shapes layout={layout} layer="inFront" scale={look.scale} />
    </View>
  );
});

const styles = StyleSheet.create({ box: { position: 'absolute' } });
