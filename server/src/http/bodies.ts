import type { FastifyRequest } from 'fastify';
import { invalidInput } from './errors';
import type { Api } from './routes';

export function parseJson(bytes: Buffer): unknown {
  if (bytes.length === 0) return undefined;
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw invalidInput('body', 'The body is not JSON.');
  }
}

/** Clients label a missing body in many ways, so only a route that needs one refuses it. */
export function parseBodies(api: Api): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (_request: FastifyRequest, bytes: Buffer) => parseJson(bytes),
  );
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
}
