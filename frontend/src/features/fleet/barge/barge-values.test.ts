import { BUILTIN_BARGES } from '@truckload/core/catalog';

import { bargeFormSchema, toBarge, toBargeValues } from './barge-values';

const faultsOf = (result) => result.error?.issues.map(({ path }) => path.join('.')) ?? [];

describe('the barge form', () => {
  const hopper = BUILTIN_BARGES.find(({ id }) => id === 'builtin-rake-hopper');

  test.each(BUILTIN_BARGES.map((barge) => [barge.name, barge]))(
    'gives back %s unchanged in metric',
    (_name, builtIn) => {
      const values = bargeFormSchema.parse(toBargeValues(builtIn, 'metric'));
      expect(toBarge(builtIn.id, values, 'metric')).toEqual({
        ...builtIn,
        source: 'company',
        tonsPerInchImmersion: expect.closeTo(builtIn.tonsPerInchImmersion, 9),
      });
    },
  );

  test('takes immersion by the centimetre in metric', () => {
    expect(
      toBarge('a', { ...toBargeValues(hopper, 'metric'), immersion: 10 }, 'metric').tonsPerInchImmersion,
    ).toBeCloseTo(25.4);
  });

  test.each([
    [{ specSheetUrl: 'http://example.com/a.pdf' }, ['specSheetUrl']],
    [{ specSheetUrl: 'javascript:void(0)' }, ['specSheetUrl']],
    [{ cargoWidthFt: 36 }, ['cargoWidthFt']],
    [{ maxDraftFt: 1 }, ['maxDraftFt']],
    [{ maxDraftFt: 13 }, ['maxDraftFt']],
    [{ hopperDepthFt: 13, coamingFt: null }, ['hopperDepthFt', 'coamingFt']],
    [{ kind: 'deck', hopperDepthFt: NaN }, []],
  ])('with %j, faults %j', (change, fields) => {
    expect(faultsOf(bargeFormSchema.safeParse({ ...toBargeValues(hopper, 'imperial'), ...change }))).toEqual(
      fields,
    );
  });
});
