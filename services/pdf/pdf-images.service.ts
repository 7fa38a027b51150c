import type { PrintedImage } from '@/domain/pdf';
import type { MediaService } from '@/services/media/media.service';

import { inlineImage } from './inline-image.adapter';

/** Each holds a whole bitmap. */
const AT_ONCE = 8;

/** Resolves with data URIs by product id, of the images that are on the device and can be read. */
export type ImageInliner = (images: readonly PrintedImage[], signal?: AbortSignal) => Promise<Map<string, string>>;

/** The inliner scales each image once, so an early call makes a later one quick. */
export function createImageInliner({ files, folder }: MediaService): ImageInliner {
  const scaled = new Map<string, Promise<string | null>>();

  async function inline({ imageId, size }: PrintedImage): Promise<string | null> {
    const name = files.nameOf(imageId);
    if (!name) return null;
    const key = `${imageId} ${size.width} ${size.height}`;
    const image = scaled.get(key) ?? inlineImage(folder, name, size).catch(() => null);
    scaled.set(key, image);
    return image;
  }

  return async (images, signal) => {
    const inlined = new Map<string, string>();
    const waiting = [...images];
    async function work(): Promise<void> {
      for (let next = waiting.pop(); next && !signal?.aborted; next = waiting.pop()) {
        const image = await inline(next);
        if (image) inlined.set(next.productId, image);
      }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, work));
    return inlined;
  };
}
