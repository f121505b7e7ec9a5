import type { Units } from '@truckload/core/model';
import type { ShownNotice } from '@truckload/core/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { dismissNotice } from '@/stores/fleet';
import { useSettings } from '@/stores/settings';
import { attempt, Banner, Button } from '@/ui';

import { rowName } from '../wording';
import { lostFigures } from './lost-figures';

function wordingOf(
  { op, status, message, kept }: ShownNotice,
  units: Units,
): { title: string; message: string } {
  const name = rowName(kept ?? op.payload);
  const figures = kept && !kept.deleted ? lostFigures(op.entity, op.payload, kept, units) : [];
  if (status === 'rejected') {
    const change = op.op === 'delete' ? 'deletion' : 'edit';
    return {
      title: `Your ${change} of ${name} was rejected`,
      message: [`The server said: ${message}`, ...figures].join('\n'),
    };
  }
  if (op.op === 'delete') {
    return { title: `${name} is back in the fleet`, message: 'A colleague saved it after you deleted it.' };
  }
  if (kept?.deleted) {
    return {
      title: `A colleague deleted ${name}`,
      message: 'Your edit went with it. To bring it back, open your version and save it.',
    };
  }
  return { title: `A colleague changed ${name} after you`, message: figures.join('\n') };
}

export function LostEdit({ notice }: { notice: ShownNotice }): ReactElement {
  const units = useSettings((settings) => settings.units);
  const { op, status } = notice;
  const pathname = op.entity === 'barge' ? '/barge/[id]/edit' : '/equipment/[id]';
  return (
    <Banner tone={status === 'rejected' ? 'danger' : 'warning'} {...wordingOf(notice, units)}>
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
