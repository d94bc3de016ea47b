import { createEmitter } from '@/lib/subscription';
import type { Briefing, NotificationScheduler } from '@/services/notifications/notifications.types';
import { createFakePermission, type FakePermission } from './permission.fake';

export type FakeNotificationScheduler = NotificationScheduler &
  FakePermission & { pendingBriefings: Briefing[]; tapBriefing: () => void };

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const taps = createEmitter();
  const scheduler: FakeNotificationScheduler = {
    ...createFakePermission(),
    pendingBriefings: [],
    async scheduleBriefing(briefing) {
      scheduler.pendingBriefings = [briefing];
    },
    async cancelBriefing() {
      scheduler.pendingBriefings = [];
    },
    watchBriefingTaps: taps.addListener,
    tapBriefing: taps.emitEvent,
  };
  return scheduler;
}
