import type { ChargingRun } from '@/domain/charging/chargingRun.schema';
import type { SqlConnection } from '@/services/sql/sql.types';
import { replaceRows, selectRows, upsertRows, type Table } from './table';

const CHARGING_RUNS: Table<ChargingRun> = {
  name: 'chargingRuns',
  columns: { kind: 'plain', startMs: 'plain', endMs: 'plain' },
};

/** Returns the runs that end at or after `sinceMs`. */
export function readChargingRuns(sql: SqlConnection, sinceMs = 0): Promise<ChargingRun[]> {
  return selectRows(sql, CHARGING_RUNS, 'WHERE endMs >= ? ORDER BY rowid', [sinceMs]);
}

export function writeChargingRun(sql: SqlConnection, run: ChargingRun): Promise<void> {
  return upsertRows(sql, CHARGING_RUNS, [run]);
}

export function replaceChargingRuns(sql: SqlConnection, runs: ChargingRun[]): Promise<void> {
  return replaceRows(sql, CHARGING_RUNS, runs);
}
