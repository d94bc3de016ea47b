import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPermissionState } from '../permission';
import type { NotificationScheduler } from './notifications.types';

/** Identifies both the notification and its Android channel. */
const BRIEFING_ID = 'morning-briefing';

/** Android 13 shows the permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(BRIEFING_ID, {
    name: 'Morning briefing',
    importance: Notifications.AndroidImportance.DEFAULT,
    // It arrives before sunrise, so it must not wake anyone.
    sound: null,
    enableVibrate: false,
  });
}

function cancelBriefing(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(BRIEFING_ID);
}

export function createNotificationScheduler(): NotificationScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },
    async scheduleBriefing({ timeMs, title, body }) {
      await createChannel();
      await cancelBriefing();
      await Notifications.scheduleNotificationAsync({
        identifier: BRIEFING_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: timeMs,
          channelId: BRIEFING_ID,
        },
      });
    },
    cancelBriefing,
    watchBriefingTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
