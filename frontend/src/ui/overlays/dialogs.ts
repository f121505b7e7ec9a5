import { create } from 'zustand';

import type { ButtonVariant } from '../controls/button';

interface Question {
  title: string;
  message?: string;
}

interface Choice<Value> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

interface OpenDialog extends Question {
  choices: Choice<string>[];
  cancelLabel: string;
  answer: (value: string | null) => void;
}

/** The first is on screen; the others wait their turn. */
export const useDialogs = create<{ queue: OpenDialog[] }>(() => ({ queue: [] }));

/** Resolves to the chosen value, or to null when the dialog is cancelled. */
export function choose<Value extends string>(
  question: Question & { choices: Choice<Value>[]; cancelLabel?: string },
): Promise<Value | null> {
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...question,
      cancelLabel: question.cancelLabel ?? 'Cancel',
      answer(value) {
        useDialogs.setState(({ queue }) => ({ queue: queue.filter((other) => other !== dialog) }));
        resolve(value as Value | null);
      },
    };
    useDialogs.setState(({ queue }) => ({ queue: [...queue, dialog] }));
  });
}

export async function confirm({
  confirmLabel,
  destructive,
  ...question
}: Question & { confirmLabel: string; cancelLabel?: string; destructive?: boolean }): Promise<boolean> {
  const variant = destructive ? 'danger' : 'primary';
  return (await choose({ ...question, choices: [{ value: 'yes', label: confirmLabel, variant }] })) !== null;
}

/** Says something that must be read before going on. */
export async function inform(question: Question): Promise<void> {
  await choose({ ...question, choices: [], cancelLabel: 'OK' });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}
