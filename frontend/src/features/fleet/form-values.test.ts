import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '@truckload/core/catalog';

import { BARGE_FIELD_GROUPS, bargeFormSchema, toBarge, toBargeValues } from './barge-values';
import {
  EQUIPMENT_FIELD_GROUPS,
  equipmentFormSchema,
  switchPreset,
  toEquipmentRow,
  toEquipmentValues,
} from './equipment-values';
import { withEdits } from './with-edits';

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

  test('keeps typed figures when the preset changes', () => {
    const typed = { ...toEquipmentValues(flatbed), ownership: 'own', tareLb: 36_140 } as const;
    expect(toEquipmentRow('a', switchPreset(typed, flatbed, starter('step-deck-53')))).toMatchObject({
      ownership: 'own',
      tareLb: 36_140,
      typical: false,
      type: 'stepDeck',
      deckHeightsIn: [60, 40],
      maxPayloadLb: 45_000,
    });
  });

  test.each([
    [{ type: 'van' }, ['insideHeightIn', 'roofHeightIn']],
    [{ type: 'van', insideHeightIn: 108, roofHeightIn: 150 }, ['roofHeightIn']],
    [{ insideHeightIn: NaN }, []],
    [{ ownership: 'own', unitCount: '1.5' }, ['unitCount']],
    [{ maxPayloadLb: null, ownership: 'own', unitCount: 'x' }, ['maxPayloadLb', 'unitCount']],
    [{ segments: [{ lengthFt: 48, heightIn: 0 }] }, ['segments.0.heightIn']],
  ])('with %j, faults %j', (change, fields) => {
    expect(faultsOf(equipmentFormSchema.safeParse({ ...toEquipmentValues(flatbed), ...change }))).toEqual(
      fields,
    );
  });

  test("keeps a colleague's change to another field, and never mixes two decks", () => {
    const latest = { ...flatbed, maxPayloadLb: 46_000, deckLengthsFt: [11, 42], deckHeightsIn: [60, 40] };
    const save = (change) =>
      withEdits({ latest, opened: flatbed, edited: { ...flatbed, ...change } }, EQUIPMENT_FIELD_GROUPS);
    expect(save({ description: 'No. 4' })).toEqual({ ...latest, description: 'No. 4' });
    expect(save({ deckHeightsIn: [58] })).toEqual({ ...latest, deckLengthsFt: [48], deckHeightsIn: [58] });
  });
});

describe('the barge form', () => {
  const hopper = BUILTIN_BARGES.find(({ id }) => id === 'builtin-rake-hopper');

  test.each(BUILTIN_BARGES.map((barge) => [barge.name, barge]))(
    'renames %s in metric and drifts no figure',
    (_name, builtIn) => {
      const latest = { ...builtIn, source: 'company' } as const;
      const values = bargeFormSchema.parse(toBargeValues(latest, 'metric'));
      const [opened, edited] = [values, { ...values, name: 'Ours' }].map((shown) =>
        toBarge(latest.id, shown, 'metric'),
      );
      expect(withEdits({ latest, opened, edited }, BARGE_FIELD_GROUPS)).toEqual({ ...latest, name: 'Ours' });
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
