const PREFIX = '/attachments/';

/** A product's `imageUrl` for one of its attachments. */
export function imageUrlOf(attachmentId: string): string {
  return PREFIX + attachmentId;
}

export function imageIdOf({ imageUrl }: { imageUrl: string | null }): string | null {
  return imageUrl?.slice(PREFIX.length) ?? null;
}

/** In pixels, on its longer side. Every device keeps the image of every placed product, so each must be small. */
export const PRODUCT_IMAGE_SIDE = 512;
