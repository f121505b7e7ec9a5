import { AXLE_GROUP_LIMITS_LB, axleGroupOf, formatLength, formatWeight, IN_PER_FT, isOver } from '../model';
import type { Units } from '../model';
import { HEAVY_MACHINE, type LoadReport } from '../rules';
import { vehicleLine } from './wording';

const FLAGS_PAST_IN = 4 * IN_PER_FT;

function axlesNeeded({ needsSpread, vehicle }: LoadReport): string | null {
  if (!needsSpread || vehicle.kind !== 'truck') return null;
  return axleGroupOf(vehicle.equipment) === 'tridem' ? 'a tridem' : 'spread axles';
}

/** "with spread axles and levellers": what the truck that comes for this load must have. Null if any will do. */
export function gearNeeded(report: LoadReport): string | null {
  const gear = [axlesNeeded(report), report.usesLevellers && 'levellers'].filter(Boolean);
  return gear.length > 0 ? `with ${gear.join(' and ')}` : null;
}

/** "Broker truck · Flatbed 48, with spread axles": a line of the list of trucks to book. */
export function bookingLine(report: LoadReport): string {
  const gear = gearNeeded(report);
  return gear ? `${vehicleLine(report)}, ${gear}` : vehicleLine(report);
}

export function needsFlags({ overhangIn }: LoadReport): boolean {
  return isOver(overhangIn, FLAGS_PAST_IN);
}

export function formatOverhang({ overhangIn }: LoadReport, units: Units): string {
  return formatLength(overhangIn, units, FLAGS_PAST_IN);
}

function overhangNote(report: LoadReport, units: Units): string {
  const overhang = `Overhang ${formatOverhang(report, units)} past the end of the deck.`;
  if (!needsFlags(report)) return overhang;
  return `${overhang} Over ${units === 'metric' ? '1.22 m' : '4 ft'} needs flags, and lamps at night.`;
}

/** A sentence or two for each thing that the driver must bring or do, warnings and permits aside. */
export function driverNotes(report: LoadReport, units: Units): string[] {
  const notes: string[] = [];
  const axles = axlesNeeded(report);
  if (axles) {
    const tandem = formatWeight(AXLE_GROUP_LIMITS_LB.tandem, units);
    notes.push(`Needs ${axles}: the trailer's axles carry more than a closed tandem's ${tandem}.`);
  }
  if (report.usesLevellers) notes.push('Needs levellers, to bring the lower deck level with the front one.');
  if (report.overhangIn > 0) notes.push(overhangNote(report, units));
  return notes;
}

export function tieDownsNote(units: Units): string {
  const { fromLb, tieDowns } = HEAVY_MACHINE;
  return (
    'Tie-downs are the least that 49 CFR 393.106(d), 393.110 and 393.130 allow with no headerboard. ' +
    'One that does not pass over to the other side of the trailer counts for half its working load limit. ' +
    `A machine on wheels or tracks of ${formatWeight(fromLb, units)} or more needs at least ${tieDowns}, and its boom secured. ` +
    "Coils, pipe and some other cargo have rules of their own. Securing the load remains the driver's duty."
  );
}
