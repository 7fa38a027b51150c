import { File } from 'expo-file-system';

import type { MediaFolder } from '@/services/media/media.types';
import { scaleImage, type Size } from '@/services/media/picking/scale-image.adapter';

/** The image at this size in pixels, as a data URI: iOS leaves a `file://` image out of a PDF. */
export async function inlineImage(folder: MediaFolder, name: string, size: Size): Promise<string> {
  const mayBeTransparent = !name.endsWith('.jpg');
  const scaled = await scaleImage(await folder.uriOf(name), { sizeFor: () => size, mayBeTransparent, base64: true });
  new File(scaled.uri).delete();
  return `data:image/${mayBeTransparent ? 'png' : 'jpeg'};base64,${scaled.base64}`;
}
