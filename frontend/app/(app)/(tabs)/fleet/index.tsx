import type { ReactElement } from 'react';

import { FleetScreen } from '@/features/fleet/list/fleet-screen';

export default function OwnTrucksRoute(): ReactElement {
  return <FleetScreen tab="own" />;
}
