import { dequal } from 'dequal';

import { axleLayoutOf, typicalOverhangIn, withoutBlanks, type Equipment } from '../model';
import { sameRows } from './rows';
import type { PlanSetting } from './today';

function besidesAxles({ axles: _axles, ...truck }: Equipment): Equipment {
  const maxOverhangIn = typicalOverhangIn(truck.type);
  return withoutBlanks(truck, { insideHeightIn: null, roofHeightIn: null, levellers: false, maxOverhangIn });
}

/** A figure that is absent equals one that holds its typical value. */
export function isSameTruck(a: Equipment, b: Equipment, legalGrossLb: number): boolean {
  if (dequal(a, b)) return true;
  if (!dequal(besidesAxles(a), besidesAxles(b))) return false;
  return dequal(axleLayoutOf(a, legalGrossLb), axleLayoutOf(b, legalGrossLb));
}

type IsSame = (snapshot: PlanSetting, today: PlanSetting) => boolean;

/** A river figure decides nothing in a job without barges. */
const onTheRiver =
  (figureOf: (setting: PlanSetting) => number | null | undefined): IsSame =>
  (a, b) =>
    a.barges.length === 0 || (figureOf(a) ?? null) === (figureOf(b) ?? null);

/** Every input but the pieces, with its name in a banner. A new one does not compile until it is here. */
const INPUTS: Record<keyof PlanSetting | 'bargeStackIn', [name: string, isSame: IsSame]> = {
  clearance: ['the clearance', (a, b) => dequal(a.clearance, b.clearance)],
  equipment: [
    'the trucks',
    (a, b) => sameRows(a.equipment, b.equipment, (one, other) => isSameTruck(one, other, b.limits.grossLb)),
  ],
  barges: ['the barges', (a, b) => sameRows(a.barges, b.barges, dequal)],
  limits: [
    'the legal limits',
    (a, b) => dequal({ ...a.limits, bargeStackIn: 0 }, { ...b.limits, bargeStackIn: 0 }),
  ],
  bargeStackIn: ['the barge stack height', onTheRiver(({ limits }) => limits.bargeStackIn)],
  lowestBridgeFt: ['the lowest bridge', onTheRiver(({ lowestBridgeFt }) => lowestBridgeFt)],
  deepestDraftFt: ['the deepest draft', onTheRiver(({ deepestDraftFt }) => deepestDraftFt)],
  acceptWarnings: ['whether warnings are accepted', (a, b) => !a.acceptWarnings === !b.acceptWarnings],
};

export function changedSettings(snapshot: PlanSetting, today: PlanSetting): string[] {
  return Object.values(INPUTS).flatMap(([name, isSame]) => (isSame(snapshot, today) ? [] : name));
}
