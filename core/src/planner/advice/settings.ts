import { equipmentName, type Clearance, type Piece, type PlanInput, type Units } from '../../model';
import { carrierOf, memoised, rulesOf } from '../../rules';
import { isSetting, supposing, type Change } from './change';
import type { Cure } from './cures';
import { describeClearance } from './levers';
import { idleUnits, perSituation, seatsIf, type Situation } from './situation';

/** A cure that needs nothing but the job's own settings. */
export interface Setting {
  /** For its button: `Use 2" of cribbing`. */
  label: string;
  clearance: Partial<Clearance>;
  /** Equipment ids. */
  switchOn: string[];
}

/**
 * A piece that is legal on any deck gets no permit, even if that leaves it Unassigned. So a setting must not make
 * more pieces legal on own trucks alone than those trucks can take.
 */
function strandsAPiece(situation: Situation, supposed: PlanInput, change: Change): boolean {
  const { input, plan } = situation;
  const own = rulesOf(supposed).trucks.filter((truck) => carrierOf(truck) === 'own');
  if (!own.length) return false;
  const idle = new Map(own.map((truck) => [truck.id, idleUnits(situation, truck)]));
  const trucksFor = memoised((piece: Piece) => seatsIf(input, piece, change).map(({ truck }) => truck.id));
  for (const { placements, equipmentId } of plan.loads.filter((load) => load.needsPermit)) {
    for (const { pieceId } of placements) {
      const ids = trucksFor(rulesOf(input).pieces.get(pieceId) as Piece);
      if (ids.some((id) => id === equipmentId || !idle.has(id))) continue;
      const free = ids.find((id) => (idle.get(id) ?? 0) > 0);
      if (free === undefined) return true;
      idle.set(free, (idle.get(free) ?? 0) - 1);
    }
  }
  return false;
}

const verdictsOf = perSituation(() => new Map<PlanInput, boolean>());

export function isSafe(situation: Situation, { change }: Cure): boolean {
  if (!isSetting(change)) return true;
  const [verdicts, supposed] = [verdictsOf(situation), supposing(situation.input, change)];
  if (!verdicts.has(supposed)) verdicts.set(supposed, !strandsAPiece(situation, supposed, change));
  return verdicts.get(supposed) === true;
}

/** Those of the cures that a tap can apply. */
export function settingsOf(cures: readonly Cure[], units: Units): Setting[] {
  return cures
    .filter(({ pulls, change }) => pulls.length > 0 && isSetting(change))
    .map(({ change: { clearance = {}, switchOn = [] } }) => {
      const fields = Object.entries(clearance) as [keyof Clearance, number][];
      const words = [
        ...switchOn.map((truck) => `switch on the ${equipmentName(truck)}`),
        ...fields.map(([field, inches], i) => `${i ? '' : 'use '}${describeClearance(field, inches, units)}`),
      ].join(' and ');
      return {
        label: words[0].toUpperCase() + words.slice(1),
        clearance,
        switchOn: switchOn.map(({ id }) => id),
      };
    });
}
