import { join } from 'node:path';

import { exportApp } from './support/expo';
import { DIST } from './support/paths';
import { runScript } from './support/run-script';

runScript(async () => {
  for (const platform of ['ios', 'android'] as const) await exportApp(platform, join(DIST, platform));
});
