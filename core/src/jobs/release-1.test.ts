import { describe, expect, it } from 'vitest';

import { STARTER_EQUIPMENT } from '../catalog';
import { withSpreadAxles } from '../formats';
import { DEFAULT_LIMITS, type Job } from '../model';
import { readJobFile, writeJobFile } from './job-file';
import { reviewLocks } from './locks';
import { needsCheck, outlineOf, outlineState, type JobOutline } from './outline';
import { readRecord, readRecordOutline, writeRecord } from './record';
import { explainStale } from './explain-stale';
import { today } from './testing/jobs';
import { RELEASE_1, RELEASE_1_FLEET } from './testing/release-1-data';

type Name = keyof typeof RELEASE_1.records;

const filed = readJobFile(RELEASE_1.file);
const asWritten: Job[] = JSON.parse(RELEASE_1.file).jobs.map(({ job }: { job: Job }) => job);
const jobNamed = (wanted: Name) => filed.find(({ name }) => name === wanted)!;
const stateOf = (job: Job) => outlineState(outlineOf(job), RELEASE_1_FLEET, DEFAULT_LIMITS);

describe.each(asWritten)('"$name"', (written) => {
  const name = written.name as Name;
  const job = jobNamed(name);

  it('opens whole from a file, with its plan as it was drawn', () => {
    expect(job).toMatchObject(written);
    expect(job.stacked!.plan).toEqual(written.stacked!.plan);
    expect(job).toMatchObject({ limits: null, deepestDraftFt: null, acceptWarnings: false });
  });

  it('opens from the store as the same job, and is listed as yet to be checked', () => {
    expect(readRecord(RELEASE_1.records[name])).toEqual({ value: job });
    const { value: outline } = readRecordOutline(RELEASE_1.records[name]) as { value: JobOutline };
    expect(needsCheck(outline)).toBe(true);
  });

  it("loses nothing in today's formats", () => {
    expect(readRecord(writeRecord(job))).toEqual({ value: job });
    expect(readJobFile(writeJobFile([{ job, setting: null }]))).toEqual([job]);
  });
});

it("keeps a plan current, and its lock, where it breaks none of today's rules", () => {
  const job = jobNamed('Sound');
  expect(stateOf(job)).toBe('stacked');
  const { kept, broken } = reviewLocks(job.stacked!, today(job, RELEASE_1_FLEET), 'imperial');
  expect([kept.map(({ index }) => index), broken]).toEqual([[2], []]);
});

it.each<[Name, RegExp]>([
  ['Unstable', /^Load 1 breaks a rule\. The barge is top-heavy: its GM is -/],
  ['Stretch', /^Load 1 breaks a rule\. .*80' 0".*53' 0"/],
  ['Low bridge', /^Load 1 breaks a rule\. It needs 22' 10.3" of air clearance, .* 15' 0"\.$/],
  ['Hull twice', /^Miss Ada is one barge, and this plan's tow has it more than once\.$/],
])('makes "%s" stale, and says which rule', (name, words) => {
  const job = jobNamed(name);
  expect(stateOf(job)).toBe('stale');
  expect(explainStale(job.stacked!, today(job, RELEASE_1_FLEET), 'imperial')).toMatch(words);
});

describe('the starter entries', () => {
  it("become today's", () => {
    expect(STARTER_EQUIPMENT).toEqual(expect.arrayContaining([...RELEASE_1_FLEET.equipment]));
    expect(RELEASE_1_FLEET.equipment.filter(({ axles }) => axles)).toHaveLength(3);
  });

  it.each([{ tareLb: 31_500 }, { ownership: 'own' }, { description: "Joe's flatbed" }])(
    'stay as they are after an edit such as %j',
    (edit) => {
      const edited = { ...JSON.parse(RELEASE_1.equipment[0]), ...edit };
      expect(withSpreadAxles(edited)).toBe(edited);
    },
  );
});
