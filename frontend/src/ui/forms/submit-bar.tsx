import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonVariant } from '../controls/button';
import { Banner } from '../display/banner';
import { spacing } from '../theme';
import type { Submission } from './use-submit';

interface Props {
  label: string;
  submission: Submission;
  variant?: ButtonVariant;
}

/** A form's button, with the reason above it when it fails, so that neither scrolls out of sight. */
export function SubmitBar({ label, submission, variant }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      {submission.failure ? <Banner tone="danger" message={submission.failure} /> : null}
      <Button label={label} variant={variant} busy={submission.isBusy} onPress={submission.submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', gap: spacing.sm },
});
