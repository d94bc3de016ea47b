import {
  ENERGY_TOTAL_FIELDS,
  type EnergyDay,
  type EnergyDayHeader,
  type EnergyDayRecord,
  type EnergyHour,
} from '@/domain/energy/energy.schema';
import type { EnergyEntry } from '@/domain/energy/energyLedger';
import { addTotals, ZERO_TOTALS } from '@/domain/energy/energyTotals';
import type { LocalDate } from '@/domain/time/localTime';
import type { SqlConnection } from '@/services/sql/sql.types';
import { replaceRows, selectRows, upsertRows, type Table } from './table';

const ENERGY_DAYS: Table<EnergyDayHeader> = {
  name: 'energyDays',
  columns: {
    date: 'plain',
    lengthMinutes: 'plain',
    rigId: 'plain',
    rigName: 'plain',
    gearTags: 'json',
  },
};

const ENERGY_HOURS: Table<EnergyHour & { date: LocalDate }> = {
  name: 'energyHours',
  columns: {
    date: 'plain',
    hour: 'plain',
    solarWh: 'plain',
    dcdcWh: 'plain',
    generatorWh: 'plain',
    alternatorWh: 'plain',
    otherWh: 'plain',
    drawWh: 'plain',
    observedMs: 'plain',
    darkMs: 'plain',
  },
};

/** Both dates are inclusive. */
export type EnergyDayQuery = { firstDate?: LocalDate; lastDate?: LocalDate; limit?: number };

/** Adds `entry` to its hour. The day keeps every gear tag that it has had. */
export async function addEnergyEntry(
  sql: SqlConnection,
  { day, hour, amounts }: EnergyEntry,
): Promise<void> {
  const { date } = day;
  const storedDay = (await selectRows(sql, ENERGY_DAYS, 'WHERE date = ?', [date])).at(0);
  const gearTags = [...new Set([...(storedDay?.gearTags ?? []), ...day.gearTags])];
  await upsertRows(sql, ENERGY_DAYS, [{ ...day, gearTags }]);

  const storedHours = await selectRows(sql, ENERGY_HOURS, 'WHERE date = ? AND hour = ?', [
    date,
    hour,
  ]);
  const totals = addTotals(storedHours.at(0) ?? ZERO_TOTALS, amounts);
  await upsertRows(sql, ENERGY_HOURS, [{ ...totals, date, hour }]);
}

/** Returns days with their totals, newest first. */
export async function readEnergyDays(
  sql: SqlConnection,
  { firstDate = '0000-01-01', lastDate = '9999-12-31', limit = -1 }: EnergyDayQuery,
): Promise<EnergyDay[]> {
  const rows = await sql.getAllAsync<Omit<EnergyDay, 'gearTags'> & { gearTags: string }>(
    `SELECT days.*, ${ENERGY_TOTAL_FIELDS.map((field) => `SUM(${field}) AS ${field}`).join()}
     FROM (SELECT * FROM energyDays WHERE date BETWEEN ? AND ? ORDER BY date DESC LIMIT ?) AS days
     JOIN energyHours USING (date)
     GROUP BY days.date
     ORDER BY days.date DESC`,
    [firstDate, lastDate, limit],
  );
  return rows.map((row) => ({ ...row, gearTags: JSON.parse(row.gearTags) }));
}

export function readEnergyHours(sql: SqlConnection, date: LocalDate): Promise<EnergyHour[]> {
  return selectRows(sql, ENERGY_HOURS, 'WHERE date = ? ORDER BY hour', [date]);
}

export async function readEnergyRecords(sql: SqlConnection): Promise<EnergyDayRecord[]> {
  const days = await selectRows(sql, ENERGY_DAYS);
  const recordsByDate = new Map<LocalDate, EnergyDayRecord>(
    days.map((day) => [day.date, { ...day, hours: [] }]),
  );
  for (const { date, ...hour } of await selectRows(sql, ENERGY_HOURS, 'ORDER BY date, hour')) {
    recordsByDate.get(date)?.hours.push(hour);
  }
  return [...recordsByDate.values()];
}

export async function replaceEnergyRecords(
  sql: SqlConnection,
  records: EnergyDayRecord[],
): Promise<void> {
  const hourRows = records.flatMap(({ date, hours }) => hours.map((hour) => ({ date, ...hour })));
  await replaceRows(sql, ENERGY_DAYS, records);
  await replaceRows(sql, ENERGY_HOURS, hourRows);
}
