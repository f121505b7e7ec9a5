import { formatCount } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { discardUnreadableEdits, syncFleet, syncTrouble, useFleet, type Fleet } from '@/stores/fleet';
import { attempt, Banner, Button, confirm, messageOf } from '@/ui';

import { LostEdit } from './lost-edit';

export function syncSummary(fleet: Fleet): string {
  const { waiting, hasPulled } = fleet;
  const trouble = syncTrouble(fleet);
  if (trouble === 'storage') return "can't save";
  if (trouble === 'server-full') return 'server full';
  if (waiting.length > 0) return `${formatCount(waiting.length, 'edit')} waiting`;
  if (trouble) return 'offline';
  return hasPulled ? 'synced' : 'syncing';
}

async function askAndDiscardUnreadable(): Promise<void> {
  const question = { title: 'Discard the unreadable edits?', message: "This can't be undone." };
  if (await confirm({ ...question, confirmLabel: 'Discard', destructive: true })) {
    await attempt("Can't discard the edits", discardUnreadableEdits);
  }
}

/** What is waiting, what the backend did not take, and what this device can't read. */
export function SyncStatus(): ReactElement {
  const { waiting, notices, failure, syncing, hasPulled, unreadableEdits } = useFleet();
  const trouble = useFleet(syncTrouble);
  const retry = (
    <Button variant="secondary" icon="sync" label="Sync now" busy={syncing} onPress={syncFleet} />
  );
  return (
    <>
      {trouble === 'storage' && (
        <Banner tone="danger" title="This device can't save the fleet's changes" message={messageOf(failure)}>
          {retry}
        </Banner>
      )}
      {trouble && trouble !== 'storage' && waiting.length > 0 && (
        <Banner
          tone={trouble === 'offline' ? 'info' : 'warning'}
          icon={trouble === 'offline' ? 'cloud-offline' : undefined}
          title={`${formatCount(waiting.length, 'edit')} saved here, not yet sent`}
          message={`Plans on this device already use your edits, and the app sends them as soon as it can. ${messageOf(failure)}`}
        >
          {retry}
        </Banner>
      )}
      {trouble === 'offline' && waiting.length === 0 && !hasPulled && (
        <Banner
          tone="warning"
          title="The company's fleet is not on this device yet"
          message={messageOf(failure)}
        >
          {retry}
        </Banner>
      )}
      {notices.map((notice) => (
        <LostEdit key={notice.op.id} notice={notice} />
      ))}
      {unreadableEdits > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(unreadableEdits, 'edit')} on this device can't be read`}
          message="Your colleagues may not have what you last changed. Check the fleet, and enter anything missing again."
        >
          <Button variant="secondary" label="Discard" onPress={askAndDiscardUnreadable} />
        </Banner>
      )}
    </>
  );
}
