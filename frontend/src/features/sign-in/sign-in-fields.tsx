import { MIN_PASSWORD_LENGTH } from '@truckload/core/sync';
import { Children, type ReactElement, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { PasswordField, spacing, TextField } from '@/ui';

import type { ModeName, SignInValues } from './modes';

interface Props {
  form: UseFormReturn<SignInValues>;
  mode: ModeName;
  onSubmit: () => void;
}

/** One field to a line in the usual card, and side by side in the wide card of a phone turned sideways. */
function Columns({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.columns}>
      {Children.map(children, (field) => field && <View style={styles.column}>{field}</View>)}
    </View>
  );
}

export function SignInFields({ form: { control, setFocus }, mode, onSubmit }: Props): ReactElement {
  const isNewPassword = mode !== 'sign-in';
  const leadingTo = (next: keyof SignInValues): TextInputProps => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(next),
  });
  return (
    <Columns>
      {mode === 'create' && (
        <TextField
          control={control}
          name="companyName"
          label="Company name"
          autoComplete="organization"
          autoCapitalize="words"
          {...leadingTo('email')}
        />
      )}
      <TextField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        {...leadingTo(mode === 'join' ? 'code' : 'password')}
      />
      {mode === 'join' && (
        <TextField
          control={control}
          name="code"
          label="Code"
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          {...leadingTo('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={mode === 'join' ? 'New password' : 'Password'}
        hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexBasis: 220, flexGrow: 1 },
});
