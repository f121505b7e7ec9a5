import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

// First, since it replaces the fleet store.
import { opened, perform, piece, startWithEmptyDevice } from '@/stores/jobs/testing/device';
import { createJob } from '@/stores/jobs';
import { Providers } from '@/shell/providers';

import { JobGate } from '../jobs/job-gate';
import { PiecesScreen } from './pieces-screen';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  router: { navigate: jest.fn() },
  useLocalSearchParams: () => ({}),
}));

const press = (role: string, name: string) =>
  perform(() => fireEvent.press(screen.getByRole(role, { name })));

async function showPieces() {
  await startWithEmptyDevice();
  const id = await perform(() => createJob({ name: 'Mill', pieces: [piece('A'), piece('B')] }));
  render(<JobGate id={id}>{(view) => <PiecesScreen view={view} />}</JobGate>, { wrapper: Providers });
  await perform(() => undefined);
  return id;
}

it('stacks the included pieces and goes to the plan', async () => {
  const id = await showPieces();
  await press('checkbox', 'Include A');
  expect(screen.getByText('2 pieces · 30,000 lb · 1 left out')).toBeOnTheScreen();
  await press('button', 'Stack');
  await perform(() => undefined);

  expect(router.navigate).toHaveBeenCalledWith(`/job/${id}/plan`);
  expect((await opened(id)).job.stacked?.plan.loads).toMatchObject([{ placements: [{ pieceId: 'B' }] }]);
});

it('offers Fill barges only once there is a barge', async () => {
  await showPieces();
  expect(screen.getByRole('button', { name: 'Fill barges' })).toBeDisabled();
  await press('button', 'More barges');
  expect(screen.getByRole('button', { name: 'Fill barges' })).toBeEnabled();
});
