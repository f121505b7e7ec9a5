import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../display/text';
import { colors, radii, sizes, spacing } from '../theme';
import { useUnfoldOnError } from './fold-errors';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
}

/** The model's messages leave out their subject: "must be greater than 0". */
function asSentence(label: string, error: string): string {
  return /^(must|is|has) /.test(error) ? `${label} ${error}` : error;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  hideLabel,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useUnfoldOnError(!!error);
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" tone="danger">
          {asSentence(label, error)}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}

/** Short fields, side by side: equally wide, or in these `shares`. */
export function FieldRow({ shares, children }: { shares?: number[]; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child, i) => child && <View style={{ flex: shares?.[i] ?? 1 }}>{child}</View>)}
    </View>
  );
}

export const inputBox: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: sizes.target,
  backgroundColor: colors.card,
  borderColor: colors.inputBorder,
  borderRadius: radii.row,
  borderWidth: 1,
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.md },
});
