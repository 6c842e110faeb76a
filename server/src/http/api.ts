import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { authRoutes } from '../auth/routes';
import { caseRoutes } from '../cases/routes';
import type { Context } from '../context';
import { deletionRoutes } from '../deletion/routes';
import { inviteRoutes } from '../invites/routes';
import { locationRoutes } from '../locations/routes';
import { organizationRoutes } from '../organizations/routes';
import { profileRoutes } from '../people/profileRoutes';
import { memberRoutes } from '../people/routes';
import { photoRoutes } from '../photos/routes';
import type { Settings } from '../settings';
import { siteRoutes } from '../sites/routes';
import { parseBodies } from './bodies';
import { ApiError, inputErrorOf, unavailable } from './errors';
import { guardRoutes } from './guard';
import { documentRoutes } from './openapi';
import type { Api, Routes } from './routes';

const healthRoutes: Routes = (api, { database }) => {
  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      try {
        await database.read.selectFrom('migrations').select('number').execute();
      } catch (error) {
        throw unavailable('The database is not answering.', error);
      }
      return { status: 'ok' as const };
    },
  );
};

const ALL_ROUTES: Routes[] = [
  healthRoutes,
  authRoutes,
  profileRoutes,
  organizationRoutes,
  siteRoutes,
  locationRoutes,
  memberRoutes,
  inviteRoutes,
  caseRoutes,
  photoRoutes,
  deletionRoutes,
];

export async function registerApi(
  scope: FastifyInstance,
  context: Context,
  settings: Settings,
): Promise<void> {
  const api: Api = scope.withTypeProvider();
  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'body' }) => (input: unknown) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: inputErrorOf(error, httpPart) } : { value: data };
  });
  // Reply schemas type the handlers and feed the OpenAPI document. The tests hold replies to them.
  api.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  parseBodies(api);
  guardRoutes(api, context, settings.rateLimit);
  await api.register(compress, { threshold: 2048, globalDecompression: false });
  await documentRoutes(api);

  // A scope each, so that one resource's body parser is not another's.
  for (const routes of ALL_ROUTES) {
    await api.register(async (own) => routes(own.withTypeProvider(), context));
  }
  // Keeps unknown API paths from reaching the web app.
  api.all('/*', { config: { access: 'public' }, schema: { hide: true } }, () => {
    throw new ApiError('not_found');
  });
}
