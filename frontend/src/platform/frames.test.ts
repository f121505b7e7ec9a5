import { AppState } from 'react-native';

import { afterPaint } from './frames';

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

async function waiting() {
  const done = jest.fn();
  void afterPaint().then(done);
  await Promise.resolve();
  return done;
}

it('waits for the frame', async () => {
  const done = await waiting();
  expect(done).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(done).toHaveBeenCalled();
});

it('stops waiting when the app is left', async () => {
  const done = await waiting();
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('background');
  await Promise.resolve();
  expect(done).toHaveBeenCalled();
});

it('does not wait in the background, where no frame comes', async () => {
  AppState.currentState = 'background';
  expect(await waiting()).toHaveBeenCalled();
});
