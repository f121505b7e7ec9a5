import { STARTER_EQUIPMENT } from '@truckload/core/catalog';

import { toEquipmentRow, toEquipmentValues } from './equipment-values';
import { hasEnteredDeck, presetBehind, presetRow, switchOwnership, switchPreset } from './presets';

const starter = (id: string) => STARTER_EQUIPMENT.find((row) => row.id === `starter-${id}`);
const [flatbed, flatbed53, stepDeck, lowboy, van] = [
  'flatbed-48',
  'flatbed-53',
  'step-deck-53',
  'lowboy-3',
  'van-53',
].map(starter);
const formOf = (preset, ownership, typed = {}) => ({
  ...toEquipmentValues(presetRow(preset, ownership)),
  ...typed,
});
const row = (values) => toEquipmentRow('a', values);
const typedLength = { segments: [{ lengthFt: 26, heightIn: 60 }] };

test('any preset after any other gives the new trailer, with no question', () => {
  for (const ownership of ['own', 'broker']) {
    for (const from of STARTER_EQUIPMENT) {
      const values = formOf(from, ownership);
      expect([hasEnteredDeck(values), presetBehind(values)]).toEqual([false, from]);
      for (const to of STARTER_EQUIPMENT) {
        expect(switchPreset(values, { from, to, keepsDeck: false })).toEqual(formOf(to, ownership));
      }
    }
  }
});

test("a typed deck length raises the question, and the lowboy's deck is then taken whole", () => {
  const values = formOf(flatbed, 'own', { ...typedLength, tareLb: 46_140 });
  expect(hasEnteredDeck(values)).toBe(true);
  expect(row(switchPreset(values, { from: flatbed, to: lowboy, keepsDeck: false }))).toMatchObject({
    ownership: 'own',
    type: 'doubleDrop',
    deckLengthsFt: [28],
    deckHeightsIn: [24],
    tareLb: 46_140,
    typical: false,
    maxPayloadLb: 85_000,
  });
});

test('a kept deck is kept whole, and gains the door that it lacks', () => {
  const values = formOf(flatbed, 'own', typedLength);
  expect(row(switchPreset(values, { from: flatbed, to: van, keepsDeck: true }))).toMatchObject({
    type: 'van',
    deckLengthsFt: [26],
    deckHeightsIn: [60],
    usableWidthIn: 102,
    insideHeightIn: 108,
  });
});

test("a weighed flatbed that becomes a step deck keeps its name and weights, and has a step deck's deck", () => {
  const values = formOf(flatbed, 'own', { description: 'No. 4', tareLb: 31_260, typicalTareLb: null });
  expect(
    row(switchPreset(values, { from: presetBehind(values), to: stepDeck, keepsDeck: false })),
  ).toMatchObject({
    description: 'No. 4',
    type: 'stepDeck',
    tareLb: 31_260,
    maxPayloadLb: 48_000,
    deckLengthsFt: [11, 42],
    deckHeightsIn: [60, 40],
  });
});

test.each([flatbed, flatbed53, stepDeck])(
  'an own $description is a closed tandem, however it became own',
  (preset) => {
    const [own, broker] = [formOf(preset, 'own'), formOf(preset, 'broker')];
    expect(row(own)).not.toHaveProperty('axles');
    expect(row(broker).axles).toEqual(preset.axles);
    expect(switchOwnership(broker, 'own')).toEqual(own);
    expect(switchOwnership(own, 'broker', preset)).toEqual(broker);
  },
);

test("a change of ownership keeps the keeper's own axle figures", () => {
  const values = formOf(flatbed, 'broker', { kingpinIn: 24, trailerLimitLb: 42_000 });
  expect(row(switchOwnership(values, 'own')).axles).toEqual({ kingpinIn: 24, trailerLimitLb: 42_000 });
});
