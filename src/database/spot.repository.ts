import type { Spot } from '@/domain/location/spot.schema';
import type { SqlConnection } from '@/services/sql/sql.types';
import { replaceRows, selectRows, upsertRows, type Table } from './table';

const SPOTS: Table<Spot> = {
  name: 'spots',
  columns: {
    id: 'plain',
    name: 'plain',
    lat: 'plain',
    lon: 'plain',
    tz: 'plain',
    savedAt: 'plain',
  },
};

export function readSpots(sql: SqlConnection): Promise<Spot[]> {
  return selectRows(sql, SPOTS);
}

export function writeSpot(sql: SqlConnection, spot: Spot): Promise<void> {
  return upsertRows(sql, SPOTS, [spot]);
}

export async function removeSpot(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM spots WHERE id = ?', [id]);
}

export function replaceSpots(sql: SqlConnection, spots: Spot[]): Promise<void> {
  return replaceRows(sql, SPOTS, spots);
}
