import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscard } from '../overlays/dialogs';
import { useUnloadWarning } from './use-unload-warning';

/**
 * Asks before a screen with unsaved input is left, by any way out.
 * Call the function it returns once the input is saved, just before navigating away.
 */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useUnloadWarning(isDirty);

  return () => {
    isReleased.current = true;
  };
}
