import { expect, it } from 'vitest';
import { BIRDSVILLE } from '@dev/scenarios/campsites';
import { createRigGear, FRIDGE, HOUSE_BATTERY } from '@dev/scenarios/sampleGear';
import { getPowerSystem } from '../power/powerSystem';
import { createWeatherLookup } from '../weather/weatherLookup';
import { getStopOutlook } from './stopOutlook';
import { projectTripCharge } from './tripCharge';

// Without panels, the fridge takes 22.5% a day.
const SYSTEM = getPowerSystem(createRigGear({ batteries: [HOUSE_BATTERY], loads: [FRIDGE] }));
const FIRST_STOP = { ...BIRDSVILLE, arrive: '2027-07-01', depart: '2027-07-02' };
const LATER_STOP = { ...BIRDSVILLE, arrive: '2027-07-03', depart: '2027-07-04' };

function getLowestSocs(stops, nowMs = 0, presentSoc = null) {
  const outlooks = stops.map((stop) =>
    getStopOutlook(stop, stop.arrive, createWeatherLookup(stop, null, null), SYSTEM),
  );
  return projectTripCharge(outlooks, SYSTEM, nowMs, presentSoc).map((charge) => charge?.lowestSoc);
}

it('starts from 100% and counts the load between stops', () => {
  expect(getLowestSocs([FIRST_STOP, LATER_STOP])).toEqual([77.5, 32.5]);
});

it('starts a trip under way from the present charge, after the stops that have ended', () => {
  expect(getLowestSocs([FIRST_STOP, LATER_STOP], Date.parse('2027-07-04T00:00+10:00'), 50)).toEqual(
    [undefined, 38.75],
  );
});

it('counts no hour twice when the date repeats across the date line', () => {
  const apia = {
    lat: -13.83,
    lon: -171.76,
    tz: 'Pacific/Apia',
    arrive: '2027-07-02',
    depart: '2027-07-04',
  };
  const pagoPago = {
    lat: -14.28,
    lon: -170.7,
    tz: 'Pacific/Pago_Pago',
    arrive: '2027-07-01',
    depart: '2027-07-02',
  };

  expect(getLowestSocs([pagoPago, apia])).toEqual([77.5, 55]);
});
