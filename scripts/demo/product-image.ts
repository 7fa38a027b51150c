import { Readable } from 'node:stream';

import { imageUrlOf, type Actor, type Product } from '@/domain/rows';
import { addAttachment } from '@/server/media/attachments';
import { receiveFile, withIncomingPath } from '@/server/media/receive-file';
import type { WorkspaceStorage } from '@/server/storage/rows';

/** Stores a picture as an upload does. Resolves with the product that points at it, which is not saved yet. */
export function withImage(
  workspace: WorkspaceStorage,
  uploader: Actor,
  product: Product,
  picture: Buffer,
): Promise<Product> {
  return withIncomingPath(workspace, async (path) => {
    const file = await receiveFile(Readable.from([picture]), '', path);
    const form = { parentType: 'product', parentId: product.id, fileName: product.name };
    const { id } = await addAttachment(workspace, uploader, form, file);
    return { ...product, imageUrl: imageUrlOf(id) };
  });
}
