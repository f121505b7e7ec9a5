import { loadTitle, permitFlag, vehicleLine } from '@truckload/core/drawing';
import {
  CARRIER_NAMES,
  formatCount,
  formatTons,
  formatWeight,
  unitKey,
  type Carrier,
  type Stacked,
  type UnitRef,
  type Units,
} from '@truckload/core/model';
import type { MoveOption, MoveTarget } from '@truckload/core/planner';
import { vehicleOf, type Box } from '@truckload/core/rules';

import { CARRIERS } from '../list/plan-items';
import { reportsOf } from '../reports';

export interface MoveChoice {
  key: string;
  target: MoveTarget;
  carrier: Carrier;
  title: string;
  subtitle: string;
  /** The permit that the load would need after the move. */
  permit: string | null;
  refusal: string | null;
  tareLb: number;
}

export interface MoveSection {
  title: string;
  data: MoveChoice[];
}

/** As Stack would choose: own before broker, and then the lightest rig. */
function byPreference(a: MoveChoice, b: MoveChoice): number {
  return CARRIERS.indexOf(a.carrier) - CARRIERS.indexOf(b.carrier) || a.tareLb - b.tareLb;
}

function formatCargo(carrier: Carrier, pounds: number, units: Units): string {
  return (carrier === 'barge' ? formatTons : formatWeight)(pounds, units);
}

function choicesFor(stacked: Stacked, options: MoveOption[], units: Units): MoveChoice[] {
  const reports = reportsOf(stacked, units);
  return options.flatMap((option): MoveChoice | [] => {
    const { target, refusal } = option;
    const outcome = { target, refusal, permit: permitFlag(option) };
    if (target.kind === 'new') {
      const { carrier, equipmentId } = target;
      const { name, tareLb, payloadLb } = vehicleOf(stacked.input, equipmentId, carrier === 'barge');
      const key = `${carrier} ${equipmentId}`;
      const subtitle = `${CARRIER_NAMES[carrier]} · carries ${formatCargo(carrier, payloadLb, units)}`;
      return { ...outcome, key, carrier, tareLb, title: `New ${name}`, subtitle };
    }
    const report = reports.find(({ load }) => load.index === target.index);
    if (!report) return [];
    const { carrier } = report.load;
    const cargo = formatCargo(carrier, report.cargoLb, units);
    const title = loadTitle(report.load);
    const subtitle = `${vehicleLine(report)} · ${formatCount(report.boxes.length, 'piece')}, ${cargo}`;
    return { ...outcome, key: title, carrier, tareLb: report.vehicle.tareLb, title, subtitle };
  });
}

/** Where the unit can go, then where it cannot. Sections with nothing in them are left out. */
export function moveSections(stacked: Stacked, options: MoveOption[], units: Units): MoveSection[] {
  const choices = choicesFor(stacked, options, units);
  const open = choices.filter(({ refusal }) => refusal === null);
  return [
    { title: 'Can take it', data: open.filter(({ target }) => target.kind === 'load') },
    { title: 'On a new load', data: open.filter(({ target }) => target.kind === 'new').sort(byPreference) },
    { title: 'Cannot take it', data: choices.filter(({ refusal }) => refusal !== null) },
  ].filter(({ data }) => data.length > 0);
}

/** The marks of the pieces that rest on the unit, at any tier. */
export function ridersOf(stacked: Stacked, unit: UnitRef, units: Units): string[] {
  const key = unitKey(unit);
  const restsOnUnit = ({ base }: Box): boolean => base !== null && (base.key === key || restsOnUnit(base));
  return reportsOf(stacked, units).flatMap(({ boxes }) =>
    boxes.filter(restsOnUnit).map(({ label }) => label),
  );
}
