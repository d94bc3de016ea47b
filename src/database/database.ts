import { createSerialQueue } from '@/lib/serialQueue';
import type { SqlConnection } from '@/services/sql/sql.types';
import { MIGRATIONS } from './migrations';

export type Database = {
  /** Runs `task` alone, and rolls back when it rejects. `task` must not start another. */
  runTransaction: <Result>(task: (sql: SqlConnection) => Promise<Result>) => Promise<Result>;
};

/**
 * expo-sqlite's own transactions either include unrelated concurrent queries or open a connection
 * without foreign keys, so all work goes through one queue on one connection.
 */
function serializeConnection(sql: SqlConnection): Database {
  const enqueueTask = createSerialQueue();
  return {
    runTransaction: (task) =>
      enqueueTask(async () => {
        await sql.execAsync('BEGIN');
        try {
          const result = await task(sql);
          await sql.execAsync('COMMIT');
          return result;
        } catch (error) {
          // After an error such as a full disk, SQLite has already rolled back.
          await sql.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

async function applyMigrations(sql: SqlConnection): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (row.user_version === MIGRATIONS.length) return;
  if (row.user_version > MIGRATIONS.length) {
    throw new Error(
      `Unsupported database user_version ${row.user_version}; expected at most ${MIGRATIONS.length}`,
    );
  }
  for (const migration of MIGRATIONS.slice(row.user_version)) await sql.execAsync(migration);
  await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Configures `sql` and migrates it to the current schema. */
export async function openDatabase(sql: SqlConnection): Promise<Database> {
  await sql.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000',
  );
  const database = serializeConnection(sql);
  await database.runTransaction(applyMigrations);
  return database;
}
