import swagger from '@fastify/swagger';
import { errorBodySchema } from '@janitorial/domain/schemas';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { VERSION } from '../version';
import type { Api } from './routes';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The shape of a body that the handler reads and checks piece by piece. */
    streamedBody?: z.ZodType;
  }
}

export async function documentRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Janitorial API', version: VERSION },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...rest }) {
      const { access, streamedBody } = rest.route.config ?? {};
      return jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          body: streamedBody ?? schema.body,
          security: access === 'public' ? [] : [{ token: [] }],
          response: { ...(schema.response as object), default: errorBodySchema },
        },
      });
    },
  });

  api.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: { summary: 'This document', response: { 200: z.unknown() } },
    },
    () => api.swagger(),
  );
}
