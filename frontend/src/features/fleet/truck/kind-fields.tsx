import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { EQUIPMENT_TYPE_NAMES, EQUIPMENT_TYPES, type Equipment, type Units } from '@truckload/core/model';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { choose, Dropdown, Segmented } from '@/ui';

import { deckSummary } from '../wording';
import type { EquipmentValues } from './equipment-values';
import { hasEnteredDeck, presetBehind, switchOwnership, switchPreset, usualPresetOf } from './presets';

const OWNERSHIPS = [
  { value: 'own', label: 'Own truck' },
  { value: 'broker', label: 'Broker truck' },
] as const;
const PRESETS = STARTER_EQUIPMENT.map(({ id, description }) => ({ value: id, label: description }));
const TYPES = EQUIPMENT_TYPES.map((value) => ({ value, label: EQUIPMENT_TYPE_NAMES[value] }));

function askWhichDeck(preset: Equipment, units: Units): Promise<'typical' | 'entered' | null> {
  return choose({
    title: 'Change the deck too?',
    message: `${preset.description} typically has ${deckSummary(preset, units)}. Taking it replaces the deck, width and axle positions entered here.`,
    choices: [
      { value: 'typical', label: 'Take the typical deck' },
      { value: 'entered', label: 'Keep the entered deck', variant: 'secondary' },
    ],
  });
}

interface Props {
  form: UseFormReturn<EquipmentValues>;
  units: Units;
  isNew: boolean;
}

/** The choices that change other fields: whose truck it is, and the preset of a new one or the type of a saved one. */
export function KindFields({ form, units, isNew }: Props): ReactElement {
  const [ownership, type] = useWatch({ control: form.control, name: ['ownership', 'type'] });
  const [preset, setPreset] = useState(isNew ? STARTER_EQUIPMENT[0] : undefined);
  const show = (values: EquipmentValues): void => form.reset(values, { keepDefaultValues: true });

  async function switchTo(to: Equipment): Promise<void> {
    const values = form.getValues();
    if (isNew ? to === preset : to.type === type) return;
    const deck = hasEnteredDeck(values) ? await askWhichDeck(to, units) : 'typical';
    if (deck === null) return;
    show(switchPreset(values, { from: preset ?? presetBehind(values), to, keepsDeck: deck === 'entered' }));
    if (isNew) setPreset(to);
  }

  return (
    <>
      <Segmented
        label="Ownership"
        options={OWNERSHIPS}
        value={ownership}
        onChange={(next) => show(switchOwnership(form.getValues(), next, preset))}
      />
      {preset ? (
        <Dropdown
          label="Preset"
          hint="Sets the type and fills in typical figures."
          options={PRESETS}
          value={preset.id}
          onChange={(id) => switchTo(STARTER_EQUIPMENT.find((entry) => entry.id === id) ?? preset)}
        />
      ) : (
        <Dropdown
          label="Type"
          options={TYPES}
          value={type}
          onChange={(next) => switchTo(usualPresetOf(next))}
        />
      )}
    </>
  );
}
