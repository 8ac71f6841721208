import Sqlite from 'better-sqlite3';
import type { SqlConnection } from '../../app/src/core/device';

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
