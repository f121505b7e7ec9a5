import { measureRules } from './measure-kinds';

const KINDS = ['inches', 'inchesAsFeet', 'offset', 'feet', 'pounds', 'tons'] as const;

describe.each(['imperial', 'metric'] as const)('in %s', (units) => {
  test.each(KINDS)('a bare number in a field of %s is in the unit that the field showed', (kind) => {
    const { show, read } = measureRules(kind, units);
    for (const figure of [0.5, 4, 108, 636]) {
      const [, number, unit] = /^([\d.,]+) ?('|[a-z]+)/.exec(show(figure));
      expect([number, read('2')]).toEqual([number, read(`2 ${unit}`)]);
    }
  });
});

test('0.2 typed over metric cribbing of 0.102 m is 0.2 m', () => {
  const { show, read } = measureRules('inches', 'metric');
  expect(show(4)).toBe('0.102 m');
  expect(read('0.2')).toEqual({ value: expect.closeTo(200 / 25.4) });
});

test.each([
  [100, '100 in'],
  [0, '0 in'],
  [-144, '-144 in'],
  [1350.5, '1,350.5 in'],
])('an offset of %d shows as %s and reads back', (inches, text) => {
  const { show, read } = measureRules('offset', 'imperial');
  expect(show(inches)).toBe(text);
  expect(read(text)).toEqual({ value: inches });
});
