import { KG_PER_LB, MM_PER_IN, type Handling, type Piece, type Units } from '../../model';

export interface Sample {
  id: string;
  name: string;
  summary: string;
  units: Units;
  pieces: Piece[];
  /** The barge in each slot of the tow. */
  bargeIds: string[];
  /** By equipment id. Empty where the defaults serve. */
  equipmentSwitches: Record<string, boolean>;
}

type Rules = Omit<Handling, 'cgIn' | 'bearingIn'> & { stackable?: true; cg?: number; bearing?: number };

/** Inches and pounds, or millimetres and kilograms in a metric sample. */
type Row = [
  mark: string,
  description: string,
  length: number,
  width: number,
  height: number,
  weight: number,
  qty: number,
  rules?: Rules,
];

type Listing = Pick<Sample, 'id' | 'name' | 'summary'> & Partial<Omit<Sample, 'pieces'>>;

export function defineSample(listing: Listing, rows: Row[]): Sample {
  const [perInch, perPound] = listing.units === 'metric' ? [MM_PER_IN, KG_PER_LB] : [1, 1];
  const pieces = rows.map(([mark, description, length, width, height, weight, qty, rules = {}]) => {
    const { stackable = false, cg, bearing, ...handling } = rules;
    return {
      id: mark,
      mark,
      description,
      lengthIn: length / perInch,
      widthIn: width / perInch,
      heightIn: height / perInch,
      weightLb: weight / perPound,
      qty,
      stackable,
      included: true,
      ...handling,
      ...(cg && { cgIn: cg / perInch }),
      ...(bearing && { bearingIn: bearing / perInch }),
    };
  });
  return { units: 'imperial', bargeIds: [], equipmentSwitches: {}, ...listing, pieces };
}
