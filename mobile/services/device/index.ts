import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { files } from './files';
import { firstScreen } from './firstScreen';
import { keyValues } from './keyValues';
import { createLocks } from './locks';
import { onNetworkHint } from './networkHint';
import { serverUrl } from './serverUrl';
import type { Device } from './types';

export const thisDevice: Device = {
  serverUrl,
  firstScreen,
  keyValues,
  files,
  withLock: createLocks(),
  newId: randomUUID,
  clock: {
    now: () => Date.now(),
    after(milliseconds, task) {
      const timer = setTimeout(task, milliseconds);
      return () => clearTimeout(timer);
    },
  },
  signals: {
    onNetworkHint,
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  },
};
