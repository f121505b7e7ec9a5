import { loadingRows, loadTitle, positionsNote, vehicleLine } from '@truckload/core/drawing';
import type { LoadingRow, TopView } from '@truckload/core/drawing';
import type { Load, Stacked, UnitRef } from '@truckload/core/model';
import { inspectLoad } from '@truckload/core/rules';
import type { Href } from 'expo-router';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ReadyJob } from '@/stores/jobs';
import { Card, listContent, Screen, SectionHead, spacing, Text, useIsShort } from '@/ui';
import { DeckView } from '@/ui/drawing';

import { DragLayer } from './arrange/drag-layer';
import { DragReadout } from './arrange/drag-readout';
import { PieceTools, RefusalNote } from './arrange/piece-tools';
import { useArranging } from './arrange/use-arranging';
import { LoadAlerts } from './load-alerts';
import { LockButton, NeighbourButtons, WholeLoadButtons } from './load-buttons';
import { LoadFigures } from './load-figures';
import { PieceRow } from './piece-row';
import { selectPiece } from './route-params';
import { SelectionBar } from './selection-bar';
import { SurveyCard } from './survey-card';
import { WeightsCard } from './weights-card';

const COLUMNS_FROM = 620;

/** What other features add to this screen. */
export interface Slots {
  banner: ReactNode;
  undoButton: ReactNode;
  advice: (load: Load) => ReactNode;
  onMove: (unit: UnitRef) => void;
  onChangeTrailer: (loadIndex: number) => void;
}

interface Props extends Slots {
  view: ReadyJob;
  stacked: Stacked;
  load: Load;
  selectedKey: string | null;
  planHref: Href;
}

export const LoadDetail = memo(function LoadDetail(props: Props): ReactElement {
  const { view, stacked, load, selectedKey, onMove } = props;
  const { job } = view;
  const { units } = job;
  const report = useMemo(() => inspectLoad(stacked.input, load, units), [stacked.input, load, units]);
  const rows = useMemo(() => loadingRows(report, units), [report, units]);
  const selected = rows.find((row) => row.box.key === selectedKey);
  const move = useCallback(
    ({ box: { placement } }: LoadingRow) => onMove({ pieceId: placement.pieceId, unitNo: placement.unitNo }),
    [onMove],
  );

  const { grip, hint } = useArranging(view, stacked, load, selectedKey);
  const box = selected?.box;
  const layer = useCallback(
    (top: TopView) => grip && box && <DragLayer jobId={job.id} {...{ units, grip, box, top }} />,
    [job.id, units, grip, box],
  );

  const list = useRef<FlatList<LoadingRow>>(null);
  const [hasColumns, setHasColumns] = useState(false);
  const drawingFrame = useRef({ y: 0, height: 0 });
  const [isDrawingAway, setIsDrawingAway] = useState(false);
  const showDrawing = (): void => list.current?.scrollToOffset({ offset: drawingFrame.current.y });
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [load.index]);

  // A phone on its side has room for the figures or the drawing, and was turned for the drawing.
  const isShort = useIsShort();
  const figures = <LoadFigures job={job} report={report} />;
  const head = (
    <View style={styles.stack}>
      {props.banner}
      <LoadAlerts job={job} input={stacked.input} report={report} />
      {!isShort && figures}
      <View onLayout={({ nativeEvent }) => (drawingFrame.current = nativeEvent.layout)}>
        <Card style={styles.drawing}>
          <DeckView
            key={`${load.index} ${load.equipmentId}`}
            report={report}
            units={units}
            selectedKey={selectedKey}
            onSelect={selectPiece}
            hint={hint}
            layer={layer}
          />
        </Card>
      </View>
      <WholeLoadButtons jobId={job.id} report={report} onChangeTrailer={props.onChangeTrailer} />
      {props.advice(load)}
      {isShort && figures}
      <SurveyCard report={report} units={units} />
      <SectionHead title="Loading order" action={<LockButton jobId={job.id} load={load} />} />
      <Text variant="caption">{positionsNote(report, units)}</Text>
    </View>
  );

  return (
    <View style={styles.fill}>
      <Screen
        title={loadTitle(load)}
        subtitle={[vehicleLine(report), load.locked && 'Locked', load.adjusted && 'Adjusted']
          .filter(Boolean)
          .join(' · ')}
        back={props.planHref}
        scroll={false}
        fullWidth
        actions={
          <>
            {props.undoButton}
            <NeighbourButtons loads={stacked.plan.loads} load={load} />
          </>
        }
        footer={
          selected && (
            <SelectionBar
              report={report}
              row={selected}
              onShowDrawing={isDrawingAway ? showDrawing : undefined}
              onMove={move}
              onClose={() => selectPiece(null)}
              note={grip && <RefusalNote grip={grip} />}
              tools={
                grip && <PieceTools jobId={job.id} label={selected.label} {...{ grip, report, units }} />
              }
            />
          )
        }
      >
        <FlatList
          ref={list}
          data={rows}
          keyExtractor={(row) => row.box.key}
          renderItem={({ item }) => (
            <PieceRow
              row={item}
              lit={item === selected}
              columns={hasColumns}
              locked={load.locked ?? false}
              onSelect={selectPiece}
              onMove={move}
            />
          )}
          ListHeaderComponent={head}
          ListFooterComponent={
            report.vehicle.kind === 'truck' ? <WeightsCard report={report} units={units} /> : null
          }
          contentContainerStyle={listContent}
          onLayout={({ nativeEvent }) => setHasColumns(nativeEvent.layout.width >= COLUMNS_FROM)}
          onScroll={({ nativeEvent }) => {
            const { y, height } = drawingFrame.current;
            setIsDrawingAway(nativeEvent.contentOffset.y > y + height / 3);
          }}
        />
      </Screen>
      {grip && <DragReadout grip={grip} report={report} units={units} />}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: spacing.sm },
  drawing: { padding: spacing.sm },
});
