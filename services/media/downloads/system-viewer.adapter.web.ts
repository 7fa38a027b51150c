import { nameWithExtension } from '@/domain/media/admit-file';
import { ATTACHMENT_TYPES, type Attachment } from '@/domain/rows';
import type { PickedFile } from '@/services/media/media.types';

export async function saveElsewhere({ uri, name }: PickedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}

export function shareFile(uri: string, { fileName, mime }: Attachment): Promise<void> {
  return saveElsewhere({ uri, name: nameWithExtension(fileName, ATTACHMENT_TYPES[mime]?.extension ?? '') });
}

/** Opens a PDF in a new tab. Any other file is saved, as is a PDF that the browser cannot or may not show. */
export async function openInSystemViewer(uri: string, attachment: Attachment): Promise<void> {
  if (attachment.mime === 'application/pdf' && navigator.pdfViewerEnabled && window.open(uri)) return;
  await shareFile(uri, attachment);
}
