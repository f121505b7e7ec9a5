import { describe, expect, it } from 'vitest';

import { formatFeet, formatLength, formatSize, formatTons, formatWeight } from './format';

describe('formatLength', () => {
  it.each([
    [486, `40' 6"`],
    [4, `4"`],
    [0, `0"`],
    [2590.8 / 25.4, `8' 6"`],
    [102.02, `8' 6.1"`],
    [143.99, `12' 0"`],
    [-9, `-9"`],
  ])('writes %d in as %s', (inches, text) => expect(formatLength(inches, 'imperial')).toBe(text));

  it('gives back the millimetres that were typed', () => {
    expect([12_345, 2500, 1].map((mm) => formatLength(mm / 25.4, 'metric'))).toEqual([
      '12.345 m',
      '2.50 m',
      '0.001 m',
    ]);
  });

  it('never shows an excess as its limit', () => {
    expect(formatLength(162, 'metric')).toBe('4.115 m');
    expect(formatLength(162.011, 'metric', 162)).toBe('4.116 m');
    expect(formatLength(162.005, 'metric', 162)).toBe('4.115 m');
    expect([formatWeight(80_000, 'metric'), formatWeight(80_000.5, 'metric', 80_000)]).toEqual([
      '36,288 kg',
      '36,289 kg',
    ]);
  });

  it('rounds draft and air clearance up', () => expect(formatFeet(9.001, 'imperial')).toBe(`9' 0.1"`));
});

it('writes sizes, weights and tons', () => {
  expect(formatSize({ lengthIn: 100, widthIn: 50, heightIn: 10 }, 'metric')).toBe('2.54 × 1.27 × 0.254 m');
  expect(formatWeight(1_234_567, 'imperial')).toBe('1,234,567 lb');
  expect([formatTons(3_000_000, 'imperial'), formatTons(3000, 'imperial')]).toEqual([
    '1,500 tons',
    '1.5 tons',
  ]);
});
