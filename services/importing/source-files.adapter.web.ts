import type { SourceFile } from '@/domain/importing';
import type { PickedFile } from '@/services/media/media.types';

import type { FileChoice } from './source-files.adapter';

function sourceOf(file: File): SourceFile {
  const read = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return { path: file.webkitRelativePath || file.name, size: file.size, read };
}

/** The document picker cannot ask a browser for a folder. */
export function pickSourceFiles(choice: FileChoice): Promise<SourceFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    multiple: choice === 'many',
    webkitdirectory: choice === 'folder',
  });
  document.body.append(input);
  return new Promise<SourceFile[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])].map(sourceOf));
    input.click();
  }).finally(() => input.remove());
}

export function asPickedFile(name: string, bytes: Uint8Array): PickedFile {
  const blob = new Blob([bytes as Uint8Array<ArrayBuffer>]);
  return { uri: URL.createObjectURL(blob), name, blob };
}
