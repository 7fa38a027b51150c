import type { DocumentPickerAsset } from 'expo-document-picker';

export function withPickedFile<Result>(
  { uri, file }: DocumentPickerAsset,
  use: (file: Pick<Blob, 'size' | 'arrayBuffer'>) => Promise<Result>,
): Promise<Result> {
  URL.revokeObjectURL(uri);
  return use(file as File);
}
