import { countPieces, formatCount, formatNumber, formatWeight } from '@truckload/core/model';
import type { Job, Piece } from '@truckload/core/model';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFleet } from '@/stores/fleet';
import { FLEET_MISSING, isFleetMissing, type ReadyJob } from '@/stores/jobs';
import { runFillBarges, runStack } from '@/stores/stacking';
import { Banner, Button, confirm, Screen, useIsShort } from '@/ui';

import { ClearanceSheet } from './clearance-sheet';
import { JobSetup, type SetupPanel } from './job-setup';
import { PieceList } from './piece-list';
import { PieceSheet } from './piece-sheet';
import { PlanLink } from './plan-link';
import { TowSheet } from './tow-sheet';
import { TrucksSheet } from './trucks-sheet';

const HEADER_BUTTONS_FROM = 560;

function describePieces({ pieces, units }: Job): string {
  const included = pieces.filter((piece) => piece.included);
  const leftOut = countPieces(pieces) - countPieces(included);
  const weightLb = included.reduce((sum, piece) => sum + piece.weightLb * piece.qty, 0);
  const parts = [formatCount(countPieces(pieces), 'piece'), formatWeight(weightLb, units)];
  return [...parts, ...(leftOut > 0 ? [`${formatNumber(leftOut)} left out`] : [])].join(' · ');
}

export function PiecesScreen({ view }: { view: ReadyJob }): ReactElement {
  const { job, state, today } = view;
  const [sheet, setSheet] = useState<SetupPanel | 'new-piece' | Piece | null>(null);
  const sheetProps = { job, onClose: () => setSheet(null) };
  const addPiece = useCallback(() => setSheet('new-piece'), []);
  const hasNoFleet = useFleet(isFleetMissing);
  const canPlan = !hasNoFleet && job.pieces.some((piece) => piece.included);

  const showPlan = (): void => router.navigate(`/job/${job.id}/plan`);
  const stack = async (): Promise<void> => {
    if (await runStack(job.id, confirm)) showPlan();
  };
  const fillBarges = async (): Promise<void> => {
    await runFillBarges(job.id, confirm);
    showPlan();
  };

  // A phone on its side has no height to spare for a footer.
  const { width } = useWindowDimensions();
  const isInHeader = useIsShort() && width >= HEADER_BUTTONS_FROM;
  const buttons = (
    <>
      <Button
        grow={!isInHeader}
        label="Fill barges"
        icon="boat-outline"
        variant="secondary"
        disabled={!canPlan || today.barges.length === 0}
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
      actions={isInHeader && buttons}
      footer={!isInHeader && buttons}
    >
      <PieceList job={job} onEdit={setSheet} onAdd={addPiece}>
        {job.stacked && <PlanLink plan={job.stacked.plan} state={state} onPress={showPlan} />}
        {hasNoFleet && <Banner tone="warning" message={FLEET_MISSING} />}
        {job.badRowCount > 0 && (
          <Banner
            tone="danger"
            title={`${formatCount(job.badRowCount, 'row')} not imported`}
            message="Rows with errors stay out of the job, and off every load, until they are fixed."
          >
            <Button
              label="Fix rows"
              variant="secondary"
              onPress={() => router.navigate(`/import?jobId=${job.id}&fix=1`)}
            />
          </Banner>
        )}
        <JobSetup view={view} onOpen={setSheet} />
      </PieceList>
      {sheet === 'tow' && <TowSheet {...sheetProps} />}
      {sheet === 'trucks' && <TrucksSheet {...sheetProps} />}
      {sheet === 'clearance' && <ClearanceSheet {...sheetProps} />}
      {sheet === 'new-piece' && <PieceSheet {...sheetProps} />}
      {typeof sheet === 'object' && sheet && <PieceSheet {...sheetProps} piece={sheet} />}
    </Screen>
  );
}
