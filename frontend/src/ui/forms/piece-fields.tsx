import {
  FIELD_NAMES,
  type FigureField,
  type FormUnits,
  formUnits,
  type NewPiece,
  parseFigure,
  type PieceForm,
} from '@truckload/core/lists';
import { describeHandling, formatLength, formatWeight, type Units } from '@truckload/core/model';
import { Fragment, type ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { Segmented } from '../controls/choices';
import { Toggle } from '../controls/toggle';
import { Field, FieldRow } from './field';
import { Folded } from './folded';
import { MEASURE_KEYBOARD } from './measure-field';
import { TextField } from './text-field';

interface Props {
  control: Control<PieceForm, unknown, NewPiece>;
  units: Units;
  /** What a bare number means, where that is not the usual unit. Give `pieceFormSchema` the same. */
  bare?: FormUnits;
}

const TIER_OPTIONS = [
  { value: 'any', label: 'Any' },
  { value: 'bottom', label: 'Bottom only' },
  { value: 'top', label: 'Top only' },
] as const;

/** Repeats the figure as the job will show it, so that 40 meant as feet is seen to be 3' 4". */
function FigureInput({
  control,
  units,
  bare = formUnits(units),
  name,
  whenBlank,
}: Props & { name: FigureField; whenBlank?: string }): ReactElement {
  const text = useWatch({ control, name });
  const figure = parseFigure(name, text, bare[name]);
  const shown =
    'value' in figure ? (name === 'weight' ? formatWeight : formatLength)(figure.value, units) : text;
  return (
    <TextField
      keyboardType={MEASURE_KEYBOARD}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      control={control}
      name={name}
      label={name === 'weight' ? 'Weight each' : FIELD_NAMES[name]}
      suffix={/\d ?[a-z'"’”#][a-z.]*$/i.test(text) ? undefined : bare[name]}
      hint={text === '' ? whenBlank : shown === text ? undefined : shown}
    />
  );
}

function ToggleInput({
  control,
  name,
  ...words
}: Pick<Props, 'control'> & { name: 'stackable' | 'mayTurn' | 'cribbed'; hint: string }): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <Toggle {...words} label={FIELD_NAMES[name]} value={value} onChange={onChange} />;
}

function HandlingFields(props: Props): ReactElement {
  const { control, units, bare = formUnits(units) } = props;
  const { value: tier, onChange: setTier } = useController({ control, name: 'tier' }).field;
  const [stackable, mayTurn, cribbed, cg, bearing, group] = useWatch({
    control,
    name: ['stackable', 'mayTurn', 'cribbed', 'cg', 'bearing', 'group'],
  });
  const [cgIn, bearingIn] = [
    parseFigure('cg', cg, bare.cg),
    parseFigure('bearing', bearing, bare.bearing),
  ].map((reach) => ('value' in reach ? reach.value : null));
  const said = describeHandling(
    { stackable, tier: tier === 'any' ? null : tier, mayTurn, cribbed, cgIn, bearingIn, group: group.trim() },
    units,
  );
  return (
    <Folded title="Handling" summary={said.join(' · ') || 'No special rules'}>
      <TextField
        control={control}
        name="group"
        label="Group"
        hint="A sequence, lot or destination. Two groups never share a truck."
      />
      {stackable && (
        <Field label="Place in a stack">
          <Segmented label="Place in a stack" options={TIER_OPTIONS} value={tier} onChange={setTier} />
        </Field>
      )}
      <ToggleInput control={control} name="mayTurn" hint="May ride across the deck" />
      <ToggleInput
        control={control}
        name="cribbed"
        hint="Off where it stands on its own skids, tracks or wheels"
      />
      <FieldRow>
        <FigureInput {...props} name="cg" whenBlank="Blank for its middle" />
        <FigureInput {...props} name="bearing" whenBlank="What must be on the deck, from its front" />
      </FieldRow>
    </Folded>
  );
}

/** The fields of a typed piece, wherever one is added, edited or mended. */
export function PieceFields(props: Props): ReactElement {
  const { control } = props;
  return (
    <Fragment>
      <FieldRow shares={[2, 1]}>
        <TextField
          control={control}
          name="mark"
          label="Mark"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="qty"
          label="Quantity"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </FieldRow>
      <TextField control={control} name="description" label="Description" />
      <FieldRow>
        <FigureInput {...props} name="length" />
        <FigureInput {...props} name="width" />
      </FieldRow>
      <FieldRow>
        <FigureInput {...props} name="height" />
        <FigureInput {...props} name="weight" />
      </FieldRow>
      <ToggleInput control={control} name="stackable" hint="May carry other pieces, and ride on them" />
      <HandlingFields {...props} />
    </Fragment>
  );
}
