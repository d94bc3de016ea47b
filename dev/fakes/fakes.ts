import type { SensorPlatform } from '@/domain/orientation/attitude';
import { getDeclinationDeg } from '@/domain/orientation/declination';
import type { Locale } from '@/lib/format/formatter';
import { createBmsLink } from '@/services/bms/bms.service';
import { createEntitlements } from '@/services/entitlements/entitlements.service';
import type { Services } from '@/services/services.types';
import { BIRDSVILLE } from '../scenarios/campsites';
import { createFakeBackupFileStore, type FakeBackupFileStore } from './backupFiles.fake';
import { createFakeBleTransport, type FakeBleTransport } from './bms/bleTransport.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeFeedbackPlayer, type FakeFeedbackPlayer } from './feedback.fake';
import { createSequentialIdGenerator } from './ids.fake';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle.fake';
import { createFakeLocationSource, type FakeLocationSource } from './location.fake';
import { createFakeMotionSource, type FakeMotionSource } from './motion.fake';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './notifications.fake';
import { createFakePermission, type FakePermission } from './permission.fake';
import { createFaultyStorage, type FaultyStorage, type StorageServices } from './storage.fake';
import {
  createFakeStoreBilling,
  type FakeStoreBilling,
  type StoreAccount,
} from './storeBilling.fake';
import { createFakeWeatherSource, type FakeWeatherSource } from './weather.fake';

export const AUSTRALIAN_LOCALE: Locale = {
  languageTag: 'en-AU',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: false,
  temperatureUnit: 'celsius',
};

export type Fakes = Pick<Services, 'idGenerator'> & {
  appLifecycle: FakeLifecycle;
  backupFileStore: FakeBackupFileStore;
  bleTransport: FakeBleTransport;
  cameraPermission: FakePermission;
  clock: FakeClock;
  feedbackPlayer: FakeFeedbackPlayer;
  locationSource: FakeLocationSource;
  motionSource: FakeMotionSource;
  notificationScheduler: FakeNotificationScheduler;
  storage: FaultyStorage;
  storeBilling: FakeStoreBilling;
  weatherSource: FakeWeatherSource;
};

export function createFakes(
  platform: SensorPlatform,
  storage: StorageServices,
  storeAccount: StoreAccount = { ownsPro: false },
): Fakes {
  const clock = createFakeClock(BIRDSVILLE.tz);
  const locationSource = createFakeLocationSource(BIRDSVILLE);
  return {
    appLifecycle: createFakeLifecycle(),
    backupFileStore: createFakeBackupFileStore(),
    bleTransport: createFakeBleTransport(clock),
    cameraPermission: createFakePermission(),
    clock,
    feedbackPlayer: createFakeFeedbackPlayer(),
    idGenerator: createSequentialIdGenerator(),
    locationSource,
    motionSource: createFakeMotionSource(clock, platform, () =>
      getDeclinationDeg(clock.getNowMs(), locationSource.coordinates),
    ),
    notificationScheduler: createFakeNotificationScheduler(),
    storage: createFaultyStorage(storage),
    storeBilling: createFakeStoreBilling(storeAccount),
    weatherSource: createFakeWeatherSource(),
  };
}

/** The real monitor link and entitlement logic run over their fakes. The camera draws nothing. */
export function createFakeServices({
  bleTransport,
  storage,
  storeBilling,
  ...fakes
}: Fakes): Services {
  return {
    ...fakes,
    bmsLink: createBmsLink(bleTransport, fakes.clock),
    CameraPreview: () => null,
    entitlements: createEntitlements(storeBilling),
    localeSource: { getLocale: () => AUSTRALIAN_LOCALE },
    openSqlConnection: storage.openSqlConnection,
    settingsStorage: storage.settingsStorage,
  };
}
