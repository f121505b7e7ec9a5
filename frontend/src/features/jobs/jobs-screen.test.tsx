import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

// First, since it replaces the fleet store.
import { listed, perform, piece, setOwnFlatbed, startWithEmptyDevice } from '@/stores/jobs/testing/device';
import { Providers } from '@/shell/providers';
import { createJob } from '@/stores/jobs';
import { runStack } from '@/stores/stacking';

import { JobsScreen } from './jobs-screen';

jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), router: { navigate: jest.fn() } }));

const press = (role: string, name: string | RegExp) =>
  perform(() => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(async () => {
  await startWithEmptyDevice();
  render(<JobsScreen />, { wrapper: Providers });
  await perform(() => undefined);
});

it('starts empty, and opens the crane as a job of 65 pieces', async () => {
  expect(screen.getByText('No jobs yet')).toBeOnTheScreen();
  await press('button', 'Samples');
  await press('button', /Crawler crane/);
  const { jobs } = await listed();
  expect(jobs).toMatchObject([{ pieceCount: 65 }]);
  expect(router.navigate).toHaveBeenCalledWith(`/job/${jobs[0].id}`);
});

it('lists a job as out of date once the fleet changes', async () => {
  const id = await perform(() => createJob({ name: 'Mill', pieces: [piece('A')] }));
  await perform(() => runStack(id, async () => true));
  await press('radio', 'Out of date');
  expect(screen.getByText('No jobs match')).toBeOnTheScreen();
  await perform(() => setOwnFlatbed({ tareLb: 31_000 }));
  expect(screen.getByText('Mill')).toBeOnTheScreen();
});
