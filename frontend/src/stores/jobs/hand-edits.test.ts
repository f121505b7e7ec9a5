import { withBargeCount, withPiece } from '@truckload/core/jobs';
import { unitKey, type Job } from '@truckload/core/model';
import * as planner from '@truckload/core/planner';
import { checkPlan } from '@truckload/core/rules';
import fc from 'fast-check';

// First, since it replaces the fleet store.
import { opened, perform, piece, signInAs, startWithEmptyDevice } from './testing/device';
import { runStack } from '../stacking';
import { balanceLoad, changeTrailer, createJob, movePiece, placePiece, setLocked, undo, updateJob } from '.';

const pick = <Item>(items: readonly Item[], n: number) => items[n % items.length];

async function stackedJob(pieces, edit = (job: Job) => job) {
  await startWithEmptyDevice();
  const id = await perform(() => createJob({ name: 'Mill', pieces }));
  await perform(() => updateJob(id, edit));
  await perform(() => runStack(id, async () => true));
  return id;
}

it('judges nothing on a weight that has since been edited', async () => {
  const id = await stackedJob([piece('A'), piece('B'), piece('Box', { weightLb: 2000 })]);
  await perform(() => updateJob(id, (job) => withPiece(job, piece('Box', { weightLb: 25_000 }))));
  const { stacked } = (await opened(id)).job;
  const [{ index, placements }] = stacked.plan.loads.filter((load) => load.placements.length === 1);

  const refusal = expect.stringMatching(/^Changed since this plan was made: the pieces\. Re-stack/);
  expect([
    movePiece(id, { pieceId: 'Box', unitNo: 1 }, { kind: 'load', index }),
    placePiece(id, 'drag', index, unitKey(placements[0]), { ...placements[0], xIn: 200 }),
    changeTrailer(id, index, 'starter-flatbed-53'),
    balanceLoad(id, index),
  ]).toEqual(Array(4).fill({ refusal }));
  expect((await opened(id)).job.stacked).toBe(stacked);
});

const EDITS = {
  drag: ({ place, grip, n, m }) =>
    place(planner.dragTo(grip, { aftIn: (n % 300) - 150, rightIn: (m % 60) - 30, snapIn: 6 }, 'imperial')),
  turn: ({ place, grip }) => place(planner.tryTurned(grip)),
  endForEnd: ({ place, grip }) => place(planner.tryEndForEnd(grip)),
  restOn: ({ place, grip, n }) => {
    const option = pick(
      [...planner.baseOptions(grip)].filter(({ breach }) => !breach),
      n,
    );
    if (option) place(planner.tryOn(grip, option.base && option.base.key));
  },
  balance: ({ id, grip }) => balanceLoad(id, grip.load.index),
  trailer: ({ id, stacked, grip, m }) => {
    const option = pick(
      [...planner.trailerOptions(stacked, grip.load)].filter(({ refusal }) => !refusal),
      m,
    );
    if (option) changeTrailer(id, grip.load.index, option.vehicle.id);
  },
  move: ({ id, stacked, grip, n, m }) => {
    const option = pick(
      [...planner.moveOptions(stacked, grip.pile[0])].filter(({ refusal }) => !refusal),
      m,
    );
    if (option) movePiece(id, grip.pile[0], option.target, n % 2 === 0);
  },
  lock: ({ id, grip }) => setLocked(id, grip.load.index, !grip.load.locked),
  undo: ({ id }) => undo(id),
};

it('leaves a current plan that passes the check, and is saved, after any run of hand edits and undos', async () => {
  const changed = new Set();
  const run = async (sizes, bargeCount, steps) => {
    const id = await stackedJob(
      sizes.map((size, n) => piece(`P${n}`, size)),
      (job) => withBargeCount(job, bargeCount),
    );
    let view = await opened(id);
    const history = [view.job.stacked];
    for (const [name, n, m] of steps) {
      const { stacked } = view.job;
      const load = pick(stacked.plan.loads, n);
      const key = unitKey(pick(load.placements, m));
      const grip = planner.gripOf(stacked.input, load, key);
      const place = ({ pile }) => placePiece(id, 'drag', load.index, key, pile[0]);
      await perform(() => EDITS[name]({ id, stacked, grip, place, n, m }));

      view = await opened(id);
      if (view.job.stacked !== stacked) changed.add(name);
      if (name === 'undo' && history.length > 1) history.pop();
      else if (view.job.stacked !== stacked) history.push(view.job.stacked);
      expect(view.job.stacked).toBe(history[history.length - 1]);
      expect([view.state, checkPlan(view.today, view.job.stacked.plan)]).toEqual(['stacked', []]);
    }
    await signInAs('ours');
    expect((await opened(id)).job).toEqual(JSON.parse(JSON.stringify(view.job)));
  };

  const between = (min: number, max: number) => fc.integer({ min, max });
  const size = fc.record({
    lengthIn: between(30, 260),
    widthIn: between(20, 110),
    heightIn: between(10, 70),
    weightLb: between(200, 16_000),
    cgIn: fc.option(between(5, 30), { nil: undefined }),
    stackable: fc.constantFrom(true, true, false),
  });
  const step = fc.tuple(fc.constantFrom('undo', ...Object.keys(EDITS)), fc.nat(999), fc.nat(999));
  const property = fc.asyncProperty(
    fc.array(size, { minLength: 3, maxLength: 7 }),
    fc.constantFrom(0, 0, 1),
    fc.array(step, { minLength: 10, maxLength: 20 }),
    run,
  );
  await fc.assert(property, { seed: 18, numRuns: 30 });
  expect([...changed].sort()).toEqual(Object.keys(EDITS).sort());
});
