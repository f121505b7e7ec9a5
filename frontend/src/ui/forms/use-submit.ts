import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { messageOf } from '../overlays/attempt';

export interface Submission {
  submit: () => void;
  isBusy: boolean;
  isDirty: boolean;
  /** Why the last try failed, where no one field was at fault. */
  failure: string | undefined;
}

/** Runs a form's action, one at a time. An error that names a `field` of the form shows beside that field. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  action: (values: Parsed) => Promise<void>,
): Submission {
  const isRunning = useRef(false);
  const { errors, isDirty, isSubmitting } = form.formState;

  async function run(values: Parsed): Promise<void> {
    try {
      await action(values);
    } catch (error) {
      const { field } = error as { field?: FieldPath<Values> };
      const name = field && field in form.getValues() ? field : 'root';
      form.setError(name, { message: messageOf(error) }, { shouldFocus: true });
    }
  }

  function submit(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    void form
      .handleSubmit(run)()
      .finally(() => (isRunning.current = false));
  }

  return { submit, isBusy: isSubmitting, isDirty, failure: errors.root?.message };
}
