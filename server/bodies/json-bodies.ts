import { gunzipSync } from 'node:zlib';

import { errorCodes, type FastifyInstance, type FastifyRequest } from 'fastify';

import { RequestRefusal } from '@/server/request-refusal';

import { checkJsonShape } from './json-shape';

/** In one go, so that many small bodies cannot all be half-way to the limit at once. */
function inflated({ headers, routeOptions }: FastifyRequest, body: Buffer): Buffer {
  const encoding = headers['content-encoding']?.toLowerCase() ?? 'identity';
  if (encoding === 'identity') return body;
  if (encoding !== 'gzip') throw new RequestRefusal(415, 'invalid', 'A body is sent as it is, or with gzip.');
  try {
    return gunzipSync(body, { maxOutputLength: routeOptions.bodyLimit });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE')
      throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    throw new RequestRefusal(400, 'invalid', 'This body is not gzip.');
  }
}

export function readJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    // Many clients name JSON as the type of every request, also of one with no body.
    if (body.length === 0) return done(null, undefined);
    try {
      const json = inflated(request, body);
      checkJsonShape(json);
      void parse(request, json.toString(), done);
    } catch (error) {
      done(error as Error);
    }
  });
}
