import {
  formatNumber,
  unitKey,
  type Carrier,
  type Piece,
  type Stacked,
  type UnitRef,
} from '@truckload/core/model';
import { explainUnassigned } from '@truckload/core/planner';
import { rulesOf, unplannedUnits } from '@truckload/core/rules';

import { tallyVehicles } from '../summary/plan-wording';
import { clearsBridge, reportsOf, type CheckedReport, type Reading } from '../reports';

/** Units of one list row that are on no load. They are alike, so they share a line. */
export interface LoosePiece {
  piece: Piece;
  units: UnitRef[];
  /** Null when it is only not planned yet. */
  reason: string | null;
}

export interface PlanContents {
  reports: CheckedReport[];
  unassigned: LoosePiece[];
  unplanned: LoosePiece[];
}

export type PlanItem = { key: string } & (
  | { kind: 'heading'; title: string; tally: string[] }
  | { kind: 'cards'; reports: CheckedReport[] }
  | { kind: 'loose'; loose: LoosePiece }
);

const CARRIER_GROUPS: Record<Carrier, string> = {
  barge: 'Barges',
  own: 'Own trucks',
  broker: 'Broker trucks',
};
export const CARRIERS = Object.keys(CARRIER_GROUPS) as Carrier[];

export const GROUP_NAMES = {
  ...CARRIER_GROUPS,
  permit: 'Permits',
  warning: 'Warnings',
  locked: 'Locked',
  unassigned: 'Unassigned',
  unplanned: 'Not planned yet',
};
export type Group = keyof typeof GROUP_NAMES;
export type Filter = Group | 'all';

export function contentsOf(stacked: Stacked, { units }: Reading): PlanContents {
  const { input, plan } = stacked;
  const gather = (loose: UnitRef[], explain: (piece: Piece) => string | null): LoosePiece[] => {
    const lines = new Map<string, LoosePiece>();
    for (const unit of loose) {
      const piece = rulesOf(input).pieces.get(unit.pieceId);
      if (!piece) continue;
      const line = lines.get(piece.id) ?? { piece, units: [], reason: explain(piece) };
      line.units.push(unit);
      lines.set(piece.id, line);
    }
    return [...lines.values()];
  };
  return {
    reports: reportsOf(stacked, units),
    unassigned: gather(plan.unassigned, (piece) => explainUnassigned(stacked, piece, units)),
    unplanned: gather(unplannedUnits(input, plan), () => null),
  };
}

function belongsTo(filter: Filter, report: CheckedReport, reading: Reading): boolean {
  const { load, permit, warnings, breaksRule } = report;
  if (filter === 'permit') return permit !== null;
  if (filter === 'warning') return breaksRule || warnings.length > 0 || !clearsBridge(load, reading);
  if (filter === 'locked') return load.locked === true;
  return filter === 'all' || filter === load.carrier;
}

/** In loads, or for the groups that have none, in pieces. */
export function countGroup(contents: PlanContents, group: Group, reading: Reading): number {
  return group === 'unassigned' || group === 'unplanned'
    ? contents[group].reduce((count, { units }) => count + units.length, 0)
    : contents.reports.filter((report) => belongsTo(group, report, reading)).length;
}

function heading(group: Group, count: number, tally: string[] = []): PlanItem {
  return { kind: 'heading', key: group, title: `${GROUP_NAMES[group]} · ${formatNumber(count)}`, tally };
}

/** The list's lines: barges, own trucks and broker trucks, `columns` cards to a line; then the pieces on no load. */
export function planItems(
  contents: PlanContents,
  filter: Filter,
  reading: Reading,
  columns: number,
): PlanItem[] {
  const items: PlanItem[] = [];
  const shown = contents.reports.filter((report) => belongsTo(filter, report, reading));
  for (const carrier of CARRIERS) {
    const reports = shown.filter(({ load }) => load.carrier === carrier);
    const tally = reports.length > 1 ? tallyVehicles(reports) : [];
    if (reports.length > 0) items.push(heading(carrier, reports.length, tally));
    for (let i = 0; i < reports.length; i += columns) {
      items.push({
        kind: 'cards',
        key: `load ${reports[i].load.index}`,
        reports: reports.slice(i, i + columns),
      });
    }
  }
  for (const group of ['unassigned', 'unplanned'] as const) {
    if (contents[group].length === 0 || (filter !== 'all' && filter !== group)) continue;
    items.push(heading(group, countGroup(contents, group, reading)));
    for (const loose of contents[group]) items.push({ kind: 'loose', key: unitKey(loose.units[0]), loose });
  }
  return items;
}
