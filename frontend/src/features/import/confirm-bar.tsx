import { formatCount } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, Text, useIsShort } from '@/ui';

import type { RowGroups } from './row-filter';

interface Props {
  /** Null while the list has open questions. */
  groups: RowGroups | null;
  pieceCount: number;
  /** From the list's own total. */
  difference: string | null;
  canConfirm: boolean;
  onConfirm: () => void;
  onShowRows: () => void;
}

function summaryOf({ red, doubtful, skipped }: RowGroups, pieceCount: number): string {
  return [
    `${formatCount(pieceCount, 'piece')} to add`,
    red.length > 0 && `${formatCount(red.length, 'red row')} left out until fixed`,
    doubtful.length > 0 && `${formatCount(doubtful.length, 'row')} to check`,
    skipped.length > 0 && `${formatCount(skipped.length, 'row')} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Says what Confirm will do, since on a phone the rows themselves may be out of sight. */
export function ConfirmBar({
  groups,
  pieceCount,
  difference,
  canConfirm,
  onConfirm,
  onShowRows,
}: Props): ReactElement {
  const needsUser = !groups || !!difference || groups.red.length + groups.doubtful.length > 0;
  const isShort = useIsShort();
  return (
    <View style={[styles.bar, isShort && styles.line]}>
      <View style={[styles.line, isShort && styles.fill]}>
        <Text role="status" variant="secondary" tone={needsUser ? 'warning' : undefined} style={styles.fill}>
          {groups
            ? [summaryOf(groups, pieceCount), difference].filter(Boolean).join('. ')
            : 'Answer the question above to go on'}
        </Text>
        {groups && needsUser && (
          <Button variant="plain" label="Show" accessibilityLabel="Show these rows" onPress={onShowRows} />
        )}
      </View>
      <Button label="Confirm" disabled={!canConfirm} onPress={onConfirm} style={styles.confirm} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  confirm: { minWidth: 160 },
});
