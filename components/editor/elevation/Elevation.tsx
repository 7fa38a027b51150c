/** @jsxImportSource react */
import { useDeferredValue, useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_ZOOM, scaleAt } from '@/domain/camera/view';
import { overfullFixtures, segmentsBackToFront, type Box } from '@/domain/layout';
import { useActiveRule } from '@/hooks/editor/use-active-rule';
import { useEditor } from '@/hooks/editor/use-editor';
import { useViewSettings } from '@/hooks/editor/use-view-settings';
import type { Look } from './drawing';
import { namesIn } from './names';
import { OverflowMark, withRoomForLabel } from './OverflowMark';
import { Patch } from './Patch';
import { SegmentView } from './SegmentView';
import { SelectionFrame } from './SelectionFrame';

/** Up to this many positions, all stay mounted as plain boxes, so a pinch never uncovers empty bays. */
const MOST_KEPT_MOUNTED = 600;

function useLook(zoom: number): Look {
  const { t } = useTranslation();
  // Deferred, so that a switch answers before the whole planogram has been drawn again.
  const showImages = useDeferredValue(useViewSettings((settings) => settings.showImages));
  const showLabels = useDeferredValue(useViewSettings((settings) => settings.showLabels));
  const rule = useDeferredValue(useActiveRule());
  const culls = useEditor(({ plan }) => (plan?.rows.positions.size ?? 0) > MOST_KEPT_MOUNTED);
  const names = useMemo(() => namesIn(t), [t]);
  return useMemo(
    () => ({ scale: scaleAt(zoom), showImages, showLabels, rule, culls, names }),
    [zoom, showImages, showLabels, rule, culls, names],
  );
}

/** Drawn over the stock, from the planogram's origin. */
export type Overlay = ComponentType<{ scale: number; nearby: Box }>;

interface ElevationProps {
  zoom: number;
  nearby: Box;
  overlay?: Overlay;
}

function DrawnPlan({ zoom, nearby, overlay: Above, look }: ElevationProps & { look: Look }): ReactElement | null {
  const plan = useEditor((state) => state.plan);
  const selectedId = useEditor((state) => state.selection?.id);
  if (!plan) return null;
  const backToFront = segmentsBackToFront(plan.segments);
  const overfull = overfullFixtures(plan);
  const labelled = withRoomForLabel(zoom >= MIN_ZOOM ? overfull : [], look.scale);
  return (
    <>
      <Patch style={styles.segments}>
        {plan.segments.map((layout, at) => (
          <SegmentView
            key={layout.segment.id}
            layout={layout}
            number={at + 1}
            depth={backToFront.indexOf(layout)}
            selected={layout.segment.id === selectedId}
            look={look}
            nearby={nearby}
          />
        ))}
      </Patch>
      <Patch style={styles.marks}>
        {overfull.map(({ segment, fixture }) => (
          <OverflowMark
            key={fixture.fixture.id}
            layout={fixture}
            segmentX={segment.x}
            scale={look.scale}
            labelled={labelled.has(fixture)}
          />
        ))}
        {Above && <Above scale={look.scale} nearby={nearby} />}
        <SelectionFrame scale={look.scale} />
      </Patch>
    </>
  );
}

/** The front view. It has no size of its own: it grows up and to the right from the planogram's origin. */
export function Elevation(props: ElevationProps): ReactElement {
  const look = useLook(props.zoom);
  return <DrawnPlan {...props} look={look} />;
}

const styles = StyleSheet.create({
  segments: { zIndex: 0 },
  marks: { zIndex: 1, pointerEvents: 'none' },
});
