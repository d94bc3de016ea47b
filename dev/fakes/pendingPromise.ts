/** Returns a promise that never settles, for a service that does not answer. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}
