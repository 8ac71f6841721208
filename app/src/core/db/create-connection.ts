import type { SqlConnection, SqlValue } from '../device';

export const MAX_CACHED_STATEMENTS = 128;

export interface PreparedStatement {
  /** Runs the statement to its end and returns its rows, each an array in column order. */
  execute(params: readonly SqlValue[]): SqlValue[][] | Promise<SqlValue[][]>;
  finalize(): void | Promise<void>;
}

/** What a SQLite library must provide. */
interface SqliteDriver {
  prepare(sql: string): PreparedStatement | Promise<PreparedStatement>;
  close(): void | Promise<void>;
}

/** Creates a connection that keeps its most recently used statements prepared. */
export function createConnection(driver: SqliteDriver): SqlConnection {
  /** Keyed by SQL text, least recently used first. */
  const statements = new Map<string, PreparedStatement>();

  async function shrinkCache(maxSize: number): Promise<void> {
    for (const [sql, statement] of statements) {
      if (statements.size <= maxSize) return;
      statements.delete(sql);
      await statement.finalize();
    }
  }

  return {
    async execute(sql, params) {
      const statement = statements.get(sql) ?? (await driver.prepare(sql));
      statements.delete(sql);
      try {
        await shrinkCache(MAX_CACHED_STATEMENTS - 1);
        const rows = await statement.execute(params);
        statements.set(sql, statement);
        return rows;
      } catch (error) {
        // A failed statement is not cached, because finalizing it later would raise its error again.
        await statement.finalize();
        throw error;
      }
    },

    async close() {
      await shrinkCache(0);
      await driver.close();
    },
  };
}
