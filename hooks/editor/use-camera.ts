import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '@/constants/theme';
import {
  closeTo,
  extentOf,
  fitted,
  keptInReach,
  MAX_ZOOM,
  MIN_ZOOM,
  nearViewport,
  nextZoom,
  openingView,
  revealing,
  zoomedAbout,
  type View,
  type Viewport,
} from '@/domain/camera/view';
import { clamp, findItem, type Box, type Plan } from '@/domain/layout';
import { currentEditor, type Reveal } from '@/services/editor/editor.state';
import { viewSettingsState } from '@/services/settings/view-settings.state';

import { editorState, selectedPlace, useEditor } from './use-editor';
import { changeViewSettings } from './use-view-settings';

const GLIDE = { duration: durations.quick };
const WHEEL_REST_MS = 120;

export type LiveView = Record<keyof View, SharedValue<number>>;

/** What React has laid out. Gestures and glides move `live` at once, and this follows, so text stays sharp. */
interface Drawn {
  zoom: number;
  nearby: Box;
}

export interface Camera {
  /** The zoom that the user last chose. The drawing may still be on its way there. */
  zoom: number;
  drawn: Drawn;
  live: LiveView;
  viewport: Viewport;
  fit: () => void;
  zoomTo: (box: Box) => void;
  stepZoom: (direction: 1 | -1) => void;
  wheel: (factor: number, x: number, y: number) => void;
  /** Tells it that the user has panned, or has finished zooming. */
  movedByHand: (zoomed: boolean) => void;
  /** Tells it that a drag has panned. */
  movedByDrag: () => void;
}

export function viewOf(live: LiveView): View {
  'worklet';
  return { x: live.x.get(), y: live.y.get(), zoom: live.zoom.get() };
}

export function jumpTo(live: LiveView, view: View): void {
  'worklet';
  live.x.set(view.x);
  live.y.set(view.y);
  live.zoom.set(view.zoom);
}

function drawnAt(view: View, viewport: Viewport): Drawn {
  return { zoom: view.zoom, nearby: nearViewport(view, viewport) };
}

export function useCamera(firstPlan: Plan, viewport: Viewport, isDragging: boolean): Camera {
  const [lastZoom] = useState(() => viewSettingsState.getState().zoom);
  const [first] = useState(() => openingView(firstPlan, viewport, lastZoom));
  const [drawn, setDrawn] = useState(() => drawnAt(first, viewport));
  const [chosenZoom, setChosenZoom] = useState(first.zoom);
  const x = useSharedValue(first.x);
  const y = useSharedValue(first.y);
  const zoom = useSharedValue(first.zoom);
  const [live] = useState({ x, y, zoom });
  /** Where the last glide leads, so that a second tap on a button builds on the first. Null once a finger took over. */
  const heading = useRef<View | null>(first);
  const showsAll = useRef(lastZoom === null);
  const wheelTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const extent = (): Box => extentOf(editorState().plan ?? firstPlan);
  const current = (): View => heading.current ?? viewOf(live);

  /** As a transition, so that the controls answer and the view moves while hundreds of positions are laid out. */
  function draw(view: View): void {
    setChosenZoom(view.zoom);
    startTransition(() => setDrawn(drawnAt(view, viewport)));
  }

  function glideTo(view: View, isFit = false): void {
    heading.current = view;
    showsAll.current = isFit;
    x.set(withTiming(view.x, GLIDE));
    y.set(withTiming(view.y, GLIDE));
    zoom.set(withTiming(view.zoom, GLIDE));
    draw(view);
  }

  function fit(): void {
    glideTo(fitted(extent(), viewport), true);
    changeViewSettings({ zoom: null });
  }

  function zoomAboutCentre(to: number): void {
    const view = keptInReach(zoomedAbout(current(), viewport.width / 2, viewport.height / 2, to), extent(), viewport);
    const place = selectedPlace(editorState());
    glideTo(place?.position ? revealing(view, place, viewport) : view);
    changeViewSettings({ zoom: to });
  }

  function stepZoom(direction: 1 | -1): void {
    const to = nextZoom(current().zoom, direction);
    if (to !== null) zoomAboutCentre(to);
  }

  function movedByHand(zoomed: boolean): void {
    heading.current = null;
    showsAll.current = false;
    if (!zoomed) return;
    const view = viewOf(live);
    if (view.zoom >= MIN_ZOOM) {
      draw(view);
      changeViewSettings({ zoom: view.zoom });
    } else if (view.zoom > chosenZoom) {
      zoomAboutCentre(MIN_ZOOM);
    }
  }

  function wheel(factor: number, atX: number, atY: number): void {
    const view = viewOf(live);
    const to = clamp(view.zoom * factor, Math.min(MIN_ZOOM, view.zoom), MAX_ZOOM);
    jumpTo(live, keptInReach(zoomedAbout(view, atX, atY, to), extent(), viewport));
    clearTimeout(wheelTimer.current);
    wheelTimer.current = setTimeout(() => movedByHand(true), WHEEL_REST_MS);
  }

  const reveal = useEffectEvent((item: Reveal | null) => {
    const { plan } = editorState();
    const place = plan && item && findItem(plan, item);
    if (!place) return;
    const whole = fitted(extent(), viewport);
    if (item.isClose) glideTo(closeTo(current(), place, extent(), viewport));
    else if (showsAll.current && (whole.zoom >= MIN_ZOOM || !place.fixture)) glideTo(whole, true);
    else glideTo(revealing(current(), place, viewport));
  });
  useEffect(() => {
    // A link may have asked before the canvas was measured.
    const frame = requestAnimationFrame(() => reveal(editorState().reveal));
    const stop = currentEditor.subscribe((state, before) => state.reveal !== before.reveal && reveal(state.reveal));
    return () => {
      cancelAnimationFrame(frame);
      stop();
    };
  }, []);

  const shownIn = useRef(viewport);
  const followViewport = useEffectEvent(() => {
    if (shownIn.current === viewport) return;
    shownIn.current = viewport;
    glideTo(
      showsAll.current ? fitted(extent(), viewport) : keptInReach(current(), extent(), viewport),
      showsAll.current,
    );
    // A visit's controls take their room after they have asked for their item.
    const { reveal: item, selection, step } = editorState();
    if (item?.isClose && (step !== null || item.id === selection?.id)) reveal(item);
  });
  useEffect(() => followViewport(), [viewport]);

  const width = useEditor(({ plan }) => plan?.width);
  const height = useEditor(({ plan }) => plan?.height);
  const shownSize = useRef({ width, height });
  const followSize = useEffectEvent(() => {
    // Not under a finger, which would lose hold of its handle.
    if (isDragging || (shownSize.current.width === width && shownSize.current.height === height)) return;
    shownSize.current = { width, height };
    if (showsAll.current) glideTo(fitted(extent(), viewport), true);
  });
  useEffect(() => followSize(), [width, height, isDragging]);

  const drawnZoom = drawn.zoom;
  function drawNear(nearby: Box): void {
    const hasMoved = (now: Drawn): boolean => now.nearby.x !== nearby.x || now.nearby.y !== nearby.y;
    setDrawn((now) => (now.zoom === drawnZoom && hasMoved(now) ? { ...now, nearby } : now));
  }
  /** So that mounting what comes into reach never holds up a frame of the pan. */
  const drawNearSoon = (nearby: Box): void => startTransition(() => drawNear(nearby));
  useAnimatedReaction(
    () => (zoom.get() === drawnZoom ? nearViewport({ x: x.get(), y: y.get(), zoom: drawnZoom }, viewport) : null),
    (nearby, before) => {
      if (nearby && (nearby.x !== before?.x || nearby.y !== before.y)) scheduleOnRN(drawNearSoon, nearby);
    },
  );

  function movedByDrag(): void {
    movedByHand(false);
    // At once, since the drag's preview would interrupt a transition at every frame.
    if (zoom.get() === drawnZoom) drawNear(nearViewport(viewOf(live), viewport));
  }

  const zoomTo = (box: Box): void => glideTo(fitted(box, viewport, MIN_ZOOM));
  return { zoom: chosenZoom, drawn, live, viewport, fit, zoomTo, stepZoom, wheel, movedByHand, movedByDrag };
}
