import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValues } from './types';

// AsyncStorage rejects an empty batch.
const getMany: KeyValues['getMany'] = async (keys) =>
  keys.length > 0 ? AsyncStorage.multiGet(keys) : [];

export const keyValues: KeyValues = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany,
  async getAll(prefix) {
    return getMany((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  },
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  onOutsideChange: () => () => undefined,
};
