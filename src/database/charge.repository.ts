import type { ChargeRecord } from '@/domain/battery/chargeRecord';
import type { SqlConnection } from '@/services/sql/sql.types';
import { replaceRows, selectRows, upsertRows, type Table } from './table';

const CHARGE_RECORDS: Table<ChargeRecord> = {
  name: 'chargeRecords',
  columns: { batteryId: 'plain', readAtMs: 'plain', soc: 'plain', socAtMs: 'plain' },
};

/** Omits the records of deleted batteries. */
export function readChargeRecords(sql: SqlConnection): Promise<ChargeRecord[]> {
  return selectRows(sql, CHARGE_RECORDS, 'WHERE batteryId IN (SELECT id FROM batteries)');
}

export function writeChargeRecords(sql: SqlConnection, records: ChargeRecord[]): Promise<void> {
  return upsertRows(sql, CHARGE_RECORDS, records);
}

export function clearChargeRecords(sql: SqlConnection): Promise<void> {
  return replaceRows(sql, CHARGE_RECORDS, []);
}
