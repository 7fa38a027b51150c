import { imageUrlOf, type Actor, type Product } from '@/domain/rows';
import type { WorkspaceStorage } from '@/server/storage/rows';

import { upload } from './upload';

/** Stores a picture. Resolves with the product that points at it, which is not saved yet. */
export async function withImage(
  workspace: WorkspaceStorage,
  uploader: Actor,
  product: Product,
  picture: Buffer,
): Promise<Product> {
  const form = { parentType: 'product', parentId: product.id, fileName: product.name } as const;
  return { ...product, imageUrl: imageUrlOf((await upload(workspace, uploader, form, picture)).id) };
}
