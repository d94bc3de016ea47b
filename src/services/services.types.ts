import type { BackupFileStore } from './backup-files/backupFiles.types';
import type { BmsLink } from './bms/bms.types';
import type { CameraPermission, CameraPreview } from './camera/camera.types';
import type { Clock } from './clock/clock.types';
import type { Entitlements } from './entitlements/entitlements.types';
import type { FeedbackPlayer } from './feedback/feedback.types';
import type { IdGenerator } from './ids/ids.types';
import type { AppLifecycle } from './lifecycle/lifecycle.types';
import type { LocaleSource } from './locale/locale.types';
import type { LocationSource } from './location/location.types';
import type { MotionSource } from './motion/motion.types';
import type { NotificationScheduler } from './notifications/notifications.types';
import type { SettingsStorage } from './settings-storage/settingsStorage.types';
import type { SqlConnection } from './sql/sql.types';
import type { WeatherSource } from './weather/weather.types';

/** Everything that the app needs from the phone. An entry point passes it to `App`. */
export type Services = {
  appLifecycle: AppLifecycle;
  backupFileStore: BackupFileStore;
  bmsLink: BmsLink;
  cameraPermission: CameraPermission;
  CameraPreview: CameraPreview;
  clock: Clock;
  entitlements: Entitlements;
  feedbackPlayer: FeedbackPlayer;
  idGenerator: IdGenerator;
  localeSource: LocaleSource;
  locationSource: LocationSource;
  motionSource: MotionSource;
  notificationScheduler: NotificationScheduler;
  openSqlConnection: () => Promise<SqlConnection>;
  settingsStorage: SettingsStorage;
  /** null when no forecast address is configured. */
  weatherSource: WeatherSource | null;
};
