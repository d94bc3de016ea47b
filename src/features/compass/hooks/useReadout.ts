import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/services/clock/clock.types';
import { useServices } from '@/stores/context';

const MIN_UPDATE_INTERVAL_MS = 100;

type Readout<Value> = { store: StoreApi<Value>; publishValue: (value: Value) => void };

function createReadout<Value>(clock: Clock, initialValue: Value): Readout<Value> {
  const store = createStore(() => initialValue);
  let lastUpdateMs = -Infinity;
  return {
    store,
    publishValue(value) {
      const nowMs = clock.getNowMs();
      const isThrottled = Math.abs(nowMs - lastUpdateMs) < MIN_UPDATE_INTERVAL_MS;
      if (isThrottled || shallow(value, store.getState())) return;
      lastUpdateMs = nowMs;
      store.setState(value);
    },
  };
}

/**
 * Holds a sensor-derived value outside React state. Only components that subscribe to `store`
 * re-render, at most 10 times a second.
 */
export function useReadout<Value>(initialValue: Value): Readout<Value> {
  const { clock } = useServices();
  const [readout] = useState(() => createReadout(clock, initialValue));
  return readout;
}
