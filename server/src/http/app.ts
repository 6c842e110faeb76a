import type { Server as HttpServer } from 'node:http';
import { LIMITS } from '@janitorial/domain';
import fastify, { type FastifyHttpOptions, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Settings } from '../settings';
import { MINUTE, SECOND } from '../time';
import { registerApi } from './api';
import { ApiError, createErrorHandler } from './errors';
import { secureTransport } from './transport';
import { serveWebApp } from './webApp';

export type App = FastifyInstance;

export async function createApp(
  context: Context,
  settings: Settings,
  webRoot?: string,
): Promise<App> {
  const handleError = createErrorHandler(context.output);
  const options: FastifyHttpOptions<HttpServer> = {
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // Long enough for a photo on a poor connection, as long as it keeps moving.
    requestTimeout: 10 * MINUTE,
    connectionTimeout: 90 * SECOND,
    frameworkErrors: handleError,
    return503OnClosing: false,
  };
  const app: App = fastify({ ...options, ...(settings.tls && { https: settings.tls }) });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  await secureTransport(app, settings);
  await app.register((scope) => registerApi(scope, context, settings), { prefix: '/api' });
  if (webRoot) await app.register((scope) => serveWebApp(scope, webRoot));
  return app;
}
