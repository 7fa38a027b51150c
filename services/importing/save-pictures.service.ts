import {
  savePictures,
  type ImportReport,
  type PicturePlan,
  type PictureSource,
  type PlannedPicture,
} from '@/domain/importing';
import type { Pace } from '@/domain/sheets';
import { setProductImage, toProductImage } from '@/services/media/product-images/product-photo.service';
import type { Workspace } from '@/services/workspace/workspace.service';

import { asPickedFile } from './source-files.adapter';

/** Each picture is scaled, kept and queued like one from a product's form. */
export function saveProductPictures(
  workspace: Workspace,
  source: PictureSource,
  plan: PicturePlan,
  pace: Pace,
): Promise<ImportReport> {
  const { folder } = workspace.media;
  async function store({ product, fileName }: PlannedPicture, bytes: Uint8Array): Promise<boolean> {
    const image = await toProductImage(folder, asPickedFile(fileName, bytes)).catch(() => null);
    if (image) await setProductImage(workspace, product, image).finally(() => folder.release(image));
    return image !== null;
  }
  return savePictures(source, plan, store, pace);
}
