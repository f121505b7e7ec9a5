import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscard } from '../overlays/dialogs';
import { useHistoryGuard } from './use-history-guard';
import { useUnloadWarning } from './use-unload-warning';

/**
 * Asks before a screen with unsaved input is left, by any way out.
 * Call the function it returns once the input is saved, just before navigating away.
 */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const mayLeave = async (): Promise<boolean> => isReleased.current || confirmDiscard();

  usePreventRemove(isDirty, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useHistoryGuard(useIsFocused() && isDirty, mayLeave);
  useUnloadWarning(isDirty);

  return () => {
    isReleased.current = true;
  };
}
