import { getCalendars } from 'expo-localization';
import type { Clock } from './clock.types';

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
