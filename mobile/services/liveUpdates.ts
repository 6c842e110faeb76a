import { caseChangedSchema } from '@janitorial/domain/schemas';
import { io, type Socket } from 'socket.io-client';
import type { Account } from './account/account';
import { inBackground } from './tasks';
import type { Workspace } from './workspace';

const REJOIN_MS = 5_000;

/** Keeps the workspace in step with other people's changes, until `stop` is called. */
export function startLiveUpdates(
  account: Account,
  workspace: Workspace,
  token: string,
): { socket: Socket; stop(): void } {
  const { device, connection } = account;
  const socket = io(device.serverUrl, {
    path: '/api/socket',
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  let cancelRejoin = (): void => undefined;

  function onLost(): void {
    // Socket.IO tries again by itself, unless it was the server that ended or refused the socket.
    if (socket.active) return;
    inBackground(account.refreshMe());
    cancelRejoin();
    cancelRejoin = device.clock.after(REJOIN_MS, () => socket.connect());
  }

  socket.on('connect', () => {
    connection.noteOutcome(null);
    inBackground(workspace.cases.refresh());
  });
  socket.on('disconnect', onLost);
  socket.on('connect_error', onLost);
  socket.on('member.changed', () => inBackground(account.refresh()));
  socket.on('case.changed', (message: unknown) => {
    const change = caseChangedSchema.safeParse(message).data;
    if (change) workspace.cases.noteChange(change.caseId);
  });
  // `connect` alone would sit out the wait that Socket.IO is in.
  const stopWaking = connection.onWake(() => socket.connected || socket.disconnect().connect());

  return {
    socket,
    stop() {
      stopWaking();
      cancelRejoin();
      socket.off().disconnect();
    },
  };
}
