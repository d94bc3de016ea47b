import type { Unsubscribe } from '@/lib/subscription';
import type { Clock } from './clock.types';

/** Calls `callback` every `intervalMs` until the returned function is called. */
export function startInterval(clock: Clock, callback: () => void, intervalMs: number): Unsubscribe {
  let cancelTimer = clock.startTimer(handleTimer, intervalMs);
  function handleTimer(): void {
    cancelTimer = clock.startTimer(handleTimer, intervalMs);
    callback();
  }
  return () => cancelTimer();
}

/** Rejects when `task` has not settled after `timeoutMs`, and aborts the signal that it was given. */
export function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => {
      reject(new Error(`Timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    task(controller.signal).then(resolve, reject).finally(cancelTimer);
  });
}
