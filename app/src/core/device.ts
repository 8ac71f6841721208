export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. The store lets calls take turns, so an adapter never sees two at once. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, each an array in column order. */
  execute(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The app's private files, by relative path with `/` between segments of `[A-Za-z0-9._-]`. */
export interface Files {
  /** Makes the folders it needs. The file appears whole or not at all. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array | null>;
  /** An address from which an image can be shown, or null if there is no such file. */
  uri(path: string): Promise<string | null>;
  /** The files directly inside a folder; none if it does not exist. */
  list(folder: string): Promise<{ name: string; size: number }[]>;
  /** Removes a file, or a folder with all it holds, if it exists. */
  remove(path: string): Promise<void>;
}

/** The directory in `Files` from which other apps read the last file that was shared or opened. Signing out removes it. */
export const SHARE_DIRECTORY = 'shared';

/** Small values kept outside any database: tokens, the last account, preferences. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface Network {
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** Whether the device has any network. It says nothing about the server. */
  isOnline(): Promise<boolean>;
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

/** All that the core needs from what it runs on: a phone, a browser or Node. */
export interface Device {
  /** How the office's list of devices names it, such as "Pixel 8". */
  name: string;
  openDatabase(name: string): Promise<SqlConnection>;
  files: Files;
  secrets: Secrets;
  network: Network;
  onForeground(listener: () => void): Unsubscribe;
  /** Writes an unexpected error where a developer can find it. */
  reportFault(error: unknown): void;
  now(): Date;
  /** A random UUID. */
  newId(): string;
}
