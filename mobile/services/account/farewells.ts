import type { Connection } from '../api/connection';
import { createApi } from '../api/endpoints';
import { failureCodeOf } from '../api/failure';
import { createHttp } from '../api/http';
import type { Device } from '../device/types';
import { openShelf } from '../storage/shelf';
import { coalesced } from '../tasks';

/** Tokens that were signed out of, kept until the server has been told. */
export interface Farewells {
  add(token: string): Promise<void>;
  send(): Promise<void>;
}

export function createFarewells(device: Device, connection: Connection): Farewells {
  const tokens = openShelf<string>(device.keyValues, 'signed-out');
  // With a full disk the server can still be told, as long as the app stays open.
  const unsaved = new Map<string, string>();
  return {
    async add(token) {
      const name = device.newId();
      await tokens.write([[name, token]]).catch(() => unsaved.set(name, token));
    },
    send: coalesced(async () => {
      for (const [name, token] of [...unsaved, ...(await tokens.read())]) {
        await createApi(createHttp(device, { token, onOutcome: connection.noteOutcome }))
          .signOut()
          .catch((error: unknown) => {
            if (failureCodeOf(error) !== 'unauthenticated') throw error;
          });
        unsaved.delete(name);
        await tokens.remove([name]);
      }
    }),
  };
}
