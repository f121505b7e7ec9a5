import { describe, expect, it } from 'vitest';

import { DEFAULT_BARGE_ID } from '../catalog';
import { DEFAULT_LIMITS, type Equipment, type Handling, type Job, type Load } from '../model';
import { planInputOfFile, readJobFile, writeJobFile } from './job-file';
import { reviewLocks, withLock } from './locks';
import { outlineOf, outlineState } from './outline';
import { withPiece } from './piece-edits';
import { readRecord, writeRecord } from './record';
import { explainStale } from './explain-stale';
import { FLEET, fleetWith, piece, stackedJob, today } from './testing/jobs';
import { planSettingOf } from './today';

const HANDLING: Required<Handling> = {
  tier: 'top',
  mayTurn: false,
  cribbed: false,
  cgIn: 0,
  bearingIn: 100,
  group: 'Seq 2',
};
const EACH_RULE = Object.entries(HANDLING).map(([field, value]) => ({ [field]: value }));
const LIMITS = { widthIn: 100, heightIn: 168, lengthIn: 600, grossLb: 88_000 };

const job = stackedJob([piece('A')]);
const stateOf = (edited: Job, fleet = FLEET, limits = DEFAULT_LIMITS) =>
  outlineState(outlineOf(edited), fleet, limits);
const lostLocks = (edited: Job, fleet = FLEET) =>
  reviewLocks(withLock(job.stacked, 1, true), today(edited, fleet), 'imperial').broken.map(
    ({ reason }) => reason,
  );

describe('a job with every field', () => {
  const choices = { limits: LIMITS, acceptWarnings: true, lowestBridgeFt: 30, deepestDraftFt: 7 };
  const pieces = [piece('A', HANDLING), ...EACH_RULE.map((rule, i) => piece(`R${i}`, rule))];
  const [planned] = job.stacked.plan.loads;
  const load: Required<Load> = {
    ...planned,
    axles: { steerLb: 1, driveLb: 2, trailerLb: 3 },
    stability: { gmFt: 4, listDeg: 5, trimFt: 6 },
    placements: [{ ...planned.placements[0], reversed: true }],
    locked: true,
    adjusted: true,
  };
  const draft = { ...job, ...choices, pieces };
  const input = today(draft, fleetWith({ axles: { kingpinIn: 24 }, maxOverhangIn: 48, levellers: true }));
  const full: Job = {
    ...draft,
    stacked: {
      input,
      plan: {
        ...job.stacked.plan,
        loads: [load],
        lastLoadIndex: 9,
        fullerBarges: [{ equipmentId: 'barge-1', placements: load.placements }],
      },
    },
  };
  const file = writeJobFile([{ job: full, setting: planSettingOf(job, FLEET, DEFAULT_LIMITS) }]);

  it('reads back whole from the store and from a file', () => {
    expect(readRecord(writeRecord(full))).toEqual({ value: full });
    expect(readJobFile(file)).toEqual([full]);
  });

  it('keeps the rules in its snapshot once they are cleared from the piece', () => {
    const cleared = withPiece(full, piece('A'));
    expect(readRecord(writeRecord(cleared))).toEqual({ value: cleared });
  });

  it("gives them to the planner, with Setup's barge stack height, in the app and on the command line", () => {
    const expected = { ...choices, limits: { ...LIMITS, bargeStackIn: 240 }, pieces };
    expect(input).toMatchObject(expected);
    expect(planInputOfFile(JSON.parse(file))).toMatchObject(expected);
  });
});

describe('a plan goes stale', () => {
  it.each(EACH_RULE)('and loses its lock when a piece gains %j', (rule) => {
    const edited = withPiece(job, piece('A', rule));
    expect([stateOf(edited), lostLocks(edited)]).toEqual(['stale', ['A changed']]);
  });

  it.each<Partial<Equipment>>([{ axles: { kingpinIn: 24 } }, { maxOverhangIn: 0 }, { levellers: true }])(
    'and loses its lock when its trailer gains %j',
    (figures) => {
      const fleet = fleetWith(figures);
      expect([stateOf(job, fleet), lostLocks(job, fleet)]).toEqual(['stale', ['its trailer changed']]);
    },
  );

  const river = stackedJob([piece('A')], { bargeIds: [DEFAULT_BARGE_ID] });
  it.each<[string, Partial<Job>, number?]>([
    ['the legal limits', { limits: LIMITS }],
    ['whether warnings are accepted', { acceptWarnings: true }],
    ['the lowest bridge', { lowestBridgeFt: 40 }],
    ['the deepest draft', { deepestDraftFt: 6 }],
    ['the barge stack height', {}, 200],
  ])('with a change to %s', (name, change, bargeStackIn = 240) => {
    const [edited, limits] = [
      { ...river, ...change },
      { ...DEFAULT_LIMITS, bargeStackIn },
    ];
    expect(stateOf(edited, FLEET, limits)).toBe('stale');
    expect(explainStale(river.stacked, today(edited, FLEET, limits), 'imperial')).toBe(
      `Changed since this plan was made: ${name}.`,
    );
  });
});

describe('a plan stays current', () => {
  it('and locked where a default is spelt out', () => {
    const spelt = { ...job, pieces: [piece('A', { mayTurn: true, cribbed: true, tier: null, group: '' })] };
    const axles = { ...FLEET.equipment[0].axles, kingpinIn: 30, emptySteerLb: null };
    const fleet = fleetWith({ axles, maxOverhangIn: 84, levellers: false });
    expect([stateOf(spelt, fleet), lostLocks(spelt, fleet)]).toEqual(['stacked', []]);
  });

  it('with river figures and no barge', () => {
    const limits = { ...DEFAULT_LIMITS, bargeStackIn: 100 };
    expect(stateOf({ ...job, lowestBridgeFt: 20, deepestDraftFt: 5 }, FLEET, limits)).toBe('stacked');
  });

  it("with limits of its own, when Setup's change", () => {
    const own = stackedJob([piece('A')], { limits: LIMITS });
    expect(stateOf(own, FLEET, { ...DEFAULT_LIMITS, heightIn: 150 })).toBe('stacked');
  });
});
