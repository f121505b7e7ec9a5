import type { Setting } from '@truckload/core/planner';
import type { ReactElement } from 'react';

import { applySetting } from '@/stores/stacking';
import { Button, confirm, Inline } from '@/ui';

interface Props {
  jobId: string;
  settings: readonly Setting[];
  onApply?: () => void;
}

/** Each changes the job's setting and stacks again. */
export function SettingButtons({ jobId, settings, onApply }: Props): ReactElement | null {
  if (settings.length === 0) return null;
  return (
    <Inline>
      {settings.map((setting) => (
        <Button
          key={setting.label}
          variant="secondary"
          icon="refresh"
          label={setting.label}
          accessibilityLabel={`${setting.label}, and re-stack`}
          onPress={() => {
            onApply?.();
            void applySetting(jobId, setting, confirm);
          }}
        />
      ))}
    </Inline>
  );
}
