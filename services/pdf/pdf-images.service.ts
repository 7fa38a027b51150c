import type { Plan } from '@/domain/layout';
import { printedImages } from '@/domain/pdf';
import type { MediaService } from '@/services/media/media.service';

import { inlineImage } from './inline-image.adapter';

/** Each holds a whole bitmap. */
const AT_ONCE = 8;

/** Data URIs by product id, of the images that are on the device and can be read. */
export async function inlineImages({ files, folder }: MediaService, plan: Plan): Promise<Map<string, string>> {
  const inlined = new Map<string, string>();
  const waiting = printedImages(plan);
  async function work(): Promise<void> {
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const { productId, imageId, size } = next;
      const name = files.nameOf(imageId);
      const image = name && (await inlineImage(folder, name, size).catch(() => null));
      if (image) inlined.set(productId, image);
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return inlined;
}
