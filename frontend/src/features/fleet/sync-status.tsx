import { formatCount } from '@truckload/core/model';
import type { SyncNotice } from '@truckload/core/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  discardUnreadableEdits,
  dismissNotice,
  syncFleet,
  syncTrouble,
  useFleet,
  type Fleet,
} from '@/stores/fleet';
import { attempt, Banner, Button, confirm, messageOf } from '@/ui';

import { rowName } from './wording';

export function syncSummary(fleet: Fleet): string {
  const { waiting, hasPulled } = fleet;
  const trouble = syncTrouble(fleet);
  if (trouble === 'storage') return "can't save";
  if (waiting.length > 0) return `${formatCount(waiting.length, 'edit')} waiting`;
  if (trouble) return 'offline';
  return hasPulled ? 'synced' : 'syncing';
}

function Notice({ notice: { op, status, message } }: { notice: SyncNotice }): ReactElement {
  const name = rowName(op.payload);
  const change = op.op === 'delete' ? 'deletion' : 'edit';
  const pathname = op.entity === 'barge' ? '/barge/[id]/edit' : '/equipment/[id]';
  const wording =
    status === 'rejected'
      ? { title: `Your ${change} of ${name} was rejected`, message: `The server said: ${message}` }
      : {
          title: `A colleague changed ${name} after you`,
          message: `Their later edit was kept, and your ${change} was not.`,
        };
  return (
    <Banner tone={status === 'rejected' ? 'danger' : 'warning'} {...wording}>
      {op.op === 'upsert' && (
        <Button
          variant="secondary"
          label="Open my version"
          onPress={() => router.push({ pathname, params: { id: op.payload.id, notice: op.id } })}
        />
      )}
      <Button
        variant="plain"
        label="Dismiss"
        onPress={() => attempt("Can't dismiss this", () => dismissNotice(op.id))}
      />
    </Banner>
  );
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
      {trouble === 'offline' && waiting.length > 0 && (
        <Banner
          icon="cloud-offline"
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
        <Notice key={notice.op.id} notice={notice} />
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
