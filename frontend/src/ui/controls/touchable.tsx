import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '../theme';
import { takeTap } from './second-tap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** It is the open one of a list. */
  'aria-current'?: boolean;
  /** It stays in place and is meant to be tapped in quick runs. Other controls ignore a double tap's second half. */
  repeats?: boolean;
  onPress: () => void;
}

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable(props: Props): ReactElement {
  const { role = 'button', style, onPress, disabled, repeats, ...rest } = props;
  // react-native-web presses only buttons with the space bar, which switches and radios also need.
  const webKeys = {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || role === 'button' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...webKeys}
      role={role}
      accessibilityState={{ selected: rest['aria-current'] }}
      disabled={disabled}
      onPress={(event) => takeTap(event, repeats) && onPress()}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  hovered: { filter: 'brightness(1.3)' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
