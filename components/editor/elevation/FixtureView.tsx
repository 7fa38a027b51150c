/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { stockDetail } from '@/domain/drawing';
import { rightOf, type FixtureLayout } from '@/domain/layout';
import type { Length } from '@/domain/rows';
import { selectAndReveal } from '@/hooks/editor/use-editor';

import { Patch } from './Patch';
import { BlockView } from './BlockView';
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
  const { blocks, singles, showsPacks } = stockDetail(layout, look.scale, look.culls ? 'large' : 'usual');
  return (
    <Patch style={[frame(layout, look.scale), { zIndex: depth }]}>
      <Patch
        testID={`fixture-${fixture.id}`}
        label={look.names.ofFixture(fixture)}
        style={styles.body}
        onActivate={() => selectAndReveal({ kind: 'fixture', id: fixture.id })}
      >
        <Shapes layout={layout} layer="behind" scale={look.scale} />
      </Patch>
      {blocks.map((block, at) => (
        <BlockView key={at} block={block} look={look} />
      ))}
      {singles.map((item) => {
        const near = item.x < to && rightOf(item) > from;
        return (
          (near || !look.culls) && (
            <PositionView key={item.position.id} item={item} look={look} showsPacks={near && showsPacks} />
          )
        );
      })}
      <Shapes layout={layout} layer="inFront" scale={look.scale} />
    </Patch>
  );
});

const styles = StyleSheet.create({ body: { left: 0, bottom: 0, width: '100%', height: '100%' } });
