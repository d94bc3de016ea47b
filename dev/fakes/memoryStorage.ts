import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '@/services/sql/sql.types';
import type { StorageServices } from './storage.fake';

/** An in-memory SQLite database with the interface of expo-sqlite. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const rows: Row[] = [];
      const statement = database.prepare(sql, parameters);
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}

export function createMemoryStorage(): StorageServices {
  let settingsJson: string | null = null;
  return {
    openSqlConnection: openMemoryConnection,
    settingsStorage: {
      readJson: async () => settingsJson,
      async writeJson(json) {
        settingsJson = json;
      },
    },
  };
}
