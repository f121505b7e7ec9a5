import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, colors, IconButton, radii, spacing, Text } from '@/ui';

import type { ListEdits } from './use-list-edits';

/** It stays until dismissed, since a toast would be gone before a long list had been looked over. */
export function UndoLine({ edits: { latest, undo, forget } }: { edits: ListEdits }): ReactElement {
  return (
    <View role="status" aria-live="polite">
      {latest !== undefined && (
        <View style={styles.line}>
          <Text style={styles.words}>{latest}</Text>
          <Button variant="plain" icon="arrow-undo" label="Undo" onPress={undo} />
          <IconButton variant="plain" icon="close" label="Dismiss" onPress={forget} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    backgroundColor: colors.raised,
    borderRadius: radii.row,
  },
  words: { flex: 1 },
});
