import type { Push } from '@janitorial/domain';
import { pushSchema } from '@janitorial/domain/schemas';
import type { Socket } from 'socket.io-client';
import type { Device } from '../device/types';
import { openShelf } from '../storage/shelf';
import { inBackground } from '../tasks';
import type { PushService, Tray } from './pushService';

const TOKEN = 'token';

/** Pushes over the app's own socket. One that nobody saw goes unacknowledged, and so is mailed. */
export function createLocalPushService(
  device: Device,
  socket: Socket,
  tray: Tray,
  channelName: () => string,
): PushService {
  const shelf = openShelf<string>(device.keyValues, 'push');
  const receivers = new Set<(push: Push) => boolean>();
  const openedIds = new Set<string>();

  async function present(push: Push, acknowledge: () => void): Promise<void> {
    const isInTray = await tray.show(push, channelName()).catch(() => false);
    if (isInTray || [...receivers].some((receive) => receive(push))) acknowledge();
  }

  socket.on('push', (message: unknown, acknowledge: () => void) => {
    const push = pushSchema.safeParse(message).data;
    if (push) inBackground(present(push, acknowledge));
  });

  return {
    async register() {
      const known = (await shelf.read([TOKEN])).get(TOKEN);
      if (known) return known;
      const token = `local-${device.newId()}`;
      await shelf.write([[TOKEN, token]]);
      return token;
    },
    onReceive(handler) {
      receivers.add(handler);
      return () => void receivers.delete(handler);
    },
    onOpen: (handler) =>
      tray.onTap((push) => {
        if (openedIds.has(push.id)) return;
        openedIds.add(push.id);
        handler(push);
      }),
  };
}
