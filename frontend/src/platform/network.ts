import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app comes to the foreground and when the network returns. */
export function onChanceToSync(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
    addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
