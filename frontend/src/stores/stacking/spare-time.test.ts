import { spareTimeTask } from './spare-time';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('works only while it is watched, and goes on from where it was', async () => {
  const slices = jest.fn();
  const task = spareTimeTask(async (rest) => {
    for (let i = 0; i < 20; i++) {
      slices();
      await rest();
    }
    return 'found';
  });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(slices).not.toHaveBeenCalled();

  const onDone = jest.fn();
  const leave = task.watch(onDone);
  await jest.advanceTimersByTimeAsync(600);
  leave();
  const done = slices.mock.calls.length;
  await jest.advanceTimersByTimeAsync(10_000);
  expect([done > 0, slices.mock.calls.length, task.result()]).toEqual([true, done, undefined]);

  task.watch(onDone);
  await jest.advanceTimersByTimeAsync(10_000);
  expect([slices.mock.calls.length, task.result(), onDone.mock.calls.length]).toEqual([20, 'found', 1]);
});
