import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../controls/button';
import { Heading, Text } from '../display/text';
import { Inline } from '../layout/inline';
import { colors, radii, spacing } from '../theme';
import { useDialogs } from './dialogs';

/** Stands in for Alert, which does nothing in a browser. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialogs(({ queue }) => queue[0]);
  if (!dialog) return null;
  const cancel = (): void => dialog.answer(null);
  return (
    <Modal
      transparent
      aria-label={dialog.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={cancel}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <Heading variant="figure">{dialog.title}</Heading>
            {dialog.message ? <Text selectable>{dialog.message}</Text> : null}
          </ScrollView>
          <Inline>
            <Button grow variant="secondary" label={dialog.cancelLabel} onPress={cancel} />
            {dialog.choices.map(({ value, label, variant }) => (
              <Button grow key={value} variant={variant} label={label} onPress={() => dialog.answer(value)} />
            ))}
          </Inline>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    gap: spacing.xl,
    padding: spacing.xl,
    backgroundColor: colors.raised,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  words: { gap: spacing.sm },
});
