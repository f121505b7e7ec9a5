import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from '../controls/button';
import { Icon, type IconName } from '../display/icon';
import { Text } from '../display/text';
import { colors, sizes, spacing } from '../theme';
import { Field, inputBox, type FieldProps } from './field';

export interface InputProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** A unit, shown inside the box. */
  suffix?: string;
  /** A button inside the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * Android's own `selectTextOnFocus` selects all again when the focused box is next resized, as it is when
 * its unit goes, and the next key then wipes out what was typed.
 */
const SELECTS_BY_HAND = Platform.OS === 'android';

/** A labelled text box. In a form, use TextField. */
export function Input(props: InputProps): ReactElement {
  const { label, hint, error, hideLabel, icon, suffix, trailing, style, ref, selectTextOnFocus, ...input } =
    props;
  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => box.current!, []);
  const [isFocused, setFocused] = useState(false);
  // A sheet rises with the keyboard only for its own input, which throws on blur in a browser.
  const isInPhoneSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Box = (isInPhoneSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <Field label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <View style={[inputBox, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color={colors.textDim} />
          </View>
        )}
        <Box
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textDim}
          keyboardAppearance="dark"
          {...input}
          ref={box}
          selectTextOnFocus={selectTextOnFocus && !SELECTS_BY_HAND}
          onFocus={(event) => {
            setFocused(true);
            if (selectTextOnFocus && SELECTS_BY_HAND) box.current?.setSelection(0, input.value?.length ?? 0);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {suffix ? (
          <Text variant="caption" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

interface SearchProps extends Pick<TextInputProps, 'placeholder' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ onChange, ...props }: SearchProps): ReactElement {
  return (
    <Input
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onChange}
      trailing={
        props.value !== '' && (
          <IconButton icon="close-circle" label="Clear search" variant="plain" onPress={() => onChange('')} />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: spacing.md },
  // Safari zooms the page in on any input under 16 px. The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.target, paddingVertical: spacing.md, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
});
