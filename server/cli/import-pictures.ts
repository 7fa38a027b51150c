import { readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';

import { openPictures, planPictures, savePictures, type PlannedPicture, type SourceFile } from '@/domain/importing';
import { imageUrlOf, PRODUCT_IMAGE_SIDE, type Actor } from '@/domain/rows';
import { unpaced } from '@/domain/sheets';
import { addAttachment } from '@/server/media/attachments';
import { receiveFile, withIncomingPath } from '@/server/media/receive-file';
import { writeRows } from '@/server/storage/locked-clock';
import { liveRows, rowById, type WorkspaceStorage } from '@/server/storage/rows';

import { printReport } from './import-report';
import { inWorkspace } from './open-workspace';

function filesAt(place: string): SourceFile[] {
  const found = statSync(place, { throwIfNoEntry: false });
  if (!found) throw new Error(`There is no folder or file at ${place}.`);
  if (!found.isDirectory()) return [{ path: basename(place), size: found.size, read: () => readFile(place) }];
  return readdirSync(place, { recursive: true, encoding: 'utf8' }).flatMap((path) => {
    const file = statSync(join(place, path), { throwIfNoEntry: false });
    return file?.isFile()
      ? { path: path.replaceAll('\\', '/'), size: file.size, read: () => readFile(join(place, path)) }
      : [];
  });
}

/** Null if it is no picture that can be read. */
async function scaled(bytes: Uint8Array): Promise<Buffer | null> {
  // Loaded only here, so that the server itself runs without it.
  const { default: sharp } = await import('sharp');
  const picture = sharp(bytes).autoOrient();
  try {
    const { hasAlpha } = await picture.metadata();
    picture.resize(PRODUCT_IMAGE_SIDE, PRODUCT_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true });
    return await picture.toFormat(hasAlpha ? 'png' : 'jpeg').toBuffer();
  } catch {
    return null;
  }
}

async function setPicture(
  workspace: WorkspaceStorage,
  uploader: Actor,
  planned: PlannedPicture,
  picture: Buffer,
): Promise<void> {
  const { product, fileName } = planned;
  const { id } = await withIncomingPath(workspace, async (path) => {
    const file = await receiveFile(Readable.from([picture]), '', path);
    const name = `${fileName}.${file.mime === 'image/png' ? 'png' : 'jpg'}`;
    return addAttachment(workspace, uploader, { parentType: 'product', parentId: product.id, fileName: name }, file);
  });
  await writeRows(workspace, async (locked) => {
    const current = await rowById(locked, 'products', product.id);
    return { products: current ? [{ ...current, imageUrl: imageUrlOf(id) }] : [] };
  });
}

export async function importPictures(place: string, flags: { workspace?: string; dryRun?: boolean }): Promise<void> {
  const source = await openPictures(filesAt(place));
  await inWorkspace(flags.workspace, async ({ workspace, reader, units }) => {
    const plan = await planPictures(source, reader, unpaced);
    if (flags.dryRun) return printReport('Images', plan.report, units, true);

    const manager = (await liveRows(workspace, 'users')).find(({ role, disabled }) => role === 'manager' && !disabled);
    if (!manager) throw new Error('Images are stored in the name of a manager, and this workspace has none.');
    const store = async (planned: PlannedPicture, bytes: Uint8Array): Promise<boolean> => {
      const picture = await scaled(bytes);
      if (picture) await setPicture(workspace, manager, planned, picture);
      return picture !== null;
    };
    printReport('Images', await savePictures(source, plan, store, unpaced), units);
  });
}
