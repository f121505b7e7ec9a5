import { runExpo } from './support/expo';
import { runScript } from './support/run-script';

// Until Expo has written the routes' types, the compiler accepts a link to any address.
runScript(() => runExpo(['customize', 'tsconfig.json'], { EXPO_OFFLINE: '1' }));
