import { formatSize, formatWeight } from '@truckload/core/model';
import { baseOptions, type BaseOption } from '@truckload/core/planner';
import { describeViolation } from '@truckload/core/rules';
import { useCallback, type ReactElement } from 'react';

import { PickerList, Sheet, useSliced, type PickerRow } from '@/ui';

import type { Selection } from './use-arranging';

interface Props extends Selection {
  /** With the `unitKey` of a piece, or null for the deck. */
  onChoose: (onTopOf: string | null) => void;
  onClose: () => void;
}

/** What the selected piece can rest on, and the rule against the rest. */
export function BasePicker({ grip, report, label, units, onChoose, onClose }: Props): ReactElement {
  const options = useSliced(useCallback(() => baseOptions(grip), [grip]));
  const numberOf = ({ base }: BaseOption): number =>
    report.boxes.findIndex(({ key }) => key === base?.key) + 1;
  const sorted = options && [...options].sort((a, b) => numberOf(a) - numberOf(b));
  const rowOf = (option: BaseOption): PickerRow => {
    const { base, breach } = option;
    const refusal = breach && describeViolation(grip.input, breach, units);
    if (!base)
      return { title: 'The deck', subtitle: 'At the nearest free spot', icon: 'arrow-down', refusal };
    const subtitle = `${formatSize(base.piece, units)} · ${formatWeight(base.piece.weightLb, units)}`;
    return { title: `No. ${numberOf(option)}, ${base.label}`, subtitle, icon: 'layers-outline', refusal };
  };
  return (
    <Sheet scroll={false} title={`Rest ${label} on`} onClose={onClose}>
      <PickerList
        sections={
          sorted && [
            { title: 'Can take it', data: sorted.filter(({ breach }) => !breach) },
            { title: 'Cannot take it', data: sorted.filter(({ breach }) => breach) },
          ]
        }
        rowOf={rowOf}
        loadingLabel="Trying each piece"
        onChoose={({ base }) => onChoose(base && base.key)}
      />
    </Sheet>
  );
}
