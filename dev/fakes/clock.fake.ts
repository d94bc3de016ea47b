import { findMinBy } from '@/domain/math/numbers';
import type { Clock } from '@/services/clock/clock.types';

type Timer = { dueMs: number; callback: () => void };

export type FakeClock = Clock & {
  tz: string;
  /** Changes the time as a user would. Timers keep their remaining delay. */
  setTime: (timeMs: number) => void;
  /** Runs the timers of the next `durationMs` at once, and awaits `afterTimer` after each. */
  fastForward: (durationMs: number, afterTimer: () => Promise<void>) => Promise<void>;
};

/** A clock that runs at the system's rate, with a settable offset. */
export function createFakeClock(tz: string): FakeClock {
  const timers = new Set<Timer>();
  let offsetMs = 0;
  /** The time while a fast-forward holds the clock still. */
  let frozenTimeMs: number | null = null;
  let systemTimer: ReturnType<typeof setTimeout> | undefined;

  function getNowMs(): number {
    return frozenTimeMs ?? Date.now() + offsetMs;
  }

  function findNextTimer(): Timer | undefined {
    return findMinBy([...timers], (timer) => timer.dueMs);
  }

  function runTimer(timer: Timer): void {
    timers.delete(timer);
    scheduleNextTimer();
    timer.callback();
  }

  function scheduleNextTimer(): void {
    clearTimeout(systemTimer);
    const timer = findNextTimer();
    if (timer && frozenTimeMs === null)
      systemTimer = setTimeout(() => runTimer(timer), timer.dueMs - getNowMs());
  }

  const clock: FakeClock = {
    tz,
    getNowMs,
    getTimeZone: () => clock.tz,
    startTimer(callback, delayMs) {
      const timer = { dueMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      scheduleNextTimer();
      return () => {
        timers.delete(timer);
        scheduleNextTimer();
      };
    },
    setTime(timeMs) {
      const changeMs = timeMs - getNowMs();
      offsetMs += changeMs;
      for (const timer of timers) timer.dueMs += changeMs;
    },
    async fastForward(durationMs, afterTimer) {
      const endMs = getNowMs() + durationMs;
      for (let timer = findNextTimer(); timer && timer.dueMs <= endMs; timer = findNextTimer()) {
        frozenTimeMs = Math.max(getNowMs(), timer.dueMs);
        runTimer(timer);
        await afterTimer();
      }
      frozenTimeMs = null;
      offsetMs = endMs - Date.now();
      scheduleNextTimer();
    },
  };
  return clock;
}
