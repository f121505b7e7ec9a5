import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Input, type InputProps } from './input';

export interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  InputProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A react-hook-form field that holds text. */
export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...input
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Input
      {...input}
      ref={ref}
      value={value ?? ''}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
