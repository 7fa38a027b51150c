import { basename, dirname } from 'node:path';

import multipart from '@fastify/multipart';
import serveFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { checksumFields } from '@/domain/media/checksum';
import { lostFilesRequest, type LostFilesReply } from '@/domain/media/lost-files';
import type { UploadReply } from '@/domain/protocol/wire';
import { ATTACHMENT_TYPES, MAX_ATTACHMENT_BYTES, type Attachment } from '@/domain/rows';
import { addAttachment, attachmentToServe, deleteAttachment, lostAmong } from '@/server/media/attachments';
import { attachmentPath } from '@/server/media/files';
import { keepRemovingLeftovers } from '@/server/media/leftovers';
import { checkAsSent, checkSize, receiveFile, withIncomingPath, type ReceivedFile } from '@/server/media/receive-file';
import { parseInput, RequestRefusal } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';

import { idInPath } from './request';
import { resumableUploadRoutes } from './resumable-uploads';

/** Room for the fields and boundaries around the file. */
const FORM_BYTES = 64 * 1024;

// One byte past the largest limit, so that an oversized file is refused rather than cut to size.
const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 2048, fileSize: MAX_ATTACHMENT_BYTES.video + 1 };

async function readForm(request: FastifyRequest, path: string): Promise<{ form: object; file: ReceivedFile }> {
  const form: Record<string, unknown> = {};
  let file: ReceivedFile | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        form[part.fieldname] = part.value;
      } else {
        form.fileName ??= part.filename;
        file = await receiveFile(part.file, part.mimetype, path);
      }
    }
  } catch (error) {
    // A failed system call, such as a write to a full disk, is the server's fault and worth a retry.
    if (error instanceof RequestRefusal || 'syscall' in (error as Error)) throw error;
    throw new RequestRefusal(
      400,
      'invalid',
      `Send a whole multipart form with one file (${(error as Error).message}).`,
    );
  }
  if (!file) throw new RequestRefusal(400, 'invalid', 'The form has no file.');
  return { form, file };
}

async function upload(request: FastifyRequest): Promise<UploadReply> {
  checkSize('video/mp4', Number(request.headers['content-length'] ?? 0) - FORM_BYTES);
  return withIncomingPath(request.workspace, async (path) => {
    const { form, file } = await readForm(request, path);
    await checkAsSent(path, parseInput(checksumFields, form));
    const row = await addAttachment(request.workspace, request.user, form, file);
    return { remoteId: row.id, row };
  });
}

/** Ends in its real type's extension, so that a saved copy does not open as something else. */
function downloadName({ fileName, mime }: Attachment): string {
  const ending = `.${ATTACHMENT_TYPES[mime]?.extension}`;
  const name = fileName.toLowerCase().endsWith(ending) ? fileName : fileName + ending;
  return encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
}

async function download(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  // A player asks for one range after another, and the file is read through only for the first.
  const isContinued = /^bytes=[1-9]/.test(request.headers.range ?? '');
  const attachment = await attachmentToServe(request.workspace, request.user, idInPath(request), isContinued);
  const path = attachmentPath(request.workspace, attachment.id);
  return reply
    .type(attachment.mime)
    .header('content-disposition', `attachment; filename*=UTF-8''${downloadName(attachment)}`)
    .header('content-security-policy', "default-src 'none'; sandbox")
    .sendFile(basename(path), dirname(path));
}

export async function attachmentRoutes(app: FastifyInstance, storage: Storage): Promise<void> {
  const stopSweeping = await keepRemovingLeftovers(storage, (err) => app.log.error({ err }, 'clean-up failed'));
  app.addHook('onClose', async () => stopSweeping());
  await app.register((resumable) => resumableUploadRoutes(resumable, storage));
  await app.register(multipart, { limits: FORM_LIMITS });
  await app.register(serveFiles, { serve: false, contentType: false, cacheControl: false });

  app.post('/attachments', upload);
  app.post('/attachments/check', async ({ workspace, user, body }): Promise<LostFilesReply> => ({
    lost: await lostAmong(workspace, user, parseInput(lostFilesRequest, body).ids),
  }));
  app.get('/attachments/:id', download);
  app.delete('/attachments/:id', async (request) => ({
    row: await deleteAttachment(request.workspace, request.user, idInPath(request)),
  }));
}
