import type { ReactElement } from 'react';

import { RefreshInJobs } from '@/features/fleet/sync/refresh-in-jobs';
import { SaveTroubles } from '@/features/jobs/save-troubles';
import { LostEditsBanner } from '@/shell/lost-edits-banner';
import { SignedInNavigator } from '@/shell/navigators';

export default function SignedInLayout(): ReactElement {
  return (
    <>
      <RefreshInJobs />
      <SignedInNavigator
        banner={
          <>
            <SaveTroubles />
            <LostEditsBanner />
          </>
        }
      />
    </>
  );
}
