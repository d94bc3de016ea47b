import { expect, it, vi } from 'vitest';
import { shareSensor } from './sharedSensor';

it('runs the sensor at the shortest interval that a listener needs', () => {
  const setUpdateInterval = vi.fn();
  const watchSensor = shareSensor({ setUpdateInterval, addListener: () => ({ remove: vi.fn() }) });

  const stopCompass = watchSensor(vi.fn(), 33);
  watchSensor(vi.fn(), 200);
  stopCompass();

  expect(setUpdateInterval.mock.calls.flat()).toEqual([33, 33, 200]);
});
