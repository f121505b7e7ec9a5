import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

// First, since it replaces the fleet store.
import { listed, perform, piece, setOwnFlatbed, startWithEmptyDevice } from '@/stores/jobs/testing/device';
import { Providers } from '@/shell/providers';
import { createJob } from '@/stores/jobs';
import { runStack } from '@/stores/stacking';

import { JobsScreen } from './jobs-screen';

const press = (role: string, name: string | RegExp) =>
  perform(() => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(async () => {
  await startWithEmptyDevice();
  renderRouter({ index: () => <JobsScreen />, 'job/[id]/index': () => null }, { wrapper: Providers });
  // The router's test helper freezes the clock, and Stack waits on it between slices.
  jest.useRealTimers();
});

it('starts empty, and opens the crane as a job of 65 pieces', async () => {
  expect(screen.getByText('No jobs yet')).toBeOnTheScreen();
  await press('button', 'Samples');
  await press('button', /Crawler crane/);
  const { jobs } = await listed();
  expect(jobs).toMatchObject([{ pieceCount: 65 }]);
});

it('lists a job as out of date once the fleet changes', async () => {
  const id = await perform(() => createJob({ name: 'Mill', pieces: [piece('A')] }));
  await perform(() => runStack(id, async () => true));
  await press('radio', 'Out of date');
  expect(screen.getByText('No jobs match')).toBeOnTheScreen();
  await perform(() => setOwnFlatbed({ tareLb: 31_000 }));
  expect(screen.getByText('1 piece · 1 load')).toBeOnTheScreen();
});
