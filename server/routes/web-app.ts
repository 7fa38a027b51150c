import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { API_PREFIXES } from '@/domain/protocol/wire';
import { RequestRefusal } from '@/server/request-refusal';

/** Expo puts a hash of the content into the names of bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

const OWN = "'self'";

export async function securityHeaders(app: FastifyInstance, isHttps: boolean): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [OWN],
        scriptSrc: [OWN, "'wasm-unsafe-eval'"],
        workerSrc: [OWN, 'blob:'],
        styleSrc: [OWN, "'unsafe-inline'"],
        imgSrc: [OWN, 'blob:', 'data:'],
        mediaSrc: [OWN, 'blob:', 'data:'],
        fontSrc: [OWN, 'data:'],
        connectSrc: [OWN, 'blob:', 'data:'],
        frameSrc: [OWN, 'blob:'],
        // A PDF opened from a blob inherits this policy, and the browser's viewer counts as an object.
        objectSrc: ['blob:'],
        baseUri: [OWN],
        formAction: [OWN],
        frameAncestors: [OWN],
      },
    },
  });
}

/** A screen's address, as opposed to a missing file or an unknown API call. */
function isScreen({ method, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  const isApi = API_PREFIXES.some((prefix) => path.startsWith(prefix));
  return (method === 'GET' || method === 'HEAD') && !isApi && !/\.\w+$/.test(path);
}

/** Serves the browser app from `folder`, if there is one, and answers every unknown path. */
export async function webAppRoutes(app: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) {
    await app.register(serveFiles, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (folder && isScreen(request)) return reply.sendFile('index.html');
    throw new RequestRefusal(404, 'not_found', 'There is nothing at this address.');
  });
}
