import type { UserRecords } from '@/domain/backup/backup.schema';
import type { SqlConnection } from '@/services/sql/sql.types';
import { clearChargeRecords } from './charge.repository';
import { readChargingRuns, replaceChargingRuns } from './chargingRun.repository';
import { readEnergyRecords, replaceEnergyRecords } from './energy.repository';
import { readGear, writeGear } from './gear.repository';
import { clearSamples } from './sample.repository';
import { readSpots, replaceSpots } from './spot.repository';
import { readTripRecords, replaceTripRecords } from './trip.repository';

export async function readUserRecords(sql: SqlConnection): Promise<UserRecords> {
  return {
    spots: await readSpots(sql),
    gear: await readGear(sql),
    ...(await readTripRecords(sql)),
    chargingRuns: await readChargingRuns(sql),
    energyDays: await readEnergyRecords(sql),
  };
}

/** Also clears the readings of the replaced batteries. Cached forecasts stay. */
export async function replaceUserRecords(sql: SqlConnection, records: UserRecords): Promise<void> {
  await clearChargeRecords(sql);
  await clearSamples(sql);
  await replaceSpots(sql, records.spots);
  await writeGear(sql, records.gear);
  await replaceTripRecords(sql, records);
  await replaceChargingRuns(sql, records.chargingRuns);
  await replaceEnergyRecords(sql, records.energyDays);
}
