import { ERRORS, Metadata } from '@tus/server';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { checksumFields } from '@/domain/media/checksum';
import type { UploadReply } from '@/domain/protocol/wire';
import { id } from '@/domain/rows/values';
import { addAttachment } from '@/server/media/attachments';
import { checkSize } from '@/server/media/receive-file';
import { ResumableUploads } from '@/server/media/resumable';
import { parseInput } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';

import { idInPath } from './request';

const PATH = '/attachments/uploads';

function readMetadata(header: unknown): object {
  try {
    return Metadata.parse(String(header));
  } catch {
    return {};
  }
}

/** The length must be known from the start, so that a file past its limit is refused before any of it is sent. */
const creationHeaders = z.object({
  'upload-length': z.string().regex(/^\d+$/).transform(Number),
  'upload-metadata': z.preprocess(readMetadata, z.object({ id, filetype: z.string().nullish() })),
});

/** The tus protocol moves the bytes. A last call makes them an attachment, by the checks of the multipart call. */
export async function resumableUploadRoutes(app: FastifyInstance, storage: Storage): Promise<void> {
  const uploads = new ResumableUploads(storage);

  async function answer(request: FastifyRequest, reply: FastifyReply, uploadId: string): Promise<void> {
    const tus = await uploads.serverFor({ userId: request.user.id, id: uploadId }, PATH, (_request, error) => {
      if ('status_code' in error && error.status_code < 500) return undefined;
      request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
      // The library's own reply would quote the error, with its paths.
      return ERRORS.UNKNOWN_ERROR;
    });
    void reply.hijack();
    await tus.handle(request.raw, reply.raw);
  }

  app.addContentTypeParser('application/offset+octet-stream', (_request, _body, done) => done(null));

  app.post(PATH, async (request, reply) => {
    const { 'upload-length': length, 'upload-metadata': metadata } = parseInput(creationHeaders, request.headers);
    checkSize(metadata.filetype ?? '', length);
    await uploads.makeRoomFor(request.user.id);
    await answer(request, reply, metadata.id);
  });

  app.route({
    method: ['HEAD', 'PATCH', 'DELETE'],
    url: `${PATH}/:id`,
    handler: (request, reply) => answer(request, reply, idInPath(request)),
  });

  app.post(`${PATH}/:id/finish`, async (request): Promise<UploadReply> => {
    const { workspace, user, body } = request;
    const form = { ...(body as object), id: idInPath(request) };
    const row = await uploads.finish({ userId: user.id, id: form.id }, parseInput(checksumFields, form), (file) =>
      addAttachment(workspace, user, form, file),
    );
    return { remoteId: row.id, row };
  });
}
