import type { DocumentPickerAsset } from 'expo-document-picker';

export function withPickedFile<Result>(
  { uri, file }: DocumentPickerAsset,
  handle: (file: Pick<Blob, 'size' | 'arrayBuffer'>) => Promise<Result>,
): Promise<Result> {
  URL.revokeObjectURL(uri);
  return handle(file as File);
}
