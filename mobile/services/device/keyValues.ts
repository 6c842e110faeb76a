import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValues } from './types';

// AsyncStorage rejects an empty batch.
export const keyValues: KeyValues = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const values = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => values.get(key) ?? null);
  },
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  onOutsideChange: () => () => undefined,
};
