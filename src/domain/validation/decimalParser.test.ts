import { expect, it } from 'vitest';
import { parseDecimal } from './decimalParser';

it.each([
  ['12,8', '.', 12.8],
  [' 200 ', '.', 200],
  ['1,200', '.', 1200],
  ['1,200.5', '.', 1200.5],
  ['1 200', '.', 1200],
  ['0,125', '.', 0.125],
  ['.5', '.', 0.5],
  ['２００', '.', 200],
  ['−5', '.', -5],
  ['1,200', ',', 1.2],
  ['1.200', ',', 1200],
  ['1.200,5', ',', 1200.5],
  ['12.8', ',', 12.8],
])('reads "%s" with decimal separator "%s" as %d', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

it.each(['', 'abc', '1e3', '0x10', 'Infinity', '1,2,3', '12 8'])('rejects "%s"', (text) => {
  expect(parseDecimal(text, '.')).toBeNull();
});
