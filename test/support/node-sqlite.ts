import Sqlite from 'better-sqlite3';
import { createConnection, type PreparedStatement } from '../../app/src/core/db/create-connection';
import type { SqlConnection, SqlValue } from '../../app/src/core/device';

function prepareStatement(database: Sqlite.Database, sql: string): PreparedStatement {
  const statement = database.prepare<unknown[], SqlValue[]>(sql);
  return {
    // Like expo-sqlite on iOS, this binds every number as a REAL. Android and the browser bind whole ones as INTEGER.
    execute(params) {
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    },
    // better-sqlite3 finalizes a statement when it is garbage collected.
    finalize: () => undefined,
  };
}

export function openSqlite(path: string): SqlConnection {
  const database = new Sqlite(path);
  database.pragma('journal_mode = wal');
  // The default of expo-sqlite and of sqlite-wasm.
  database.pragma('temp_store = memory');
  return createConnection({ prepare: (sql) => prepareStatement(database, sql), close: () => void database.close() });
}
