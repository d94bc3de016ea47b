import { MS_PER_HOUR } from '@/domain/time/timeRange';
import { createEntitlements } from '@/services/entitlements/entitlements.service';
import { MONITOR_IDS } from '../fakes/bms/monitors.fake';
import type { Fakes } from '../fakes/fakes';
import { MARREE, MUNGERANNIE, TROMSO } from './campsites';
import { LONG_NAMES_SCENARIO } from './longNames';
import {
  BASIC_GEAR,
  createRigGear,
  DCDC_CHARGER,
  FRIDGE,
  GENERATOR,
  PAIRED_BATTERY,
  SAMPLE_GEAR,
  SATELLITE,
  TRAILER_BATTERY,
} from './sampleGear';
import { BIRDSVILLE_TRACK, CHANNEL_COUNTRY } from './sampleTrips';
import type { Scenario } from './scenario';

export const NIGHT_TIME = '2027-07-01T20:45:00+10:00';
export const TEN_AMP_READING = { soc: 58, volts: 13.2, amps: 10, temperaturesC: [18] };

const PRO = { settings: { proUnlocked: true } };
const PRO_BASIC = { ...PRO, gear: BASIC_GEAR, soc: 60 };
const PRO_SAMPLE_DATA = {
  ...PRO,
  gear: SAMPLE_GEAR,
  otherSpots: [MUNGERANNIE, MARREE],
  trips: [BIRDSVILLE_TRACK, CHANNEL_COUNTRY],
  historyDayCount: 30,
};

function disconnectWeather({ weatherSource }: Fakes): void {
  weatherSource.mode = 'fail';
}

function fixCloudCover(cloudPct: number): (fakes: Fakes) => void {
  return ({ weatherSource }) => {
    weatherSource.cloudPct = cloudPct;
  };
}

function BrokenCameraPreview(): never {
  throw new Error('The render-error scenario throws in the camera preview');
}

export const SCENARIOS = {
  'fresh-install': { isFreshInstall: true },
  'fresh-install-offline': { isFreshInstall: true, configureFakes: disconnectWeather },
  free: {},
  offline: { configureFakes: disconnectWeather },
  'offline-cached': { cachedForecastAgeMs: 3 * MS_PER_HOUR, configureFakes: disconnectWeather },
  'no-forecast-address': { services: { weatherSource: null } },
  'no-store': { services: { entitlements: createEntitlements(null) } },
  noon: { time: '2027-07-01T12:00:00+10:00', configureFakes: fixCloudCover(40) },
  overcast: { configureFakes: fixCloudCover(100) },
  night: { time: NIGHT_TIME },
  briefing: { settings: { briefingOn: true, briefingOffsetMin: 60 } },
  'pro-empty': PRO,
  'pro-no-charge': { ...PRO, gear: BASIC_GEAR },
  'pro-basic': PRO_BASIC,
  'pro-800-irradiance': {
    ...PRO_BASIC,
    time: '2027-03-01T12:45:00+10:00',
    configureFakes: fixCloudCover(56),
  },
  'pro-overcast': { ...PRO_BASIC, soc: 30, configureFakes: fixCloudCover(100) },
  'pro-offline': { ...PRO_BASIC, configureFakes: disconnectWeather },
  'pro-shortfall': {
    ...PRO_BASIC,
    gear: createRigGear({
      ...BASIC_GEAR,
      loads: [FRIDGE, SATELLITE],
      chargers: [DCDC_CHARGER, GENERATOR],
    }),
  },
  'pro-polar-day': { ...PRO_BASIC, campsite: TROMSO, time: '2027-06-21T10:30:00+02:00' },
  'pro-polar-night': { ...PRO_BASIC, campsite: TROMSO, time: '2027-12-21T10:30:00+01:00' },
  'pro-charging': {
    ...PRO,
    gear: SAMPLE_GEAR,
    configureFakes({ bleTransport }): void {
      bleTransport.monitors.jbd.reading = TEN_AMP_READING;
    },
  },
  'pro-two-batteries': {
    ...PRO,
    gear: createRigGear({
      ...BASIC_GEAR,
      batteries: [PAIRED_BATTERY, { ...TRAILER_BATTERY, bleDeviceId: MONITOR_IDS.jk }],
    }),
  },
  'pro-camera-denied': {
    ...PRO_BASIC,
    configureFakes: ({ cameraPermission }): void => cameraPermission.setPermission('blocked'),
  },
  'pro-sample-data': PRO_SAMPLE_DATA,
  'pro-night': {
    ...PRO_SAMPLE_DATA,
    time: NIGHT_TIME,
    configureFakes({ bleTransport }): void {
      bleTransport.monitors.jbd.reading = { soc: 74, volts: 13.1, amps: -1.8, temperaturesC: [12] };
    },
  },
  'pro-long-names': LONG_NAMES_SCENARIO,
  'database-error': {
    configureFakes({ storage }): void {
      storage.mode = 'unreadable';
    },
  },
  'render-error-in-ar': { ...PRO, services: { CameraPreview: BrokenCameraPreview } },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
