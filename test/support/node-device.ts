import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Device, Files, SqlConnection } from '../../app/src/core/device';

export function openSqlite(path: string): SqlConnection {
  const database = new Sqlite(path);
  database.pragma('journal_mode = wal');
  return {
    async execute(sql, params) {
      const statement = database.prepare(sql);
      // better-sqlite3 would bind every number as a float; the phone and the browser bind whole ones as integers.
      const values = params.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value));
      if (statement.reader) return statement.raw().all(values) as never;
      statement.run(values);
      return [];
    },
    close: async () => void database.close(),
  };
}

function filesIn(root: string): Files {
  const at = (path: string) => join(root, path);
  return {
    async write(path, bytes) {
      mkdirSync(dirname(at(path)), { recursive: true });
      writeFileSync(at(path), bytes);
    },
    read: async (path) => (existsSync(at(path)) ? new Uint8Array(readFileSync(at(path))) : null),
    uri: async (path) => (existsSync(at(path)) ? `file://${at(path)}` : null),
    list: async (folder) =>
      (existsSync(at(folder)) ? readdirSync(at(folder), { withFileTypes: true }) : [])
        .filter((entry) => entry.isFile())
        .map(({ name }) => ({ name, size: statSync(join(at(folder), name)).size })),
    remove: async (path) => rmSync(at(path), { recursive: true, force: true }),
  };
}

/** Stands between the device and the server. `send` makes the real request. */
export type Interference = (path: string, send: () => Promise<Response>, init?: RequestInit) => Promise<Response>;

/** A device whose storage is a folder, with the controls that a test needs over its network and clock. */
export function nodeDevice(folder: string) {
  mkdirSync(folder, { recursive: true });
  const secrets = new Map<string, string>();
  const networkListeners = new Set<(online: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  const listenIn =
    <Listener>(listeners: Set<Listener>) =>
    (listener: Listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    };
  let online = true;

  const controls = {
    folder,
    clockErrorMs: 0,
    faults: [] as unknown[],
    interference: null as Interference | null,
    /** Called before each SQL statement; it may throw. */
    beforeSql: null as ((sql: string) => void) | null,
    setOnline(value: boolean) {
      online = value;
      networkListeners.forEach((listener) => listener(value));
    },
    bringToForeground: () => foregroundListeners.forEach((listener) => listener()),
  };

  const device: Device = {
    name: 'Test device',
    async openDatabase(name) {
      const connection = openSqlite(join(folder, `${name}.db`));
      return {
        close: connection.close,
        async execute(sql, params) {
          controls.beforeSql?.(sql);
          return connection.execute(sql, params);
        },
      };
    },
    files: filesIn(join(folder, 'files')),
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    network: {
      async fetch(url, init) {
        if (!online) throw new TypeError('Network request failed');
        const send = () => fetch(url, init);
        return controls.interference ? controls.interference(new URL(url).pathname, send, init) : send();
      },
      isOnline: async () => online,
      onChange: listenIn(networkListeners),
    },
    onForeground: listenIn(foregroundListeners),
    reportFault: (error) => void controls.faults.push(error),
    now: () => new Date(Date.now() + controls.clockErrorMs),
    newId: randomUUID,
  };
  return { device, controls };
}
