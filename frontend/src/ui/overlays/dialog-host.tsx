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
  // Three buttons do not fit across a phone.
  const isColumn = dialog.choices.length > 1;
  const cancelButton = (
    <Button key="" grow={!isColumn} variant="secondary" label={dialog.cancelLabel} onPress={cancel} />
  );
  const choices = dialog.choices.map(({ value, label, variant }) => (
    <Button
      key={value}
      grow={!isColumn}
      variant={variant}
      label={label}
      onPress={() => dialog.answer(value)}
    />
  ));
  return (
    <Modal
      transparent
      aria-label={dialog.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={cancel}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.stack}>
            <Heading variant="figure">{dialog.title}</Heading>
            {dialog.message ? <Text selectable>{dialog.message}</Text> : null}
          </ScrollView>
          {isColumn ? (
            <View style={styles.stack}>{[...choices, cancelButton]}</View>
          ) : (
            <Inline>{[cancelButton, ...choices]}</Inline>
          )}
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
  stack: { gap: spacing.sm },
});
