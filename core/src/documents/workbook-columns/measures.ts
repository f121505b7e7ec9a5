import { IN_PER_FT, KG_PER_LB, MM_PER_IN, type Units } from '../../model';
import type { Cell } from '../xlsx/worksheet';

export type Column<Row> = [head: string, cell: (row: Row) => Cell];
type Measure = <Row>(head: string, figure: (row: Row) => number | null | undefined) => Column<Row>;
export type Measures = Record<'inches' | 'feet' | 'pounds', Measure>;

/** Hundredths, rounded up so that no figure reads smaller than it is. */
export const roundedUp = (value: number): number => Math.ceil(value * 100 - 1e-6) / 100 + 0;
/** For a figure whose sign gives a side. */
export const roundedOut = (value: number): number => Math.sign(value) * roundedUp(Math.abs(value)) + 0;
/** For a margin of safety, which must never read larger than it is. */
export const roundedDown = (value: number): number => 0 - roundedUp(-value);
/** Drops only the noise of converting units, so that the list imports back as it was. */
export const exact = (value: number): number =>
  Number.isInteger(value) ? value : Number(value.toPrecision(14));

export function measuresIn(units: Units, round: (value: number) => number): Measures {
  const measure =
    (unit: string, scale: number): Measure =>
    (head, figure) => [
      `${head} (${unit})`,
      (row) => {
        const value = figure(row);
        return typeof value === 'number' ? round(value * scale) : null;
      },
    ];
  return units === 'metric'
    ? {
        inches: measure('mm', MM_PER_IN),
        feet: measure('m', (IN_PER_FT * MM_PER_IN) / 1000),
        pounds: measure('kg', KG_PER_LB),
      }
    : { inches: measure('in', 1), feet: measure('ft', 1), pounds: measure('lb', 1) };
}

export const yesNo = (flag: boolean): string => (flag ? 'Yes' : 'No');
