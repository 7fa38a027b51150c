import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

export interface Size {
  width: number;
  height: number;
}

interface Scaling {
  /** In pixels, given the size of the original. */
  sizeFor: (original: Size) => Size;
  /** A JPEG is far smaller, but turns what is transparent black. */
  mayBeTransparent: boolean;
  base64?: boolean;
}

const JPEG_QUALITY = 0.85;

/** Writes a scaled copy to the cache. Rejects if the device cannot read the image. */
export async function scaleImage(uri: string, { sizeFor, mayBeTransparent, base64 }: Scaling): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // Each holds a whole bitmap, which the garbage collector cannot see.
  const held: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const scaled = await context.resize(sizeFor(original)).renderAsync();
    held.push(scaled);
    const encoding = mayBeTransparent
      ? { format: SaveFormat.PNG }
      : { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    return await scaled.saveAsync({ ...encoding, base64 });
  } finally {
    held.forEach((bitmap) => bitmap.release());
  }
}
