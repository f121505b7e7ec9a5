import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ErrorState } from '@/ui';

import { Scene } from './scene';

/** Jobs live in the stores, outside React, so drawing a screen afresh loses none of them. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Scene>
      <ErrorState
        title="This screen ran into a problem"
        message={`Your jobs and fleet are not affected.\n${error.message}`}
      >
        <Button label="Try again" onPress={retry} />
      </ErrorState>
    </Scene>
  );
}
