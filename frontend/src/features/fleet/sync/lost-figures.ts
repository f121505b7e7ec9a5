import {
  BARGE_KIND_NAMES,
  EQUIPMENT_TYPE_NAMES,
  immersionSteps,
  type AxleField,
  type Barge,
  type EquipmentType,
  type Units,
} from '@truckload/core/model';
import { sameValue, type EditedField, type Entity, type FleetRow } from '@truckload/core/sync';

import { measureRules, type MeasureKind } from '@/ui';

type Show = (value: unknown, units: Units) => string;
/** The form's label for a field, and how the form shows its value. */
type Wording = [label: string, show: Show];

function measure(kind: MeasureKind, blank = 'none'): Show {
  return (value, units) => {
    const figures = [value].flat().filter((figure) => typeof figure === 'number');
    return figures.map(measureRules(kind, units).show).join(' + ') || blank;
  };
}

const text: Show = (value) => (value ? `“${String(value)}”` : 'none');
const yesOrNo: Show = (value) => (value ? 'yes' : 'no');
const [inches, feet, pounds] = [measure('inches'), measure('feet'), measure('pounds')];
const [axlePosition, axleWeight] = [measure('offset', 'typical'), measure('pounds', 'typical')];

const WORDINGS: {
  equipment: Record<Exclude<EditedField<'equipment'>, 'axles' | 'deleted'> | AxleField, Wording>;
  barge: Record<Exclude<EditedField<'barge'>, 'source' | 'deleted'>, Wording>;
} = {
  equipment: {
    description: ['Description', text],
    ownership: ['Ownership', String],
    unitCount: ['Number of units', String],
    type: ['Type', (type) => EQUIPMENT_TYPE_NAMES[type as EquipmentType]],
    deckLengthsFt: ['Deck length', feet],
    deckHeightsIn: ['Deck height', inches],
    usableWidthIn: ['Usable width', inches],
    insideHeightIn: ['Door height', inches],
    roofHeightIn: ['Roof height', inches],
    tareLb: ['Empty weight', pounds],
    typical: ['Weighed on a scale', (isTypical, units) => yesOrNo(!isTypical, units)],
    maxPayloadLb: ['Payload', pounds],
    maxOverhangIn: ['Rear overhang', measure('inches', 'typical')],
    levellers: ['Carries load levellers', yesOrNo],
    kingpinIn: ['Kingpin', axlePosition],
    trailerAxlesIn: ['Axle centre', axlePosition],
    emptySteerLb: ['Empty on steer', axleWeight],
    emptyTrailerLb: ['Empty on trailer', axleWeight],
    steerLimitLb: ['Steer limit', axleWeight],
    driveLimitLb: ['Drives limit', axleWeight],
    trailerLimitLb: ['Trailer limit', axleWeight],
  },
  barge: {
    name: ['Name', text],
    kind: ['Kind', (kind) => BARGE_KIND_NAMES[kind as Barge['kind']]],
    lengthFt: ['Hull length', feet],
    widthFt: ['Hull width', feet],
    hullDepthFt: ['Hull depth', feet],
    cargoLengthFt: ['Cargo length', feet],
    cargoWidthFt: ['Cargo width', feet],
    hopperDepthFt: ['Hopper depth', feet],
    coamingFt: ['Coaming', feet],
    lightDraftFt: ['Light draft', feet],
    maxDraftFt: ['Greatest draft', feet],
    maxTons: ['Rated cargo', measure('tons')],
    tonsPerInchImmersion: [
      'Immersion',
      (tons, units) =>
        `${measure('tons')(Number(tons) / immersionSteps(units), units)} per ${units === 'metric' ? 'cm' : 'inch'}`,
    ],
    specSheetUrl: ['Spec sheet', text],
  },
};

function figuresOf(row: FleetRow): Record<string, unknown> {
  return { ...row, ...('axles' in row && row.axles) };
}

/** A line for each field in which two versions of a row differ: "Payload: yours 46,000 lb, now 47,500 lb". */
export function lostFigures(entity: Entity, yours: FleetRow, kept: FleetRow, units: Units): string[] {
  const [mine, theirs] = [figuresOf(yours), figuresOf(kept)];
  return Object.entries(WORDINGS[entity])
    .filter(([field]) => !sameValue(mine[field], theirs[field]))
    .map(
      ([field, [label, show]]) =>
        `${label}: yours ${show(mine[field], units)}, now ${show(theirs[field], units)}`,
    );
}
