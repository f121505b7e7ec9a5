import type { Load } from '../../model';
import type { Vehicle } from '../../rules';
import { bothChanges, type Change } from './change';

/** One thing that could be different, by one or more steps. */
export interface Lever {
  /** Of levers with one name, only the first that cures is given. */
  name: string;
  steps: number;
  change(step: number): Change;
  /** Follows the vehicle's name, as in "on the Flatbed 48 with no air". */
  words(step: number, vehicle: Vehicle): string;
}

/** What would take a piece: an empty vehicle, or a load that is in the plan. */
export interface Taker {
  vehicle: Vehicle;
  load?: Load;
}

/** Asks the rules whether the change is enough. */
export type Goal = (change: Change) => Taker | null;

interface Pull {
  lever: Lever;
  step: number;
}

export interface Cure extends Taker {
  /** Empty where nothing has to change. */
  pulls: Pull[];
  change: Change;
}

/** More changes at once than this are no near miss. */
const MOST_PULLS = 2;
const MOST_CURES = 2;

function tryPulls(pulls: Pull[], goal: Goal): Cure | null {
  const change = pulls.reduce((sum, { lever, step }) => bothChanges(sum, lever.change(step)), {} as Change);
  const taker = goal(change);
  return taker && { ...taker, pulls, change };
}

/** The same cure with that lever pulled as little as will do, by halving. What it returns has met the goal. */
function eased(cure: Cure, lever: Lever, goal: Goal): Cure {
  let [fails, cures] = [0, lever.steps];
  while (cures - fails > 1) {
    const step = Math.floor((fails + cures) / 2);
    const pulls = cure.pulls.map((pull) => (pull.lever === lever ? { lever, step } : pull));
    const less = tryPulls(pulls, goal);
    if (less) [cure, cures] = [less, step];
    else fails = step;
  }
  return cure;
}

/** Lets go of each lever that is not needed, the last and least welcome first. */
function fewestPulls(all: Cure, goal: Goal): Cure[] {
  const needed = all.pulls.reduceRight(
    (cure, pull) =>
      tryPulls(
        cure.pulls.filter((other) => other !== pull),
        goal,
      ) ?? cure,
    all,
  );
  if (needed.pulls.length > MOST_PULLS) return [];
  return [needed.pulls.reduceRight((cure, { lever }) => eased(cure, lever, goal), needed)];
}

/** The least changes that meet the goal, in the levers' order. Where nothing can, one try is all that it costs. */
export function curesFor(levers: readonly Lever[], goal: Goal): Cure[] {
  const pulls = levers.map((lever) => ({ lever, step: lever.steps }));
  const all = tryPulls(pulls, goal);
  if (!all) return [];
  const asItIs = tryPulls([], goal);
  if (asItIs) return [asItIs];
  const cures = new Map<string, Cure>();
  for (const pull of pulls) {
    const cure = cures.size < MOST_CURES && !cures.has(pull.lever.name) && tryPulls([pull], goal);
    if (cure) cures.set(pull.lever.name, eased(cure, pull.lever, goal));
  }
  return cures.size ? [...cures.values()] : fewestPulls(all, goal);
}

function placeOf({ vehicle, load, change }: Cure): string {
  if (load) return `on load ${load.index}`;
  const isOff = change.switchOn?.some(({ id }) => id === vehicle.id);
  return `on the ${vehicle.name}${isOff ? ', which is switched off' : ''}`;
}

/** `on the Double drop with 2" of cribbing, or if 2" comes off its height`. */
export function describeCures(cures: readonly Cure[]): string {
  const phrases = cures.map((cure, i) => {
    const how = cure.pulls
      .flatMap(({ lever, step }) => lever.words(step, cure.vehicle) || [])
      .join(' and ')
      .replace(' and with ', ' and ');
    const place = placeOf(cure);
    if (!how) return place;
    return i > 0 && place === placeOf(cures[i - 1])
      ? how
      : `${place}${cure.change.switchOn ? ',' : ''} ${how}`;
  });
  return phrases.join(', or ');
}
