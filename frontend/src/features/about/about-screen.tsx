import { BARGE_LINE_CREDIT } from '@truckload/core/catalog';
import type { ReactElement } from 'react';

import { APP_VERSION } from '@/platform/app-version';
import { Card, Heading, IconBadge, LabelValue, Screen, Text } from '@/ui';

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      <Card>
        <IconBadge name="layers" size={56} />
        <Heading variant="hero">Truckload Load Planning</Heading>
        <Text>Plans the fewest legal truck and barge loads for a packing list, with no signal.</Text>
        <LabelValue label="Version" value={APP_VERSION.version} />
        <LabelValue label="Build" value={APP_VERSION.buildNumber} />
      </Card>
      <Card title="Your data">
        <Text>Jobs and plans stay on this device and are never uploaded. Export a job to keep a copy.</Text>
        <Text>
          The fleet, the logo and the member list are shared within your company, and with nobody else.
        </Text>
      </Card>
      <Card title="Before a load moves">
        <Text>
          A plan is as good as its figures. Check it against scale tickets, the route and each state&apos;s
          permit rules. Axle weights are estimates, and tie-downs are not planned.
        </Text>
        <Text>Barges: {BARGE_LINE_CREDIT} The other built-in barges are typical sizes.</Text>
      </Card>
    </Screen>
  );
}
