/** @jsxImportSource react */
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_ZOOM, overfullFixtures, scaleAt, type Box, type Stock } from '@/domain/layout';
import { MAX_FACINGS } from '@/domain/rows';
import { useActiveRule } from '@/hooks/editor/use-active-rule';
import { useEditor } from '@/hooks/editor/use-editor';
import { useViewSettings } from '@/hooks/editor/use-view-settings';

import type { Look } from './drawing';
import { OverflowMark } from './OverflowMark';
import { SegmentView } from './SegmentView';
import { SelectionFrame } from './SelectionFrame';

/** Up to this many positions, all stay mounted as plain boxes, so a pinch never uncovers bare shelves. */
const MOST_KEPT_MOUNTED = 600;

function useLook(zoom: number): Look {
  const { t } = useTranslation();
  const showImages = useViewSettings((settings) => settings.showImages);
  const showLabels = useViewSettings((settings) => settings.showLabels);
  const rule = useActiveRule();
  const culls = useEditor(({ plan }) => (plan?.rows.positions.size ?? 0) > MOST_KEPT_MOUNTED);
  // Translating once for each count, and not for each of thousands of positions, opens a large planogram sooner.
  const describe = useMemo(() => {
    const counts = Array.from({ length: MAX_FACINGS.facingsWide + 1 }, (_, n) => t('editor.facingsSpoken', { n }));
    return ({ position, product }: Stock): string => `${product.name}, ${counts[position.facingsWide]}`;
  }, [t]);
  return useMemo(
    () => ({ scale: scaleAt(zoom), showImages, showLabels, rule, culls, describe }),
    [zoom, showImages, showLabels, rule, culls, describe],
  );
}

/** The front view. It has no size of its own: it grows up and to the right from the planogram's origin. */
export function Elevation({ zoom, nearby }: { zoom: number; nearby: Box }): ReactElement | null {
  const plan = useEditor((state) => state.plan);
  const selectedId = useEditor((state) => state.selection?.id);
  const look = useLook(zoom);
  if (!plan) return null;
  return (
    <>
      <View style={styles.segments}>
        {plan.segments.map((layout, at) => (
          <SegmentView
            key={layout.segment.id}
            layout={layout}
            number={at + 1}
            selected={layout.segment.id === selectedId}
            look={look}
            nearby={nearby}
          />
        ))}
      </View>
      <View style={styles.marks}>
        {overfullFixtures(plan).map(({ segment, fixture }) => (
          <OverflowMark
            key={fixture.fixture.id}
            layout={fixture}
            segmentX={segment.x}
            scale={look.scale}
            labelled={zoom >= MIN_ZOOM}
          />
        ))}
        <SelectionFrame scale={look.scale} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  segments: { position: 'absolute', zIndex: 0 },
  marks: { position: 'absolute', zIndex: 1, pointerEvents: 'none' },
});
