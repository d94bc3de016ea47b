import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/timeRange';
import { BLUETOOTH_MODES } from '../fakes/bms/bleTransport.fake';
import { MONITOR_MODES } from '../fakes/bms/monitors.fake';
import type { Fakes } from '../fakes/fakes';
import { STORE_MODES } from '../fakes/storeBilling.fake';
import { WEATHER_MODES } from '../fakes/weather.fake';
import { TEN_AMP_READING } from '../scenarios/scenarios';

/** Actions by label, by group. */
export type DevControls = Record<string, Record<string, () => void | Promise<void>>>;

/** Returns one action per mode, which sets it on every one of `targets`. */
export function createModeActions<Mode extends string>(
  modes: readonly Mode[],
  ...targets: { mode: Mode }[]
): DevControls[string] {
  function setMode(mode: Mode): void {
    for (const target of targets) target.mode = mode;
  }
  return Object.fromEntries(modes.map((mode) => [mode, () => setMode(mode)]));
}

/** The controls of the fakes that both the phone and the browser use. */
export function createCommonControls({
  weatherSource,
  storeBilling,
  bleTransport,
  clock,
  storage,
}: Fakes): DevControls {
  const monitors = Object.values(bleTransport.monitors);
  return {
    Weather: createModeActions(WEATHER_MODES, weatherSource),
    Store: {
      ...createModeActions(STORE_MODES, storeBilling),
      'approve purchase': storeBilling.approvePurchase,
    },
    Bluetooth: createModeActions(BLUETOOTH_MODES, bleTransport),
    Monitors: {
      ...createModeActions(MONITOR_MODES, ...monitors),
      async 'replay 1 h of +10 A at 13.2 V'() {
        for (const monitor of monitors) monitor.reading = TEN_AMP_READING;
        await clock.fastForward(MS_PER_HOUR, storage.waitForIdle);
        for (const monitor of monitors) monitor.reading = { ...TEN_AMP_READING, amps: 0 };
      },
      'charge at +10 A'() {
        for (const monitor of monitors) monitor.reading = TEN_AMP_READING;
      },
    },
    'Fast-forward': {
      '1 min': () => clock.fastForward(MS_PER_MINUTE, storage.waitForIdle),
      '5 min': () => clock.fastForward(5 * MS_PER_MINUTE, storage.waitForIdle),
    },
  };
}
