import { expect, it } from 'vitest';

import { billsHtml } from './bills';
import { html, render } from './html';
import { planHtml } from './plan-document';
import { bargeSpecSheetHtml } from './spec-sheet';
import { paperworkWith } from './testing/paperwork';
import { sheetTexts, tagNames } from './testing/read-html';

const TYPED = `<u>"A" & 'B'</u> $& &amp;`;

it('escapes text, keeps markup and drops what is absent', () => {
  expect(render(html`${'<'}${[html`<br />`, 0, false, null]}`)).toBe('&lt;<br />0');
});

it('keeps typed text as text in every document', () => {
  const shipping = Object.fromEntries(Object.keys(paperworkWith().job.shipping).map((name) => [name, TYPED]));
  const paperwork = paperworkWith({ companyName: TYPED }, { name: TYPED, shipping });
  const { input, plan } = paperwork.stacked;
  const stacked = {
    plan,
    input: {
      ...input,
      pieces: input.pieces.map((piece) => ({ ...piece, mark: TYPED, description: TYPED })),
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
