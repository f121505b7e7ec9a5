import { describe, expect, it } from 'vitest';

import { DEFAULT_CLEARANCE } from '../model';
import { broker, job, type Row } from '../planner/testing/jobs';
import { rulesOf } from './job-rules';
import { at, reportOn } from './testing/loads';

describe('proper seats', () => {
  const trucksFor = (row: Row) => {
    const input = job([row]);
    return [
      ...new Set(
        rulesOf(input)
          .properSeats(input.pieces[0])
          .map((seat) => seat.truck.name),
      ),
    ].sort();
  };

  it('are legal wherever the piece can be', () => {
    expect(trucksFor([240, 96, 130, 20_000])).toEqual(['Double drop', 'Lowboy, 3 axles']);
  });

  it('put height before weight', () => {
    expect(trucksFor([240, 96, 168, 46_000])).toEqual([
      'Lowboy, 13 axles',
      'Lowboy, 19 axles',
      'Lowboy, 3 axles',
      'Lowboy, 9 axles',
      'Stretch lowboy, 11 axles',
    ]);
  });
});

describe('a permit', () => {
  it('names each limit, its figure and the governing piece, and says superload past 16 ft', () => {
    const report = reportOn(job([[240, 120, 168, 20_000]]), 'Double drop', [at('A', 150, -9)]);
    expect(report.permitReasons).toEqual([
      `Over-width: 10' 0" against the legal 8' 6", because of A.`,
      `Over-height: 16' 2" against the legal 13' 6", because of A.`,
      expect.stringMatching(/^Superload/),
    ]);
  });

  it('says when only the air causes it', () => {
    const input = job([[240, 102, 60, 9000]], { clearance: { ...DEFAULT_CLEARANCE, truckAirIn: 2 } });
    expect(reportOn(input, 'Flatbed 48', [at('A', 150, 0)]).permitReasons).toEqual([
      `Over-width: 8' 10" against the legal 8' 6", because of A. Only the air around it causes this: the bare piece is 8' 6".`,
    ]);
  });

  it('is needed by a deck over 53 ft, whatever is on it', () => {
    const input = job([[200, 96, 60, 9000]], { equipment: [broker('Stretch flatbed')] });
    expect(reportOn(input, 'Stretch flatbed', [at('A', 380, 3)])).toMatchObject({
      faults: [],
      permitReasons: [`Over-length: 80' 0" against the legal 53' 0", because of the trailer that A needs.`],
    });
  });

  it('is faulted only for the limits that a proper seat would spare', () => {
    const { faults } = reportOn(job([[264, 115, 96, 50_000]]), 'Heavy stretch flatbed', [at('A', 350, -6.5)]);
    expect(faults.map(({ rule }) => rule)).toEqual(['permitLength']);
  });

  it('for weight has no axle estimate', () => {
    expect(reportOn(job([[200, 96, 60, 60_000]]), 'Lowboy, 3 axles', [at('A', 60, 3)]).axles).toBeNull();
  });
});
