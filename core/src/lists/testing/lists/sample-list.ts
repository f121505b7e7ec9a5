import type { ShownUnits } from '../read';

/** A made-up list in a layout of the trade, with what it must read as. */
export interface SampleList {
  name: string;
  text: string;
  units: ShownUnits;
  pieces: string[];
  /** Row numbers. */
  red?: number[];
  skipped?: number[];
}

export const list = (
  name: string,
  units: ShownUnits,
  text: string,
  pieces: string[],
  rows: Pick<SampleList, 'red' | 'skipped'> = {},
): SampleList => ({
  name,
  units,
  text: text.replace(/^\n/, ''),
  pieces,
  ...rows,
});
