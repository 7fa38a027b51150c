import { getDocumentAsync } from 'expo-document-picker';

import { checkCatalogueSize, readCatalogueTable, type CatalogueTable } from '@/domain/importing';

import { withPickedFile } from './picked-file.adapter';

export interface CatalogueFile {
  name: string;
  table: CatalogueTable;
}

/** Null if the user cancels. Any type may be picked, since providers label CSV files in many ways. */
export async function pickCatalogueFile(onPicked: () => void): Promise<CatalogueFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  onPicked();
  return withPickedFile(asset, async (file) => {
    checkCatalogueSize(file.size);
    return { name: asset.name, table: readCatalogueTable(new Uint8Array(await file.arrayBuffer())) };
  });
}
