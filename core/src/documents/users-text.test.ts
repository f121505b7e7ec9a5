import { expect, it } from 'vitest';

import { EMPTY_SHIPPING } from '../model';
import { billsHtml } from './bills';
import { planHtml } from './plan-document';
import { bargeSpecSheetHtml } from './spec-sheet';
import { at, oneLoad, paperworkWith, piece } from './testing/paperwork';
import { sheetTexts, tagNames } from './testing/read-html';

const TYPED = `<u>"A" & 'B'</u> $& &amp;`;

it('keeps typed text as text in every document', () => {
  const shipping = Object.fromEntries(Object.keys(paperworkWith().job.shipping).map((name) => [name, TYPED]));
  const paperwork = paperworkWith(
    { companyName: TYPED },
    { name: TYPED, shipping, badRowCount: 1, badRows: [{ row: 1, reason: TYPED }] },
  );
  const { input, plan } = paperwork.stacked;
  const stacked = {
    plan,
    input: {
      ...input,
      pieces: input.pieces.map((row) => ({ ...row, mark: TYPED, description: TYPED, group: TYPED })),
      equipment: input.equipment.map((truck) => ({ ...truck, description: TYPED })),
      barges: input.barges.map((barge) => ({ ...barge, name: TYPED })),
    },
  };

  for (const document of [
    planHtml({ ...paperwork, stacked }),
    billsHtml({ ...paperwork, stacked }),
    bargeSpecSheetHtml(stacked.input.barges[0], 'imperial'),
  ]) {
    expect(tagNames(document)).not.toContain('u');
    expect(sheetTexts(document).filter((sheet) => !sheet.includes(TYPED))).toEqual([]);
  }
});

it('isolates right-to-left text from whatever it is joined to, in heads, sentences, tables and drawings', () => {
  const drum = piece('مضخة', [300, 120, 60], 9000, { qty: 2, group: 'جدة' });
  const paperwork = paperworkWith(
    { stacked: oneLoad('starter-flatbed-48', [drum], [at(drum.id, 138, -9, 4)]) },
    { name: 'مصنع جدة', shipping: { ...EMPTY_SHIPPING, reference: '4500-12' } },
  );
  const [plan, bills] = [planHtml(paperwork), billsHtml(paperwork)];
  expect(plan).toContain('<bdi>مصنع جدة</bdi> · 4500-12');
  expect(plan).toContain('>\u2068مضخة\u2069 #1</text>');
  expect(bills).toContain('because of <bdi>مضخة</bdi> #1.');
  for (const html of [plan, bills]) {
    const outsideIsolates = html.split('<body>')[1].replace(/<bdi>.*?<\/bdi>|\u2068.*?\u2069/g, '');
    expect(outsideIsolates).not.toMatch(/[\u0600-\u06ff]/);
  }
});

it('lets no typed control of direction reach past its own field', () => {
  const html = billsHtml(paperworkWith({}, { name: '\u2069A\u202eB' }));
  expect(html).toContain('<bdi>A\u202eB</bdi> · Load 1');
});
