import type { ReactElement } from 'react';

import { FleetScreen } from '@/features/fleet/list/fleet-screen';

export default function BrokerAndBargesRoute(): ReactElement {
  return <FleetScreen tab="broker" />;
}
