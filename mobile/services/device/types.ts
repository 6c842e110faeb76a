// All that the services need from a phone or a browser. Tests pass in their own.
import type { AxiosAdapter } from 'axios';

export interface Clock {
  now(): number;
  /** Answers with a function that cancels the timer. */
  after(milliseconds: number, task: () => void): () => void;
}

/** An absent key's value is null. */
export type Entries = readonly (readonly [key: string, value: string | null])[];

export interface KeyValues {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<Entries>;
  /** Every entry whose key starts with the prefix. */
  getAll(prefix: string): Promise<Entries>;
  /** Resolves once the values are on disk. They are written in the order given. */
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  /** Tells of keys that another browser tab changed. */
  onOutsideChange(listener: (keys: string[]) => void): () => void;
}

/** Paths are relative, since iOS moves the app's folder on an update. */
export interface Files {
  readText(path: string): Promise<string | null>;
  write(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Takes over a temporary file. */
  adopt(temporaryUri: string, path: string): Promise<void>;
  displayUri(path: string): Promise<string | null>;
  /** The file in the form that this platform's `FormData` takes. */
  uploadPart(path: string): Promise<Blob | null>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;
  remove(paths: string[]): Promise<void>;
}

export interface Signals {
  /** What the system believes about the network. It can be wrong both ways. */
  onNetworkHint(listener: (isConnected: boolean) => void): () => void;
  onForeground(listener: () => void): () => void;
}

/** Runs tasks of one name one at a time, across browser tabs too. */
export type WithLock = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

export interface Device {
  /** The server's origin, without `/api`. */
  serverUrl: string;
  httpAdapter?: AxiosAdapter;
  /** Settles once something is on screen. The start's calls wait for it, as they would slow it. */
  firstScreen: Promise<void>;
  clock: Clock;
  keyValues: KeyValues;
  files: Files;
  signals: Signals;
  withLock: WithLock;
  newId(): string;
}
