import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../display/text';
import { colors, radii, spacing, tones } from '../theme';
import { Touchable } from './touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One line of pills that scrolls sideways. */
export function FilterPills<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={props.label} style={styles.pills}>
        {props.options.map(({ value, label }) => {
          const chosen = value === props.value;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={chosen}
              onPress={() => props.onChange(value)}
              style={styles.pillTarget}
            >
              <View style={[styles.pill, chosen && styles.chosen]}>
                <Text variant="label" tone={chosen ? 'accent' : undefined}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

/** Two to four choices that share the width. With `tabs`, they switch what is shown below. */
export function Segmented<Value extends string>(
  props: ChoiceProps<Value> & { tabs?: boolean },
): ReactElement {
  return (
    <View role={props.tabs ? 'tablist' : 'radiogroup'} aria-label={props.label} style={styles.segments}>
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={value}
            {...(props.tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => props.onChange(value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="strong" tone={chosen ? 'accent' : 'neutral'} style={styles.segmentLabel}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const outlined = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderRadius: radii.round,
  borderWidth: 1,
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  pills: { flexDirection: 'row', gap: spacing.sm },
  pillTarget: { justifyContent: 'center' },
  pill: { ...outlined, alignItems: 'center', paddingHorizontal: 14, paddingVertical: spacing.sm },
  segments: { ...outlined, flexDirection: 'row' },
  segment: {
    ...outlined,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderColor: 'transparent',
  },
  segmentLabel: { textAlign: 'center' },
  chosen: { backgroundColor: tones.accent.fill, borderColor: tones.accent.border },
});
