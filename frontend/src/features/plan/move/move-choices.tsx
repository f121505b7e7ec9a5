import { formatCount, unitKey, type Stacked, type UnitRef, type Units } from '@truckload/core/model';
import { describeConsequences, moveOptions, newWarnings, type MoveOption } from '@truckload/core/planner';
import { vehicleOf, type Box, type LoadReport, type Vehicle } from '@truckload/core/rules';
import { useCallback, type ReactElement } from 'react';

import { Banner, PickerList, useSliced, type PickerRow } from '@/ui';

import { reportsOf } from '../reports';
import { byPreference, loadNaming, optionRow, vehicleNaming } from './option-rows';

interface Props {
  stacked: Stacked;
  unit: UnitRef;
  units: Units;
  onChoose: (option: MoveOption) => void;
}

/** The marks of the pieces that rest on the unit, at any tier. */
function ridersOf(reports: LoadReport[], unit: UnitRef): string[] {
  const key = unitKey(unit);
  const restsOnUnit = ({ base }: Box): boolean => base !== null && (base.key === key || restsOnUnit(base));
  return reports.flatMap(({ boxes }) => boxes.filter(restsOnUnit).map(({ label }) => label));
}

/** Where a unit can go, and the rule that stops it going anywhere else. */
export function MoveChoices({ stacked, unit, units, onChoose }: Props): ReactElement {
  const { input } = stacked;
  const options = useSliced(useCallback(() => moveOptions(stacked, unit), [stacked, unit]));
  const reports = reportsOf(stacked, units);
  const open = options?.filter(({ refusal }) => !refusal) ?? [];

  const reportOf = (index: number): LoadReport =>
    reports.find(({ load }) => load.index === index) as LoadReport;
  const vehicleFor = ({ target }: MoveOption): Vehicle =>
    target.kind === 'new'
      ? vehicleOf(input, target.equipmentId, target.carrier === 'barge')
      : reportOf(target.index).vehicle;
  const rowOf = (option: MoveOption): PickerRow => {
    const { target } = option;
    if (target.kind === 'load')
      return optionRow(input, loadNaming(reportOf(target.index), units), option, units);
    const naming = vehicleNaming(vehicleFor(option), units);
    return optionRow(input, { ...naming, title: `New ${naming.title}`, icon: 'add' }, option, units);
  };

  const riders = ridersOf(reports, unit);
  // What becomes of the load that it leaves is the same wherever it goes.
  const source = open[0]?.changes?.[1];
  const notes = [
    riders.length > 0 &&
      `${formatCount(riders.length, 'piece rests', 'pieces rest')} on it and will move too: ${riders.join(', ')}.`,
    ...(source ? describeConsequences(input, source, units) : []),
  ].filter(Boolean);

  return (
    <PickerList
      sections={
        options && [
          { title: 'Can take it', data: open.filter(({ target }) => target.kind === 'load') },
          {
            title: 'On a new load',
            data: open
              .filter(({ target }) => target.kind === 'new')
              .sort((a, b) => byPreference(vehicleFor(a), vehicleFor(b))),
          },
          { title: 'Cannot take it', data: options.filter(({ refusal }) => refusal) },
        ]
      }
      rowOf={rowOf}
      loadingLabel="Trying each load"
      header={
        options && open.length === 0 ? (
          <Banner tone="warning" message="Nothing else can take this piece. Each line says why." />
        ) : notes.length > 0 ? (
          <Banner
            tone={source && newWarnings(input, source).length > 0 ? 'warning' : 'info'}
            message={notes.join('\n')}
          />
        ) : null
      }
      onChoose={onChoose}
    />
  );
}
