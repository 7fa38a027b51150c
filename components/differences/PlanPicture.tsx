import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Look } from '@/components/editor/elevation/drawing';
import { namesIn } from '@/components/editor/elevation/names';
import { Copy } from '@/components/ui';
import { elevation } from '@/constants/elevation';
import { sideOf, type Difference } from '@/domain/compare';
import { extentOf, segmentsBackToFront, shareColumns, type Box, type Plan } from '@/domain/layout';
import { toLength } from '@/domain/rows';

import { DifferenceMarks } from './DifferenceMarks';
import { SegmentPicture } from './SegmentPicture';

/** In points. */
const MARGIN = 10;
const CAPTION = 24;
const ROOM_FOR_NAME = 110;
/** Points per step of a `Length`: rather than shrink below this, the picture scrolls. */
const READABLE = 2.5 / toLength(1);
/** However narrow the picture, a bay of this width shows whole. */
const BAY = toLength(125);

interface PlanPictureProps {
  plan: Plan;
  /** Only the segment at this index. */
  segment?: number;
  differences?: readonly Difference[];
  /** Which side of the differences `plan` is. */
  side?: 'from' | 'to';
  /** The most that it takes, in points. */
  height?: number;
  /** For screen readers, in place of the planogram's name. */
  label?: string;
}

function scaleFor(extent: Box, width: number, height: number): number {
  const [across, up] = [width - 2 * MARGIN, height - MARGIN - CAPTION];
  return Math.min(up / extent.height, Math.max(across / extent.width, Math.min(READABLE, across / BAY)));
}

function Drawing({
  plan,
  segment,
  differences = [],
  side = 'to',
  height = 440,
  label,
  width,
}: PlanPictureProps & { width: number }): ReactElement | null {
  const { t } = useTranslation();
  const [page, setPage] = useState(0);
  const segments = useMemo(
    () => plan.segments.filter((_, at) => segment === undefined || at === segment),
    [plan, segment],
  );
  const extent = useMemo(() => extentOf(segments), [segments]);
  const scale = scaleFor(extent, width, height);
  const look = useMemo(
    (): Look => ({ scale, showImages: true, showLabels: true, rule: null, culls: false, names: namesIn(t) }),
    [scale, t],
  );
  if (segments.length === 0) return null;

  const nearby = { ...extent, x: extent.x + ((page - 1) * width) / scale, width: (3 * width) / scale };
  const drawn = segmentsBackToFront(segments).filter((layout) => shareColumns(extentOf([layout]), nearby));
  const marked = differences.filter(
    (difference) => segment === undefined || (difference[side] ?? sideOf(difference)).address.segment === segment + 1,
  );
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      role="img"
      aria-label={label ?? t('differences.picture', { name: plan.planogram.name })}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
    >
      <View
        className="overflow-hidden"
        style={{ width: extent.width * scale + 2 * MARGIN, height: extent.height * scale + MARGIN + CAPTION }}
      >
        <View className="absolute" style={{ left: MARGIN - extent.x * scale, bottom: CAPTION - extent.y * scale }}>
          {drawn.map((layout) => (
            <SegmentPicture key={layout.segment.id} layout={layout} look={look} />
          ))}
          <DifferenceMarks differences={marked} side={side} scale={scale} nearby={nearby} />
        </View>
        {drawn.map((layout) => {
          const number = plan.segments.indexOf(layout) + 1;
          const place = { left: MARGIN + (layout.x - extent.x) * scale, width: layout.width * scale };
          return (
            <Copy
              key={layout.segment.id}
              variant="tag"
              ink="neutral"
              allowFontScaling={false}
              numberOfLines={1}
              className="absolute bottom-1 text-center"
              style={place}
            >
              {place.width < ROOM_FOR_NAME ? number : t('differences.segmentOf', { number, all: plan.segments.length })}
            </Copy>
          );
        })}
      </View>
    </ScrollView>
  );
}

/** A plan to look at. It takes its parent's width, and scrolls sideways where fitting would make it too small to read. */
export function PlanPicture(props: PlanPictureProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="plan-picture"
      className="self-stretch overflow-hidden rounded-input"
      style={{ backgroundColor: elevation.room }}
      // A screen that lies under another measures as nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && <Drawing key={props.segment} {...props} width={width} />}
    </View>
  );
}
