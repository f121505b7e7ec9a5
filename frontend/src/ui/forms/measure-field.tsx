import type { Units } from '@truckload/core/model';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { Input } from './input';
import { measureRules, type MeasureKind } from './measure-kinds';
import type { FormFieldProps } from './text-field';

/** Digits with the quotes and letters of `40'-6"`. Android has such a keypad only as its full keyboard. */
export const MEASURE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

interface Props<Values extends FieldValues, Parsed> extends FormFieldProps<Values, Parsed> {
  kind: MeasureKind;
  units: Units;
}

interface Edit {
  text: string;
  value: number | null;
  /** The figure before this edit, to which retyping its text returns exactly. */
  before: number | null;
  error?: string;
}

/**
 * A react-hook-form field that holds a number in the model's unit: null when empty, NaN when unreadable.
 * The figure changes only when its text is edited, so the display's rounding never reaches it.
 */
export function MeasureField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { control, name, kind, units, ...input } = props;
  const {
    field: { ref, value: stored, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [lastEdit, setLastEdit] = useState<Edit | null>(null);
  const { bareUnit, show, read } = measureRules(kind, units);

  const value: number | null = stored ?? null;
  const edit = lastEdit && Object.is(lastEdit.value, value) ? lastEdit : null;
  const textOf = (figure: number | null): string => (figure === null || isNaN(figure) ? '' : show(figure));

  function editTo(text: string): Edit {
    const before = edit ? edit.before : value;
    if (text.trim() === '') return { text, before, value: null };
    if (text === textOf(before)) return { text, before, value: before };
    const measure = read(text);
    return 'value' in measure
      ? { text, before, value: measure.value }
      : { text, before, value: NaN, error: `${input.label} ${measure.error}` };
  }

  const text = edit?.text ?? textOf(value);
  return (
    <Input
      keyboardType={MEASURE_KEYBOARD}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      {...input}
      ref={ref}
      value={text}
      suffix={/^[\d.,\s]*$/.test(text) ? bareUnit : undefined}
      error={error && (edit?.error ?? (value === null ? 'is required' : error.message))}
      onBlur={onBlur}
      onChangeText={(typed) => {
        const next = editTo(typed);
        setLastEdit(next);
        onChange(next.value);
      }}
    />
  );
}
