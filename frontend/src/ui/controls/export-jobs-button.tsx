import type { ReactElement } from 'react';

import { attempt } from '../overlays/attempt';
import { Button } from './button';

/** Offered wherever a member is about to lose, or has lost, the way to their jobs. */
export function ExportJobsButton({ label, run }: { label: string; run: () => Promise<void> }): ReactElement {
  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={label}
      onPress={() => attempt("Can't export the jobs", run)}
    />
  );
}
