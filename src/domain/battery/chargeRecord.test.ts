import { expect, it } from 'vitest';
import { BASIC_GEAR, createRigGear } from '@dev/scenarios/sampleGear';
import { createModel, createTimeline, parseBirdsvilleTime } from '@tests/support/solarFixtures';
import { getLastPoint } from './chargeCurve';
import { projectCharge } from './chargeProjection';
import { carryRecordsForward, getBankCharge } from './chargeRecord';

const MORNING_MS = parseBirdsvilleTime('07-01T10:00');
const AFTERNOON_MS = parseBirdsvilleTime('07-01T14:00');

const [battery] = BASIC_GEAR.batteries;
const batteries = [
  { ...battery, id: 'full' },
  { ...battery, id: 'low' },
];
const model = createModel(createRigGear({ ...BASIC_GEAR, batteries }), createTimeline());
const records = [
  { batteryId: 'full', soc: 100, socAtMs: MORNING_MS, readAtMs: MORNING_MS },
  { batteryId: 'low', soc: 20, socAtMs: MORNING_MS, readAtMs: MORNING_MS },
];

it('follows the bank’s projection when one battery is already full', () => {
  const points = projectCharge(model, 60, { startMs: MORNING_MS, endMs: AFTERNOON_MS });

  expect(getBankCharge(model, records, AFTERNOON_MS).soc).toBeCloseTo(getLastPoint(points).soc);
});

it('keeps each battery’s own charge at an immediate checkpoint', () => {
  expect(carryRecordsForward(records, model, MORNING_MS)).toEqual(records);
});
