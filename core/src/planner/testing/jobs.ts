import { BUILTIN_BARGES, isOnByDefault, STARTER_EQUIPMENT } from '../../catalog';
import { parsePlanInput, type Equipment, type Piece, type Plan, type PlanInput } from '../../model';

export const OPEN_DECKS = STARTER_EQUIPMENT.filter(isOnByDefault);

export function broker(description: string, changes: Partial<Equipment> = {}): Equipment {
  return { ...STARTER_EQUIPMENT.find((entry) => entry.description === description)!, ...changes };
}

export function own(description: string, unitCount = 1, changes: Partial<Equipment> = {}): Equipment {
  return broker(description, { id: `own ${description}`, ownership: 'own', unitCount, ...changes });
}

export function barges(...names: string[]) {
  return names.map((name, slot) => ({
    ...BUILTIN_BARGES.find((barge) => barge.name === name)!,
    id: `barge-${slot + 1}`,
  }));
}

export type Row = [length: number, width: number, height: number, weight: number, more?: Partial<Piece>];

/** Pieces are marked and named A, B, C... in their order. */
export function job(rows: Row[], rest: Partial<PlanInput> = {}): PlanInput {
  const pieces = rows.map(([lengthIn, widthIn, heightIn, weightLb, more], i) => {
    const mark = String.fromCharCode(65 + i);
    return { id: mark, mark, lengthIn, widthIn, heightIn, weightLb, ...more };
  });
  return parsePlanInput({ equipment: OPEN_DECKS, pieces, ...rest });
}

export function counts({ loads, unassigned }: Plan) {
  const by = (carrier: string) => loads.filter((load) => load.carrier === carrier).length;
  return {
    barge: by('barge'),
    own: by('own'),
    broker: by('broker'),
    permits: loads.filter((load) => load.needsPermit).length,
    unassigned: unassigned.length,
  };
}

export function loadWith(plan: Plan, pieceId: string) {
  return plan.loads.find((load) => load.placements.some((placement) => placement.pieceId === pieceId))!;
}
