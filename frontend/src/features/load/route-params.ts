import { router, useLocalSearchParams } from 'expo-router';

// The load and its lit piece live in the address, so that a search result or a reload opens both.

export function useLoadIndex(): number {
  return Number(useLocalSearchParams<{ index: string }>().index);
}

export function useSelectedKey(): string | null {
  return useLocalSearchParams<{ unit?: string }>().unit ?? null;
}

/** Changes the load in place, so that Back still leads to the Plan. */
export function showLoad(index: number): void {
  router.setParams({ index, unit: undefined });
}

export function selectPiece(key: string | null): void {
  router.setParams({ unit: key ?? undefined });
}
