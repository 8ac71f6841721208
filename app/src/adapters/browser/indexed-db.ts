import { openDB, type DBSchema } from 'idb';

interface Schema extends DBSchema {
  files: { key: string; value: Blob };
  secrets: { key: string; value: string };
}

export const indexedDb = openDB<Schema>('device', 1, {
  upgrade(database) {
    database.createObjectStore('files');
    database.createObjectStore('secrets');
  },
});
