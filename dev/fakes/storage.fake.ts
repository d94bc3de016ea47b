import type { Services } from '@/services/services.types';
import type { SqlConnection } from '@/services/sql/sql.types';

export const STORAGE_MODES = ['ok', 'full', 'unreadable'] as const;

export type StorageServices = Pick<Services, 'openSqlConnection' | 'settingsStorage'>;

export type FaultyStorage = StorageServices & {
  mode: (typeof STORAGE_MODES)[number];
  /** Resolves when the queries that are queued now have finished. */
  waitForIdle: () => Promise<void>;
};

/** Wraps real storage, so that its writes or its opening can be made to fail. */
export function createFaultyStorage({
  openSqlConnection,
  settingsStorage,
}: StorageServices): FaultyStorage {
  let connection: SqlConnection | undefined;
  let queryCount = 0;

  async function runQuery<Result>(query: () => Promise<Result>): Promise<Result> {
    queryCount += 1;
    const result = await query();
    queryCount += 1;
    return result;
  }

  async function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    if (storage.mode === 'full') throw new Error('The fake storage is in mode "full"');
    return runQuery(write);
  }

  const storage: FaultyStorage = {
    mode: 'ok',
    settingsStorage: {
      ...settingsStorage,
      writeJson: (json) => runWrite(() => settingsStorage.writeJson(json)),
    },
    async openSqlConnection() {
      if (storage.mode === 'unreadable')
        throw new Error('The fake storage is in mode "unreadable"');
      const sql = (connection ??= await openSqlConnection());
      return {
        execAsync: (source) => runQuery(() => sql.execAsync(source)),
        runAsync: (source, parameters) => runWrite(() => sql.runAsync(source, parameters)),
        getAllAsync: (source, parameters) => runQuery(() => sql.getAllAsync(source, parameters)),
      };
    },
    async waitForIdle() {
      let previousCount;
      do {
        previousCount = queryCount;
        await connection?.getAllAsync('SELECT 1', []);
      } while (queryCount !== previousCount);
    },
  };
  return storage;
}
