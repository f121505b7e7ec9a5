import { countTrucks } from '@truckload/core/model';
import { stack, stackInSlices } from '@truckload/core/planner';

// First, since it replaces the fleet store.
import { opened, perform, piece, startWithEmptyDevice } from '../jobs/testing/device';
import { createJob } from '../jobs';
import { endRunFirst, runStack, searchLonger, stopStack } from '.';

jest.mock('@truckload/core/planner', () => {
  const planner = jest.requireActual('@truckload/core/planner');
  return { ...planner, stackInSlices: jest.fn(planner.stackInSlices) };
});

const yes = async () => true;
const crates = Array.from({ length: 26 }, (_, i) =>
  piece(`C-${i}`, {
    lengthIn: 60 + ((i * 53) % 190),
    widthIn: 30 + ((i * 29) % 70),
    weightLb: 1500 + ((i * 977) % 9000),
    qty: 4,
  }),
);

let id: string;
beforeEach(async () => {
  await startWithEmptyDevice();
  id = await perform(() => createJob({ name: 'Crates', pieces: crates }));
});
afterEach(() => jest.restoreAllMocks());

it('gives the same plan when the app is left for an hour during Stack', async () => {
  // Android's JavaTimerManager fires no timer from onHostPause to onHostResume, while the clock runs on.
  let clock = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (clock += 2));
  const frames = jest.requireActual('@/platform/frames');
  const { pause } = frames;
  let pauses = 0;
  jest.spyOn(frames, 'pause').mockImplementation(async () => {
    await pause();
    if (++pauses === 2) clock += 3_600_000;
  });

  await perform(() => runStack(id, yes));
  const { input, plan } = (await opened(id)).job.stacked!;
  expect(countTrucks(plan)).toBeLessThan(countTrucks(stack(input, { effort: 0 })));
  expect(plan.loads).toEqual(stack(input).loads);
  expect(pauses).toBeGreaterThan(2);
});

it('tries new chances in each longer search, and lets a move go ahead if it has found nothing', async () => {
  await perform(async () => {
    await runStack(id, yes);
    await stopStack();
  });
  const searchAndStop = () =>
    perform(async () => {
      await searchLonger(id, yes);
      return endRunFirst(id, yes);
    });
  await searchAndStop();
  const kept = (await opened(id)).job.stacked;
  const mayMove = await searchAndStop();
  expect([mayMove, (await opened(id)).job.stacked]).toEqual([true, kept]);
  const rounds = jest.mocked(stackInSlices).mock.calls.map(([, { round }]) => round);
  expect(rounds.slice(-2)).toEqual([1, 2]);
});
