import type { KeyValues } from '../device/types';

/** The format of every stored value. A change to one needs a new number and a migration. */
export const STORAGE_FORMAT = 1;

/** The values under one key prefix, by name. */
export interface Shelf<Value> {
  names(): Promise<string[]>;
  /** All of them, or those named. Absent and damaged ones are left out. */
  read(names?: string[]): Promise<Map<string, Value>>;
  write(entries: [name: string, value: Value][]): Promise<void>;
  remove(names: string[]): Promise<void>;
  clear(): Promise<void>;
  onOutsideChange(listener: (names: string[]) => void): () => void;
}

// One damaged value must not keep the app from opening, or the other items from being sent.
function parsed<Value>(text: string | null): Value | null {
  try {
    return text ? (JSON.parse(text) as Value) : null;
  } catch {
    return null;
  }
}

export function openShelf<Value>(keyValues: KeyValues, ...path: string[]): Shelf<Value> {
  // The format is in the key, so a release never reads or overwrites a newer release's values.
  const prefix = `v${STORAGE_FORMAT}/${path.join('/')}/`;
  const keyOf = (name: string): string => prefix + name;
  const namesIn = (keys: readonly string[]): string[] =>
    keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  const allNames = async (): Promise<string[]> => namesIn(await keyValues.keys());
  const remove = (names: string[]): Promise<void> => keyValues.removeMany(names.map(keyOf));

  return {
    names: allNames,
    async read(wanted) {
      const entries = wanted ? keyValues.getMany(wanted.map(keyOf)) : keyValues.getAll(prefix);
      const values = new Map<string, Value>();
      for (const [key, text] of await entries) {
        const value = parsed<Value>(text);
        if (value !== null) values.set(key.slice(prefix.length), value);
      }
      return values;
    },
    write: (entries) =>
      keyValues.setMany(entries.map(([name, value]) => [keyOf(name), JSON.stringify(value)])),
    remove,
    clear: async () => remove(await allNames()),
    onOutsideChange: (listener) =>
      keyValues.onOutsideChange((keys) => {
        const names = namesIn(keys);
        if (names.length > 0) listener(names);
      }),
  };
}
