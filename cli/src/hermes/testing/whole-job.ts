import { BUILTIN_BARGES, isOnByDefault, STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { billsHtml, planHtml, planWorkbook, type Paperwork } from '@truckload/core/documents';
import { chooseSheet, isGoodRow, openListFile, readList } from '@truckload/core/lists';
import { EMPTY_SHIPPING, parsePlanInput } from '@truckload/core/model';
import { stack } from '@truckload/core/planner';
import { checkPlan } from '@truckload/core/rules';

/** From a list's bytes to its plan and papers, by the calls that the app makes. */
export async function doWholeJob(file: number[]) {
  const sheets = await openListFile(Uint8Array.from(file));
  const { rows } = readList(sheets[chooseSheet(sheets).index], {});
  const input = parsePlanInput({
    equipment: STARTER_EQUIPMENT.filter(isOnByDefault),
    barges: BUILTIN_BARGES.filter(({ name }) => name === 'Deck 110'),
    pieces: rows.filter(isGoodRow).map(({ piece }, i) => ({ id: `p${i + 1}`, ...piece })),
  });
  const plan = stack(input);
  const paperwork: Paperwork = {
    job: { id: 'job', name: 'Kiln', units: 'metric', shipping: EMPTY_SHIPPING, badRows: [], badRowCount: 0 },
    stacked: { input, plan },
    isStale: false,
    loadIndexes: null,
    companyName: 'Example Heavy Haul',
    logoDataUri: null,
    printedAt: new Date(2027, 0, 6, 9, 30),
  };
  return {
    pieces: input.pieces,
    plan,
    brokenRules: checkPlan(input, plan),
    planHtml: planHtml(paperwork),
    billsHtml: billsHtml(paperwork),
    workbook: Array.from(await planWorkbook(paperwork)),
  };
}
