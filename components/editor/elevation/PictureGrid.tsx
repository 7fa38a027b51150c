/** @jsxImportSource react */
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

/** Android decodes a stretched picture at its full size, up to 1 MB a product, and a cropped one at the size shown. */
const FIT = Platform.OS === 'android' ? 'cover' : 'fill';

export interface PictureGridProps {
  uri: string;
  columns: number;
  rows: number;
  /** Of one facing, in points. */
  width: number;
  height: number;
  /** A quarter turn to the left. */
  rotated: boolean;
  opacity: number;
}

/** Fills its parent with one picture for each facing, at the product's size. */
export function PictureGrid({ uri, columns, rows, width, height, rotated, opacity }: PictureGridProps): ReactElement {
  // A view turns about its middle, so it is laid out upright around the middle of its facing.
  const picture = rotated ? { width: height, height: width, transform: [{ rotate: '-90deg' }] } : { width, height };
  return (
    <>
      {Array.from({ length: columns * rows }, (_, at) => (
        <Image
          key={at}
          testID="facing-images"
          source={uri}
          contentFit={FIT}
          pointerEvents="none"
          cachePolicy="memory"
          style={{
            position: 'absolute',
            opacity,
            left: (Math.floor(at / rows) + 0.5) * width - picture.width / 2,
            bottom: ((at % rows) + 0.5) * height - picture.height / 2,
            ...picture,
          }}
        />
      ))}
    </>
  );
}
