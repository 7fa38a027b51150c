import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Copy } from '@/components/ui';
import { elevation } from '@/constants/elevation';
import { MIN_ZOOM, scaleAt, type Viewport } from '@/domain/camera/view';
import type { Plan } from '@/domain/layout';
import { toLength } from '@/domain/rows';
import { useCamera } from '@/hooks/editor/use-camera';
import { useCanvasGestures } from '@/hooks/editor/use-canvas-gestures';
import { useDrag } from '@/hooks/editor/use-drag';
import { editorState, useEditor } from '@/hooks/editor/use-editor';
import { useViewSettingsRead } from '@/hooks/editor/use-view-settings';
import { useWheel } from '@/hooks/editor/use-wheel';

import { CanvasControls } from './CanvasControls';
import { DragGhost } from './DragGhost';
import { Elevation, type Overlay } from './elevation/Elevation';
import { KEEPS_FINGERS, OWN_LAYER } from './surface';

const NARROW_WIDTH = 360;
/** How far the overview's hint reaches up from the canvas's lower edge. */
const HINT_TOP = 100;

function Stage({ viewport, overlay }: { viewport: Viewport; overlay?: Overlay }): ReactElement {
  const { t } = useTranslation();
  const [firstPlan] = useState(() => editorState().plan as Plan);
  const dragging = useDrag();
  const camera = useCamera(firstPlan, viewport, dragging.isUnderWay);
  const draggedBy = useSharedValue({ x: 0, y: 0 });
  const gesture = useCanvasGestures(camera, dragging, draggedBy);
  const surface = useRef<View>(null);
  useWheel(surface, camera.wheel);

  const { drawn } = camera;
  const roomBelow = (viewport.height - toLength(firstPlan.planogram.heightCm) * scaleAt(camera.zoom)) / 2;
  const { x, y, zoom } = camera.live;
  const panned = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }] }));
  const zoomed = useAnimatedStyle(() => ({ transform: [{ scale: zoom.get() }] }));
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          collapsable={false}
          role="group"
          aria-label={t('editor.canvas')}
          testID="canvas"
          style={StyleSheet.absoluteFill}
          {...KEEPS_FINGERS}
        >
          <Animated.View style={[styles.origin, OWN_LAYER, panned]}>
            <Animated.View style={[styles.origin, zoomed]}>
              {/* Cancels the zoom that is already laid out, in the same commit as that layout, so nothing flickers. */}
              <View style={[styles.origin, { transform: [{ scale: 1 / drawn.zoom }] }]}>
                <Elevation zoom={drawn.zoom} nearby={drawn.nearby} overlay={overlay} />
                {dragging.ghost && <DragGhost {...dragging.ghost} by={draggedBy} scale={scaleAt(drawn.zoom)} />}
              </View>
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      {camera.zoom < MIN_ZOOM && roomBelow >= HINT_TOP && (
        <Copy
          variant="label"
          ink="neutral"
          className="pointer-events-none absolute bottom-20 left-0 right-0 text-center"
        >
          {t('editor.hints.overview')}
        </Copy>
      )}
      <CanvasControls
        zoom={camera.zoom}
        narrow={viewport.width < NARROW_WIDTH}
        onZoom={camera.stepZoom}
        onFit={camera.fit}
      />
    </>
  );
}

function resizedTo({ width, height }: Viewport): (viewport: Viewport | null) => Viewport | null {
  return (viewport) => {
    // A screen that lies under another measures as nothing.
    const isNews = width > 0 && height > 0 && (width !== viewport?.width || height !== viewport.height);
    return isNews ? { width, height } : viewport;
  };
}

/** The planogram to scale. */
export function Canvas({ overlay }: { overlay?: Overlay }): ReactElement {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const hasPlan = useEditor(({ plan }) => plan !== null);
  const knowsZoom = useViewSettingsRead();

  const room = useRef<View>(null);
  // The first layout event would come a frame later.
  useLayoutEffect(
    () => room.current?.measure((_x, _y, width, height) => setViewport(resizedTo({ width, height }))),
    [],
  );

  return (
    <View
      ref={room}
      className="flex-1 overflow-hidden web:overflow-clip"
      style={{ backgroundColor: elevation.room }}
      onLayout={({ nativeEvent }) => setViewport(resizedTo(nativeEvent.layout))}
    >
      {viewport && hasPlan && knowsZoom && <Stage viewport={viewport} overlay={overlay} />}
    </View>
  );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0 } });
