import {
  axleGroupOf,
  EQUIPMENT_TYPE_NAMES,
  equipmentName,
  formatLength,
  formatWeight,
  IN_PER_FT,
  MM_PER_IN,
  type AxleGroup,
  type Barge,
  type Equipment,
  type Units,
} from '@truckload/core/model';

export function rowName(row: Equipment | Barge): string {
  return 'name' in row ? row.name : equipmentName(row);
}

/** Sizes as the trade names them, to a tenth: `195 × 35 ft`. */
function nominalSize(feet: number[], separator: string, units: Units): string {
  const scale = units === 'metric' ? (IN_PER_FT * MM_PER_IN) / 1000 : 1;
  const figures = feet.map((figure) => Math.round(figure * scale * 10) / 10);
  return `${figures.join(separator)} ${units === 'metric' ? 'm' : 'ft'}`;
}

/** A line may break between figures, but not inside one. */
function unbroken(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function bargeSize(barge: Pick<Barge, 'lengthFt' | 'widthFt'>, units: Units): string {
  return nominalSize([barge.lengthFt, barge.widthFt], ' × ', units);
}

export const AXLE_GROUP_NAMES: Record<AxleGroup, string> = {
  tandem: 'Closed tandem',
  spread: 'Spread axles',
  tridem: 'Tridem',
};

export function deckSummary({ deckLengthsFt, deckHeightsIn }: Equipment, units: Units): string {
  const heights = deckHeightsIn.map((inches) => unbroken(formatLength(inches, units)));
  return `a deck of ${unbroken(nominalSize(deckLengthsFt, ' + ', units))}, at ${heights.join(' and ')} from the road`;
}

export function equipmentSummary(equipment: Equipment, units: Units): string {
  const group = axleGroupOf(equipment);
  const parts = [
    EQUIPMENT_TYPE_NAMES[equipment.type],
    nominalSize(equipment.deckLengthsFt, ' + ', units),
    `deck ${formatLength(Math.min(...equipment.deckHeightsIn), units)}`,
    `empty ${formatWeight(equipment.tareLb, units)}`,
    `payload ${formatWeight(equipment.maxPayloadLb, units)}`,
    ...(group === 'tandem' ? [] : [AXLE_GROUP_NAMES[group].toLowerCase()]),
    ...(equipment.levellers ? ['levellers'] : []),
  ];
  return parts.map(unbroken).join(' · ');
}
