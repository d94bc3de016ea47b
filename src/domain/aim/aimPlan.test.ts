import { expect, it } from 'vitest';
import { BASIC_GEAR } from '@dev/scenarios/sampleGear';
import { createTimeline } from '@tests/support/solarFixtures';
import { getPowerSystem } from '../power/powerSystem';
import { getSunPathRange } from '../sun/solarDay';
import { getAimPlans } from './aimPlan';

function getPlans(cloudPct) {
  const { days, slices } = createTimeline({ cloudPct });
  return getAimPlans(getPowerSystem(BASIC_GEAR), slices, getSunPathRange(days[0]));
}

it('gives 566 Wh ±1% flat for 200 W at Birdsville on a clear 1 July', () => {
  expect(Math.abs(getPlans(0)[0].energyWh - 566)).toBeLessThan(5.66);
});

it('gives over 1.6 times that when aimed once', () => {
  expect(getPlans(0)[1].gainPct).toBeGreaterThan(60);
});

it('lays every step flat under overcast', () => {
  expect(getPlans(100)[3].steps.map((step) => step.aim)).toEqual([null, null, null]);
});
