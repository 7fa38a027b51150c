import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { RAISED } from '@/constants/theme';
import { framePhoto, type Size } from '@/domain/media/photo-view';
import { usePhotoZoom } from '@/hooks/attachments/use-photo-zoom';

/**
 * A phone decodes a picture at the size of its view, so the view is laid out this many pixels wide and scaled down.
 * With no limit, a 50-megapixel photo would be more than Android can draw.
 */
const DECODED_PIXELS = 4096;

const UNMEASURED: Size = { width: 1, height: 1 };

export interface PlayerProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomablePhoto({ uri, label, onError }: PlayerProps): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState(UNMEASURED);
  const [photo, setPhoto] = useState(UNMEASURED);
  const framed = framePhoto(photo, frame);
  const { view, gesture, zoomIn, zoomOut } = usePhotoZoom(framed);

  const side = DECODED_PIXELS / PixelRatio.get();
  const fittedScale = Math.max(framed.fitted.width, framed.fitted.height) / side;
  const box = { width: side, height: side, left: (frame.width - side) / 2, top: (frame.height - side) / 2 };
  const placed = useAnimatedStyle(() => {
    const { x, y, zoom } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom * fittedScale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden web:overflow-clip"
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setFrame(layout)}
        >
          <Animated.View testID="photo" pointerEvents="none" style={[{ position: 'absolute' }, box, placed]}>
            <Image
              source={uri}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              onLoad={({ source: { width, height } }) => setPhoto({ width, height })}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 right-3 flex-row rounded-input bg-card" style={RAISED}>
        <IconButton icon="zoom-out" label={t('attachments.zoomOut')} disabled={!zoomOut} onPress={() => zoomOut?.()} />
        <IconButton icon="zoom-in" label={t('attachments.zoomIn')} disabled={!zoomIn} onPress={() => zoomIn?.()} />
      </View>
    </>
  );
}
