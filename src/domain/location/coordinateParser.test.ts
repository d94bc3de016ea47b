import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseCoordinates } from './coordinateParser';

it.each([
  '-25.5, 139.25',
  '−25,5; 139,25',
  '-25,5,139,25',
  '(-25.5 139.25)\n',
  '25.5° S, 139.25° E',
  'E139.25 S25.5',
  '25.5 south, 139.25 east',
  `25°30'00"S 139°15'00"E`,
  'S 25 30.000 E 139 15.000',
  'Longitude: 139.25 Latitude: -25.5',
  'Site 4, GPS: -25.5, 139.25',
  'geo:-25.5,139.25;u=10',
  'geo:-25.5, 139.25',
  '-25.5, 139.25 https://maps.app.goo.gl/abc',
  'https://www.google.com/maps/dir//-25.5,139.25/@-27.7,138.7,7z',
  'https://maps.apple.com/?ll=-25.5,139.25&q=Camp',
  'https://www.google.com/maps/place/Camp/@-20,130,12z/data=!3d-25.5!4d139.25',
  'https://www.openstreetmap.org/#map=12/-25.5/139.25',
])('reads %j as −25.5, 139.25', (text) => {
  expect(parseCoordinates(text)).toEqual({
    success: true,
    coordinates: { lat: -25.5, lon: 139.25 },
  });
});

it('applies the sign of zero degrees to the minutes', () => {
  expect(parseCoordinates(`54°30', -0°30'`)).toEqual({
    success: true,
    coordinates: { lat: 54.5, lon: -0.5 },
  });
});

it.each([
  [' ', 'empty'],
  ['Birdsville', 'unrecognized'],
  ['-25.9', 'incomplete'],
  [`25°30'`, 'incomplete'],
  [`25°30'10"S`, 'incomplete'],
  ['25 30.5 S', 'incomplete'],
  ['69,18', 'ambiguous'],
  ['139.35, -25.9', 'latitudeOutOfRange'],
  ['25, 181', 'longitudeOutOfRange'],
  [`56°61'N 5°06'W`, 'minutesOutOfRange'],
  ['-25.9 N, 139.3 E', 'conflictingSign'],
  ['33 N, 14 S', 'sameAxis'],
  ['https://maps.app.goo.gl/abc', 'linkWithoutPosition'],
  ['https://www.google.com/maps/dir/A/B/@-27.7,138.7,7z', 'linkWithoutPosition'],
])('rejects %j as %s', (text, errorCode) => {
  expect(parseCoordinates(text)).toEqual({ success: false, errorCode });
});

it('never throws on arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(() => parseCoordinates(text)).not.toThrow();
    }),
  );
});
