import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before its tab is closed or reloaded. */
export function useUnloadWarning(isOn: boolean): void {
  useEffect(() => {
    if (!isOn || Platform.OS !== 'web') return;
    const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [isOn]);
}
