import { requireOptionalNativeModule } from 'expo';
import { createBackupFileStore } from './backup-files/backupFiles.service';
import { createBleTransport } from './ble/ble.service';
import { createBmsLink } from './bms/bms.service';
import { createCameraPermission, RearCameraPreview } from './camera/camera.service';
import { createSystemClock } from './clock/clock.service';
import { createEntitlements } from './entitlements/entitlements.service';
import type { StoreBillingModule } from './entitlements/entitlements.types';
import { createFeedbackPlayer } from './feedback/feedback.service';
import { createIdGenerator } from './ids/ids.service';
import { createAppLifecycle } from './lifecycle/lifecycle.service';
import { createLocaleSource } from './locale/locale.service';
import { createLocationSource } from './location/location.service';
import { createMotionSource } from './motion/motion.service';
import { createNotificationScheduler } from './notifications/notifications.service';
import type { Services } from './services.types';
import { createSettingsStorage } from './settings-storage/settingsStorage.service';
import { openSqlConnection } from './sql/sql.service';
import { createWeatherSource } from './weather/weather.service';

export function createDeviceServices(): Services {
  const clock = createSystemClock();
  return {
    appLifecycle: createAppLifecycle(),
    backupFileStore: createBackupFileStore(),
    bmsLink: createBmsLink(createBleTransport(), clock),
    cameraPermission: createCameraPermission(),
    CameraPreview: RearCameraPreview,
    clock,
    entitlements: createEntitlements(
      requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
    ),
    feedbackPlayer: createFeedbackPlayer(),
    idGenerator: createIdGenerator(),
    localeSource: createLocaleSource(),
    locationSource: createLocationSource(),
    motionSource: createMotionSource(),
    notificationScheduler: createNotificationScheduler(),
    openSqlConnection,
    settingsStorage: createSettingsStorage(),
    weatherSource: createWeatherSource(process.env.EXPO_PUBLIC_WEATHER_URL),
  };
}
