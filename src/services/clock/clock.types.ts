import type { Unsubscribe } from '@/lib/subscription';

export type Clock = {
  getNowMs: () => number;
  getTimeZone: () => string;
  /** Calls `callback` once after `delayMs`. The returned function cancels it. */
  startTimer: (callback: () => void, delayMs: number) => Unsubscribe;
};
