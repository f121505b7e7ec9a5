import { expect, it } from 'vitest';

import { axleFigures, bridgeWarning, loadFigures, loadingRows, permitFlag, positionsNote } from '.';
import { reportOf } from './testing/reports';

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

it('labels axle weights as estimates, and marks a tandem over its limit', () => {
  const noseHeavy = reportOf('starter-flatbed-48', [
    { mark: 'A', size: [60, 60, 60], at: [0, 21], weightLb: 30_000 },
  ]);
  // The piece is over the kingpin, so the drives take all of it on top of 39 % of the 32,000 lb rig.
  expect(axleFigures(noseHeavy, 'imperial')[1]).toEqual({
    label: 'Drive tandem, estimated',
    value: '42,480 lb',
    isOver: true,
  });
});

it('warns of a bridge only when the barge needs more than it gives', () => {
  // 204 tons leave the coaming 13.4 ft above the water.
  const { load } = reportOf('builtin-rake-hopper', [
    { mark: 'CW', size: [200, 100, 40], at: [100, 100], weightLb: 408_000 },
  ]);
  expect(bridgeWarning(load, 13, 'imperial')).toBe(
    `Needs 13' 4.8" above the water, but the lowest bridge gives 13' 0".`,
  );
  expect(bridgeWarning(load, 13.4, 'imperial')).toBeNull();
  expect(bridgeWarning(load, null, 'imperial')).toBeNull();
  expect(bridgeWarning(doubleDrop.load, 1, 'imperial')).toBeNull();
});
