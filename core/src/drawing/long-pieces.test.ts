import { describe, expect, it } from 'vitest';

import { STARTER_EQUIPMENT } from '../catalog';
import { bookingLine, drawKey, drawSideView, drawTopView, driverNotes, loadingRows, type Drawing } from '.';
import { centreOf, widthOf } from './rects';
import type { Role } from './shapes';
import { reportOf, type Cargo } from './testing/reports';
import { extentsOf, wordsOf } from './testing/shapes';

// One pixel to the inch, with the front of the deck at 200.
const LIFE_SIZE = { units: 'imperial', width: 1000, span: { fromIn: -200, toIn: 800 } } as const;
const pathsOf = ({ shapes }: Drawing, role: Role) =>
  shapes.flatMap((shape) => (shape.kind === 'path' && shape.role === role ? [shape.d] : []));

function starterWith(id: string, changes: object, cargo: Cargo[]) {
  const equipment = [{ ...STARTER_EQUIPMENT.find((entry) => entry.id === id), ...changes }];
  return reportOf(id, cargo, 'imperial', { equipment });
}

describe('axles', () => {
  const crate: Cargo = { mark: 'A', size: [100, 60, 60], at: [400, 21], weightLb: 30_000 };
  const wheelsIn = (axles: object) => {
    const side = drawSideView(starterWith('starter-flatbed-48', { axles }, [crate]), LIFE_SIZE);
    const circles = pathsOf(side, 'wheel')
      .join('')
      .matchAll(/M([\d.]+) [\d.]+a([\d.]+)/g);
    return [...circles].map(([, left, radius]) => Number(left) + Number(radius) - 200);
  };

  it("are drawn about the vehicle's own kingpin and axle centre, as a tandem, a spread or a tridem", () => {
    const at = { kingpinIn: 40, trailerAxlesIn: 450 };
    expect(wheelsIn(at)).toEqual([-114, 15, 65, 425, 475]);
    expect(wheelsIn({ ...at, trailerLimitLb: 40_000 }).slice(3)).toEqual([389.5, 510.5]);
    expect(wheelsIn({ ...at, trailerLimitLb: 42_000 }).slice(3)).toEqual([400, 450, 500]);
  });

  it('are named for booking only where a closed tandem would be over', () => {
    const booked = (trailerLimitLb: number, weightLb: number) =>
      bookingLine(starterWith('starter-flatbed-48', { axles: { trailerLimitLb } }, [{ ...crate, weightLb }]));
    expect(booked(40_000, 30_000)).toBe('Broker truck · Flatbed 48, with spread axles');
    expect(booked(42_000, 30_000)).toBe('Broker truck · Flatbed 48, with a tridem');
    expect(booked(40_000, 20_000)).toBe('Broker truck · Flatbed 48');
  });
});

describe('a piece past the tail', () => {
  const beam = (lengthIn: number) =>
    reportOf('starter-flatbed-48', [{ mark: 'B', size: [lengthIn, 30, 30], at: [0, 36] }]);

  it('is in the picture, marked and measured, with no timber past the deck', () => {
    const phone = drawTopView(beam(660), { units: 'imperial', width: 340 });
    expect(extentsOf(phone, 'piece')[0].right).toBeLessThan(340);
    expect(wordsOf(phone, 'limitNote')).toEqual([`Rear overhang 7' 0"`]);
    const side = drawSideView(beam(660), LIFE_SIZE);
    expect(extentsOf(side, 'excess').map(widthOf)).toEqual([84]);
    expect(extentsOf(side, 'crib')[0].right).toBeLessThan(200 + 576);
  });

  it('needs flags and lamps only over 4 ft', () => {
    expect(driverNotes(beam(576), 'imperial')).toEqual([]);
    expect(driverNotes(beam(624), 'imperial')).toEqual([`Overhang 4' 0" past the end of the deck.`]);
    expect(driverNotes(beam(624.05), 'imperial')).toEqual([
      `Overhang 4' 0.1" past the end of the deck. Over 4 ft needs flags, and lamps at night.`,
    ]);
  });
});

it('stands a girder on levellers that reach from the lower deck to the height of the front one', () => {
  const girder: Cargo = { mark: 'G', size: [600, 60, 40], at: [0, 21] };
  const report = starterWith('starter-step-deck-53', { levellers: true }, [girder]);
  const side = drawSideView(report, LIFE_SIZE);
  const road = extentsOf(side, 'ground')[0].top;
  const [stands] = extentsOf(side, 'leveller');
  expect([road - stands.bottom, road - stands.top]).toEqual([40, 60]);
  expect(stands.left).toBeGreaterThan(200 + 132);
  expect(wordsOf(drawKey(report, LIFE_SIZE))).toContain('Leveller');
  expect(bookingLine(report)).toMatch(/, with levellers$/);
  expect(loadingRows(report, 'imperial')[0].restsOn).toBe('Front deck and levellers');
});

describe('an excavator on its tracks', () => {
  const handling = { cribbed: false, bearingIn: 180 };
  const report = reportOf('starter-double-drop', [
    { mark: 'EX', size: [380, 100, 120], at: [280, 1], handling },
  ]);
  const side = drawSideView(report, LIFE_SIZE);

  it('rests in the well on no cribbing, with its boom clear of the rear deck', () => {
    const road = extentsOf(side, 'ground')[0].top;
    const corners = [...pathsOf(side, 'piece')[0].matchAll(/([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({
      xIn: Number(x) - 200,
      upIn: road - Number(y),
    }));
    expect(corners.filter(({ upIn }) => upIn <= 42)).toEqual([
      { xIn: 460, upIn: 22 },
      { xIn: 280, upIn: 22 },
    ]);
    expect(pathsOf(side, 'crib')).toEqual([]);
    expect(wordsOf(drawKey(report, LIFE_SIZE))).not.toContain('Cribbing');
    expect(loadingRows(report, 'imperial')[0].restsOn).toBe('Well');
  });
});

it('marks the front end only where it matters, on the side that it faces', () => {
  const markOn = (more: Partial<Cargo>) => {
    const cargo: Cargo = { mark: 'P', size: [80, 80, 50], at: [200, 11], ...more };
    const top = drawTopView(reportOf('starter-flatbed-48', [cargo]), LIFE_SIZE);
    const piece = centreOf(extentsOf(top, 'piece')[0]);
    return extentsOf(top, 'frontEnd')
      .map(centreOf)
      .flatMap(({ x, y }) => [x - piece.x, y - piece.y].map(Math.sign));
  };
  const handling = { cgIn: 20 };
  expect(markOn({})).toEqual([]);
  expect(markOn({ handling })).toEqual([-1, 0]);
  expect(markOn({ handling, reversed: true })).toEqual([1, 0]);
  expect(markOn({ handling, rotated: true })).toEqual([0, 1]);
  expect(markOn({ handling, rotated: true, reversed: true })).toEqual([0, -1]);
});
