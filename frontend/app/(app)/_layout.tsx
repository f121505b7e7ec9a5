import type { ReactElement } from 'react';

import { SaveTroubles } from '@/features/jobs/save-troubles';
import { SignedInNavigator } from '@/shell/navigators';

export default function SignedInLayout(): ReactElement {
  return <SignedInNavigator banner={<SaveTroubles />} />;
}
