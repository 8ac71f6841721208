import Sqlite from 'better-sqlite3';

/** Keyed by path. They outlive `closeAsync`, as files do. */
const databases = new Map<string, Sqlite.Database>();

/** Every connection opened so far, oldest first. */
export const connections: NativeDatabase[] = [];

/** Android binds whole numbers as integers. iOS binds every number as a float, as better-sqlite3 does. */
const convertParameter = (value) =>
  process.env.EXPO_OS === 'android' && Number.isInteger(value) ? BigInt(value) : value;

class NativeStatement {
  statement: Sqlite.Statement;
  remainingRows = [];

  async runAsync(database: NativeDatabase, primitiveParameters, blobParameters) {
    if (database.isKilled) return new Promise(() => {});
    const parameters = Object.values({ ...primitiveParameters, ...blobParameters }).map(convertParameter);
    if (this.statement.reader) this.remainingRows = this.statement.raw().all(parameters);
    else this.statement.run(parameters);
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.remainingRows.shift() ?? [] };
  }

  getAllAsync = async () => this.remainingRows;
  getColumnNamesAsync = async () => (this.statement.reader ? this.statement.columns().map(({ name }) => name) : []);
  finalizeAsync = async (database: NativeDatabase) => database.openStatements.delete(this);
}

class NativeDatabase {
  path: string;
  options: object;
  engine: Sqlite.Database;
  isKilled = false;
  executedSql: string[] = [];
  openStatements = new Set<NativeStatement>();

  constructor(path: string, options: object) {
    this.path = path;
    this.options = options;
    this.engine = databases.get(path) ?? new Sqlite(':memory:');
    databases.set(path, this.engine);
    // Reopening a file means that the app has restarted: the previous instance stops, and its transaction is lost.
    for (const connection of connections) connection.isKilled ||= connection.path === path;
    if (this.engine.inTransaction) this.engine.exec('rollback');
    connections.push(this);
  }

  async initAsync() {}
  async closeAsync() {}

  async execAsync(sql: string) {
    this.executedSql.push(sql);
    this.engine.exec(sql);
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    this.executedSql.push(sql);
    const isCipherQuery = sql === 'pragma cipher_version' && sqliteBuild.hasSqlCipher;
    statement.statement = this.engine.prepare(isCipherQuery ? `select '4.7.0'` : sql);
    this.openStatements.add(statement);
  }
}

export const sqliteBuild = { hasSqlCipher: true };

/** The native half of expo-sqlite, on a real SQLite without encryption. */
export const fakeSqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
