import type { Tray } from './pushService';

/** The web app has no tray. It shows each push as a banner, which needs no permission. */
export const tray: Tray = {
  permission: async () => 'granted',
  askPermission: async () => undefined,
  show: async () => false,
  onTap: () => () => undefined,
  clear: async () => undefined,
};
