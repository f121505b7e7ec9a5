import type { GoodRow } from '@truckload/core/lists';
import { type ReactElement, useState } from 'react';

import { Button } from '@/ui';

import { unitsOf } from './destination';
import { ReviewScreen, type StepProps } from './review-screen';
import { RowSheet } from './row-sheet';

export function TypedReview(step: StepProps): ReactElement {
  const [rows, setRows] = useState<GoodRow[]>([]);
  const [isAdding, setAdding] = useState(true);
  return (
    <>
      <ReviewScreen {...step} hasInput={rows.length > 0} title="Type pieces" rows={rows}>
        <Button variant="secondary" icon="add" label="Add piece" onPress={() => setAdding(true)} />
      </ReviewScreen>
      {isAdding && (
        <RowSheet
          units={unitsOf(step.destination)}
          onSave={(piece, _, units) =>
            setRows([...rows, { row: rows.length + 1, piece, units, doubt: null }])
          }
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
