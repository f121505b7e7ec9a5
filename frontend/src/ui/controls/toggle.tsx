import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { colors, radii, spacing } from '../theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Leaves the label to screen readers, for a control inside a row. */
  hideLabel?: boolean;
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Toggle(props: Props): ReactElement {
  return (
    <Touchable role="switch" {...checkable(props)}>
      <Words {...props} />
      <View style={[styles.track, props.value && styles.trackOn]}>
        <View style={[styles.thumb, props.value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

export function Checkbox(props: Props): ReactElement {
  return (
    <Touchable role="checkbox" {...checkable(props)}>
      <Icon
        name={props.value ? 'checkbox' : 'square-outline'}
        size={24}
        color={props.value ? colors.accent : colors.textDim}
      />
      <Words {...props} />
    </Touchable>
  );
}

function checkable(props: Props): Parameters<typeof Touchable>[0] {
  return {
    'aria-label': props.accessibilityLabel ?? props.label,
    'aria-checked': props.value,
    accessibilityHint: props.hint,
    disabled: props.disabled,
    repeats: true,
    onPress: () => props.onChange(!props.value),
    style: styles.line,
  };
}

function Words({ label, hint, hideLabel }: Props): ReactElement | null {
  if (hideLabel) return null;
  return (
    <View style={styles.words}>
      <Text>{label}</Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  words: { flexGrow: 1, flexShrink: 1 },
  track: { width: 42, padding: 3, backgroundColor: colors.inputBorder, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 18, height: 18, backgroundColor: colors.text, borderRadius: radii.round },
  thumbOn: { backgroundColor: colors.ground },
});
