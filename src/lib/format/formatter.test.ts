import { expect, it } from 'vitest';
import { AUSTRALIAN_LOCALE } from '@dev/fakes/fakes';
import { formatCompassBearing } from './directionText';
import { createFormatter } from './formatter';

const australian = createFormatter(AUSTRALIAN_LOCALE);
const german = createFormatter({
  ...AUSTRALIAN_LOCALE,
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupSeparator: '.',
  uses24HourClock: true,
});

it('uses the separators of the locale', () => {
  expect([australian.formatNumber(1234.56, 1), german.formatNumber(1234.56, 1)]).toEqual([
    '1,234.6',
    '1.234,6',
  ]);
});

it('gives no sign to a value that rounds to zero', () => {
  expect([-0.04, 0.04].map((value) => australian.formatSignedNumber(value, 1))).toEqual([
    '0.0',
    '0.0',
  ]);
});

it('follows the 12 or 24 hour setting', () => {
  expect([australian.formatMinuteOfDay(5), german.formatMinuteOfDay(5)]).toEqual([
    '12:05\u00a0am',
    '00:05',
  ]);
});

it('puts the month first in the United States', () => {
  expect(
    createFormatter({ ...AUSTRALIAN_LOCALE, languageTag: 'en-US' }).formatDate('2027-06-30'),
  ).toBe('Jun 30');
});

it('wraps a bearing that rounds to 360°', () => {
  expect(formatCompassBearing(359.7)).toBe('0° N');
});
