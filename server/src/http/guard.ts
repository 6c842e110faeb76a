import { requireAccess, type Access } from '../auth/access';
import { authenticate, noteUse, type Session } from '../auth/sessions';
import type { Context } from '../context';
import { createRateLimit } from './rateLimit';
import type { Api } from './routes';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `member` when left out. */
    access?: Access | 'public';
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }
}

/** Checks the token, the rate and the route's `access`, before any of the body is read. */
export function guardRoutes(api: Api, context: Context, callsPerMinute: number): void {
  const { database, now } = context;
  const countCall = createRateLimit(callsPerMinute);

  api.decorateRequest('session');
  api.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = await authenticate(database.read, token, now());
    countCall(session.user.id, now());
    noteUse(context, session);
    requireAccess(session.member, access);
    request.session = session;
  });
}
