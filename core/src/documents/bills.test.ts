import { describe, expect, it } from 'vitest';

import { EMPTY_SHIPPING } from '../model';
import { billsHtml } from './bills';
import { at, handMadePlan, oneLoad, paperworkWith, piece } from './testing/paperwork';
import { sheetTexts } from './testing/read-html';

const LOGO = 'data:image/png;base64,iVBORw0KGgo=';
const shipping = {
  shipper: 'Example Mill',
  consignee: 'Example Works',
  origin: 'Gate 4, Paducah KY',
  destination: 'Dock 2, Mobile AL',
  reference: 'PO 4471',
  shipDate: 'March 9',
};

describe('bills of lading', () => {
  const bills = sheetTexts(billsHtml(paperworkWith({}, { shipping })));
  const [barge, own, broker] = bills;

  it('gives each load a numbered bill with the company, the parties and three signatures', () => {
    expect(bills).toHaveLength(3);
    bills.forEach((bill, i) => {
      expect(bill).toContain(`Example Heavy Haul Bill of lading No. 3F9A1C2E-00${i + 1}`);
      expect(bill).toContain('Shipper Example Mill Origin Gate 4, Paducah KY Ship date March 9');
      expect(bill).toContain('Consignee Example Works Destination Dock 2, Mobile AL Reference PO 4471');
      expect(bill).toMatch(/Shipper signature .* Carrier signature .* Consignee signature/);
    });
  });

  it('counts the packages and adds up their weight', () => {
    expect(own).toContain(`2 007 Pipe <DN200> & valve 20' 0" × 8' 0" × 1' 8" 10,000 lb 20,000 lb`);
    expect(own).toContain('Weight each Weight total');
    expect(own).toContain('2 Total 20,000 lb');
  });

  it('names the company as carrier only of its own trucks', () => {
    expect(own).toContain('Carrier Example Heavy Haul Equipment Unit 12');
    expect(broker).toContain('Carrier Equipment Flatbed 48');
  });

  it('gives the loaded size and says whether a permit is needed', () => {
    expect(own).toContain(`Cargo length 20' 0" Cargo width 8' 0" Overall height 9' 0" Rear overhang None`);
    expect(own).toContain('Gross weight 52,000 lb Permit Not needed');
    expect(broker).toMatch(/width 10' 0" Overall height 12' 0" .* Permit REQUIRED/);
    expect(broker).toContain('Over-width');
  });

  it('gives the centre of gravity, and each axle group against its limit', () => {
    // 20,000 lb lies 258 of 456 in behind the kingpin: 11,316 lb on the trailer and 868 lb on the steer axle.
    expect(own).toContain(
      `CG from front 24' 0" CG across On centre Steer axle 11,384 lb limit 12,000 lb Drive axles 20,789 lb ` +
        'limit 34,000 lb Trailer spread 19,828 lb limit 40,000 lb Axle weights are a lever estimate',
    );
  });

  it('gives the least tie-downs of an open deck, with their source and whose duty they are', () => {
    expect(own).toContain('007 #1 The stack: this and the 1 piece on it 20,000 lb 3 10,000 lb');
    expect(own).toMatch(/49 CFR 393\.106\(d\), 393\.110 and 393\.130.*remains the driver's duty/);
    expect(barge).not.toContain('Tie-downs');
  });

  it('tells the driver every warning, the overhang, the axles to bring and the handling rules', () => {
    const beam = piece('B', [630, 30, 30], 40_000, { mayTurn: false, group: '3' });
    const stacked = oneLoad('starter-flatbed-48', [beam], [at('B', 6, 0, 4)]);
    const [bill] = sheetTexts(billsHtml(paperworkWith({ stacked })));
    for (const words of [
      `Warning: The centre of gravity is 3' 0" left of the centre line`,
      `Rear overhang 5' 0"`,
      'Over 4 ft needs flags, and lamps at night.',
      'Equipment Flatbed 48, with spread axles',
      'Group 3 · Do not turn',
    ]) {
      expect(bill).toContain(words);
    }
  });

  it("adds a barge's name, tons, draft, air clearance and stability", () => {
    expect(barge).toContain('Barge Rake hopper');
    expect(barge).toMatch(/Cargo 102 tons .* Draft 2' 1.2" .* Air clearance 15' 2.4"/);
    expect(barge).toMatch(/CG across .* CG height .* GM .* List .* Trim .* Freeboard .* 306 lb\/sq ft/);
    expect(barge).toContain('a box-hull screen, and no survey');
  });

  it("warns of a bridge that is too low on the barge's bill alone", () => {
    const warned = sheetTexts(billsHtml(paperworkWith({ stacked: handMadePlan({ lowestBridgeFt: 14 }) })));
    expect(warned.map((bill) => bill.includes(`lowest bridge is 14' 0"`))).toEqual([true, false, false]);
  });

  it('prints an empty party as a line to fill in', () => {
    const html = billsHtml(paperworkWith({}, { shipping: { ...EMPTY_SHIPPING, shipper: '  ' } }));
    expect(html).toContain('<dt>Shipper</dt><dd><span class="blank">');
  });

  it('is the same when printed alone, but for saying so', () => {
    const chosen = sheetTexts(billsHtml(paperworkWith({ loadIndexes: [3] }, { shipping })));
    expect(chosen).toEqual([broker.replace('Mar 4', 'Printed for load 3 only · Mar 4')]);
  });

  it('gets a new number when its freight, truck, carrier or parties change, and only then', () => {
    const numberOf = (changes = {}, job = {}) =>
      /No\. ([\w-]+-002-[\w-]+)/.exec(billsHtml(paperworkWith(changes, job)))[1];
    const { input, plan } = handMadePlan();
    const [, truck, hired] = plan.loads;
    const withTruck = (changes) => ({
      stacked: { input, plan: { ...plan, loads: [{ ...truck, ...changes }] } },
    });
    const before = numberOf();
    expect(before).toMatch(/^3F9A1C2E-002-[0-9A-F]{6}-[0-9A-F]{4}$/);
    expect(numberOf(withTruck({ placements: truck.placements.map((at) => ({ ...at, xIn: 100 })) }))).toBe(
      before,
    );
    expect(numberOf({ printedAt: new Date(2031, 0, 1) }, { name: 'Renamed', units: 'metric' })).toBe(before);

    const changed = [
      numberOf(withTruck({ placements: truck.placements.slice(0, 1) })),
      numberOf(withTruck({ carrier: 'broker', equipmentId: hired.equipmentId })),
      numberOf({ companyName: 'Another Haulier' }),
      ...Object.keys(shipping).map((name) => numberOf({}, { shipping: { ...EMPTY_SHIPPING, [name]: 'X' } })),
    ];
    expect(new Set([before, ...changed]).size).toBe(10);
  });

  it('tells two broker trucks apart under the same freight', () => {
    const [flatbed, stepDeck] = ['starter-flatbed-48', 'starter-step-deck-53'].map((id) => {
      const stacked = oneLoad(id, [piece('A', [100, 90, 40], 9000)], [at('A', 250, 6, 4)]);
      return /No\. \S+/.exec(billsHtml(paperworkWith({ stacked })))[0];
    });
    expect(flatbed).not.toBe(stepDeck);
  });

  it('holds one copy of the logo and shows it on every bill', () => {
    const html = billsHtml(paperworkWith({ logoDataUri: LOGO }));
    expect(html.split(LOGO)).toHaveLength(2);
    expect(html.match(/class="logo"/g)).toHaveLength(3);
  });

  it.each([null, 'https://example.com/logo.png', `${LOGO}")}</style>`])(
    'prints the name alone when the logo is %s',
    (logoDataUri) => expect(billsHtml(paperworkWith({ logoDataUri }))).not.toMatch(/class="logo"|url\(/),
  );

  it('refuses a stale plan', () => {
    expect(() => billsHtml(paperworkWith({ isStale: true }))).toThrow(/out of date/);
  });
});
