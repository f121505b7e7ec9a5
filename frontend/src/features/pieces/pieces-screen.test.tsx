import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

// First, since it replaces the fleet store.
import { opened, perform, piece, startWithEmptyDevice } from '@/stores/jobs/testing/device';
import { useFleet } from '@/stores/fleet';
import { createJob, updateJob } from '@/stores/jobs';
import { Providers } from '@/shell/providers';

import { JobGate } from '../jobs/job-gate';
import { PiecesScreen } from './pieces-screen';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  router: { navigate: jest.fn() },
  useLocalSearchParams: () => ({}),
}));

const press = (role: string, name: string | RegExp) =>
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

it('changes the selected pieces at once, and takes it back', async () => {
  const id = await showPieces();
  const tiers = async () => (await opened(id)).job.pieces.map(({ tier }) => tier);
  await press('button', 'Select pieces');
  await press('checkbox', /^Select B:/);
  await press('button', 'Edit 1 piece');
  await press('radio', 'Top only');
  await press('button', 'Apply to 1 piece');
  await screen.findByText('Top load only');
  await press('button', 'Undo');
  expect(screen.queryByText('Top load only')).toBeNull();
  expect(await tiers()).toEqual([undefined, undefined]);
});

it('flags a hull that an older job has twice, and does not offer it again', async () => {
  const id = await showPieces();
  await perform(() => {
    const { barges } = useFleet.getState();
    useFleet.setState({
      barges: [{ ...barges[0], id: 'hull', name: 'Miss Ada', source: 'company' }, ...barges],
    });
    updateJob(id, (job) => ({ ...job, bargeIds: ['hull', 'hull'] }));
  });
  await press('button', 'Tow and river: One hull is chosen twice');
  expect(screen.getByText(/^This hull is already barge 1/)).toBeOnTheScreen();
  await press('button', 'Barge 2: Miss Ada');
  expect(screen.getByRole('radio', { name: /^Miss Ada/ })).toBeDisabled();
  await press('radio', /^Deck 110/);
  expect((await opened(id)).job.bargeIds).toEqual(['hull', 'builtin-deck-110']);
});
