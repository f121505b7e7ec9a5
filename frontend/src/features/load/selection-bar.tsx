import type { LoadingRow } from '@truckload/core/drawing';
import type { LoadReport } from '@truckload/core/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, spacing, Text, Touchable } from '@/ui';
import { PieceLocator } from '@/ui/drawing';

import { NumberBadge } from './number-badge';
import { describePosition } from './piece-row';

interface Props {
  report: LoadReport;
  row: LoadingRow;
  /** Given while the drawing is scrolled away, when the bar shows a small one of its own. */
  onShowDrawing?: () => void;
  onMove: (row: LoadingRow) => void;
  onClose: () => void;
  /** Above the piece's line. */
  note: ReactNode;
  /** Beside the piece's line, or under it on a phone. */
  tools: ReactNode;
}

/** The lit piece, pinned in view, since on a phone its row and its drawing are seldom on screen together. */
export function SelectionBar(props: Props): ReactElement {
  const { report, row, onShowDrawing, onMove, onClose } = props;
  const { key, label } = row.box;
  return (
    <View role="region" aria-label="Selected piece" aria-live="polite" style={styles.bar}>
      {props.note}
      {onShowDrawing && (
        <Touchable aria-label={`Show ${label} in the drawing`} onPress={onShowDrawing} style={styles.locator}>
          <PieceLocator report={report} pieceKey={key} />
        </Touchable>
      )}
      <View style={styles.line}>
        <NumberBadge number={row.number} lit />
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {label} · {row.weight}
          </Text>
          <View style={styles.position}>
            {[...describePosition(row), ...(row.box.placement.reversed ? ['End for end'] : [])].map(
              (measure) => (
                <Text key={measure} variant="secondary" numberOfLines={1}>
                  {measure}
                </Text>
              ),
            )}
          </View>
        </View>
        <Button
          label={report.load.locked ? 'Locked' : 'Move'}
          disabled={report.load.locked}
          onPress={() => onMove(row)}
        />
        <IconButton variant="plain" icon="close" label="Clear the selection" onPress={onClose} />
      </View>
      {props.tools}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  locator: { flexGrow: 1, flexBasis: 200, justifyContent: 'center' },
  line: {
    flexGrow: 8,
    flexShrink: 1,
    flexBasis: 340,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  position: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
