import type { MediaFolder } from '@/services/media/media.types';
import type { Size } from '@/services/media/picking/scale-image.adapter';

const JPEG_QUALITY = 0.85;

let pen: CanvasRenderingContext2D | undefined;

/** A JPEG on white, which goes into a PDF as it is. In a browser, expo-image-manipulator scales pixel by pixel. */
export async function inlineImage(
  folder: Required<MediaFolder>,
  name: string,
  { width, height }: Size,
): Promise<string> {
  const blob = await folder.blobOf(name);
  const bitmap = await createImageBitmap(blob, { resizeWidth: width, resizeHeight: height, resizeQuality: 'medium' });
  // `willReadFrequently` keeps the pixels off the graphics card, from which each would have to be read back.
  pen ??= document.createElement('canvas').getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  const canvas = Object.assign(pen.canvas, { width, height });
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
