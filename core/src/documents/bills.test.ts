import { describe, expect, it } from 'vitest';

import { EMPTY_SHIPPING } from '../model';
import { billsHtml } from './bills';
import { paperworkWith } from './testing/paperwork';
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
      expect(bill).toContain('Shipper Example Mill Consignee Example Works Origin Gate 4, Paducah KY');
      expect(bill).toContain('Destination Dock 2, Mobile AL Reference PO 4471 Ship date March 9');
      expect(bill).toMatch(/Shipper signature .* Carrier signature .* Consignee signature/);
    });
  });

  it('counts the packages and adds up their weight', () => {
    expect(own).toContain(`2 007 Pipe <DN200> & valve 20' 0" × 8' 0" × 1' 8" 10,000 lb 20,000 lb`);
    expect(own).toContain('2 Total 20,000 lb');
  });

  it('names the company as carrier only of its own trucks', () => {
    expect(own).toContain('Carrier Example Heavy Haul Equipment Unit 12');
    expect(broker).toContain('Carrier Equipment Flatbed 48');
  });

  it('gives the loaded size and says whether a permit is needed', () => {
    expect(own).toContain(`Overall height 9' 0" Gross weight 52,000 lb Permit Not needed`);
    expect(broker).toContain(`width 10' 0" Overall height 12' 0" Gross weight 52,000 lb Permit REQUIRED`);
    expect(broker).toContain('Over-width');
  });

  it("adds a barge's name, tons, draft and air clearance", () => {
    expect(barge).toContain('Barge Rake hopper');
    expect(barge).toContain(`Cargo 102 tons Draft 2' 1.2" Air clearance 15' 2.4"`);
  });

  it("warns of a bridge that is too low on the barge's bill alone", () => {
    const warned = sheetTexts(billsHtml(paperworkWith({}, { lowestBridgeFt: 14 })));
    expect(warned.map((bill) => bill.includes(`the lowest bridge gives 14' 0"`))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('prints an empty party as a line to fill in', () => {
    const html = billsHtml(paperworkWith({}, { shipping: { ...EMPTY_SHIPPING, shipper: '  ' } }));
    expect(html).toContain('<dt>Shipper</dt><dd><span class="blank">');
  });

  it('keeps its number when printed alone', () => {
    const chosen = sheetTexts(billsHtml(paperworkWith({ loadIndexes: [3] }, { shipping })));
    expect(chosen).toEqual([broker]);
  });

  it('gets a new number when its freight changes, and only then', () => {
    const numbers = (changes) => billsHtml(paperworkWith(changes)).match(/(?<=No\. )[\w-]+/g);
    const { input, plan } = paperworkWith().stacked;
    const [, truck] = plan.loads;
    const withTruck = (placements) => ({
      stacked: { input, plan: { ...plan, loads: [{ ...truck, placements }] } },
    });
    const before = numbers({})[1];
    expect(before).toMatch(/^3F9A1C2E-002-[0-9A-F]{6}$/);
    expect(numbers(withTruck(truck.placements.map((at) => ({ ...at, xIn: 100 }))))).toEqual([before]);
    expect(numbers(withTruck(truck.placements.slice(0, 1)))).not.toEqual([before]);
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
