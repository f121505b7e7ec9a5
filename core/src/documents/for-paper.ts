import dayjs from 'dayjs';

import { isolate, type PlanInput } from '../model';
import type { Stationery } from './paper';
import { chosenLoadsLabel, OUT_OF_DATE, type Paperwork } from './paperwork';

/** More lines than an address has would make its box taller than a page. */
const MOST_LINES = 8;

function oneLine(text: string): string {
  return isolate(text.replace(/\s+/g, ' ').trim());
}

function address(text: string): string {
  const lines = text.trim().split(/\s*\n\s*/);
  return isolate(
    [...lines.slice(0, MOST_LINES - 1), lines.slice(MOST_LINES - 1).join(', ')].join('\n').trim(),
  );
}

/** The same rows, unless one of these fields needs isolating. */
function isolated<Row extends object>(rows: Row[], ...fields: (keyof Row)[]): Row[] {
  const isPlain = (text: unknown): boolean => typeof text !== 'string' || isolate(text) === text;
  if (rows.every((row) => fields.every((field) => isPlain(row[field])))) return rows;
  return rows.map((row) => {
    const changed = fields.filter((field) => !isPlain(row[field]));
    return { ...row, ...Object.fromEntries(changed.map((field) => [field, isolate(String(row[field]))])) };
  });
}

/** The same input if it needs no change, since the rules remember what they have worked out about it. */
function isolatedInput(input: PlanInput): PlanInput {
  const pieces = isolated(input.pieces, 'mark', 'description', 'group');
  const equipment = isolated(input.equipment, 'description');
  const barges = isolated(input.barges, 'name');
  const isSame = pieces === input.pieces && equipment === input.equipment && barges === input.barges;
  return isSame ? input : { ...input, pieces, equipment, barges };
}

/** With each of the user's fields isolated, so that it keeps its direction in whatever line it is joined into. */
export function forPaper(paperwork: Paperwork): Paperwork {
  const { job, stacked, companyName } = paperwork;
  const { shipper, consignee, origin, destination, reference, shipDate } = job.shipping;
  const shipping = {
    shipper: address(shipper),
    consignee: address(consignee),
    origin: address(origin),
    destination: address(destination),
    reference: oneLine(reference),
    shipDate: oneLine(shipDate),
  };
  return {
    ...paperwork,
    companyName: oneLine(companyName),
    job: { ...job, name: oneLine(job.name), shipping },
    stacked: { ...stacked, input: isolatedInput(stacked.input) },
  };
}

export function stationeryOf(paperwork: Paperwork): Stationery {
  const { logoDataUri, isStale, printedAt } = paperwork;
  const chosen = chosenLoadsLabel(paperwork);
  // With the time, since a plan may be printed several times in a day.
  const stamp = dayjs(printedAt).format('MMM D, YYYY HH:mm');
  return {
    logoDataUri,
    imprint: chosen ? `Printed for ${chosen} · ${stamp}` : stamp,
    caution: isStale ? OUT_OF_DATE : null,
  };
}
