import { dequal } from 'dequal';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState, Platform } from 'react-native';

/**
 * Calls back when the app comes to the foreground and when the network changes. Its loss counts too: only a
 * call shows whether the backend can still be reached.
 */
export function onChanceToSync(listener: () => void): () => void {
  let network: NetworkState | undefined;
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
    addNetworkStateListener((next) => {
      // Android repeats the state at every change of signal strength or bandwidth.
      if (Platform.OS === 'android' && dequal(network, next)) return;
      network = next;
      listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
