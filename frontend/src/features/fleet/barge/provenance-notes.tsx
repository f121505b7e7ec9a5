import { provenanceOf } from '@truckload/core/catalog';
import type { Barge } from '@truckload/core/model';
import type { ReactNode } from 'react';

import { Banner } from '@/ui';

/** Whose figures a built-in barge has. */
export function ProvenanceNotes({ barge }: { barge: Barge }): ReactNode {
  const { notes } = provenanceOf(barge);
  return notes.length > 0 && <Banner tone="neutral" message={notes.join(' ')} />;
}
