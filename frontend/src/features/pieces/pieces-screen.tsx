import { stoppedTow, withoutPieces, withPiecesChanged } from '@truckload/core/jobs';
import { countPieces, formatCount, formatNumber, formatWeight } from '@truckload/core/model';
import type { Job, Piece } from '@truckload/core/model';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFleet } from '@/stores/fleet';
import { FLEET_MISSING, isFleetMissing, type ReadyJob } from '@/stores/jobs';
import { runFillBarges, runStack } from '@/stores/stacking';
import { Banner, Button, choose, confirm, Screen, useIsShort } from '@/ui';

import { BadRowsLink } from './bad-rows-link';
import { PieceList } from './list/piece-list';
import { ManySheet } from './many/many-sheet';
import { SelectionBar } from './many/selection-bar';
import { UndoLine } from './many/undo-line';
import { useListEdits } from './many/use-list-edits';
import { useSelection } from './many/use-selection';
import { PieceSheet } from './piece-sheet';
import { PlanLink } from './plan-link';
import { ClearanceSheet } from './settings/clearance-sheet';
import { JobSetup, type SetupPanel } from './settings/job-setup';
import { LimitsSheet } from './settings/limits-sheet';
import { TowSheet } from './settings/tow-sheet';
import { TrucksSheet } from './settings/trucks-sheet';

const HEADER_BUTTONS_FROM = 560;

const NO_BARGE_CHOICES = [
  { value: 'trucks', label: 'Plan trucks only', variant: 'secondary' as const },
  { value: 'tow', label: 'Change the tow' },
];

function describePieces({ pieces, units }: Job): string {
  const included = pieces.filter((piece) => piece.included);
  const leftOut = countPieces(pieces) - countPieces(included);
  const weightLb = included.reduce((sum, piece) => sum + piece.weightLb * piece.qty, 0);
  const parts = [formatCount(countPieces(pieces), 'piece'), formatWeight(weightLb, units)];
  return [...parts, ...(leftOut > 0 ? [`${formatNumber(leftOut)} left out`] : [])].join(' · ');
}

export function PiecesScreen({ view }: { view: ReadyJob }): ReactElement {
  const { job, state, today } = view;
  const [sheet, setSheet] = useState<SetupPanel | 'many' | 'new-piece' | Piece | null>(null);
  const sheetProps = { job, onClose: () => setSheet(null) };
  const addPiece = useCallback(() => setSheet('new-piece'), []);
  const selection = useSelection();
  const edits = useListEdits(job.id);
  const selected = selection.ids && job.pieces.filter(({ id }) => selection.ids?.has(id));
  const editSelected = (verb: string, edit: (latest: Job, ids: ReadonlySet<string>) => Job): void => {
    const { ids } = selection;
    if (!ids || !selected) return;
    edits.apply(`${verb} ${formatCount(countPieces(selected), 'piece')}`, (latest) => edit(latest, ids));
    selection.start();
  };
  const hasNoFleet = useFleet(isFleetMissing);
  const canPlan = !hasNoFleet && job.pieces.some((piece) => piece.included);

  const stopped = stoppedTow(today, job.units);

  const showPlan = (): void => router.navigate(`/job/${job.id}/plan`);
  const stack = async (): Promise<void> => {
    if (stopped?.isWhole) {
      const choice = await choose({
        title: 'No barge can sail',
        message: stopped.message,
        choices: NO_BARGE_CHOICES,
      });
      if (choice === 'tow') setSheet('tow');
      if (choice !== 'trucks') return;
    }
    if (await runStack(job.id, confirm)) showPlan();
  };
  const fillBarges = async (): Promise<void> => {
    await runFillBarges(job.id, confirm);
    showPlan();
  };

  // A phone on its side has no height to spare for a footer.
  const { width } = useWindowDimensions();
  const isInHeader = useIsShort() && width >= HEADER_BUTTONS_FROM;
  const buttons = selected ? (
    <SelectionBar
      selected={selected}
      grow={!isInHeader}
      onDelete={() => editSelected('Deleted', withoutPieces)}
      onEdit={() => setSheet('many')}
    />
  ) : (
    <>
      <Button
        grow={!isInHeader}
        label="Fill barges"
        icon="boat-outline"
        variant="secondary"
        disabled={!canPlan || today.barges.length === 0 || stopped?.isWhole}
        onPress={fillBarges}
      />
      <Button grow={!isInHeader} label="Stack" icon="layers" disabled={!canPlan} onPress={stack} />
    </>
  );

  return (
    <Screen
      title={job.name}
      subtitle={describePieces(job)}
      back="/"
      scroll={false}
      actions={
        <>
          {isInHeader && buttons}
          {selected && <Button label="Done" variant="secondary" onPress={selection.stop} />}
        </>
      }
      footer={!isInHeader && buttons}
    >
      <PieceList job={job} selection={selection} onEdit={setSheet} onAdd={addPiece}>
        {job.stacked && <PlanLink plan={job.stacked.plan} state={state} onPress={showPlan} />}
        {hasNoFleet && <Banner tone="warning" message={FLEET_MISSING} />}
        {job.badRowCount > 0 && <BadRowsLink id={job.id} badRowCount={job.badRowCount} />}
        <JobSetup view={view} onOpen={setSheet} />
        {stopped && <Banner tone="warning" message={stopped.message} />}
      </PieceList>
      <UndoLine edits={edits} />
      {sheet === 'tow' && <TowSheet {...sheetProps} />}
      {sheet === 'trucks' && <TrucksSheet {...sheetProps} />}
      {sheet === 'clearance' && <ClearanceSheet {...sheetProps} />}
      {sheet === 'limits' && <LimitsSheet {...sheetProps} />}
      {sheet === 'many' && selected && (
        <ManySheet
          pieces={selected}
          units={job.units}
          onApply={(change) =>
            editSelected('Changed', (latest, ids) => withPiecesChanged(latest, ids, change))
          }
          onClose={sheetProps.onClose}
        />
      )}
      {sheet === 'new-piece' && <PieceSheet {...sheetProps} />}
      {typeof sheet === 'object' && sheet && <PieceSheet {...sheetProps} piece={sheet} />}
    </Screen>
  );
}
