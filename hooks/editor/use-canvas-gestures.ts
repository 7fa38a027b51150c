import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useFrameCallback,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  extentOf,
  keptInReach,
  MAX_ZOOM,
  MIN_ZOOM,
  panLimits,
  pannedByDrag,
  pointInPlan,
  scaleAt,
  zoomedAbout,
  type Stroke,
} from '@/domain/camera/view';
import { gripAt, gripsOf, tabOf, type Edge, type Grip } from '@/domain/editing';
import { distanceTo, itemAt, type Box, type Point } from '@/domain/layout';
import { currentEditor, type EditorState } from '@/services/editor/editor.state';

import { jumpTo, viewOf, type Camera } from './use-camera';
import type { Dragging } from './use-drag';
import { editorState, select, selectedPlace } from './use-editor';

/** In points: a finger that slips less than this has tapped. */
const SLIP = 8;
/** In points: how far a tap may miss. */
const REACH = 18;
const LONGEST_TAP_MS = 2000;
const COASTING = 0.994;
/** A frame that came late must not throw the view far. */
const LONGEST_FRAME_MS = 50;
const NOWHERE: Box = { x: 0, y: 0, width: 0, height: 0 };

interface Held {
  grip: Grip;
  /** Where it was gripped, in the planogram. */
  from: Point;
  stroke: Stroke;
  /** As it was before the drag, or a segment that is being widened would run ahead of the view for ever. */
  extent: Box;
}

/** What the gestures need to know of the plan, kept where the UI thread can read it. */
function useTargets(zoom: number): SharedValue<{ grips: Grip[]; extent: Box }> {
  const targets = useSharedValue({ grips: [] as Grip[], extent: NOWHERE });
  useEffect(() => {
    function update(state: EditorState): void {
      const place = selectedPlace(state);
      targets.set({
        grips: place ? gripsOf(place, scaleAt(zoom)) : [],
        extent: state.plan ? extentOf(state.plan) : NOWHERE,
      });
    }
    update(editorState());
    return currentEditor.subscribe(update);
  }, [targets, zoom]);
  return targets;
}

/**
 * Tap selects. One finger drags the selected item if it starts on it, and otherwise pans. A drag pans too while the
 * finger is at the screen's edge. Two fingers zoom.
 */
export function useCanvasGestures(camera: Camera, dragging: Dragging, draggedBy: SharedValue<Point>): ComposedGesture {
  const { live, viewport, movedByHand, movedByDrag, zoomTo } = camera;
  const { begin, move, end } = dragging;
  const targets = useTargets(camera.zoom);
  const held = useSharedValue<Held | null>(null);
  const pinching = useSharedValue<{ leastZoom: number } | null>(null);
  const between = useSharedValue({ x: 0, y: 0 });
  const coasting = useSharedValue(false);

  const tapAt = (point: Point, zoom: number): void => {
    const { plan } = editorState();
    if (!plan) return;
    const tab = plan.segments.find((segment) => distanceTo(tabOf(segment, scaleAt(zoom)), point) === 0);
    const under = plan.segments.find((segment) => distanceTo(segment, point) === 0);
    if (under && zoom < MIN_ZOOM) zoomTo(under);
    else if (tab && !itemAt(plan, point, 0)) select({ kind: 'segment', id: tab.segment.id });
    else select(itemAt(plan, point, REACH / scaleAt(zoom)));
  };

  const follow = ({ from, stroke }: Held): void => {
    'worklet';
    const to = pointInPlan(viewOf(live), stroke.at.x, stroke.at.y);
    const by = { x: to.x - from.x, y: to.y - from.y };
    draggedBy.set(by);
    scheduleOnRN(move, by);
  };

  const edgePanning = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const drag = held.get();
    if (!drag) return;
    const view = viewOf(live);
    const ms = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    const { x, y } = pannedByDrag(view, drag.stroke, ms, drag.extent, viewport);
    if (x === view.x && y === view.y) return;
    live.x.set(x);
    live.y.set(y);
    scheduleOnRN(movedByDrag);
    follow(drag);
  }, false);

  const beginDrag = (edge: Edge | null): void => {
    begin(edge);
    edgePanning.setActive(true);
  };

  const endDrag = (keep: boolean): void => {
    edgePanning.setActive(false);
    end(keep);
  };

  const letGo = (keep: boolean): void => {
    'worklet';
    if (held.get()) scheduleOnRN(endDrag, keep);
    held.set(null);
  };

  const tap = Gesture.Tap()
    .maxDistance(SLIP)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd((event, succeeded) => {
      'worklet';
      if (succeeded) scheduleOnRN(tapAt, pointInPlan(viewOf(live), event.x, event.y), live.zoom.get());
    });

  const pan = Gesture.Pan()
    .minDistance(SLIP)
    .averageTouches(true)
    .onBegin((event) => {
      'worklet';
      if (coasting.get()) {
        cancelAnimation(live.x);
        cancelAnimation(live.y);
        coasting.set(false);
      }
      const at = { x: event.x, y: event.y };
      const from = pointInPlan(viewOf(live), at.x, at.y);
      const { grips, extent } = targets.get();
      const grip = gripAt(grips, from);
      held.set(grip && { grip, from, stroke: { at, from: at }, extent });
    })
    .onStart((event) => {
      'worklet';
      if (event.numberOfPointers > 1) held.set(null);
      const grip = held.get()?.grip;
      draggedBy.set({ x: 0, y: 0 });
      if (grip) scheduleOnRN(beginDrag, grip.edge);
      else scheduleOnRN(movedByHand, false);
    })
    .onChange((event) => {
      'worklet';
      // A second finger means a pinch, which must never move stock.
      if (event.numberOfPointers > 1) letGo(false);
      const drag = held.get();
      if (drag) {
        const moved = { ...drag, stroke: { ...drag.stroke, at: { x: event.x, y: event.y } } };
        held.set(moved);
        follow(moved);
      } else {
        const view = viewOf(live);
        const moved = { x: view.x + event.changeX, y: view.y + event.changeY, zoom: view.zoom };
        const { x, y } = keptInReach(moved, targets.get().extent, viewport);
        live.x.set(x);
        live.y.set(y);
      }
    })
    .onEnd((event, succeeded) => {
      'worklet';
      if (held.get()) return letGo(succeeded);
      if (pinching.get()) return;
      const limits = panLimits(live.zoom.get(), targets.get().extent, viewport);
      const stopped = (): void => coasting.set(false);
      live.x.set(withDecay({ velocity: event.velocityX, clamp: limits.x, deceleration: COASTING }, stopped));
      live.y.set(withDecay({ velocity: event.velocityY, clamp: limits.y, deceleration: COASTING }));
      coasting.set(true);
    })
    .onFinalize(() => {
      'worklet';
      pinching.set(null);
    });

  const pinch = Gesture.Pinch()
    // The event's own focal point is relative to the view on a phone, but to the page in a browser.
    .onTouchesMove(({ allTouches: [one, other] }) => {
      'worklet';
      if (one && other) between.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
    })
    .onStart(() => {
      'worklet';
      letGo(false);
      pinching.set({ leastZoom: Math.min(MIN_ZOOM, live.zoom.get()) });
    })
    .onChange((event) => {
      'worklet';
      const view = viewOf(live);
      const zoom = Math.max(pinching.get()?.leastZoom ?? MIN_ZOOM, Math.min(view.zoom * event.scaleChange, MAX_ZOOM));
      jumpTo(
        live,
        keptInReach(zoomedAbout(view, between.get().x, between.get().y, zoom), targets.get().extent, viewport),
      );
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(movedByHand, true);
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
