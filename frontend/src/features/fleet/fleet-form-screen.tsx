import { router, type Href } from 'expo-router';
import type { FleetEdit } from '@truckload/core/sync';
import { useState, type ReactElement, type ReactNode } from 'react';

import { editFleet } from '@/stores/fleet';
import {
  attempt,
  Banner,
  Button,
  confirm,
  Screen,
  SubmitBar,
  toast,
  useLeaveGuard,
  type Submission,
} from '@/ui';

import { TAB_ROUTES } from './fleet-tabs';
import { rowName } from './wording';

type Exit = (note: string, to?: Href) => void;

/** Guards a form's unsaved input. The function it returns leaves without asking, and says what was done. */
export function useFormExit(isDirty: boolean, parent: Href): Exit {
  const release = useLeaveGuard(isDirty);
  return (note, to = parent) => {
    release();
    router.dismissTo(to);
    toast(note);
  };
}

interface Props {
  title: string;
  parent: Href;
  submission: Submission;
  exit: Exit;
  /** The edit that deletes the row, where there is a saved one. */
  deletion?: FleetEdit;
  /** The row went from the fleet while the form was open. */
  wasDeleted: boolean;
  /** The form starts from an edit that the backend did not take. */
  isReopened: boolean;
  children: ReactNode;
}

export function FleetFormScreen(props: Props): ReactElement {
  const { title, parent, submission, exit, deletion, wasDeleted, isReopened, children } = props;
  const [isDeleting, setDeleting] = useState(false);

  async function askAndDelete(edit: FleetEdit): Promise<void> {
    const name = rowName(edit.row);
    const isWanted = await confirm({
      title: `Delete ${name}?`,
      message:
        'It goes for everyone in the company. Saved plans that use it can still be viewed, and become out of date.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isWanted) return;
    setDeleting(true);
    if (await attempt(`Can't delete ${name}`, () => editFleet(edit))) {
      exit(`${name} deleted`, edit.entity === 'barge' ? TAB_ROUTES.broker : parent);
    } else setDeleting(false);
  }

  return (
    <Screen title={title} back={parent} footer={<SubmitBar label="Save" submission={submission} />}>
      {wasDeleted && !isDeleting && (
        <Banner tone="warning" message="A colleague has just deleted this. Saving brings it back." />
      )}
      {isReopened && (
        <Banner message="This is your version. Saving puts it in place of the fleet's, for everyone." />
      )}
      {children}
      {deletion && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete from the fleet"
          onPress={() => askAndDelete(deletion)}
        />
      )}
    </Screen>
  );
}
