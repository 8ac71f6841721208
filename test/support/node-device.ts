import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Device } from '../../app/src/core/device';
import { createNodeFiles } from './node-files';
import { openSqlite } from './node-sqlite';

/** Intercepts each request of a device. `forward` sends it to the server. */
export type RequestInterceptor = (
  path: string,
  forward: () => Promise<Response>,
  init?: RequestInit,
) => Promise<Response>;

/** Creates a `Device` that stores everything in `directory`, with controls for its network, clock and storage. */
export function createNodeDevice(directory: string) {
  mkdirSync(directory, { recursive: true });
  const secrets = new Map<string, string>();
  const events = new EventEmitter();
  let isOnline = true;

  function subscribe(event: string, listener) {
    events.on(event, listener);
    return () => void events.off(event, listener);
  }

  const controls = {
    directory,
    clockSkewMs: 0,
    /** The errors that the core passed to `reportFault`. */
    reportedErrors: [] as unknown[],
    interceptor: null as RequestInterceptor | null,
    /** Runs before each SQL statement, and may throw to inject a storage failure. */
    beforeSql: null as ((sql: string) => void) | null,
    setOnline(value: boolean) {
      isOnline = value;
      events.emit('network', value);
    },
    bringToForeground: () => void events.emit('foreground'),
  };

  const device: Device = {
    name: 'Test device',
    async openDatabase(name) {
      const connection = openSqlite(join(directory, `${name}.db`));
      return {
        close: connection.close,
        async execute(sql, params) {
          controls.beforeSql?.(sql);
          return connection.execute(sql, params);
        },
      };
    },
    files: createNodeFiles(join(directory, 'files')),
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    network: {
      async fetch(url, init) {
        if (!isOnline) throw new TypeError('Network request failed');
        const forward = () => fetch(url, init);
        return controls.interceptor ? controls.interceptor(new URL(url).pathname, forward, init) : forward();
      },
      isOnline: async () => isOnline,
      onChange: (listener) => subscribe('network', listener),
    },
    onForeground: (listener) => subscribe('foreground', listener),
    reportFault: (error) => void controls.reportedErrors.push(error),
    now: () => new Date(Date.now() + controls.clockSkewMs),
    newId: randomUUID,
  };
  return { device, controls };
}
