import {
  FIELD_NAMES,
  type FormUnits,
  formUnits,
  type MeasureField,
  type NewPiece,
  parseFigure,
  type PieceForm,
} from '@truckload/core/lists';
import { formatLength, formatWeight, type Units } from '@truckload/core/model';
import { Fragment, type ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { Toggle } from '../controls/toggle';
import { FieldRow } from './field';
import { MEASURE_KEYBOARD } from './measure-field';
import { TextField } from './text-field';

interface Props {
  control: Control<PieceForm, unknown, NewPiece>;
  units: Units;
  /** What a bare number means, where that is not the usual unit. Give `pieceFormSchema` the same. */
  bare?: FormUnits;
}

/** Repeats the figure as the job will show it, so that 40 meant as feet is seen to be 3' 4". */
function FigureField({
  control,
  units,
  bare = formUnits(units),
  name,
}: Props & { name: MeasureField }): ReactElement {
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
      hint={shown === text ? undefined : shown}
    />
  );
}

/** The fields of a typed piece, wherever one is added, edited or mended. */
export function PieceFields(props: Props): ReactElement {
  const { control } = props;
  const { value: stackable, onChange: setStackable } = useController({ control, name: 'stackable' }).field;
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
        <FigureField {...props} name="length" />
        <FigureField {...props} name="width" />
      </FieldRow>
      <FieldRow>
        <FigureField {...props} name="height" />
        <FigureField {...props} name="weight" />
      </FieldRow>
      <Toggle
        label="Stackable"
        hint="May carry other pieces, and ride on them"
        value={stackable}
        onChange={setStackable}
      />
    </Fragment>
  );
}
