import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { elevation, packColours } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import { isPegboard, rightOf, shifted, type Box, type Plan } from '@/domain/layout';

const TALLEST = 260;

/** More boxes than this are too small to tell apart. */
const MOST_POSITIONS = 1500;

/** The whole planogram at a glance: a box for each fixture and position. What does not fit is red. */
export function PlanSketch({ plan, label }: { plan: Plan; label: string }): ReactElement {
  const { width, height } = plan;
  const place = (box: Box): ViewStyle => ({
    position: 'absolute',
    left: `${(100 * box.x) / width}%`,
    bottom: `${(100 * box.y) / height}%`,
    width: `${(100 * box.width) / width}%`,
    height: `${(100 * box.height) / height}%`,
  });
  const fixtures = plan.segments.flatMap((segment) =>
    segment.fixtures.map((layout) => ({ layout, box: shifted(layout, segment) })),
  );
  const positions = fixtures.flatMap(({ layout, box }, at) =>
    layout.positions.map((item) => ({
      id: item.position.id,
      box: shifted(item, box),
      misfits: item.clashes || rightOf(item) > layout.width,
      pack: packColours[at % packColours.length],
    })),
  );
  return (
    <View
      role="img"
      aria-label={label}
      className="w-full self-center overflow-hidden"
      style={{ aspectRatio: width / height, maxWidth: (TALLEST * width) / height }}
    >
      {plan.segments.map((segment) => (
        <View key={segment.segment.id} className="border border-line-firm bg-page" style={place(segment)} />
      ))}
      {fixtures.map(({ layout: { fixture }, box }) => {
        const isThin = fixture.type === 'shelf' || fixture.type === 'bar';
        const backgroundColor = isThin
          ? elevation.steel
          : isPegboard(fixture.type)
            ? elevation.board
            : elevation.upright;
        return <View key={fixture.id} style={[place(box), { backgroundColor }]} />;
      })}
      {positions.slice(0, MOST_POSITIONS).map(({ id, box, misfits, pack }) => (
        <View
          key={id}
          testID="sketched-position"
          style={[
            place(box),
            { borderWidth: 0.5, backgroundColor: pack?.face, borderColor: pack?.edge },
            misfits && { backgroundColor: elevation.overflow, borderColor: colours.alert.solid },
          ]}
        />
      ))}
    </View>
  );
}
