import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BASIC_GEAR, createRigGear, FRIDGE, GENERATOR } from '@dev/scenarios/sampleGear';
import { gearArbitrary, timelineArbitrary } from '@tests/support/arbitraries';
import { createModel, createTimeline, parseBirdsvilleTime } from '@tests/support/solarFixtures';
import { chooseAimStep } from '../aim/aimPlan';
import { buildLoadProfile, getLoadW } from '../power/loadProfile';
import { getSolarW } from '../power/powerSystem';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/timeRange';
import { getBatteryOutlook } from './batteryOutlook';
import { findLoadOption } from './loadOption';
import { listShortfallOptions } from './shortfallAdvice';

const CHARGER_W = { generator: 20 * 12, drive: 25 * 12 };

/** Follows `option` for 7 days from midnight, without the projection under test. */
function simulateLowestSoc(option, system, days, startSoc) {
  const loadProfile = buildLoadProfile(system.loads.filter((load) => load !== option.load));
  const socs = [startSoc];
  for (const day of days.slice(0, 7)) {
    const aim = option.kind === 'aim' ? chooseAimStep(system, day.slices, day).aim : null;
    for (const slice of day.slices) {
      const sinceFirstRunMs = slice.startMs - option.firstRunMs;
      const isCharging =
        sinceFirstRunMs >= 0 && sinceFirstRunMs % MS_PER_DAY < option.hoursPerDay * MS_PER_HOUR;
      const chargerW = isCharging ? CHARGER_W[option.kind] : 0;
      const netW =
        getSolarW({ ...system, aim }, slice) + chargerW - getLoadW(loadProfile, slice.minuteOfDay);
      socs.push(Math.min(100, socs.at(-1) + (netW / 4 / system.bank.capacityWh) * 100));
    }
  }
  return Math.min(...socs);
}

it('keeps the charge at or above the warning level with each sufficient option', () => {
  const checkedKinds = new Set();

  fc.assert(
    fc.property(
      gearArbitrary,
      timelineArbitrary,
      fc.integer({ min: 55, max: 100 }),
      (gear, timeline, soc) => {
        const model = createModel(gear, timeline);
        const start = { timeMs: timeline.days[0].startMs, soc };
        const { lowAtMs } = getBatteryOutlook(model, start).forecast;
        fc.pre(lowAtMs !== null);

        const options = listShortfallOptions(model, start, timeline.days, lowAtMs);
        for (const option of options.filter(({ outcome }) => outcome.kind === 'sufficient')) {
          checkedKinds.add(option.kind);
          expect(simulateLowestSoc(option, model.system, timeline.days, soc)).toBeGreaterThan(
            model.system.bank.warningSoc - 1e-6,
          );
        }
      },
    ),
    { numRuns: 400 },
  );

  expect(checkedKinds).toEqual(new Set(['aim', 'generator', 'drive', 'load']));
});

it('offers a generator run that starts now when the charge is already low', () => {
  const timeline = createTimeline({ cloudPct: 100 });
  const model = createModel(createRigGear({ ...BASIC_GEAR, chargers: [GENERATOR] }), timeline);
  const nowMs = parseBirdsvilleTime('07-01T19:00');

  const [option] = listShortfallOptions(model, { timeMs: nowMs, soc: 15 }, timeline.days, nowMs);

  expect(option).toMatchObject({
    kind: 'generator',
    firstRunMs: nowMs,
    outcome: { kind: 'recovers' },
  });
});

it('offers the night load that causes the shortfall, not a larger daytime load', () => {
  const timeline = createTimeline();
  const nightLoad = { ...FRIDGE, id: 'night', avgW: 50, hoursPerDay: 4, startHour: 22 };
  const dayLoad = { ...FRIDGE, id: 'day', avgW: 70, hoursPerDay: 3, startHour: 11 };
  const model = createModel(
    createRigGear({ ...BASIC_GEAR, loads: [nightLoad, dayLoad] }),
    timeline,
  );
  const start = { timeMs: parseBirdsvilleTime('07-01T19:00'), soc: 30 };
  const { lowAtMs } = getBatteryOutlook(model, start).forecast;

  const option = findLoadOption(model, start, lowAtMs);

  expect(option).toMatchObject({ load: { id: 'night' }, outcome: { kind: 'sufficient' } });
});
