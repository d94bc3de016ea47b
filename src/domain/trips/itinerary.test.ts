import { expect, it } from 'vitest';
import { BIRDSVILLE, MARREE } from '@dev/scenarios/campsites';
import { listEarlierVisits, swapWithNextStop } from './itinerary';
import { findStopDateError } from './stopDates';
import { findTodaysStop } from './stopRange';

const FIRST_STOP = { ...BIRDSVILLE, id: 'first', arrive: '2027-07-01', depart: '2027-07-04' };
const SECOND_STOP = { ...MARREE, id: 'second', arrive: '2027-07-04', depart: '2027-07-05' };

it('keeps each stop’s nights when two are swapped', () => {
  expect(swapWithNextStop([FIRST_STOP, SECOND_STOP], 0)).toMatchObject([
    { id: 'second', arrive: '2027-07-01', depart: '2027-07-02' },
    { id: 'first', arrive: '2027-07-02', depart: '2027-07-05' },
  ]);
});

it.each([
  ['2027-06-30', 'reversed'],
  ['2028-07-01', 'tooLong'],
  ['2027-07-05', 'overlapsNext'],
])('rejects a departure on %s as %s', (depart, expectedCode) => {
  expect(findStopDateError({ ...FIRST_STOP, depart }, undefined, SECOND_STOP).code).toBe(
    expectedCode,
  );
});

it.each([
  ['2027-07-04T11:00+10:00', 'first'],
  ['2027-07-04T13:00+10:00', 'second'],
  ['2027-07-07T12:00+10:00', undefined],
])('takes today’s stop at %s to be %s', (time, expectedId) => {
  expect(findTodaysStop([FIRST_STOP, SECOND_STOP], Date.parse(time))?.id).toBe(expectedId);
});

it.each([
  [0.008, 1],
  [0.01, 0],
])('finds at %d° of latitude from a campsite %d earlier visits', (latOffset, expectedCount) => {
  const laterStop = { ...SECOND_STOP, lat: BIRDSVILLE.lat + latOffset, lon: BIRDSVILLE.lon };

  expect(listEarlierVisits([FIRST_STOP, laterStop], laterStop)).toHaveLength(expectedCount);
});
