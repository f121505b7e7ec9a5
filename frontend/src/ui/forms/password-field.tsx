import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '../controls/button';
import { TextField, type FormFieldProps } from './text-field';

interface Props<Values extends FieldValues, Parsed> extends FormFieldProps<Values, Parsed> {
  /** Tells a password manager whether to fill a password in or to suggest one. */
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          repeats
          variant="plain"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={`${isShown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}
