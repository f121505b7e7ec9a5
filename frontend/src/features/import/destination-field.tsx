import { countPieces, formatCount, MAX_NAME_LENGTH } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { Input, Segmented } from '@/ui';

import type { Destination } from './destination';

interface Props {
  destination: Destination;
  onChange: (destination: Destination) => void;
}

export function DestinationField({ destination, onChange }: Props): ReactElement | null {
  if (destination.mode === 'new') {
    return (
      <Input
        label="Job name"
        maxLength={MAX_NAME_LENGTH}
        value={destination.name}
        onChangeText={(name) => onChange({ ...destination, name })}
      />
    );
  }
  const { job, mode } = destination;
  if (mode === 'mend' || job.pieces.length + job.badRowCount === 0) return null;
  return (
    <Segmented
      label="What to do with the job's list"
      options={[
        { value: 'add', label: `Add to ${formatCount(countPieces(job.pieces), 'piece')}` },
        { value: 'replace', label: 'Replace the list' },
      ]}
      value={mode}
      onChange={(chosen) => onChange({ mode: chosen, job })}
    />
  );
}
