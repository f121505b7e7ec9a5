import { STARTER_EQUIPMENT } from '@truckload/core/catalog';

import { equipmentFormSchema, toEquipmentRow, toEquipmentValues } from './equipment-values';

const starter = (id: string) => ({
  ...STARTER_EQUIPMENT.find((row) => row.id === `starter-${id}`),
  typical: true,
});
const flatbed = starter('flatbed-48');
const faultsOf = (result) => result.error?.issues.map(({ path }) => path.join('.')) ?? [];

describe('the equipment form', () => {
  test.each(STARTER_EQUIPMENT.map((row) => [row.description, row]))(
    'gives back %s unchanged',
    (_name, preset) => {
      const row = { ...preset, typical: true };
      expect(toEquipmentRow(row.id, equipmentFormSchema.parse(toEquipmentValues(row)))).toEqual(row);
    },
  );

  test('drops the typical mark only when the empty weight changes', () => {
    const edited = (change) => toEquipmentRow('a', { ...toEquipmentValues(flatbed), ...change });
    expect(edited({ maxPayloadLb: 47_000 }).typical).toBe(true);
    expect(edited({ tareLb: 31_260 }).typical).toBe(false);
  });

  test('saves only the axle figures that are entered, and what the type can have', () => {
    const typed = { kingpinIn: -12, trailerLimitLb: null, maxOverhangIn: 0, levellers: true };
    const saved = (row, change = {}) =>
      toEquipmentRow('a', { ...toEquipmentValues(row), ...typed, ...change });
    expect(saved(starter('step-deck-53'))).toMatchObject({ maxOverhangIn: 0, levellers: true });
    expect(saved(flatbed).axles).toEqual({ kingpinIn: -12 });
    expect(saved(flatbed, { kingpinIn: null })).not.toHaveProperty('axles');
    expect(saved(starter('double-drop'))).not.toHaveProperty('levellers');
    expect(saved(starter('van-53'))).not.toHaveProperty('maxOverhangIn');
  });

  test.each([
    [{ type: 'van' }, ['insideHeightIn', 'roofHeightIn']],
    [{ type: 'van', insideHeightIn: 108, roofHeightIn: 150 }, ['roofHeightIn']],
    [{ insideHeightIn: NaN }, []],
    [{ ownership: 'own', unitCount: '1.5' }, ['unitCount']],
    [{ maxPayloadLb: null, ownership: 'own', unitCount: 'x' }, ['maxPayloadLb', 'unitCount']],
    [{ kingpinIn: 500 }, ['kingpinIn']],
    [{ trailerAxlesIn: 20 }, ['trailerAxlesIn']],
    [{ emptySteerLb: 12_000, emptyTrailerLb: 20_000 }, ['emptySteerLb', 'emptyTrailerLb']],
    [{ emptySteerLb: 11_000, tareLb: null }, ['tareLb']],
    [{ driveLimitLb: NaN, steerLimitLb: 0 }, ['steerLimitLb', 'driveLimitLb']],
    [{ maxOverhangIn: NaN }, ['maxOverhangIn']],
    [{ segments: [{ lengthFt: 48, heightIn: 0 }] }, ['segments.0.heightIn']],
  ])('with %j, faults %j', (change, fields) => {
    expect(faultsOf(equipmentFormSchema.safeParse({ ...toEquipmentValues(flatbed), ...change }))).toEqual(
      fields,
    );
  });
});
