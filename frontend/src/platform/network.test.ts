import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';

import { onChanceToSync } from './network';

test("losing and regaining the network each count, but not Android's repeats of one state", () => {
  const listener = jest.fn();
  onChanceToSync(listener);
  const [report] = jest.mocked(addNetworkStateListener).mock.lastCall;
  for (const isConnected of [false, true, true, true]) report({ isConnected });
  expect(listener).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 4);
});
