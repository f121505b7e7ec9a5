import type { PickedFile } from './pick-file';

export function logoPart({ bytes }: PickedFile): Blob {
  return new File([bytes as Uint8Array<ArrayBuffer>], 'logo');
}
