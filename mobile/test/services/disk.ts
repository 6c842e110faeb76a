import type { Files, KeyValues } from '../../services/device/types';
import { never, type Process } from './process';

type Content = string | Uint8Array<ArrayBuffer>;

/** A device's storage. It can fill up, and kill the app before any write, in mid-batch too. */
export class Disk {
  values = new Map<string, string>();
  files = new Map<string, Content>();
  /** What the camera has made, by URI. */
  temporary = new Map<string, Uint8Array<ArrayBuffer>>();
  /** In bytes. At 0 every write fails, and removing still works. */
  capacity = Infinity;
  writesBeforeKill = Infinity;
  /** How many keys and values have been read or written. */
  work = 0;
  private watchers = new Set<{ process: Process; listener(keys: string[]): void }>();

  get used() {
    const contents = [...this.values.values(), ...this.files.values()];
    return contents.reduce((sum, { length }) => sum + length, 0);
  }

  keysWith(part: string) {
    return [...this.values.keys(), ...this.files.keys()].filter((key) => key.includes(part));
  }

  private store<Value extends Content>(place: Map<string, Value>, key: string, value?: Value) {
    this.work++;
    if (value === undefined) return void place.delete(key);
    const growth = value.length - (place.get(key)?.length ?? 0);
    if (this.capacity < Infinity && (this.capacity === 0 || this.used + growth > this.capacity)) {
      throw new Error('No space left on device');
    }
    place.set(key, value);
  }

  private async write<Value extends Content>(
    process: Process,
    place: Map<string, Value>,
    changes: [key: string, value?: Value][],
  ) {
    await null;
    const done: string[] = [];
    try {
      for (const [key, value] of changes) {
        if (process.isAlive && this.writesBeforeKill-- <= 0) {
          this.writesBeforeKill = Infinity;
          process.kill();
        }
        if (!process.isAlive) break;
        this.store(place, key, value);
        done.push(key);
      }
    } finally {
      if (place === this.values && done.length > 0) this.tellOthers(process, done);
    }
    if (!process.isAlive) await never();
  }

  private tellOthers(writer: Process, keys: string[]) {
    for (const { process, listener } of [...this.watchers]) {
      if (process !== writer && process.isAlive) listener(keys);
    }
  }

  seenBy(process: Process): { keyValues: KeyValues; files: Files } {
    const read = async <Result>(look: () => Result) => {
      await null;
      if (!process.isAlive) return never<Result>();
      const result = look();
      this.work += Array.isArray(result) ? result.length : 1;
      return result;
    };
    const absent = (keys: string[]) => keys.map((key): [string] => [key]);
    return {
      keyValues: {
        keys: () => read(() => [...this.values.keys()]),
        getMany: (keys) =>
          read(() => keys.map((key) => [key, this.values.get(key) ?? null] as const)),
        getAll: (prefix) => read(() => [...this.values].filter(([key]) => key.startsWith(prefix))),
        setMany: (entries) => this.write(process, this.values, entries),
        removeMany: (keys) => this.write(process, this.values, absent(keys)),
        onOutsideChange: (listener) => {
          const watcher = { process, listener };
          this.watchers.add(watcher);
          return () => void this.watchers.delete(watcher);
        },
      },
      files: {
        readText: (path) => read(() => (this.files.get(path) as string | undefined) ?? null),
        write: (path, content) => this.write(process, this.files, [[path, content]]),
        adopt: (uri, path) => this.write(process, this.files, [[path, this.temporary.get(uri)]]),
        displayUri: (path) => read(() => (this.files.has(path) ? `file:///${path}` : null)),
        uploadPart: (path) =>
          read(() => {
            const content = this.files.get(path);
            return content ? new Blob([content], { type: 'image/jpeg' }) : null;
          }),
        list: (folder) =>
          read(() => [...this.files.keys()].filter((path) => path.startsWith(`${folder}/`))),
        remove: (paths) => this.write(process, this.files, absent(paths)),
      },
    };
  }
}
