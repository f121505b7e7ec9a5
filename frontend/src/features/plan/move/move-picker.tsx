import { loadTitle } from '@truckload/core/drawing';
import { formatSize, formatWeight, unitKey, unitLabel, type UnitRef } from '@truckload/core/model';
import type { MoveTarget } from '@truckload/core/planner';
import { rulesOf } from '@truckload/core/rules';
import type { ReactElement } from 'react';

import { movePiece, type ReadyJob } from '@/stores/jobs';
import { inform, Sheet, toast } from '@/ui';

import { MoveChoices } from './move-choices';
import { openLoad } from '../open-load';

interface Props {
  view: ReadyJob;
  /** The picker is open while there is one. */
  unit: UnitRef | null;
  onClose: () => void;
}

export function MovePicker({ view, unit, onClose }: Props): ReactElement | null {
  const { id, stacked, units } = view.job;
  const piece = stacked && unit && rulesOf(stacked.input).pieces.get(unit.pieceId);
  if (!piece) return null;
  const label = unitLabel(piece, unit.unitNo);

  const moveTo = (target: MoveTarget): void => {
    const result = movePiece(id, unit, target);
    if ('refusal' in result) {
      void inform({ title: `${label} was not moved`, message: `${result.refusal}.` });
      return;
    }
    toast(`Moved ${label} to ${loadTitle({ index: result.loadIndex })}.`, {
      label: 'Show',
      onPress: () => openLoad(id, result.loadIndex, unitKey(unit)),
    });
    onClose();
  };

  return (
    <Sheet
      scroll={false}
      title={`Move ${label}`}
      subtitle={`${formatSize(piece, units)} · ${formatWeight(piece.weightLb, units)}`}
      onClose={onClose}
    >
      <MoveChoices stacked={stacked} unit={unit} units={units} onChoose={moveTo} />
    </Sheet>
  );
}
