import { bargeParticulars, bargeSpecSheetHtml, draftTable, draftTableTitle } from '@truckload/core/documents';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sharePdf } from '@/platform/print';
import { attempt, Button, Card, colors, LabelValue, Screen, spacing, Text } from '@/ui';

import { ProvenanceNotes } from './provenance-notes';
import { RoutedBarge, type BargeViewProps } from './routed-barge';

function TableRow({ cells, isHead }: { cells: string[]; isHead?: boolean }): ReactElement {
  return (
    <View role="row" accessible style={styles.row}>
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={isHead ? 'columnheader' : 'cell'}
          variant={isHead ? 'label' : 'body'}
          style={[styles.cell, column > 0 && styles.figure]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

function SpecSheet({ barge, units }: BargeViewProps): ReactElement {
  const makePdf = (): Promise<void> =>
    sharePdf({ name: `${barge.name} spec sheet`, html: bargeSpecSheetHtml(barge, units) });
  return (
    <Screen
      title="Spec sheet"
      subtitle={barge.name}
      back={{ pathname: '/barge/[id]', params: { id: barge.id } }}
      actions={
        <Button
          variant="secondary"
          icon="share-outline"
          label="PDF"
          onPress={() => attempt("Can't make the PDF", makePdf)}
        />
      }
    >
      <ProvenanceNotes barge={barge} />
      <Card title="Particulars">
        {bargeParticulars(barge, units).map(([label, value]) => (
          <LabelValue key={label} label={label} value={value} />
        ))}
      </Card>
      <Card title={draftTableTitle(barge)}>
        <View role="table" aria-label="Cargo by draft">
          {draftTable(barge, units).map((cells, i) => (
            <TableRow key={i} isHead={i === 0} cells={cells} />
          ))}
        </View>
        <Text variant="secondary">Worked out from the immersion figure, at level trim.</Text>
      </Card>
    </Screen>
  );
}

export function SpecSheetScreen(): ReactElement {
  return <RoutedBarge view={SpecSheet} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
  figure: { textAlign: 'right' },
});
