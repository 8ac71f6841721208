import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Files } from '../../app/src/core/device';

export function createNodeFiles(rootDirectory: string): Files {
  const resolvePath = (path: string) => join(rootDirectory, path);
  return {
    async write(path, bytes) {
      mkdirSync(dirname(resolvePath(path)), { recursive: true });
      writeFileSync(resolvePath(path), bytes);
    },
    read: async (path) => (existsSync(resolvePath(path)) ? new Uint8Array(readFileSync(resolvePath(path))) : null),
    uri: async (path) => (existsSync(resolvePath(path)) ? `file://${resolvePath(path)}` : null),
    async list(path) {
      const directory = resolvePath(path);
      if (!existsSync(directory)) return [];
      return readdirSync(directory, { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => ({ name, size: statSync(join(directory, name)).size }));
    },
    remove: async (path) => rmSync(resolvePath(path), { recursive: true, force: true }),
  };
}
