import { expect, it } from 'vitest';
import { BIRDSVILLE } from '@dev/scenarios/campsites';
import { openMemoryConnection } from '@dev/fakes/memoryStorage';
import { openDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { readSpots, writeSpot } from './spot.repository';

const SPOT = { ...BIRDSVILLE, id: 'spot', name: "'); DROP TABLE spots; --", savedAt: 1 };

it('keeps a concurrent write when another transaction rolls back', async () => {
  const database = await openDatabase(await openMemoryConnection());

  await Promise.allSettled([
    database.runTransaction(async (sql) => {
      await writeSpot(sql, { ...SPOT, id: 'rolled-back' });
      throw new Error('Expected failure');
    }),
    database.runTransaction((sql) => writeSpot(sql, SPOT)),
  ]);

  expect(await database.runTransaction(readSpots)).toEqual([SPOT]);
});

it('keeps the rows of an older schema when it migrates', async () => {
  const sql = await openMemoryConnection();
  await sql.execAsync(`${MIGRATIONS[0]} PRAGMA user_version = 1`);
  await writeSpot(sql, SPOT);

  const database = await openDatabase(sql);

  expect(await database.runTransaction(readSpots)).toEqual([SPOT]);
});

it('refuses a database from a newer app', async () => {
  const sql = await openMemoryConnection();
  await sql.execAsync('PRAGMA user_version = 99');

  await expect(openDatabase(sql)).rejects.toThrow('user_version 99');
});
