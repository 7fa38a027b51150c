import { Readable } from 'node:stream';

import type { Actor, Attachment } from '@/domain/rows';
import { addAttachment } from '@/server/media/attachments';
import { receiveFile, withIncomingPath } from '@/server/media/receive-file';
import type { WorkspaceStorage } from '@/server/storage/rows';

/** Stores a file as an upload does. */
export function upload(
  workspace: WorkspaceStorage,
  uploader: Actor,
  form: Pick<Attachment, 'parentType' | 'parentId' | 'fileName'>,
  content: Buffer,
): Promise<Attachment> {
  return withIncomingPath(workspace, async (path) =>
    addAttachment(workspace, uploader, form, await receiveFile(Readable.from([content]), '', path)),
  );
}
