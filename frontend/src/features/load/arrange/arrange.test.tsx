import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// First, since it replaces the fleet store.
import { opened, perform, piece, startWithEmptyDevice } from '@/stores/jobs/testing/device';
import { createJob, useJob } from '@/stores/jobs';
import { runStack } from '@/stores/stacking';

import { LoadDetail } from '../load-detail';

function OpenLoad({ id }) {
  const view = useJob(id);
  if (view.status !== 'ready') return null;
  const { stacked } = view.job;
  const slots = { banner: null, undoButton: null, advice: () => null, onMove() {}, onChangeTrailer() {} };
  return (
    <GestureHandlerRootView>
      <LoadDetail
        {...slots}
        {...{ view, stacked }}
        load={stacked.plan.loads[0]}
        selectedKey="Press#1"
        planHref="/"
      />
    </GestureHandlerRootView>
  );
}

async function showPress(changes = {}) {
  await startWithEmptyDevice();
  const id = await perform(() => createJob({ name: 'Mill', pieces: [piece('Press', changes)] }));
  await perform(() => runStack(id, async () => true));
  render(<OpenLoad id={id} />);
  fireEvent(await screen.findByTestId('measured'), 'layout', { nativeEvent: { layout: { width: 340 } } });
  return async () => (await opened(id)).job.stacked.plan.loads[0].placements[0];
}

async function dragForward(end: State) {
  await act(async () => {});
  await perform(() =>
    fireGestureHandler(getByGestureTestId('piece-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { translationX: -300, translationY: 0 },
      { state: end, translationX: -300, translationY: 0 },
    ]),
  );
}

it('keeps a piece where it is dropped, and shows the warning that follows', async () => {
  const placement = await showPress();
  await dragForward(State.END);
  expect(screen.getByText(/The drive axles carry an estimated/)).toBeOnTheScreen();
  expect((await placement()).xIn).toBe(0);
});

it('keeps nothing of a drag that the system cancels', async () => {
  const placement = await showPress();
  await dragForward(State.CANCELLED);
  expect(screen.queryByTestId('held-pile', { includeHiddenElements: true })).toBeNull();
  expect((await placement()).xIn).toBeGreaterThan(100);
});

it('names the handling rule that refuses a turn', async () => {
  const placement = await showPress({ lengthIn: 90, mayTurn: false });
  await perform(() => fireEvent.press(screen.getByRole('button', { name: 'Turn' })));
  expect(screen.getByText('Not kept. Press may not be turned.')).toBeOnTheScreen();
  expect((await placement()).rotated).toBe(false);
});
