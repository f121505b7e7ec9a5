import {
  CARRIER_NAMES,
  describeHandling,
  formatCount,
  formatLength,
  formatSize,
  formatWeight,
  HANDLING_FIELDS,
  isolate,
  isOver,
  type Load,
  type Piece,
  type Units,
} from '../model';
import { LIMIT_WORDS, cribUnder, tieDownsOf, type Box, type LoadReport, type TieDowns } from '../rules';

export function loadTitle(load: Pick<Load, 'index'>): string {
  return `Load ${load.index}`;
}

/** "Broker truck · Flatbed 48". */
export function vehicleLine({ load, vehicle }: LoadReport): string {
  return `${CARRIER_NAMES[load.carrier]} · ${isolate(vehicle.name)}`;
}

/** "Permit: width, height", or null for a legal load. */
export function permitFlag({ permit }: Pick<LoadReport, 'permit'>): string | null {
  if (!permit) return null;
  const limits = permit.broken.map((limit) => LIMIT_WORDS[limit]).join(', ');
  return `${permit.superload ? 'Superload permit' : 'Permit'}: ${limits}`;
}

export function describeView(name: string, { load, vehicle, boxes }: LoadReport): string {
  return `${name} of load ${load.index}: ${formatCount(boxes.length, 'piece')} on ${vehicle.name}`;
}

export function tierCount({ boxes }: LoadReport): number {
  return Math.max(1, ...boxes.map((box) => box.tier));
}

/** How far the cargo passes a side of the deck; 0 if it does not. */
export function sideOverhangOf({ boxes, vehicle }: LoadReport): number {
  const mostIn = Math.max(
    0,
    ...boxes.map((box) => Math.max(-box.yIn, box.yIn + box.acrossIn - vehicle.widthIn)),
  );
  return isOver(mostIn, 0) ? mostIn : 0;
}

/** A piece's line in the loading table. */
export interface LoadingRow {
  /** Its place in the loading order, which is also its number on the drawings. */
  number: number;
  box: Box;
  label: string;
  size: string;
  weight: string;
  fromFront: string;
  fromLeft: string;
  restsOn: string;
  /** The number of the piece below. */
  baseNumber: number | undefined;
  /** Its length runs across the deck. */
  turned: boolean;
  /** How it lies, then its group and handling rules; a few words each. */
  remarks: string[];
  /** For a piece that stands on an open truck deck, with what it carries. */
  tieDowns: string | null;
}

function floorName({ vehicle }: LoadReport, box: Box): string {
  const { segments } = vehicle;
  if (segments.length === 1) return 'Deck';
  const at = segments.indexOf(box.support.segment);
  if (at === 0) return box.support.reach === 'levellers' ? 'Front deck and levellers' : 'Front deck';
  if (at === segments.length - 1) return 'Rear deck';
  const isWell = segments.length === 3 && segments.every((other) => other.heightIn >= segments[1].heightIn);
  return isWell ? 'Well' : `Deck ${at + 1}`;
}

/** A piece's group and handling rules. */
export function handlingOf(piece: Piece, units: Units): string[] {
  return HANDLING_FIELDS.some((field) => field in piece) ? describeHandling(piece, units).map(isolate) : [];
}

function remarksOn({ pose, piece }: Box, units: Units): string[] {
  const remarks = handlingOf(piece, units);
  if (pose.reversed) remarks.unshift('End for end');
  if (pose.rotated) remarks.unshift('Turned 90°');
  return remarks;
}

/** "At least 3 tie-downs, 5,000 lb total working load limit". */
function describeTieDowns({ count, workingLoadLb, pieceCount }: TieDowns, units: Units): string {
  const least = `${formatCount(count, 'tie-down')}${pieceCount > 1 ? ' over the stack' : ''}`;
  return `At least ${least}, ${formatWeight(workingLoadLb, units)} total working load limit`;
}

export function loadingRows(report: LoadReport, units: Units, stacks = tieDownsOf(report)): LoadingRow[] {
  const numbers = new Map(report.boxes.map((box, i) => [box.key, i + 1]));
  const tieDowns = new Map(stacks.map((stack) => [stack.base, describeTieDowns(stack, units)]));
  return report.boxes.map((box, i) => ({
    number: i + 1,
    box,
    label: box.label,
    size: formatSize(box.piece, units),
    weight: formatWeight(box.piece.weightLb, units),
    fromFront: formatLength(box.xIn, units),
    fromLeft: isOver(0, box.yIn) ? `${formatLength(-box.yIn, units)} overhang` : formatLength(box.yIn, units),
    restsOn: box.base ? `No. ${numbers.get(box.base.key)} (${box.base.label})` : floorName(report, box),
    baseNumber: box.base ? numbers.get(box.base.key) : undefined,
    turned: box.placement.rotated,
    remarks: remarksOn(box, units),
    tieDowns: tieDowns.get(box) ?? null,
  }));
}

export function cribbedCount({ boxes, vehicle }: LoadReport): number {
  return boxes.reduce((count, { piece }) => count + Number(cribUnder(piece, vehicle) > 0), 0);
}

/** What the table's positions are measured from, and the room that each piece gets. */
export function positionsNote(report: LoadReport, units: Units): string {
  const { vehicle, boxes } = report;
  const deck = vehicle.kind === 'barge' ? 'cargo space' : 'deck';
  const cribbed = cribbedCount(report);
  const unless = cribbed < boxes.length ? ', unless it says otherwise' : '';
  const room = [
    vehicle.airIn > 0 && `${formatLength(vehicle.airIn, units)} of air around it`,
    cribbed > 0 && `${formatLength(vehicle.cribIn, units)} of cribbing under it${unless}`,
  ].filter(Boolean);
  return (
    `Measure to each piece's front left corner, from the front and the left edge of the ${deck}, facing forward.` +
    (room.length > 0 ? ` Each piece has ${room.join(' and ')}.` : '')
  );
}
