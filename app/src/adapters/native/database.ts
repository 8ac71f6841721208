import { getRandomBytesAsync } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createConnection, type PreparedStatement } from '../../core/db/create-connection';
import type { SqlConnection, SqlValue } from '../../core/device';
import { secrets } from './secrets';

interface EncryptionKey {
  id: string;
  hex: string;
}

async function generateHex(byteCount: number): Promise<string> {
  return Array.from(await getRandomBytesAsync(byteCount), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function getOrCreateKey(databaseName: string): Promise<EncryptionKey> {
  const secretName = `database-key.${databaseName}`;
  const saved = await secrets.get(secretName);
  if (saved) return JSON.parse(saved) as EncryptionKey;

  const key = { id: await generateHex(4), hex: await generateHex(32) };
  await secrets.set(secretName, JSON.stringify(key));
  return key;
}

async function prepareStatement(database: SQLiteDatabase, sql: string): Promise<PreparedStatement> {
  const statement = await database.prepareAsync(sql);
  return {
    async execute(params) {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...params]);
      return result.getAllAsync();
    },
    finalize: () => statement.finalizeAsync(),
  };
}

export async function openDatabase(name: string): Promise<SqlConnection> {
  const key = await getOrCreateKey(name);
  // The file name includes key.id: if the OS loses the key, the app starts a new file instead of failing on the old one.
  const database = await openDatabaseAsync(`${name}.${key.id}.db`, {
    useNewConnection: true,
    // By default close() also finalizes FTS5's internal statements, which SQLite then frees again and crashes.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  const connection = createConnection({
    prepare: (sql) => prepareStatement(database, sql),
    close: () => database.closeAsync(),
  });
  try {
    // A raw key skips SQLCipher's slow key derivation. Pragmas take no bound parameters.
    await database.execAsync(`pragma key = "x'${key.hex}'"`);
    const cipherVersion = await connection.execute('pragma cipher_version', []);
    if (cipherVersion.length === 0) throw new Error('This build has no SQLCipher: set useSQLCipher in app.json');
    await database.execAsync('pragma journal_mode = wal; pragma fullfsync = on');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}
