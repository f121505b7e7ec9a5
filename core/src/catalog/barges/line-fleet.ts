import { bargeSchema, boxImmersion, IN_PER_FT, type Barge } from '../../model';
import { BARGE_LINE, INVENTORY, type InventorySize } from './line-inventory';

/** What raked ends leave of a plain box's tons per inch. */
const RAKED_SHARE = 0.95;

/** In the proportions of the typical sizes, taking the smaller space and the higher coaming where those differ. */
function cargoSpaceOf([kind, lengthFt, widthFt, depthFt]: InventorySize): Partial<Barge> {
  if (kind === 'deck') return { cargoLengthFt: lengthFt - 5, cargoWidthFt: widthFt - 4 };
  return {
    cargoLengthFt: lengthFt - 30,
    cargoWidthFt: Math.round(0.8 * widthFt),
    hopperDepthFt: depthFt - 1.3,
    coamingFt: 4,
  };
}

/** A raked hull's figure, raised where that would not carry the inventory's tons at its loaded draft. */
function immersionOf([, lengthFt, widthFt, , lightDraftFt, loadedDraftFt, tons]: InventorySize): number {
  const needed = tons / ((loadedDraftFt - lightDraftFt) * IN_PER_FT);
  return Math.ceil(10 * Math.max(needed, RAKED_SHARE * boxImmersion({ lengthFt, widthFt }))) / 10;
}

export interface LineSize {
  barge: Barge;
  /** The fields that the inventory does not give. */
  estimated: (keyof Barge)[];
  hulls: number;
}

function lineSizeOf(size: InventorySize): LineSize {
  const [kind, lengthFt, widthFt, highestFixedPointFt, lightDraftFt, maxDraftFt, maxTons, hulls] = size;
  const sides = [lengthFt, widthFt, highestFixedPointFt];
  const estimates = {
    // This line's highest fixed point is always 1.5 ft above its loaded draft, so it reads as the main deck.
    hullDepthFt: highestFixedPointFt,
    tonsPerInchImmersion: immersionOf(size),
    ...cargoSpaceOf(size),
  };
  const barge = bargeSchema.parse({
    id: `builtin-${BARGE_LINE.shortName.toLowerCase()}-${kind}-${sides.join('x').replace('.', '-')}`,
    source: 'builtin',
    name: `${BARGE_LINE.shortName} ${kind} ${sides.join('×')}`,
    kind,
    lengthFt,
    widthFt,
    lightDraftFt,
    maxDraftFt,
    maxTons,
    ...estimates,
  });
  return { barge, estimated: Object.keys(estimates) as (keyof Barge)[], hulls };
}

export const LINE_SIZES: readonly LineSize[] = INVENTORY.map(lineSizeOf);
