import { loadTitle, permitFlag, vehicleLine } from '@truckload/core/drawing';
import { CARRIER_NAMES, formatCount, formatTons, formatWeight } from '@truckload/core/model';
import type { PlanInput, Units } from '@truckload/core/model';
import { describeRefusal, type LoadChange, type Outcome } from '@truckload/core/planner';
import { carrierOf, type LoadReport, type Vehicle, type WarningRule } from '@truckload/core/rules';

import { carrierTones, type PickerRow } from '@/ui';

import { CARRIERS } from '../list/plan-items';
import { CARRIER_ICONS } from '../reports';

const WARNING_NAMES: Record<WarningRule, string> = {
  lengthwise: 'CG off the middle',
  sideways: 'CG to one side',
  driveAxles: 'Drives over',
  trailerAxles: 'Trailer axles over',
  unsteady: 'Unsteady stack',
  list: 'Lists',
  trim: 'Out of trim',
};

type Naming = Omit<PickerRow, 'chips' | 'refusal'>;

/** As Stack would choose: own before broker, and then the lightest rig. */
export function byPreference(a: Vehicle, b: Vehicle): number {
  return CARRIERS.indexOf(carrierOf(a)) - CARRIERS.indexOf(carrierOf(b)) || a.tareLb - b.tareLb;
}

function formatCargo(vehicle: Vehicle, pounds: number, units: Units): string {
  return (vehicle.kind === 'barge' ? formatTons : formatWeight)(pounds, units);
}

export function vehicleNaming(vehicle: Vehicle, units: Units): Naming {
  const carrier = carrierOf(vehicle);
  return {
    title: vehicle.name,
    subtitle: `${CARRIER_NAMES[carrier]} · carries ${formatCargo(vehicle, vehicle.payloadLb, units)}`,
    icon: CARRIER_ICONS[carrier],
    tone: carrierTones[carrier],
  };
}

export function loadNaming(report: LoadReport, units: Units): Naming {
  const { load, vehicle, boxes, cargoLb } = report;
  return {
    ...vehicleNaming(vehicle, units),
    title: loadTitle(load),
    subtitle: `${vehicleLine(report)} · ${formatCount(boxes.length, 'piece')}, ${formatCargo(vehicle, cargoLb, units)}`,
  };
}

function chipsOf(change: LoadChange): PickerRow['chips'] {
  const permit = change.after && permitFlag(change.after);
  const warnings = new Set(change.after?.warnings.map(({ rule }) => WARNING_NAMES[rule]));
  const { length } = change.shifted;
  return [
    ...(permit ? [{ label: permit, tone: 'warning', icon: 'warning' } as const] : []),
    ...[...warnings].map((label) => ({ label, tone: 'warning', icon: 'scale-outline' }) as const),
    ...(length
      ? [{ label: formatCount(length, 'piece shifts', 'pieces shift'), icon: 'shuffle' } as const]
      : []),
  ];
}

/** A row with what the choice would bring to the load that takes the cargo, or with the rule against it. */
export function optionRow(input: PlanInput, naming: Naming, outcome: Outcome, units: Units): PickerRow {
  return outcome.refusal
    ? { ...naming, refusal: describeRefusal(input, outcome.refusal, units) }
    : { ...naming, refusal: null, chips: chipsOf(outcome.changes[0]) };
}
