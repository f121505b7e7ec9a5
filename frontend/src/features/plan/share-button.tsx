import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui';

export function ShareButton({ jobId: id }: { jobId: string }): ReactElement {
  return (
    <Button
      icon="share-outline"
      label="Share"
      onPress={() => router.navigate({ pathname: '/job/[id]/share', params: { id } })}
    />
  );
}
