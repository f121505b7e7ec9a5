import { expect, it } from 'vitest';

import { BUILTIN_BARGES, originOf } from '../catalog';
import { bargeSpecSheetHtml, tonsByDraft } from './spec-sheet';
import { sheetTexts } from './testing/read-html';

const rake = BUILTIN_BARGES.find(({ name }) => name === 'Rake hopper');

it('lists cargo by draft from light to the rated tons', () => {
  const [sheet] = sheetTexts(bargeSpecSheetHtml(rake, 'imperial'));
  // At 17 tons an inch: 4.8 in takes 81.6 tons, and 1,500 tons take 88.2 in.
  expect(sheet).toContain(`1' 7.2" 10' 4.8" 0 tons 2' 0" 10' 0" 81.6 tons 2' 6" 9' 6" 183.6 tons`);
  expect(sheet).toContain(`8' 11.5" 3' 0.6" 1,500 tons`);
});

it('stops at the greatest draft where that comes before the rated tons', () => {
  const full = tonsByDraft({ ...rake, maxDraftFt: 5 }, 'imperial').slice(-2);
  expect(full.map(({ draftFt }) => draftFt)).toEqual([4.5, expect.closeTo(5)]);
  expect(full[1].cargoLb).toBeCloseTo(3.4 * 12 * 17 * 2000);
});

it('keeps the table short whatever the figures', () => {
  expect(tonsByDraft({ ...rake, maxDraftFt: 1e9, maxTons: 1e9 }, 'metric').length).toBeLessThanOrEqual(32);
});

it('converts to round metric drafts', () => {
  const [sheet] = sheetTexts(bargeSpecSheetHtml(rake, 'metric'));
  expect(sheet).toContain('Tonnes per cm 6.07');
  expect(sheet).toMatch(/0\.60 m .* 0\.80 m .* 1\.00 m/);
});

it('labels only the typical sizes as typical', () => {
  expect(sheetTexts(bargeSpecSheetHtml(rake, 'imperial'))[0]).toMatch(
    /^(?!.*McDonough).*Typical inland sizes/s,
  );
  expect(bargeSpecSheetHtml({ ...rake, source: 'company' }, 'imperial')).not.toContain('Typical');
});

it.each(BUILTIN_BARGES.filter((barge) => originOf(barge) === 'line'))(
  "credits the source on $name's sheet, and marks what is not from it",
  (barge) => {
    const [sheet] = sheetTexts(bargeSpecSheetHtml(barge, 'imperial'));
    expect(sheet).toMatch(/Corps of Engineers.*2023.*has not endorsed.*confirm every figure with the line/);
    const hopper = barge.kind === 'hopper' ? ['Hopper depth', 'Coaming'] : [];
    expect(sheet.match(/[A-Z][a-z ]+(?= \(estimated\))/g)).toEqual([
      'Hull depth',
      'Tons per inch',
      'Cargo space',
      ...hopper,
      'Cargo by draft',
    ]);
    expect(sheet).not.toContain('Typical');
  },
);
