import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '../../catalog';
import { parsePlanInput, type Handling, type Placement, type PlanInput, type Units } from '../../model';
import { cribUnder, inspectLoad, loadOf, vehicleOf } from '../../rules';

export interface Cargo {
  mark: string;
  /** Length, width and height, in inches. */
  size: [number, number, number];
  /** From the front and from the left. */
  at: [number, number];
  weightLb?: number;
  on?: string;
  rotated?: boolean;
  reversed?: boolean;
  handling?: Handling;
}

/** A load laid out by hand on a starter truck or a built-in barge, with the default clearances. */
export function reportOf(
  vehicleId: string,
  cargo: Cargo[],
  units: Units = 'imperial',
  job: Partial<PlanInput> = {},
) {
  const input = parsePlanInput({
    equipment: STARTER_EQUIPMENT,
    barges: BUILTIN_BARGES,
    pieces: cargo.map(({ mark, size: [lengthIn, widthIn, heightIn], weightLb = 2000, handling }, i) => ({
      id: `p${i}`,
      mark,
      lengthIn,
      widthIn,
      heightIn,
      weightLb,
      stackable: true,
      ...handling,
    })),
    ...job,
  });
  const vehicle = vehicleOf(input, vehicleId, vehicleId.startsWith('builtin'));
  const placements: Placement[] = [];
  cargo.forEach(({ at: [xIn, yIn], on, rotated = false, reversed }, i) => {
    const base = cargo.findIndex(({ mark }) => mark === on);
    const zIn = cribUnder(input.pieces[i], vehicle) + (on ? placements[base].zIn + cargo[base].size[2] : 0);
    placements.push({
      pieceId: `p${i}`,
      unitNo: 1,
      xIn,
      yIn,
      zIn,
      rotated,
      reversed,
      onTopOf: on ? `p${base}#1` : null,
    });
  });
  return inspectLoad(input, loadOf(input, vehicle, placements, 1), units);
}

/** Crates in rows of four across the rake hopper. */
export function crowdedBarge(count: number) {
  return reportOf(
    'builtin-rake-hopper',
    Array.from({ length: count }, (_, i) => ({
      mark: `CR-${i + 1}`,
      size: [40 + ((i * 7) % 30), 30 + ((i * 11) % 28), 40 + ((i * 13) % 60)],
      at: [12 + 96 * Math.floor(i / 4), 12 + 84 * (i % 4)],
    })),
  );
}
