import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedFile } from '@/services/media/media.types';

const QUALITY = 0.9;

/** Rejects if the device cannot read the image, as most browsers cannot read HEIC. */
export async function toJpeg({ uri, name }: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  try {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
    return { uri: saved.uri, name };
  } finally {
    // Each holds the whole bitmap, which the garbage collector cannot see.
    image.release();
    context.release();
  }
}
