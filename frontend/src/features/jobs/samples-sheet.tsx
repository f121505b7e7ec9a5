import { SAMPLES } from '@truckload/core/catalog';
import { countPieces, formatNumber } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { createJobFromSample } from '@/stores/jobs';
import { ListRow, Sheet } from '@/ui';

interface Props {
  onOpen: (id: string) => void;
  onClose: () => void;
}

export function SamplesSheet({ onOpen, onClose }: Props): ReactElement {
  return (
    <Sheet title="Samples" subtitle="Each opens as a job of your own." onClose={onClose}>
      {SAMPLES.map((sample) => (
        <ListRow
          key={sample.id}
          icon={sample.bargeIds.length > 0 ? 'boat-outline' : 'cube-outline'}
          tone={sample.bargeIds.length > 0 ? 'info' : 'accent'}
          title={sample.name}
          subtitle={sample.summary}
          figure={formatNumber(countPieces(sample.pieces))}
          caption="pieces"
          onPress={() => {
            onClose();
            onOpen(createJobFromSample(sample));
          }}
        />
      ))}
    </Sheet>
  );
}
