import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '@/constants/theme';
import { FITTED, keptInFrame, zoomedAt, type PhotoFrame, type PhotoView } from '@/domain/media/photo-view';

const STEP = 2;
const DOUBLE_TAP_ZOOM = 3;
/** In points: a finger that slips less than this has tapped. */
const SLIP = 8;
const EASE = { duration: durations.quick };

export interface PhotoZoom {
  view: SharedValue<PhotoView>;
  gesture: ComposedGesture;
  /** Each is absent at its limit. */
  zoomIn?: () => void;
  zoomOut?: () => void;
}

/** Two fingers zoom, one pans, and a double tap goes in on a spot or back to the whole photo. */
export function usePhotoZoom(framed: PhotoFrame): PhotoZoom {
  const view = useSharedValue(FITTED);
  const between = useSharedValue({ x: 0, y: 0 });
  const [limit, setLimit] = useState<'least' | 'most' | null>('least');
  const { frame, maxZoom } = framed;

  useEffect(() => view.set(FITTED), [view, frame.width, frame.height]);

  useAnimatedReaction(
    () => (view.get().zoom <= 1 ? 'least' : view.get().zoom >= maxZoom ? 'most' : null),
    (reached, before) => {
      if (reached !== before) scheduleOnRN(setLimit, reached);
    },
  );

  const pan = Gesture.Pan()
    .minDistance(SLIP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, zoom } = view.get();
      view.set(keptInFrame({ x: x + changeX, y: y + changeY, zoom }, framed));
    });

  const pinch = Gesture.Pinch()
    // The event's own focal point is relative to the view on a phone, but to the page in a browser.
    .onTouchesMove(({ allTouches: [one, other] }) => {
      'worklet';
      if (one && other) between.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      'worklet';
      view.set(zoomedAt(view.get(), between.get(), view.get().zoom * scaleChange, framed));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(3 * SLIP)
    .onEnd(({ x, y }, succeeded) => {
      'worklet';
      const zoom = view.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM;
      if (succeeded) view.set(withTiming({ ...zoomedAt(view.get(), { x, y }, zoom, framed) }, EASE));
    });

  function zoomBy(factor: number): void {
    const centre = { x: frame.width / 2, y: frame.height / 2 };
    view.set(zoomedAt(view.get(), centre, view.get().zoom * factor, framed));
  }

  return {
    view,
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap),
    zoomIn: limit === 'most' ? undefined : () => zoomBy(STEP),
    zoomOut: limit === 'least' ? undefined : () => zoomBy(1 / STEP),
  };
}
