import type { Forecast } from '@/domain/weather/forecast';
import type { SqlConnection } from '@/services/sql/sql.types';
import { selectRows, upsertRows, type Table } from './table';

const FORECASTS: Table<Forecast> = {
  name: 'forecasts',
  columns: {
    lat: 'plain',
    lon: 'plain',
    fetchedAtMs: 'plain',
    requestedEndMs: 'plain',
    slices: 'json',
  },
};

export function readForecasts(sql: SqlConnection): Promise<Forecast[]> {
  return selectRows(sql, FORECASTS);
}

export async function writeForecast(
  sql: SqlConnection,
  forecast: Forecast,
  obsoleteForecasts: readonly Forecast[],
): Promise<void> {
  for (const { lat, lon } of obsoleteForecasts) {
    await sql.runAsync('DELETE FROM forecasts WHERE lat = ? AND lon = ?', [lat, lon]);
  }
  await upsertRows(sql, FORECASTS, [forecast]);
}
