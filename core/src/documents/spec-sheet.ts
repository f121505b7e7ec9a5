import { provenanceOf } from '../catalog';
import {
  BARGE_KIND_NAMES,
  formatFeet,
  formatNumber,
  formatTons,
  IN_PER_FT,
  KG_PER_LB,
  LB_PER_TON,
  MM_PER_IN,
  type Barge,
  type Units,
} from '../model';
import { bargeCapacityLb, bargeDraftFt } from '../rules';
import { fieldGrid, note, paperDocument, ruledTable, sheet } from './paper';

interface DraftRow {
  draftFt: number;
  cargoLb: number;
}

const MOST_STEPS = 30;

/** Cargo at each round draft, from the light barge to the full one. */
export function tonsByDraft(barge: Barge, units: Units): DraftRow[] {
  const capacityLb = bargeCapacityLb(barge);
  const fullDraftFt = bargeDraftFt(barge, capacityLb);
  const sinkageFt = fullDraftFt - barge.lightDraftFt;
  const roundFt = units === 'metric' ? 200 / MM_PER_IN / IN_PER_FT : 0.5;
  const stepFt = roundFt * Math.ceil(sinkageFt / roundFt / MOST_STEPS);

  const rows = [{ draftFt: barge.lightDraftFt, cargoLb: 0 }];
  const first = Math.floor(barge.lightDraftFt / stepFt) + 1;
  for (let step = first; step < first + MOST_STEPS && step * stepFt < fullDraftFt - 0.01; step++) {
    const draftFt = step * stepFt;
    rows.push({ draftFt, cargoLb: (capacityLb * (draftFt - barge.lightDraftFt)) / sinkageFt });
  }
  return [...rows, { draftFt: fullDraftFt, cargoLb: capacityLb }];
}

/** The heads, then the rows, for the screen and for paper. */
export function draftTable(barge: Barge, units: Units): string[][] {
  return [
    ['Draft', 'Freeboard', 'Cargo'],
    ...tonsByDraft(barge, units).map(({ draftFt, cargoLb }) => [
      formatFeet(draftFt, units),
      formatFeet(barge.hullDepthFt - draftFt, units),
      formatTons(cargoLb, units),
    ]),
  ];
}

/** Marks the label of a figure that is, or follows from, an estimate. */
export function markEstimate(barge: Barge, field: keyof Barge, label: string): string {
  return provenanceOf(barge).estimated.includes(field) ? `${label} (estimated)` : label;
}

export function draftTableTitle(barge: Barge): string {
  return markEstimate(barge, 'tonsPerInchImmersion', 'Cargo by draft');
}

/** A barge's figures as labels and values, for the screen and for paper. */
export function bargeParticulars(barge: Barge, units: Units): [label: string, value: string][] {
  const feet = (...figures: number[]): string => figures.map((ft) => formatFeet(ft, units)).join(' × ');
  const tonnesPerCm = (barge.tonsPerInchImmersion * LB_PER_TON * KG_PER_LB) / 100 / MM_PER_IN;
  const particulars: [keyof Barge, string, string][] = [
    ['lengthFt', 'Hull', feet(barge.lengthFt, barge.widthFt)],
    ['hullDepthFt', 'Hull depth', feet(barge.hullDepthFt)],
    ['lightDraftFt', 'Light draft', feet(barge.lightDraftFt)],
    ['maxDraftFt', 'Greatest draft', feet(barge.maxDraftFt)],
    ['maxTons', 'Rated cargo', formatTons(barge.maxTons * LB_PER_TON, units)],
    units === 'metric'
      ? ['tonsPerInchImmersion', 'Tonnes per cm', formatNumber(tonnesPerCm, 2)]
      : ['tonsPerInchImmersion', 'Tons per inch', formatNumber(barge.tonsPerInchImmersion, 1)],
    ['cargoLengthFt', 'Cargo space', feet(barge.cargoLengthFt, barge.cargoWidthFt)],
  ];
  if (barge.hopperDepthFt) particulars.push(['hopperDepthFt', 'Hopper depth', feet(barge.hopperDepthFt)]);
  if (barge.coamingFt) particulars.push(['coamingFt', 'Coaming', feet(barge.coamingFt)]);
  return particulars.map(([field, label, value]) => [markEstimate(barge, field, label), value]);
}

export function bargeSpecSheetHtml(barge: Barge, units: Units): string {
  const subtitle = BARGE_KIND_NAMES[barge.kind];
  const [heads, ...rows] = draftTable(barge, units);
  return paperDocument(
    `${barge.name} spec sheet`,
    sheet({ issuer: barge.name, title: 'Spec sheet', subtitle }, [
      fieldGrid(bargeParticulars(barge, units), 'halves'),
      ruledTable<string[]>(
        draftTableTitle(barge),
        heads.map((head, i) => ({ head, kind: i ? 'figure' : undefined, cell: (row) => row[i] })),
        rows,
      ),
      note('Drafts are worked out from the immersion figure, at level trim.'),
      provenanceOf(barge).notes.map(note),
    ]),
  );
}
