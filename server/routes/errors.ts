import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { RequestRefusal } from '@/server/request-refusal';

function asRequestRefusal(error: FastifyError, request: FastifyRequest): RequestRefusal {
  if (error instanceof RequestRefusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new RequestRefusal(
      413,
      'too_large',
      `This request's body holds at most ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (error.statusCode && error.statusCode < 500) return new RequestRefusal(error.statusCode, 'invalid', error.message);
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return new RequestRefusal(500, 'server_error', 'The server could not do this. Try again later.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, details, reply: body } = asRequestRefusal(error, request);
  if (details.retryAfterSeconds) void reply.header('retry-after', details.retryAfterSeconds);
  // Closing on a caller who is still sending resets the connection, and they would never read why.
  void reply.removeHeader('connection');
  request.raw.unpipe().resume();
  void reply.status(status).type('application/json').send(body);
}
