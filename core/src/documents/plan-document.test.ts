import { describe, expect, it } from 'vitest';

import { planHtml } from './plan-document';
import { documentName } from './paperwork';
import { at, handMadePlan, oneLoad, paperworkWith, piece, WITH_BAD_ROWS } from './testing/paperwork';
import { sheetTexts } from './testing/read-html';

describe('the plan', () => {
  const html = planHtml(paperworkWith({ stacked: handMadePlan({ lowestBridgeFt: 14 }) }));
  const [summary, barge, own, broker, rest, ...extra] = sheetTexts(html);

  it('opens with the totals, limits and clearances', () => {
    expect(summary).toContain('Mill move Mar 4, 2030 09:05 · Page 1 of 5');
    expect(summary).toContain('Barges 1 Own trucks 1 Broker trucks 1 Permit loads 1');
    expect(summary).toContain('Pieces loaded 4 Cargo weight, total 244,000 lb Pieces with no load 1');
    expect(summary).toContain(`Legal width 8' 6" Legal height 13' 6"`);
    expect(summary).toContain(`Cribbing on trucks 4" Air on trucks 0" Cribbing on barges 1' 0"`);
    expect(summary).toContain(`2 Own truck · Unit 12 2 52,000 lb 9' 0" 8' 0" Legal`);
  });

  it('counts the trucks to book, once any two are alike', () => {
    const { input, plan } = paperworkWith().stacked;
    const { equipmentId, carrier } = plan.loads[2];
    const loads = plan.loads.map((load) => (load.index === 2 ? { ...load, equipmentId, carrier } : load));
    const [alike] = sheetTexts(planHtml(paperworkWith({ stacked: { input, plan: { ...plan, loads } } })));
    expect(alike).toMatch(/Loads With a permit Barge · .* 1 0 Broker truck · Flatbed 48 2 1 Limits/);
    expect(summary).not.toContain('With a permit');
  });

  it('draws each load from the top and the side', () => {
    for (const index of [1, 2, 3]) {
      expect(html).toContain(`aria-label="Top view of load ${index}`);
      expect(html).toContain(`aria-label="Side view of load ${index}`);
    }
  });

  it('gives a barge its draft, its air clearance and the warning of a low bridge', () => {
    // 102 tons at 17 an inch sink it 6 in from 1.6 ft; 12 - 2.1 + (16 - 10.7) is 15.2 ft.
    expect(barge).toContain(`Draft 2' 1.2"`);
    expect(barge).toContain(`Air clearance 15' 2.4"`);
    expect(barge).toContain(`lowest bridge is 14' 0"`);
    expect(barge).toMatch(/GM .* List .* Trim .* Freeboard .* no survey/);
  });

  it('lists a base before what rests on it', () => {
    expect(own).toMatch(/1 007 #1 Pipe <DN200> & valve .* Deck 2 007 #2 .* No\. 1$/);
  });

  it('says why a load needs a permit', () => {
    expect(broker).toContain(`Over-width: 10' 0" against the legal 8' 6", because of =1+1.`);
    expect(own).not.toMatch(/permit/i);
  });

  it('ends with the Unassigned and left-out pieces', () => {
    expect(rest).toMatch(
      /Unassigned .* HUGE .* 900,000 lb is over the largest payload.* Left out .* SPARE .* 500 lb 3/,
    );
  });

  it("says why a piece is Unassigned in the job's units", () => {
    const metric = sheetTexts(planHtml(paperworkWith({}, { units: 'metric' })));
    expect(metric.pop()).toContain('408,234 kg is over the largest payload, 21,773 kg');
    expect(extra).toEqual([]);
  });

  it('holds only the chosen loads, under their own numbers', () => {
    const sheets = sheetTexts(planHtml(paperworkWith({ loadIndexes: [3] })));
    expect(sheets).toHaveLength(2);
    expect(sheets[0]).toContain('1 of 3 loads');
    expect(sheets[1]).toMatch(/Load 3 .* Printed for load 3 only/);
    expect(sheets.join()).not.toMatch(/VESSEL|007|HUGE|SPARE/);
  });

  it.each([
    [null, false, 'Mill move load plan'],
    [[3], false, 'Mill move load plan (load 3 only)'],
    [[5, 1, 3, 4], true, 'Mill move load plan (loads 1, 3-5 only, out of date)'],
    [[1, 3, 5, 7, 9, 11], false, 'Mill move load plan (6 of 12 loads only)'],
  ])('is named for the loads %j', (loadIndexes, isStale, name) => {
    const { input, plan } = handMadePlan();
    const loads = Array.from({ length: 12 }, (_, i) => ({ ...plan.loads[1], index: i + 1 }));
    const paperwork = paperworkWith({ loadIndexes, isStale, stacked: { input, plan: { ...plan, loads } } });
    expect(documentName(paperwork, 'load plan')).toBe(name);
    expect(planHtml(paperwork)).toContain(`<title>${name}</title>`);
  });

  it('names the rows that failed import, and says so first', () => {
    const sheets = sheetTexts(planHtml(paperworkWith({}, WITH_BAD_ROWS)));
    expect(sheets[0]).toContain('INCOMPLETE. 2 rows of the list could not be read');
    expect(sheets.pop()).toContain('7 TK-9 Tank Weight "TBD" is not a number And 1 more row');
    expect(html).not.toContain('INCOMPLETE');
  });

  it("gives a load's group, the axles to book, and how each piece lies and is handled", () => {
    const press = piece('P', [100, 90, 40], 44_000, { group: 'Denver', cgIn: 30, cribbed: false });
    const stacked = oneLoad('starter-flatbed-48', [press], [at('P', 250, 6, 0, { reversed: true })]);
    const [first, load] = sheetTexts(planHtml(paperworkWith({ stacked })));
    expect(first).toContain('1 Broker truck · Flatbed 48, with spread axles');
    expect(load).toContain('Flatbed 48, with spread axles · Denver');
    expect(load).toContain(`End for end · Denver · No cribbing · CG at 2' 6"`);
  });

  it('says on every sheet that a stale plan is out of date', () => {
    const sheets = sheetTexts(planHtml(paperworkWith({ isStale: true })));
    expect(sheets.map((sheet) => sheet.includes('OUT OF DATE'))).toEqual([true, true, true, true, true]);
    expect(html).not.toContain('OUT OF DATE');
  });

  it('lists a piece that is not planned yet', () => {
    const paperwork = paperworkWith({ isStale: true });
    paperwork.stacked.plan.loads.pop();
    expect(sheetTexts(planHtml(paperwork)).pop()).toMatch(/=1\+1 .* Not planned yet/);
  });

  it('is metric throughout in a metric job', () => {
    const text = sheetTexts(planHtml(paperworkWith({}, { units: 'metric' }))).join();
    expect(text).toContain('Over-width: 3.048 m');
    expect(text).not.toMatch(/\d lb|\d"|tons/);
  });
});
