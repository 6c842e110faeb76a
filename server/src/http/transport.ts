import type { IncomingMessage } from 'node:http';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { addressMatcher, isLoopback } from '../addresses';
import type { Settings } from '../settings';
import { ApiError } from './errors';

const SELF = "'self'";

/** Tells whether a request came over TLS, through the proxy that ends TLS, or from this machine. */
export function createTransportCheck(settings: Settings): (request: IncomingMessage) => boolean {
  if (settings.tls || settings.trustedProxies.length === 0) return () => true;
  const isProxy = addressMatcher(settings.trustedProxies);
  return ({ socket: { remoteAddress = '' }, headers }) =>
    headers['x-forwarded-proto'] !== 'http' &&
    (isProxy(remoteAddress) || isLoopback(remoteAddress));
}

export async function secureTransport(app: FastifyInstance, settings: Settings): Promise<void> {
  const isEncrypted = Boolean(settings.tls) || settings.trustedProxies.length > 0;
  // Made once: Fastify's own plugin for it parses these options again on every call.
  const setHeaders = helmet({
    strictTransportSecurity: isEncrypted && { includeSubDomains: false },
    crossOriginResourcePolicy: { policy: settings.devOrigin ? 'cross-origin' : 'same-origin' },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
  });

  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );

  const isSecure = createTransportCheck(settings);
  app.addHook('onRequest', (request, _reply, done) => {
    // A load balancer may check health directly.
    if (isSecure(request.raw) || request.url === '/api/health') done();
    else done(new ApiError('forbidden', { message: 'Use the https address.' }));
  });

  if (settings.devOrigin) {
    await app.register(cors, {
      origin: [settings.devOrigin],
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['ETag', 'Retry-After'],
    });
  }
}
