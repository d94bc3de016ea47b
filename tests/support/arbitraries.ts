import fc from 'fast-check';
import { createSerialId } from '@dev/fakes/ids.fake';
import {
  BLANKET,
  createRigGear,
  DCDC_CHARGER,
  FRIDGE,
  GENERATOR,
  HOUSE_BATTERY,
} from '@dev/scenarios/sampleGear';
import { addDays } from '@/domain/time/localTime';
import { createTimeline } from './solarFixtures';

export const timelineArbitrary = fc
  .record({
    date: fc.nat(364).map((dayOffset) => addDays('2027-01-01', dayOffset)),
    spot: fc.record({
      lat: fc.integer({ min: -75, max: 75 }),
      lon: fc.constant(0),
      tz: fc.constant('UTC'),
    }),
    cloudPct: fc.nat(100),
  })
  .map(createTimeline);

const loadArbitrary = fc.record({
  avgW: fc.integer({ min: 1, max: 120 }),
  hoursPerDay: fc.integer({ min: 1, max: 24 }),
  startHour: fc.option(fc.nat(23)),
});

export const gearArbitrary = fc
  .record({
    ratedW: fc.integer({ min: 1, max: 800 }),
    capacityAh: fc.integer({ min: 5, max: 600 }),
    chemistry: fc.constantFrom('lifepo4', 'agm'),
    loads: fc.array(loadArbitrary, { minLength: 1, maxLength: 4 }),
  })
  .map(({ ratedW, capacityAh, chemistry, loads }) =>
    createRigGear({
      panels: [{ ...BLANKET, ratedW }],
      batteries: [{ ...HOUSE_BATTERY, capacityAh, chemistry }],
      loads: loads.map((load, index) => ({ ...FRIDGE, ...load, id: createSerialId(200 + index) })),
      chargers: [GENERATOR, DCDC_CHARGER],
    }),
  );
