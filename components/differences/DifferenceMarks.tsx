/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { frame } from '@/components/editor/elevation/drawing';
import { Icon } from '@/components/ui';
import { colours, tones } from '@/constants/theme';
import { sideOf, type Difference, type DifferenceKind } from '@/domain/compare';
import { groupBy } from '@/domain/group-by';
import { clamp, overlap, type Box } from '@/domain/layout';
import { toLength } from '@/domain/rows';

import { DIFFERENCE_SIGNS } from './signs';

/** A length on the shelf, kept within these points. */
const BADGE = { size: toLength(7), least: 14, most: 24 };

export interface DifferenceMarksProps {
  differences: readonly Difference[];
  /** Points per step of a `Length`. */
  scale: number;
  /** Which of the two plans is drawn beneath. */
  side?: 'from' | 'to';
  /** What lies outside it is left out. */
  nearby?: Box;
}

interface Marked {
  kind: DifferenceKind;
  id: string;
  box: Box;
  /** Only the other plan has it. */
  isAbsent: boolean;
}

function Mark({ marks, scale }: { marks: Marked[]; scale: number }): ReactElement {
  const [{ kind, box, isAbsent }] = marks as [Marked];
  const size = Math.round(clamp(BADGE.size * scale, BADGE.least, BADGE.most));
  const colourOf = (of: DifferenceKind): string => tones[DIFFERENCE_SIGNS[of].tone].colour;
  return (
    <View style={[styles.mark, frame(box, scale), { borderColor: colourOf(kind) }, isAbsent && styles.absent]}>
      {marks.map((mark) => (
        <View
          key={mark.kind}
          testID={`difference-${mark.kind}`}
          style={[
            styles.badge,
            { width: size, height: size, borderRadius: isAbsent ? 2 : size / 2, backgroundColor: colourOf(mark.kind) },
          ]}
        >
          <Icon name={DIFFERENCE_SIGNS[mark.kind].icon} size={size - 5} ink="inverse" />
        </View>
      ))}
    </View>
  );
}

/**
 * A frame and a sign for each difference. It has no size of its own: it grows up and to the right from the
 * planogram's origin. What only the other plan has gets a thin frame, with a square sign at its foot.
 */
export const DifferenceMarks = memo(function DifferenceMarks({
  differences,
  scale,
  side = 'to',
  nearby,
}: DifferenceMarksProps): ReactElement {
  const marked = differences.flatMap((difference): Marked[] => {
    const { id, box } = difference[side] ?? sideOf(difference);
    return nearby && !overlap(box, nearby) ? [] : [{ kind: difference.kind, id, box, isAbsent: !difference[side] }];
  });
  return (
    <View aria-hidden style={styles.origin}>
      {[...groupBy(marked, ({ id, isAbsent }) => `${id} ${isAbsent}`)].map(([key, marks]) => (
        <Mark key={key} marks={marks} scale={scale} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
  mark: { position: 'absolute', flexDirection: 'row', alignItems: 'flex-start', borderWidth: 2, borderRadius: 2 },
  absent: { borderWidth: 1, alignItems: 'flex-end' },
  badge: {
    marginLeft: -3,
    marginVertical: -6,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colours.card,
    borderWidth: 1,
  },
});
