import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './sql.types';

export function openSqlConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('wattle.db');
}
