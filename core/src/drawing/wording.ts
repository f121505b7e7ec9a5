import {
  CARRIER_NAMES,
  formatCount,
  formatFeet,
  formatLength,
  formatSize,
  formatWeight,
  IN_PER_FT,
  isOver,
  type Load,
  type Units,
} from '../model';
import { LIMIT_WORDS, type Box, type LoadReport } from '../rules';

export function loadTitle(load: Pick<Load, 'index'>): string {
  return `Load ${load.index}`;
}

/** "Broker truck · Flatbed 48". */
export function vehicleLine({ load, vehicle }: LoadReport): string {
  return `${CARRIER_NAMES[load.carrier]} · ${vehicle.name}`;
}

/** "Permit: width, height", or null for a legal load. */
export function permitFlag({ permit }: Pick<LoadReport, 'permit'>): string | null {
  if (!permit) return null;
  const limits = permit.broken.map((limit) => LIMIT_WORDS[limit]).join(', ');
  return `${permit.superload ? 'Superload permit' : 'Permit'}: ${limits}`;
}

/** Null unless the load is a barge that needs more height than the job's lowest bridge gives. */
export function bridgeWarning(load: Load, lowestBridgeFt: number | null, units: Units): string | null {
  if (load.airDraftFt === null || lowestBridgeFt === null) return null;
  const neededIn = load.airDraftFt * IN_PER_FT;
  const bridgeIn = lowestBridgeFt * IN_PER_FT;
  if (!isOver(neededIn, bridgeIn)) return null;
  const needed = formatLength(neededIn, units, bridgeIn);
  return `Needs ${needed} above the water, but the lowest bridge gives ${formatFeet(lowestBridgeFt, units)}.`;
}

export function describeView(name: string, { load, vehicle, boxes }: LoadReport): string {
  return `${name} of load ${load.index}: ${formatCount(boxes.length, 'piece')} on ${vehicle.name}`;
}

export function tierCount({ boxes }: LoadReport): number {
  return Math.max(1, ...boxes.map((box) => box.tier));
}

/** How far the cargo passes a side of the deck; 0 if it does not. */
export function overhangOf({ boxes, vehicle }: LoadReport): number {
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
  size: string;
  weight: string;
  fromFront: string;
  fromLeft: string;
  restsOn: string;
  /** Its length runs across the deck. */
  turned: boolean;
}

function floorName({ vehicle }: LoadReport, box: Box): string {
  const { segments } = vehicle;
  if (segments.length === 1) return 'Deck';
  const at = segments.findIndex((segment) => box.xIn + box.alongIn / 2 <= segment.endIn);
  if (at === 0) return 'Front deck';
  if (at === segments.length - 1) return 'Rear deck';
  const isWell = segments.length === 3 && segments.every((other) => other.heightIn >= segments[1].heightIn);
  return isWell ? 'Well' : `Deck ${at + 1}`;
}

export function loadingRows(report: LoadReport, units: Units): LoadingRow[] {
  const numbers = new Map(report.boxes.map((box, i) => [box.key, i + 1]));
  return report.boxes.map((box, i) => ({
    number: i + 1,
    box,
    size: formatSize(box.piece, units),
    weight: formatWeight(box.piece.weightLb, units),
    fromFront: formatLength(box.xIn, units),
    fromLeft: isOver(0, box.yIn) ? `${formatLength(-box.yIn, units)} overhang` : formatLength(box.yIn, units),
    restsOn: box.base ? `No. ${numbers.get(box.base.key)} (${box.base.label})` : floorName(report, box),
    turned: box.placement.rotated,
  }));
}

/** What the table's positions are measured from, and the room that each piece gets. */
export function positionsNote({ vehicle }: LoadReport, units: Units): string {
  const deck = vehicle.kind === 'barge' ? 'cargo space' : 'deck';
  const room = [
    vehicle.cribIn > 0 && `${formatLength(vehicle.cribIn, units)} of cribbing under it`,
    vehicle.airIn > 0 && `${formatLength(vehicle.airIn, units)} of air around it`,
  ].filter(Boolean);
  return (
    `Measure to each piece's front left corner, from the front and the left edge of the ${deck}, facing forward.` +
    (room.length > 0 ? ` Each piece has ${room.join(' and ')}.` : '')
  );
}
