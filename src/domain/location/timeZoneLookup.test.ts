import { expect, it } from 'vitest';
import { BIRDSVILLE } from '@dev/scenarios/campsites';
import { chooseGpsTimeZone, lookUpTimeZone } from './timeZoneLookup';

it.each([
  ['Australia/Adelaide', 'Australia/Adelaide'],
  ['Europe/London', 'Australia/Brisbane'],
])('gives a fix at Birdsville on a phone in %s the zone %s', (phoneTz, expected) => {
  expect(chooseGpsTimeZone(BIRDSVILLE, phoneTz, Date.parse('2027-07-01'))).toBe(expected);
});

it('uses the offset of the longitude at sea', () => {
  expect(lookUpTimeZone({ lat: -45, lon: -120 })).toBe('UTC-8');
});
