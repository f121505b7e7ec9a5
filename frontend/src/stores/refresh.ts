import { AppState } from 'react-native';

import { syncFleet, useFleet } from './fleet';
import { followSession, refreshSession } from './session';

const REFRESH_EVERY_MS = 30_000;

/** Fetches colleagues' changes to the fleet, the company's name and its logo. Nothing waits for it. */
export function refreshFromServer(): void {
  void syncFleet();
  void refreshSession();
}

function refreshWhileInUse(): void {
  // After a failure, the sync's own back-off says when to try again.
  if (AppState.currentState !== 'background' && useFleet.getState().failure === null) refreshFromServer();
}

followSession(() => {
  const timer = setInterval(refreshWhileInUse, REFRESH_EVERY_MS);
  return () => clearInterval(timer);
});
