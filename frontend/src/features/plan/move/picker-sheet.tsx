import type { Stacked } from '@truckload/core/model';
import type { ReactElement, ReactNode } from 'react';

import { whyNotByHand, type ReadyJob } from '@/stores/jobs';
import { Banner, Sheet } from '@/ui';

interface Props {
  view: ReadyJob;
  stacked: Stacked;
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

/** It offers nothing on a plan whose figures have since changed. */
export function PickerSheet({ view, stacked, children, ...sheet }: Props): ReactElement {
  const refusal = whyNotByHand(stacked, view.today);
  return (
    <Sheet {...sheet} scroll={refusal !== null}>
      {refusal ? <Banner tone="danger" message={`${refusal}.`} /> : children}
    </Sheet>
  );
}
