import { networkInterfaces } from 'node:os';

import { settingsFromEnv, startServer } from '@truckload/backend';

import { runExpo } from './support/expo';
import { runScript } from './support/run-script';

function localNetworkAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error("This computer is on no network. Join the phone's, or set HOST.");
  return address;
}

runScript(async () => {
  const host = process.env.HOST || localNetworkAddress();
  const api = await startServer({ ...settingsFromEnv(process.env), host });
  console.log(`The API is at ${api.url}, open to this network and without TLS.`);
  try {
    await runExpo(['start', ...process.argv.slice(2)], {
      EXPO_PUBLIC_API_URL: api.url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    });
  } finally {
    await api.close();
  }
});
