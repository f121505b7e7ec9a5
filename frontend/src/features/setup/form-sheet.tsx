import type { ReactElement, ReactNode } from 'react';

import { Sheet, SubmitBar, type Submission } from '@/ui';

export interface SheetProps {
  onClose: () => void;
}

interface Props extends SheetProps {
  title: string;
  subtitle?: string;
  action: string;
  isDestructive?: boolean;
  submission: Submission;
  children: ReactNode;
}

export function FormSheet({ action, isDestructive, submission, ...sheet }: Props): ReactElement {
  return (
    <Sheet
      {...sheet}
      dirty={submission.isDirty}
      footer={
        <SubmitBar label={action} variant={isDestructive ? 'danger' : 'primary'} submission={submission} />
      }
    />
  );
}
