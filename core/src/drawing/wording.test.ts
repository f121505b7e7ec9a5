import { expect, it } from 'vitest';

import { axleFigures, loadFigures, loadingRows, permitFlag, positionsNote, surveyFigures } from '.';
import { reportOf, type Cargo } from './testing/reports';

const doubleDrop = reportOf('starter-double-drop', [
  { mark: 'TAIL', size: [60, 50, 40], at: [480, 10], rotated: true, weightLb: 1000 },
  { mark: 'DRUM', size: [300, 120, 80], at: [126, -9], weightLb: 20_000 },
  { mark: 'TOP', size: [100, 60, 30], at: [150, 6], on: 'DRUM', weightLb: 1000 },
]);

it('gives positions as a loader measures them, in loading order', () => {
  const rows = loadingRows(doubleDrop, 'imperial');
  expect(
    rows.map((row) => [row.number, row.box.label, row.fromFront, row.fromLeft, row.restsOn, row.turned]),
  ).toEqual([
    [1, 'DRUM', `10' 6"`, '9" overhang', 'Well', false],
    [2, 'TOP', `12' 6"`, '6"', 'No. 1 (DRUM)', false],
    [3, 'TAIL', `40' 0"`, '10"', 'Rear deck', true],
  ]);
  expect(loadingRows(doubleDrop, 'metric')[2]).toMatchObject({ fromFront: '12.192 m', weight: '454 kg' });
  expect(positionsNote(doubleDrop, 'imperial')).toContain('Each piece has 4" of cribbing under it.');
});

it('flags the figure that needs the permit, and no other', () => {
  const over = loadFigures(doubleDrop, 'imperial').filter((figure) => figure.isOver);
  expect(over).toMatchObject([{ id: 'width', value: `10' 0"`, caption: `legal 8' 6"` }]);
  expect(permitFlag(doubleDrop)).toBe('Permit: width');
});

it('gives each axle group its limit, and marks one that is over', () => {
  const noseHeavy = reportOf('starter-flatbed-48', [
    { mark: 'A', size: [60, 60, 60], at: [0, 21], weightLb: 30_000 },
  ]);
  // All of it is on the kingpin. The steer axle fills up, and the drives have the rest of 62,000 lb.
  expect(axleFigures(noseHeavy, 'imperial')).toMatchObject([
    { label: 'Steer axle', value: '12,000 lb', limit: '12,000 lb', isOver: false },
    { label: 'Drive axles', value: '41,488 lb', limit: '34,000 lb', isOver: true },
    { label: 'Trailer spread', value: '8,512 lb', limit: '40,000 lb', isOver: false },
  ]);
});

it('says how a piece lies and what its handling rules are', () => {
  const handling = { group: '3', cribbed: false, cgIn: 20 };
  const report = reportOf('starter-flatbed-48', [
    { mark: 'A', size: [60, 60, 60], at: [200, 21], rotated: true, reversed: true, handling },
  ]);
  const [{ remarks }] = loadingRows(report, 'imperial');
  expect(remarks).toEqual(['Turned 90°', 'End for end', 'Group 3', 'No cribbing', `CG at 1' 8"`]);
  expect(positionsNote(report, 'imperial')).not.toContain('cribbing');
});

it("holds a barge's draft and air clearance against the job's river", () => {
  // 204 tons draw 2.6 ft, and leave the coaming 13.4 ft above the water.
  const afloat = (river) => {
    const cargo: Cargo = { mark: 'CW', size: [200, 100, 40], at: [100, 100], weightLb: 408_000 };
    return loadFigures(reportOf('builtin-rake-hopper', [cargo], 'imperial', river), 'imperial').slice(4);
  };
  expect(afloat({ lowestBridgeFt: 13, deepestDraftFt: 2.6 })).toMatchObject([
    { value: `2' 7.2"`, caption: `max 2' 7.2"`, isOver: false },
    { value: `13' 4.8"`, caption: `bridge 13' 0"`, isOver: true },
  ]);
  expect(afloat({})).toMatchObject([{ caption: `max 9' 0"` }, { caption: 'above the water', isOver: false }]);
});

it("gives the surveyor's figures, with the margins of safety rounded down", () => {
  // 204 tons, 2 ft right of the centre line and 10 ft ahead of the middle. The cargo's share is 1 - 1.6 / 2.6.
  // KG = 0.6154 x 6 + 0.3846 x (1.3 + 2.667) = 5.218 ft, so GM = 1.3 + 35² / 31.2 - 5.218 = 35.345 ft.
  // List = atan(0.3846 x 2 / 35.345) = 1.247°. Trim = 195 x 0.3846 x 10 / 1,214.8 = 0.617 ft.
  const cargo: Cargo = { mark: 'CW', size: [240, 120, 40], at: [750, 132], weightLb: 408_000 };
  const report = reportOf('builtin-rake-hopper', [cargo]);
  expect(surveyFigures(report, 'imperial').map(({ label, value, isOver }) => [label, value, isOver])).toEqual(
    [
      ['CG across', `2' 0" right`, false],
      ['CG height', `2' 8"`, false],
      ['GM', `35' 4.1"`, false],
      ['List', '1.25° right', true],
      ['Trim', '7.4" by the bow', false],
      ['Freeboard', `9' 4.8"`, false],
      ['Heaviest bearing', '2,040 lb/sq ft', false],
    ],
  );
  expect(surveyFigures(report, 'metric').pop()?.value).toBe('9,961 kg/m²');
  expect(surveyFigures(doubleDrop, 'imperial')).toEqual([]);
});
