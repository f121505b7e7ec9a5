import { router } from 'expo-router';

/** Opens Load detail, with the unit of this key lit. */
export function openLoad(id: string, index: number, unit?: string): void {
  router.navigate({ pathname: '/job/[id]/load/[index]', params: { id, index, ...(unit && { unit }) } });
}
