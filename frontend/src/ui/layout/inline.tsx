import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

/** Chips or buttons side by side, wrapping when they do not fit. */
export function Inline({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.inline, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
