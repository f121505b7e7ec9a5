import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { afterAll, expect, it } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'truckload-stack-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name: string, content: string | object) {
  writeFileSync(join(folder, name), typeof content === 'string' ? content : JSON.stringify(content));
  return name;
}

/** Runs the documented command from another folder, as a user with a list of their own would. */
function run(script: string, ...args: string[]) {
  const root = join(import.meta.dirname, '../../..');
  return spawnSync('npm', ['run', '-s', '--prefix', root, script, '--', ...args], {
    cwd: folder,
    encoding: 'utf8',
  });
}

const LIST =
  'Mark,Length (in),Width (in),Height (in),Weight (lb),Qty\nTank,240,120,80,30000,1\nCrate,48,40,40,500,2\nPump,48,40,40,abc,1\n';
const pieces = Array.from({ length: 30 }, (_, i) => ({
  id: `p${i}`,
  mark: `P${i}`,
  lengthIn: (1500 + ((i * 1777) % 6000)) / 25.4,
  widthIn: (700 + ((i * 613) % 2300)) / 25.4,
  heightIn: 20 + ((i * 37) % 110),
  weightLb: 900 + ((i * 2713) % 14_000),
  qty: 1 + (i % 3),
  stackable: i % 2 === 0,
}));
const JOB = { name: 'Plant', equipment: STARTER_EQUIPMENT, pieces };

it('plans a list for a person to read, names the row that it left out, and writes the documents', () => {
  const { stdout, stderr, status } = run(
    'stack',
    saved('tank.csv', LIST),
    '--xlsx',
    'out.xlsx',
    '--bills',
    'out.html',
  );
  expect(status).toBe(0);
  expect(stdout).toMatch(/^tank: 1 truck \(fewest possible\), 1 permit load, 1 bad row left out\n/);
  expect(stdout).toContain(`PERMIT  Over-width: 10' 0" against the legal 8' 6", because of Tank.`);
  expect(stderr).toContain('Row 4 is left out');
  expect(readFileSync(join(folder, 'out.html'), 'utf8')).toContain('Crate');
  expect(readFileSync(join(folder, 'out.xlsx'), 'latin1')).toMatch(/^PK/);
});

it('never writes over the list, and prints no plan when a document cannot be written', () => {
  const list = saved('kept.csv', LIST);
  expect(run('stack', list, '--xlsx', `./${list}`)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('overwrite'),
  });
  expect(readFileSync(join(folder, list), 'utf8')).toBe(LIST);
  expect(run('stack', list, '--bills', 'absent/bills.html')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('no such folder'),
  });
});

it('refuses a list with no units until it is told them', () => {
  const list = saved('bare.csv', 'Mark,Length,Width,Height,Weight\nA,2.54,1.27,1.27,500\n');
  expect(run('stack', '--pieces', list)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--length-unit'),
  });
  const { stdout } = run('stack', '--pieces', list, '--length-unit', 'm', '--weight-unit', 'lb');
  expect(JSON.parse(stdout)).toMatchObject({
    pieces: [{ mark: 'A', lengthIn: expect.closeTo(100), weightLb: 500 }],
    bad: [],
  });
});

it('names the file and the field of an invalid job, and prints no plan', () => {
  const bad = saved('bad.json', { ...JOB, pieces: [{ ...pieces[0], heightIn: 0 }] });
  expect(run('stack', '--json', saved('job.json', JOB), bad)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'bad.json: Invalid job: pieces[0].heightIn must be greater than 0\n',
  });
});

it('prints one line of JSON a job, and the same plans on Hermes as on Node', () => {
  const files = [saved('job.json', JOB), saved('few.json', { ...JOB, pieces: pieces.slice(0, 2) })];
  const [onNode, onHermes] = ['stack', 'stack:hermes'].map((script) =>
    run(script, '--json', ...files)
      .stdout.trim()
      .split('\n')
      .map((line) => ({ ...JSON.parse(line), elapsedMs: 0 })),
  );
  expect(
    onNode.map((plan) => plan.loads.flatMap((load: { placements: [] }) => load.placements).length),
  ).toEqual([60, 3]);
  expect(onHermes).toEqual(onNode);
});

it('says which barge cannot sail, and keeps that out of the plan', () => {
  const [barge] = BUILTIN_BARGES;
  const job = { ...JOB, pieces: pieces.slice(0, 2), barges: [barge], lowestBridgeFt: 3 };
  const { stdout, stderr, status } = run('stack', saved('river.json', job), '--json');
  expect(status).toBe(0);
  expect(stderr).toContain(`Plant: ${barge.name} can't sail, even empty.`);
  expect(JSON.parse(stdout).loads).not.toContainEqual(expect.objectContaining({ carrier: 'barge' }));
});
