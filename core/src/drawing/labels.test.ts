import fc from 'fast-check';
import { expect, it } from 'vitest';

import { BUILTIN_BARGES, SAMPLES, STARTER_EQUIPMENT } from '../catalog';
import { parsePlanInput, type PlanInput } from '../model';
import { stack } from '../planner';
import { inspectLoad, type LoadReport } from '../rules';
import { drawForPaper, drawSideView, drawTopView, spanShowing, wholeSpan, zoomSpan, type Drawing } from '.';
import { overlaps } from './rects';
import { reportOf } from './testing/reports';
import { textsOf, wordsOf } from './testing/shapes';

function reportsOf(input: PlanInput) {
  return stack(input).loads.map((load) => inspectLoad(input, load, 'imperial'));
}

const reports = SAMPLES.flatMap(({ pieces, bargeIds, equipmentSwitches }) =>
  reportsOf(
    parsePlanInput({
      pieces,
      equipment: STARTER_EQUIPMENT.filter(({ id }) => equipmentSwitches[id] ?? true),
      barges: bargeIds.map((id, slot) => ({
        ...BUILTIN_BARGES.find((barge) => barge.id === id),
        id: `${slot}`,
      })),
    }),
  ),
);

function faultsOf(drawing: Drawing) {
  const texts = textsOf(drawing);
  return texts.flatMap(({ text, bounds }, i) => [
    ...texts
      .slice(0, i)
      .flatMap((other) => (overlaps(bounds, other.bounds) ? [`${text} meets ${other.text}`] : [])),
    ...(bounds.left > -0.01 &&
    bounds.top >= 0 &&
    bounds.right < drawing.width + 0.01 &&
    bounds.bottom <= drawing.height
      ? []
      : [`${text} is cut off`]),
  ]);
}

/** The numbers that a drawing names; "9/…/5" names all from 5 to 9. */
function numbersIn(drawing: Drawing) {
  return [...wordsOf(drawing, 'number'), ...wordsOf(drawing, 'selectedText').slice(0, 1)].flatMap((text) => {
    const numbers = text.split('/').map(Number);
    return text.includes('…')
      ? Array.from({ length: numbers[0] - numbers[2] + 1 }, (_, i) => numbers[2] + i)
      : numbers;
  });
}

it('never lets text meet or leave the picture, and always numbers the selected piece', () => {
  const view = fc.record({
    report: fc.constantFrom<LoadReport>(...reports),
    width: fc.integer({ min: 260, max: 1200 }),
    zoom: fc.constantFrom(1, 1, 1.6, 3, 8),
    pick: fc.nat(),
    oneTier: fc.boolean(),
    units: fc.constantFrom('imperial' as const, 'metric' as const),
    fontSize: fc.constantFrom(12, 16),
    lowestBridgeFt: fc.constantFrom(null, 14, 25),
  });
  fc.assert(
    fc.property(view, ({ report, zoom, pick, oneTier, ...rest }) => {
      const at = pick % report.boxes.length;
      const box = report.boxes[at];
      const span = spanShowing(report, zoomSpan(report, wholeSpan(report), zoom), box);
      const options = { ...rest, span, selectedKey: box.key, tier: oneTier ? box.tier : null };
      const top = drawTopView(report, options);
      expect([
        ...faultsOf(top),
        ...faultsOf(drawSideView(report, { ...options, withAxleWeights: true })),
      ]).toEqual([]);
      expect(numbersIn(top)).toContain(at + 1);
    }),
    { seed: 20, numRuns: 600 },
  );
});

it('prints the number of every piece of every sample', () => {
  for (const report of reports) {
    const numbers = new Set(drawForPaper(report, { units: 'imperial', width: 720 }).flatMap(numbersIn));
    expect(report.boxes.filter((_, i) => !numbers.has(i + 1)).map(({ label }) => label)).toEqual([]);
  }
});

it('keeps the end of a mark that is too long for its piece, or none of it', () => {
  const report = reportOf('starter-flatbed-48', [
    { mark: '4500123-KILN-DRIVE-0017', size: [120, 96, 80], at: [0, 3] },
    { mark: '', size: [60, 96, 80], at: [400, 3] },
  ]);
  const marksAt = (width: number) => wordsOf(drawTopView(report, { units: 'imperial', width }), 'mark');
  expect(marksAt(1600)).toEqual(['4500123-KILN-DRIVE-0017']);
  expect(marksAt(800)).toEqual([expect.stringMatching(/^….*DRIVE-0017$/)]);
  expect(marksAt(340)).toEqual([]);
});
