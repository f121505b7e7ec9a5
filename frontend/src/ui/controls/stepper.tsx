import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../display/text';
import { spacing } from '../theme';
import { IconButton } from './button';

interface Props {
  /** A plural, as in "Barges": its buttons are named "Fewer barges" and "More barges". */
  label: string;
  hint?: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, hint, value, max, onChange }: Props): ReactElement {
  const noun = label.toLowerCase();
  return (
    <View role="group" aria-label={label} style={styles.line}>
      <View style={styles.words}>
        <Text variant="rowTitle">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <IconButton
        repeats
        icon="remove"
        label={`Fewer ${noun}`}
        disabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        repeats
        icon="add"
        label={`More ${noun}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
  value: { minWidth: spacing.xxl, textAlign: 'center' },
});
