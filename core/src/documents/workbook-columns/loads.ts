import { bearingPressure, driverNotes } from '../../drawing';
import { CARRIER_NAMES, describeHandling, RULE_FIELDS, unisolated, type Units } from '../../model';
import { groupOfLoad, STABILITY_NOTE, traitsOf } from '../../rules';
import type { Box, LoadReport } from '../../rules';
import { warningsOf } from '../described-load';
import type { Paperwork } from '../paperwork';
import { measuresIn, roundedDown, roundedOut, roundedUp, yesNo, type Column } from './measures';

export function loadColumns(paperwork: Paperwork): Column<LoadReport>[] {
  const { units } = paperwork.job;
  const { inches, feet, pounds } = measuresIn(units, roundedUp);
  const margin = measuresIn(units, roundedDown).feet;
  const [pressureUnit, pressureScale] = bearingPressure(units);
  return [
    ['Load', ({ load }) => load.index],
    ['Carrier', ({ load }) => CARRIER_NAMES[load.carrier]],
    ['Equipment', ({ vehicle }) => vehicle.name],
    ['Pieces', ({ boxes }) => boxes.length],
    pounds('Cargo', ({ cargoLb }) => cargoLb),
    pounds('Gross', ({ envelope }) => envelope.grossLb),
    inches('Cargo length', ({ envelope }) => envelope.spanIn),
    inches('Cargo width', ({ envelope }) => envelope.widthIn),
    inches('Overall height', ({ envelope }) => envelope.heightIn),
    inches('CG from front', ({ cgFromFrontIn }) => cgFromFrontIn),
    inches('CG from left', ({ cgFromLeftIn }) => cgFromLeftIn),
    feet('Draft', ({ load }) => load.draftFt),
    feet('Air clearance', ({ load }) => load.airDraftFt),
    ['Permit', ({ permit }) => yesNo(permit !== null)],
    ['Permit reasons', ({ permitReasons }) => permitReasons.join(' ')],
    ['Warnings', (report) => warningsOf(report, paperwork).join(' ')],
    ['For the driver', (report) => driverNotes(report, units).join(' ')],
    ['Group', ({ load }) => groupOfLoad(paperwork.stacked.input, load)],
    inches('Rear overhang', ({ overhangIn }) => overhangIn || null),
    pounds('Steer axle, estimated', ({ axles }) => axles?.steerLb),
    pounds('Drive axles, estimated', ({ axles }) => axles?.driveLb),
    pounds('Trailer axles, estimated', ({ axles }) => axles?.trailerLb),
    inches('CG above floor', ({ flotation, cgAboveFloorIn }) => flotation && cgAboveFloorIn),
    margin('GM', ({ flotation }) => flotation?.gmFt),
    ['List to the right (°)', ({ flotation }) => flotation && roundedOut(flotation.listDeg)],
    measuresIn(units, roundedOut).feet('Trim by the stern', ({ flotation }) => flotation?.trimFt),
    margin('Freeboard', ({ flotation }) => flotation?.freeboardFt),
    [
      `Heaviest bearing (${pressureUnit})`,
      ({ flotation, heaviestBearing }) => flotation && roundedUp(heaviestBearing.lbPerSqFt * pressureScale),
    ],
    ['Stability note', ({ flotation }) => flotation && STABILITY_NOTE],
  ];
}

interface Placed {
  index: number;
  order: number;
  box: Box;
}

export function placementColumns(units: Units): Column<Placed>[] {
  const { inches, pounds } = measuresIn(units, roundedUp);
  return [
    ['Load', ({ index }) => index],
    ['Order', ({ order }) => order],
    ['Mark', ({ box }) => box.piece.mark],
    ['Unit', ({ box }) => box.placement.unitNo],
    ['Description', ({ box }) => box.piece.description],
    pounds('Weight each', ({ box }) => box.piece.weightLb),
    inches('From front', ({ box }) => box.xIn),
    inches('From left', ({ box }) => box.yIn),
    inches('Above deck', ({ box }) => box.placement.zIn),
    ['Turned', ({ box }) => yesNo(box.placement.rotated)],
    ['On top of', ({ box }) => (box.base ? unisolated(box.base.label) : null)],
    ['End for end', ({ box }) => yesNo(box.pose.reversed)],
    ['Group', ({ box }) => traitsOf(box.piece).group],
    ['Handling', ({ box }) => describeHandling(box.piece, units, RULE_FIELDS).join(', ')],
  ];
}
