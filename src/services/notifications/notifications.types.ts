import type { Unsubscribe } from '@/lib/subscription';
import type { PermissionSource } from '../permission';

export type Briefing = { timeMs: number; title: string; body: string };

export type NotificationScheduler = PermissionSource & {
  /** Replaces the pending briefing. */
  scheduleBriefing: (briefing: Briefing) => Promise<void>;
  cancelBriefing: () => Promise<void>;
  /** Reports taps while the app runs. A tap that launches the app opens Today anyway. */
  watchBriefingTaps: (listener: () => void) => Unsubscribe;
};
