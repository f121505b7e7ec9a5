import { gearNeeded } from '@truckload/core/drawing';
import {
  formatNumber,
  isolate,
  unitKey,
  type Carrier,
  type Piece,
  type Stacked,
  type UnitRef,
  type Units,
} from '@truckload/core/model';

import { rulesOf, unplannedUnits } from '@truckload/core/rules';

import { reportsOf, type CheckedReport } from '../reports';

/** Units of one list row that are on no load. They are alike, so they share a line. */
export interface LoosePiece {
  piece: Piece;
  units: UnitRef[];
  /** False when it is only not planned yet. */
  isUnassigned: boolean;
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

const CARRIER_SECTIONS: Record<Carrier, string> = {
  barge: 'Barges',
  own: 'Own trucks',
  broker: 'Broker trucks',
};
export const CARRIERS = Object.keys(CARRIER_SECTIONS) as Carrier[];

export const SECTION_NAMES = {
  ...CARRIER_SECTIONS,
  permit: 'Permits',
  warning: 'Warnings',
  locked: 'Locked',
  unassigned: 'Unassigned',
  unplanned: 'Not planned yet',
};
export type Section = keyof typeof SECTION_NAMES;
export type Filter = Section | 'all';

export function contentsOf(stacked: Stacked, units: Units): PlanContents {
  const { input, plan } = stacked;
  const gather = (loose: UnitRef[], isUnassigned: boolean): LoosePiece[] => {
    const lines = new Map<string, LoosePiece>();
    for (const unit of loose) {
      const piece = rulesOf(input).pieces.get(unit.pieceId);
      if (!piece) continue;
      const line = lines.get(piece.id) ?? { piece, units: [], isUnassigned };
      line.units.push(unit);
      lines.set(piece.id, line);
    }
    return [...lines.values()];
  };
  return {
    reports: reportsOf(stacked, units),
    unassigned: gather(plan.unassigned, true),
    unplanned: gather(unplannedUnits(input, plan), false),
  };
}

function belongsTo(filter: Filter, report: CheckedReport): boolean {
  const { load, permit, warnings, breaksRule } = report;
  if (filter === 'permit') return permit !== null;
  if (filter === 'warning') return breaksRule || warnings.length > 0;
  if (filter === 'locked') return load.locked === true;
  return filter === 'all' || filter === load.carrier;
}

/** In loads, or for the sections that have none, in pieces. */
export function countSection(contents: PlanContents, section: Section): number {
  return section === 'unassigned' || section === 'unplanned'
    ? contents[section].reduce((count, { units }) => count + units.length, 0)
    : contents.reports.filter((report) => belongsTo(section, report)).length;
}

/** What to book, commonest first: "8 × Flatbed 48", "2 × Flatbed 48, with spread axles". */
function tallyVehicles(reports: readonly CheckedReport[]): string[] {
  const counts = new Map<string, number>();
  for (const report of reports) {
    const name = [isolate(report.vehicle.name), gearNeeded(report)].filter(Boolean).join(', ');
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([name, count]) => `${count} × ${name}`);
}

function heading(section: Section, count: number, tally: string[] = []): PlanItem {
  return {
    kind: 'heading',
    key: section,
    title: `${SECTION_NAMES[section]} · ${formatNumber(count)}`,
    tally,
  };
}

/** The list's lines: barges, own trucks and broker trucks, `columns` cards to a line; then the pieces on no load. */
export function planItems(contents: PlanContents, filter: Filter, columns: number): PlanItem[] {
  const items: PlanItem[] = [];
  const shown = contents.reports.filter((report) => belongsTo(filter, report));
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
  for (const section of ['unassigned', 'unplanned'] as const) {
    if (contents[section].length === 0 || (filter !== 'all' && filter !== section)) continue;
    items.push(heading(section, countSection(contents, section)));
    for (const loose of contents[section]) items.push({ kind: 'loose', key: unitKey(loose.units[0]), loose });
  }
  return items;
}
