import { createStore, type StoreApi } from 'zustand/vanilla';
import { MS_PER_MINUTE } from '@/domain/time/timeRange';
import type { Unsubscribe } from '@/lib/subscription';
import type { StoreDependencies } from './store.types';

type ClockState = {
  /** The time that screens render for. It advances once a minute. */
  nowMs: number;
  /** Advances `nowMs` to the exact time and returns it. */
  syncClock: () => number;
  startMinuteTicks: () => Unsubscribe;
};

export type ClockStore = StoreApi<ClockState>;

export function createClockStore({ clock }: StoreDependencies): ClockStore {
  return createStore<ClockState>((set, get) => ({
    nowMs: clock.getNowMs(),
    syncClock() {
      set({ nowMs: clock.getNowMs() });
      return get().nowMs;
    },
    startMinuteTicks() {
      let cancelTimer: Unsubscribe;
      function handleTick(): void {
        const nowMs = get().syncClock();
        cancelTimer = clock.startTimer(handleTick, MS_PER_MINUTE - (nowMs % MS_PER_MINUTE));
      }
      handleTick();
      return () => cancelTimer();
    },
  }));
}
