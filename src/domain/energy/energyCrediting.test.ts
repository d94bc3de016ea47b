import { expect, it } from 'vitest';
import { BASIC_GEAR, createRigGear, HOUSE_BATTERY, SAMPLE_GEAR } from '@dev/scenarios/sampleGear';
import { setPanelsPacked } from '../gear/gearChanges';
import { getCreditingContext, splitChargeWatts } from './energyCrediting';

const NO_CREDIT = { solar: 0, dcdc: 0, generator: 0, alternator: 0, other: 0 };

// The sample rig has a 20 A generator and a 25 A DC-DC charger.
it.each([
  { title: 'solar by default', gear: SAMPLE_GEAR, expected: { solar: 500 } },
  {
    title: 'the generator up to its rating',
    gear: SAMPLE_GEAR,
    kinds: ['generator'],
    expected: { generator: 200, solar: 300 },
  },
  {
    title: 'the generator before the DC-DC charger',
    gear: SAMPLE_GEAR,
    kinds: ['drive', 'generator'],
    expected: { generator: 200, dcdc: 250, solar: 50 },
  },
  {
    title: 'an active charger in full after dark',
    gear: SAMPLE_GEAR,
    kinds: ['drive'],
    isDark: true,
    expected: { dcdc: 500 },
  },
  {
    title: 'an unlisted generator in full',
    gear: BASIC_GEAR,
    kinds: ['generator'],
    expected: { generator: 500 },
  },
  {
    title: 'other with packed panels',
    gear: setPanelsPacked(SAMPLE_GEAR, true),
    expected: { other: 500 },
  },
  {
    title: 'solar for a rig without panels',
    gear: createRigGear({ batteries: [HOUSE_BATTERY] }),
    expected: { solar: 500 },
  },
])('credits $title', ({ gear, kinds = [], isDark = false, expected }) => {
  const runs = kinds.map((kind) => ({ kind, startMs: 0, endMs: 10 }));

  const wattsBySource = splitChargeWatts(
    { watts: 500, volts: 10 },
    getCreditingContext(gear, runs, 5, isDark),
  );

  expect(wattsBySource).toEqual({ ...NO_CREDIT, ...expected });
});
