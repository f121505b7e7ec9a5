import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Screens stay mounted under the stack, so the title follows focus. */
export function PageTitle({ title }: { title: string }): null {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Truckload`;
    }, [title]),
  );
  return null;
}
