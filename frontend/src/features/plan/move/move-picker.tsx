import { loadTitle } from '@truckload/core/drawing';
import { formatCount, formatSize, formatWeight, unitKey, unitLabel } from '@truckload/core/model';
import type { PlanInput, UnitRef, Units } from '@truckload/core/model';
import { balancedChanges, describeConsequences, newWarnings } from '@truckload/core/planner';
import type { LoadChange, MoveOption } from '@truckload/core/planner';
import { rulesOf } from '@truckload/core/rules';
import type { ReactElement } from 'react';

import { movePiece, type ReadyJob } from '@/stores/jobs';
import { choose, inform, toast } from '@/ui';

import { openLoad } from '../open-load';
import { MoveChoices } from './move-choices';
import { PickerSheet } from './picker-sheet';

interface Props {
  view: ReadyJob;
  /** The picker is open while there is one. */
  unit: UnitRef | null;
  onClose: () => void;
}

function describeBalancing(input: PlanInput, balanced: LoadChange[]): string {
  const isCured = balanced.every((change) => newWarnings(input, change).length === 0);
  const shifts = balanced.reduce((count, { shifted }) => count + shifted.length, 0);
  return `Balancing clears ${isCured ? 'every new warning' : 'some of that'}, and shifts ${formatCount(shifts, 'piece')}.`;
}

/** Asks only if more will follow than the move itself. Null calls it off. */
async function askHow(
  title: string,
  input: PlanInput,
  changes: LoadChange[],
  units: Units,
): Promise<'move' | 'balance' | null> {
  const lines = changes.flatMap((change) => describeConsequences(input, change, units));
  if (lines.length === 0) return 'move';
  const balanced = balancedChanges(input, changes);
  return choose({
    title,
    message: [...lines, ...(balanced ? [describeBalancing(input, balanced)] : [])].join('\n\n'),
    choices: balanced
      ? [
          { value: 'balance', label: 'Move and balance' },
          { value: 'move', label: 'Move only', variant: 'secondary' },
        ]
      : [{ value: 'move', label: 'Move it' }],
  });
}

export function MovePicker({ view, unit, onClose }: Props): ReactElement | null {
  const { id, stacked, units } = view.job;
  const piece = stacked && unit && rulesOf(stacked.input).pieces.get(unit.pieceId);
  if (!piece) return null;
  const label = unitLabel(piece, unit.unitNo);

  const moveTo = async ({ target, changes = [] }: MoveOption): Promise<void> => {
    const [{ index, before }] = changes;
    const where = before ? loadTitle(before) : 'a new load';
    const how = await askHow(`Move ${label} to ${where}?`, stacked.input, changes, units);
    if (!how) return;
    const result = movePiece(id, unit, target, how === 'balance');
    if ('refusal' in result)
      return inform({ title: `${label} was not moved`, message: `${result.refusal}.` });
    toast(`Moved ${label} to ${loadTitle({ index })}.`, {
      label: 'Show',
      onPress: () => openLoad(id, index, unitKey(unit)),
    });
    onClose();
  };

  return (
    <PickerSheet
      {...{ view, stacked, onClose }}
      title={`Move ${label}`}
      subtitle={`${formatSize(piece, units)} · ${formatWeight(piece.weightLb, units)}`}
    >
      <MoveChoices stacked={stacked} unit={unit} units={units} onChoose={(option) => void moveTo(option)} />
    </PickerSheet>
  );
}
