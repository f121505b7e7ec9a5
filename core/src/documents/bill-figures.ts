import {
  axleFigures,
  formatOverhang,
  loadFigures,
  NO_AXLE_ESTIMATE,
  offCentre,
  surveyFigures,
} from '../drawing';
import { formatLength, type Units } from '../model';
import { AIR_CLEARANCE_NOTE, AXLE_ESTIMATE_NOTE, formatFigure, STABILITY_NOTE } from '../rules';
import type { LimitName, LoadReport } from '../rules';
import { asField } from './described-load';
import { fieldGrid, note, type Flow, type Field } from './paper';

const AFLOAT_NOTE = note(`${AIR_CLEARANCE_NOTE} ${STABILITY_NOTE}`);
const AXLE_NOTE = note(`${AXLE_ESTIMATE_NOTE} The CG is the cargo's, from the front of the deck.`);
const NO_AXLE_NOTE = note(NO_AXLE_ESTIMATE);

/** The load's size and weight, then how it rides or floats. */
export function billFigures(report: LoadReport, units: Units): Flow {
  const { envelope, limits, vehicle, permit } = report;
  const measured = (name: LimitName): string => formatFigure(name, envelope[name], units, limits[name]);
  const length: Field = ['Cargo length', formatLength(envelope.spanIn, units, limits.lengthIn)];
  const width: Field = ['Cargo width', measured('widthIn')];

  if (vehicle.kind === 'barge') {
    const [, tons, cg, ...heights] = loadFigures(report, units).map(asField);
    return [
      fieldGrid([length, width, tons, ...heights], 'row'),
      fieldGrid([cg, ...surveyFigures(report, units).map(asField)], 'quarters'),
      AFLOAT_NOTE,
    ];
  }
  const axles = axleFigures(report, units).map(asField);
  return [
    fieldGrid(
      [
        length,
        width,
        ['Overall height', measured('heightIn')],
        ['Rear overhang', report.overhangIn > 0 ? formatOverhang(report, units) : 'None'],
        ['Gross weight', measured('grossLb')],
        ['Permit', permit ? 'REQUIRED' : 'Not needed'],
      ],
      'row',
    ),
    fieldGrid(
      [
        ['CG from front', formatLength(report.cgFromFrontIn, units)],
        ['CG across', offCentre(report, units)],
        ...axles,
      ],
      'row',
    ),
    axles.length > 0 ? AXLE_NOTE : NO_AXLE_NOTE,
  ];
}
