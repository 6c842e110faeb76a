import { existsSync } from 'node:fs';
import { relative } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './errors';

// Every file in these folders has a hash of its content in its name.
const HASHED = /^\/?(_expo[\\/]static|assets)[\\/]/;
const FILE_NAME = /\.\w+$/;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  if (!existsSync(root)) return;
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    dotfiles: 'allow',
    cacheControl: false,
    setHeaders(reply, path) {
      const isHashed = HASHED.test(relative(root, path));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      reply.header('vary', 'Accept-Encoding');
    },
  });

  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    if (path === 'api') throw new ApiError('not_found');
    // Any other path is a screen, which the app finds by itself.
    return reply.sendFile(HASHED.test(path) || FILE_NAME.test(path) ? path : 'index.html');
  });
}
