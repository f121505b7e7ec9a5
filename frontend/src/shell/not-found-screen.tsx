import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="compass-outline"
        title="Nothing is at this address"
        message="The link may be mistyped."
      >
        <Button label="Go to Jobs" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
