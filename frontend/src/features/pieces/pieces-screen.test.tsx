import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

// First, since it replaces the fleet store.
import { opened, perform, piece, startWithEmptyDevice } from '@/stores/jobs/testing/device';
import { createJob } from '@/stores/jobs';
import { Providers } from '@/shell/providers';

import PiecesRoute from '../../../app/(app)/job/[id]/index';

const press = (role: string, name: string) =>
  perform(() => fireEvent.press(screen.getByRole(role, { name })));

async function showPieces() {
  await startWithEmptyDevice();
  const id = await perform(() => createJob({ name: 'Mill', pieces: [piece('A'), piece('B')] }));
  renderRouter(
    { 'job/[id]/index': PiecesRoute, 'job/[id]/plan': () => <Text>Plan</Text> },
    { initialUrl: `/job/${id}`, wrapper: Providers },
  );
  // The router's test helper freezes the clock, and Stack waits on it between slices.
  jest.useRealTimers();
  return id;
}

it('stacks the included pieces and goes to the plan', async () => {
  const id = await showPieces();
  await press('checkbox', 'Include A');
  expect(screen.getByText('2 pieces · 30,000 lb · 1 left out')).toBeOnTheScreen();
  await press('button', 'Stack');
  await perform(() => undefined);

  expect(screen).toHavePathname(`/job/${id}/plan`);
  expect((await opened(id)).job.stacked?.plan.loads).toMatchObject([{ placements: [{ pieceId: 'B' }] }]);
});

it('offers Fill barges only once there is a barge', async () => {
  await showPieces();
  expect(screen.getByRole('button', { name: 'Fill barges' })).toBeDisabled();
  await press('button', 'More barges');
  expect(screen.getByRole('button', { name: 'Fill barges' })).toBeEnabled();
});
