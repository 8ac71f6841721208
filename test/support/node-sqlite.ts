import Sqlite from 'better-sqlite3';
import type { SqlConnection } from '../../app/src/core/device';

export function openSqlite(path: string): SqlConnection {
  const database = new Sqlite(path);
  database.pragma('journal_mode = wal');
  return {
    async execute(sql, params) {
      const statement = database.prepare(sql);
      // Like expo-sqlite on iOS, this binds every number as a REAL. Android and the browser bind whole ones as INTEGER.
      if (statement.reader) return statement.raw().all(params) as never;
      statement.run(params);
      return [];
    },
    close: async () => void database.close(),
  };
}
