import { formatNumber, isolate, type Equipment, type Load, type Piece, type Units } from '../../model';
import { runToEnd, type Steps } from '../effort';
import { describeHindrance, hindranceOf, type Hindrance } from './ashore';
import { describeCures } from './cures';
import { permitMiss, trailerMiss, type NearMiss } from './near-misses';
import { isSafe, settingsOf, type Setting } from './settings';
import { piecesOf, type Situation } from './situation';
import { curesOfUnassigned } from './unassigned';

/** Gravest first. */
const SUBJECTS = ['unassigned', 'permit', 'ashore', 'trailer'] as const;

export interface Advice {
  key: string;
  subject: (typeof SUBJECTS)[number];
  /** The piece that it speaks of, or the heaviest of those that one rule keeps ashore. */
  piece: Piece;
  /** How many units it holds for, and the numbers of the loads that they are on. */
  count: number;
  loadIndexes: number[];
  text: string;
  settings: Setting[];
}

export interface AdviceOptions {
  units: Units;
  /** The fleet's trucks that the job does not use. */
  switchedOff?: readonly Equipment[];
  /** Advises on this load alone. */
  load?: Load;
}

type Finding = Pick<Advice, 'subject' | 'text' | 'settings'>;

function note(
  all: Map<string, Advice>,
  key: string,
  finding: Finding,
  piece: Piece,
  count: number,
  load?: Load,
): void {
  const advice = all.get(key) ?? { ...finding, key, piece, count: 0, loadIndexes: [] };
  if (piece.weightLb > advice.piece.weightLb) Object.assign(advice, finding, { piece });
  advice.count += count;
  if (load && !advice.loadIndexes.includes(load.index)) advice.loadIndexes.push(load.index);
  all.set(key, advice);
}

function countsOf(units: readonly { pieceId: string }[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { pieceId } of units) counts.set(pieceId, (counts.get(pieceId) ?? 0) + 1);
  return counts;
}

/** Near misses with what would cure them, and the rules that keep pieces ashore. It offers to pause after each piece. */
export function* advising(situation: Situation, options: AdviceOptions): Steps<Advice[]> {
  const { input, plan } = situation;
  const { units, switchedOff = [], load: only } = options;
  const all = new Map<string, Advice>();
  const findingOf = (subject: Advice['subject'], miss: NearMiss | null): Finding | null =>
    miss && { subject, text: miss.text, settings: settingsOf(miss.cures, units) };

  const unassigned = only ? [] : plan.unassigned;
  const waiting = countsOf(unassigned);
  for (const piece of piecesOf(input, unassigned)) {
    const cures = curesOfUnassigned(situation, piece, units, { switchedOff }).filter((cure) =>
      isSafe(situation, cure),
    );
    const miss = cures.length ? { text: `Unassigned, but would fit ${describeCures(cures)}.`, cures } : null;
    const finding = findingOf('unassigned', miss);
    if (finding) note(all, `unassigned ${piece.id}`, finding, piece, waiting.get(piece.id) ?? 0);
    yield;
  }

  // A row's units are alike, and so are loads that carry the same rows on the same truck.
  const findings = new Map<string, Finding | null>();
  const hindrances = new Map<Piece, Hindrance | null>();
  for (const load of (only ? [only] : plan.loads).filter(({ carrier }) => carrier !== 'barge')) {
    const counts = countsOf(load.placements);
    const cargo = JSON.stringify([load.equipmentId, [...counts]]);
    for (const piece of piecesOf(input, load.placements)) {
      const count = counts.get(piece.id) ?? 0;
      const at = { situation, load, piece, units, switchedOff };
      // A locked load is booked, and Re-stack would keep it as it is.
      if (!load.locked && !findings.has(cargo + piece.id)) {
        const permit = load.needsPermit ? findingOf('permit', permitMiss(at)) : null;
        findings.set(cargo + piece.id, permit ?? findingOf('trailer', trailerMiss(at)));
      }
      const finding = !load.locked && findings.get(cargo + piece.id);
      if (finding) note(all, `${piece.id} ${finding.text}`, finding, piece, count, load);

      if (!hindrances.has(piece)) hindrances.set(piece, hindranceOf(situation, piece));
      const hindrance = hindrances.get(piece);
      if (hindrance) {
        const text = describeHindrance(hindrance, units, isolate(piece.mark));
        note(all, hindrance.fault.rule, { subject: 'ashore', text, settings: [] }, piece, count, load);
      }
      yield;
    }
  }
  const rank = ({ subject, settings }: Advice): number =>
    2 * SUBJECTS.indexOf(subject) + Number(!settings.length);
  return [...all.values()].sort((a, b) => rank(a) - rank(b));
}

export function advise(situation: Situation, options: AdviceOptions): Advice[] {
  return runToEnd(advising(situation, options));
}

const MOST_LOADS_NAMED = 4;

/** "2 × T-1 · loads 3, 7", or "12 pieces ashore · loads 2, 3, 4, 5 and 3 more". */
export function adviceTitle({ subject, piece, count, loadIndexes }: Advice, withLoads = true): string {
  const many =
    subject === 'ashore'
      ? `${formatNumber(count)} pieces left ashore`
      : `${formatNumber(count)} × ${isolate(piece.mark)}`;
  const name = count > 1 ? many : isolate(piece.mark);
  if (!withLoads || !loadIndexes.length) return name;
  const named = [...loadIndexes].sort((a, b) => a - b).slice(0, MOST_LOADS_NAMED);
  const more = loadIndexes.length > named.length ? ` and ${loadIndexes.length - named.length} more` : '';
  return `${name} · ${named.length > 1 ? 'loads' : 'load'} ${named.join(', ')}${more}`;
}
