import { zodResolver } from '@hookform/resolvers/zod';
import { changedPiece, type PieceChange } from '@truckload/core/jobs';
import { countPieces, formatCount, pieceDoubts, type Piece, type Units } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';

import { Button, confirmDoubts, Field, Folded, MeasureField, Segmented, Sheet, TextField } from '@/ui';

import { KEEP_ALL, manyFormSchema, type Choices, type ManyForm } from './many-form';

const MOST_DOUBTS = 3;

const YES_OR_NO = { keep: 'Keep', yes: 'Yes', no: 'No' };
const SET_OR_CLEAR = { keep: 'Keep', set: 'Set', clear: 'Clear' };

const CHOICES: { [Name in keyof Choices]: [label: string, options: Record<Choices[Name], string>] } = {
  included: ['Included', YES_OR_NO],
  stackable: ['Stackable', YES_OR_NO],
  tier: ['Place in a stack', { keep: 'Keep', any: 'Any', bottom: 'Bottom only', top: 'Top only' }],
  mayTurn: ['May turn across the deck', YES_OR_NO],
  cribbed: ['Takes cribbing', YES_OR_NO],
  group: ['Group', SET_OR_CLEAR],
  cgIn: ['Centre of gravity', SET_OR_CLEAR],
  bearingIn: ['Bearing length', SET_OR_CLEAR],
};

interface ChoiceProps {
  control: Control<ManyForm, unknown, PieceChange>;
  name: keyof Choices;
  hint?: string;
}

function Choice({ control, name, hint }: ChoiceProps): ReactElement {
  const { value, onChange } = useController({ control, name: `choices.${name}` }).field;
  const [label, labels] = CHOICES[name];
  const options = Object.entries(labels).map(([option, words]) => ({ value: option, label: words }));
  return (
    <Field label={label} hint={hint}>
      <Segmented {...{ label, options, value, onChange }} />
    </Field>
  );
}

/** Only what this change would bring about, and no more than a dialog holds. */
function newDoubts(pieces: Piece[], change: PieceChange, units: Units): string[] {
  if (!change.cgIn && !change.bearingIn) return [];
  const doubts = pieces.flatMap((piece) => {
    const settled = pieceDoubts(piece, units);
    return pieceDoubts(changedPiece(piece, change), units).filter((doubt) => !settled.includes(doubt));
  });
  return [...new Set(doubts)].slice(0, MOST_DOUBTS);
}

interface Props {
  pieces: Piece[];
  units: Units;
  onApply: (change: PieceChange) => void;
  onClose: () => void;
}

export function ManySheet({ pieces, units, onApply, onClose }: Props): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(manyFormSchema(pieces, units)),
    defaultValues: KEEP_ALL,
  });
  const choices = useWatch({ control, name: 'choices' });
  const count = formatCount(countPieces(pieces), 'piece');
  const apply = handleSubmit(async (change) => {
    if (!(await confirmDoubts(newDoubts(pieces, change, units)))) return;
    onApply(change);
    onClose();
  });
  const hasTier = choices.tier === 'bottom' || choices.tier === 'top';
  const isChosen = Object.values(choices).some((choice) => choice !== 'keep');
  const length = { control, units, kind: 'inches' } as const;

  return (
    <Sheet
      title={`Edit ${count}`}
      subtitle="Keep leaves each piece as it is."
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button grow label={`Apply to ${count}`} disabled={!isChosen} onPress={apply} />}
    >
      <Choice control={control} name="group" />
      {choices.group === 'set' && (
        <TextField
          control={control}
          name="group"
          label="Group name"
          hint="A sequence, lot or destination. Two groups never share a truck."
        />
      )}
      <Choice control={control} name="included" />
      <Choice control={control} name="stackable" />
      {choices.stackable !== 'no' && (
        <Choice
          control={control}
          name="tier"
          hint={hasTier ? 'This also makes them stackable.' : undefined}
        />
      )}
      <Folded title="More handling rules" summary="Turning, cribbing, centre of gravity, bearing length">
        <Choice control={control} name="mayTurn" />
        <Choice control={control} name="cribbed" />
        <Choice control={control} name="cgIn" />
        {choices.cgIn === 'set' && <MeasureField {...length} name="cgIn" label="CG from the front end" />}
        <Choice control={control} name="bearingIn" />
        {choices.bearingIn === 'set' && (
          <MeasureField {...length} name="bearingIn" label="Bearing length from the front end" />
        )}
      </Folded>
    </Sheet>
  );
}
