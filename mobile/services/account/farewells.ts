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
  return {
    add: (token) => tokens.write([[device.newId(), token]]),
    send: coalesced(async () => {
      for (const [name, token] of await tokens.read()) {
        await createApi(createHttp(device, { token, onOutcome: connection.noteOutcome }))
          .signOut()
          .catch((error: unknown) => {
            if (failureCodeOf(error) !== 'unauthenticated') throw error;
          });
        await tokens.remove([name]);
      }
    }),
  };
}
