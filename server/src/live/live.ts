import type { Server as HttpServer } from 'node:http';
import type { CaseChanged, Push } from '@janitorial/domain';
import { Server as SocketServer, type Socket } from 'socket.io';
import { requireAccess } from '../auth/access';
import { authenticate, type Session } from '../auth/sessions';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { createTransportCheck } from '../http/transport';
import type { Settings } from '../settings';
import { SECOND } from '../time';
import { shareBetweenInstances } from './cluster';

export const ACKNOWLEDGE_WAIT = 10 * SECOND;

/** Reaches open apps, on this instance and on the others. */
export interface Live {
  attach(server: HttpServer): void;
  caseChanged(userIds: string[], change: CaseChanged): void;
  memberChanged(userId: string): void;
  /** Resolves to whether any of the user's apps acknowledged it. */
  push(userId: string, push: Push): Promise<boolean>;
  closeSessions(tokenHashes: string[]): void;
  /** Ends this instance's connections in a way that makes the apps reconnect. */
  dropConnections(): void;
  close(): Promise<void>;
}

// Rooms say only who someone is. What they may hear is decided anew with each change.
const userRoom = (userId: string): string => `user ${userId}`;
const sessionRoom = (tokenHash: string): string => `session ${tokenHash}`;

export function createLive({
  database,
  now,
  output,
  settings,
}: Pick<Context, 'database' | 'now' | 'output'> & { settings: Settings }): Live {
  const isSecure = createTransportCheck(settings);
  const { storage } = settings;
  const cluster =
    storage.engine === 'postgres' ? shareBetweenInstances(storage.connection, output) : null;
  const io = new SocketServer({
    path: '/api/socket',
    addTrailingSlash: false,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    connectTimeout: 10 * SECOND,
    allowRequest: (request, answer) => answer(null, isSecure(request)),
    adapter: cluster?.adapter,
  });

  async function admit(socket: Socket): Promise<Session> {
    const session = await authenticate(database.read, socket.handshake.auth.token, now());
    requireAccess(session.member, 'notDeactivated');
    return session;
  }

  io.use((socket, next) => {
    admit(socket)
      .then(({ user, tokenHash }) => socket.join([userRoom(user.id), sessionRoom(tokenHash)]))
      .then(
        () => next(),
        (error: unknown) => {
          const { code } = error instanceof ApiError ? error : new ApiError('internal');
          next(Object.assign(new Error(code), { data: { code } }));
        },
      );
  });
  // The token may have ended between the first check and the moment that the socket could be closed.
  io.on('connection', (socket) => void admit(socket).catch(() => socket.conn.close()));

  return {
    attach: (server) => void io.attach(server),
    // An empty list of rooms would mean everyone.
    caseChanged(userIds, change) {
      if (userIds.length > 0) io.to(userIds.map(userRoom)).emit('case.changed', change);
    },
    closeSessions(tokenHashes) {
      if (tokenHashes.length > 0) io.in(tokenHashes.map(sessionRoom)).disconnectSockets(true);
    },
    memberChanged: (userId) => void io.to(userRoom(userId)).emit('member.changed'),
    push: (userId, push) =>
      new Promise((resolve) => {
        io.to(userRoom(userId))
          .timeout(ACKNOWLEDGE_WAIT)
          .emit('push', push, (_timeout: Error | null, answers: unknown[]) =>
            resolve(answers.length > 0),
          );
      }),
    dropConnections: () => void io.engine.close(),
    async close() {
      await io.sockets.adapter.close();
      await cluster?.close();
    },
  };
}
