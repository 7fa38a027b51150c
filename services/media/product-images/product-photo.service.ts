import { singleChange, updated } from '@/domain/editing/change-set';
import { contentTypeOf, HEIC } from '@/domain/media/content-type';
import { imageUrlOf, PRODUCT_IMAGE_SIDE, type Product } from '@/domain/rows';
import { findRow } from '@/services/database/rows.queries';
import type { MediaFolder, PickedFile } from '@/services/media/media.types';
import { scaleImage, type Size } from '@/services/media/picking/scale-image.adapter';
import type { Workspace } from '@/services/workspace/workspace.service';

const OPAQUE_TYPES = ['image/jpeg', HEIC];

function withinLimit({ width, height }: Size): Size {
  const ratio = Math.min(1, PRODUCT_IMAGE_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * ratio), height: Math.ceil(height * ratio) };
}

/** Frees the picked file and resolves with its small copy. Rejects if it is no image that the device can read. */
export async function toProductImage(folder: MediaFolder, picked: PickedFile): Promise<PickedFile> {
  try {
    const type = contentTypeOf((await folder.measure(picked)).head, picked.name) ?? '';
    const { uri } = await scaleImage(picked.uri, {
      sizeFor: withinLimit,
      mayBeTransparent: !OPAQUE_TYPES.includes(type),
    });
    return { uri, name: picked.name };
  } finally {
    folder.release(picked);
  }
}

/**
 * The earlier image stays among the product's attachments: if this change loses a conflict,
 * the product still points at that one.
 */
export async function setProductImage(
  { database, media }: Workspace,
  { id, name }: Product,
  image: PickedFile | null,
): Promise<void> {
  const file = image && { ...image, name: image.name || name };
  const attachment = file && (await media.attach({ parentType: 'product', parentId: id }, file));
  const product = await database.read((sql) => findRow(sql, 'products', id));
  const imageUrl = attachment && imageUrlOf(attachment.id);
  if (product) await database.commit(singleChange(updated('products', product, { imageUrl })));
}
