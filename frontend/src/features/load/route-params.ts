import { loadCarrying, unitKey, type Load } from '@truckload/core/model';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

// The load and its lit piece live in the address, so that a search result or a reload opens both.

export function useSelectedKey(): string | null {
  return useLocalSearchParams<{ unit?: string }>().unit ?? null;
}

/** The load in the address. If a move or an Undo has emptied it, the screen follows its cargo. */
export function useShownLoad(loads: Load[]): Load | undefined {
  const index = Number(useLocalSearchParams<{ index: string }>().index);
  const [lastShown, setLastShown] = useState<Load>();
  const key = useSelectedKey() ?? (lastShown ? unitKey(lastShown.placements[0]) : null);
  const load = loads.find((entry) => entry.index === index) ?? loadCarrying(loads, key);
  if (load && load !== lastShown) setLastShown(load);
  const shownIndex = load?.index;
  useFocusEffect(
    useCallback(() => {
      if (shownIndex !== undefined && shownIndex !== index) router.setParams({ index: shownIndex });
    }, [shownIndex, index]),
  );
  return load;
}

/** Changes the load in place, so that Back still leads to the Plan. */
export function showLoad(index: number): void {
  router.setParams({ index, unit: undefined });
}

export function selectPiece(key: string | null): void {
  router.setParams({ unit: key ?? undefined });
}
