import {
  editOf,
  isGoodRow,
  type Reading,
  type ReadRow,
  NO_TOTALS,
  totalsOf,
  differencesFrom,
  describeDifferences,
} from '@truckload/core/lists';
import { countPieces, formatCount } from '@truckload/core/model';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  attempt,
  Button,
  confirm,
  confirmDiscard,
  goBack,
  listContent,
  Screen,
  spacing,
  sizes,
  useLeaveGuard,
} from '@/ui';

import { ConfirmBar } from './confirm-bar';
import { type Destination, piecesKeptBy, saveRows, unitsOf } from './destination';
import { DestinationField } from './destination-field';
import { RowCard, SkippedCard } from './row-card';
import { type Filter, groupRows, type LeftOut, RowFilter } from './row-filter';
import { RowSheet } from './row-sheet';
import { TotalsCard } from './totals-card';
import { UnitsField } from './units-field';
import { type Draft, useDrafts } from './use-drafts';

export interface StepProps {
  destination: Destination;
  /** Goes back to the choice of source. */
  onStartOver?: () => void;
}

interface Props extends StepProps {
  title: string;
  subtitle?: string;
  rows: ReadRow[];
  /** Where the rows come from a list. While it has questions, nothing is shown or saved. */
  reading?: Reading;
  sheetName?: string;
  /** The user has typed rows or made choices that exist nowhere else. */
  hasInput?: boolean;
  /** Overrules the reader on a row that it skipped. */
  onTakeRow?: (row: number) => void;
  /** Shown above the totals. */
  children?: ReactNode;
}

/** The last step of every source: the rows as they will enter the job, red ones first, and Confirm. */
export function ReviewScreen(props: Props): ReactElement {
  const { title, subtitle, rows, reading, hasInput, onStartOver, children } = props;
  const [firstDestination] = useState(props.destination);
  const [destination, setDestination] = useState(firstDestination);
  const units = unitsOf(destination);
  const { drafts, dropped, isEdited, change } = useDrafts(rows, piecesKeptBy(destination), props.sheetName);
  const [chosenFilter, setFilter] = useState<Filter>('all');
  const [opened, setOpened] = useState<Draft | null>(null);
  const list = useRef<FlatList<Draft | LeftOut>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const isDirty = isEdited || !!hasInput || destination !== firstDestination;
  const releaseGuard = useLeaveGuard(isDirty);

  const isSettled = !reading?.questions.length;
  const listUnits = reading && (reading.isMetric ? 'metric' : 'imperial');
  const hasOtherUnits =
    isSettled && rows.length > 0 && !!listUnits && listUnits !== unitsOf(props.destination);
  const groups = useMemo(
    () => groupRows(drafts, dropped, reading?.skipped ?? []),
    [drafts, dropped, reading],
  );
  const pieces = useMemo(() => drafts.flatMap(({ row }) => (isGoodRow(row) ? row.piece : [])), [drafts]);
  const totals = useMemo(() => totalsOf(pieces), [pieces]);
  const stated = reading?.stated ?? NO_TOTALS;
  const differences = differencesFrom(stated, totals, listUnits ?? units);
  const filter = groups[chosenFilter].length > 0 ? chosenFilter : 'all';
  const parent = destination.mode === 'new' ? '/' : (`/job/${destination.job.id}` as const);
  const canConfirm = isSettled && (destination.mode === 'mend' ? isEdited : pieces.length > 0);

  async function save(): Promise<void> {
    if (destination.mode === 'replace') {
      const message = `Its ${formatCount(countPieces(destination.job.pieces), 'piece')} will be deleted.`;
      if (
        !(await confirm({
          title: "Replace the job's list?",
          message,
          confirmLabel: 'Replace',
          destructive: true,
        }))
      )
        return;
    }
    await attempt("Can't add these pieces", async () => {
      const id = saveRows(
        destination,
        drafts.map(({ row }) => row),
      );
      releaseGuard();
      if (destination.mode === 'new') router.replace(`/job/${id}`);
      else goBack(parent);
    });
  }

  function showRows(): void {
    setFilter('all');
    list.current?.scrollToOffset({ offset: headerHeight - sizes.target });
  }

  async function startOver(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onStartOver?.();
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      back={parent}
      scroll={false}
      actions={onStartOver && <Button variant="plain" label="Start over" onPress={startOver} />}
      footer={
        <ConfirmBar
          groups={isSettled ? groups : null}
          pieceCount={totals.pieces}
          difference={describeDifferences(differences)}
          canConfirm={canConfirm}
          onConfirm={save}
          onShowRows={showRows}
        />
      }
    >
      <FlatList
        ref={list}
        data={isSettled ? groups[filter] : []}
        keyExtractor={(item) => ('key' in item ? item.key : (item.draftKey ?? `skipped ${item.row}`))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContent}
        ListHeaderComponent={
          <View style={styles.header} onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            <DestinationField destination={destination} onChange={setDestination} />
            {children}
            {destination.mode === 'new' && (hasOtherUnits || units !== unitsOf(props.destination)) && (
              <UnitsField
                value={units}
                onChange={(chosen) => setDestination({ ...destination, units: chosen })}
              />
            )}
            {isSettled && (
              <TotalsCard
                totals={totals}
                stated={stated}
                differences={differences}
                units={units}
                listUnits={listUnits}
              />
            )}
            {isSettled && <RowFilter groups={groups} value={filter} onChange={setFilter} />}
          </View>
        }
        renderItem={({ item }) =>
          'key' in item ? (
            <RowCard row={item.row} units={units} onPress={() => setOpened(item)} />
          ) : (
            <SkippedCard
              skipped={item}
              onTake={() =>
                item.draftKey ? change(item.draftKey, { isDropped: false }) : props.onTakeRow?.(item.row)
              }
            />
          )
        }
      />
      {opened && (
        <RowSheet
          row={opened.row}
          units={units}
          onSave={(...typed) => change(opened.key, { edit: editOf(...typed, opened.edit) })}
          onDrop={() => change(opened.key, { isDropped: true })}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
