import { replaceUserRecords } from '@/database/backup.repository';
import { writeChargeRecords } from '@/database/charge.repository';
import { openDatabase } from '@/database/database';
import { writeForecast } from '@/database/forecast.repository';
import type { UserRecords } from '@/domain/backup/backup.schema';
import type { Gear } from '@/domain/gear/gear.schema';
import { EMPTY_GEAR } from '@/domain/gear/gearCollections';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings.schema';
import type { Services } from '@/services/services.types';
import { downloadForecast } from '@/services/weather/forecastDownload';
import type { Fakes } from '../fakes/fakes';
import { createSerialId } from '../fakes/ids.fake';
import { createFakeWeatherSource } from '../fakes/weather.fake';
import { BIRDSVILLE, type Campsite } from './campsites';
import { createSampleHistory } from './sampleHistory';
import type { TripRecords } from './sampleTrips';

const DEFAULT_TIME = '2027-07-01T10:30:00+10:00';

/** A starting state. By default: an onboarded free user at Birdsville, in mid-morning. */
export type Scenario = {
  time?: string;
  campsite?: Campsite;
  isFreshInstall?: boolean;
  settings?: Partial<Settings>;
  otherSpots?: Campsite[];
  gear?: Gear;
  /** The charge entered for every battery. */
  soc?: number;
  trips?: TripRecords[];
  historyDayCount?: number;
  cachedForecastAgeMs?: number;
  configureFakes?: (fakes: Fakes) => void;
  services?: Partial<Services>;
};

function getScenarioTimeMs({ time = DEFAULT_TIME }: Scenario): number {
  return Date.parse(time);
}

export function createScenarioRecords(scenario: Scenario): UserRecords {
  const { campsite = BIRDSVILLE, otherSpots = [], gear = EMPTY_GEAR, trips = [] } = scenario;
  const nowMs = getScenarioTimeMs(scenario);
  const campsites = scenario.isFreshInstall ? [] : [campsite, ...otherSpots];
  return {
    spots: campsites.map((spot, index) => ({
      ...spot,
      id: createSerialId(100 + index),
      savedAt: nowMs,
    })),
    gear,
    trips: trips.map(({ trip }) => trip),
    stops: trips.flatMap(({ stops }) => stops),
    energyDays: createSampleHistory(nowMs, scenario.historyDayCount ?? 0),
    chargingRuns: [],
  };
}

function createScenarioSettings({
  isFreshInstall,
  campsite = BIRDSVILLE,
  settings,
}: Scenario): Settings {
  if (isFreshInstall) return DEFAULT_SETTINGS;
  return {
    ...DEFAULT_SETTINGS,
    isOnboarded: true,
    position: { ...campsite, source: 'gps' },
    ...settings,
  };
}

/** Replaces everything stored with the scenario's data, and sets the clock. */
export async function seedScenario({ storage, clock }: Fakes, scenario: Scenario): Promise<void> {
  const { campsite = BIRDSVILLE, soc, cachedForecastAgeMs } = scenario;
  const nowMs = getScenarioTimeMs(scenario);
  const records = createScenarioRecords(scenario);
  const database = await openDatabase(await storage.openSqlConnection());

  await database.runTransaction(async (sql) => {
    await replaceUserRecords(sql, records);
    await sql.execAsync('DELETE FROM forecasts');
    if (soc !== undefined) {
      await writeChargeRecords(
        sql,
        records.gear.batteries.map(({ id }) => ({
          batteryId: id,
          soc,
          socAtMs: nowMs,
          readAtMs: nowMs,
        })),
      );
    }
    if (cachedForecastAgeMs !== undefined) {
      clock.setTime(nowMs - cachedForecastAgeMs);
      await writeForecast(
        sql,
        await downloadForecast(createFakeWeatherSource(), clock, campsite),
        [],
      );
    }
  });
  await storage.settingsStorage.writeJson(JSON.stringify(createScenarioSettings(scenario)));
  clock.setTime(nowMs);
}

/** Applies the part of a scenario that is not stored: the position and the fakes' modes. */
export function configureScenario(
  fakes: Fakes,
  { campsite = BIRDSVILLE, configureFakes }: Scenario,
): void {
  fakes.clock.tz = campsite.tz;
  fakes.locationSource.coordinates = campsite;
  configureFakes?.(fakes);
}
