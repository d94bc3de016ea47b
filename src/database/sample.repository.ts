import type { BmsSample } from '@/domain/bms/bms.types';
import { MS_PER_HOUR } from '@/domain/time/timeRange';
import type { SqlConnection } from '@/services/sql/sql.types';
import { replaceRows, upsertRows, type Table } from './table';

const RETENTION_MS = 48 * MS_PER_HOUR;

const BMS_SAMPLES: Table<BmsSample> = {
  name: 'bmsSamples',
  columns: {
    timeMs: 'plain',
    batteryId: 'plain',
    soc: 'plain',
    volts: 'plain',
    amps: 'plain',
    tempC: 'plain',
  },
};

export async function deleteExpiredSamples(sql: SqlConnection, nowMs: number): Promise<void> {
  await sql.runAsync('DELETE FROM bmsSamples WHERE timeMs < ?', [nowMs - RETENTION_MS]);
}

export async function writeSample(sql: SqlConnection, sample: BmsSample): Promise<void> {
  await upsertRows(sql, BMS_SAMPLES, [sample]);
  await deleteExpiredSamples(sql, sample.timeMs);
}

/** Returns each battery's newest sample. SQLite takes bare columns from the row that has the MAX. */
export function readLatestSamples(sql: SqlConnection): Promise<BmsSample[]> {
  return sql.getAllAsync(
    'SELECT MAX(timeMs) AS timeMs, batteryId, soc, volts, amps, tempC FROM bmsSamples GROUP BY batteryId',
    [],
  );
}

export function clearSamples(sql: SqlConnection): Promise<void> {
  return replaceRows(sql, BMS_SAMPLES, []);
}
