import { signInTo } from '@/stores/testing/account-rig';

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLES } from '@truckload/core/catalog';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { createJobFromSample } from '@/stores/jobs';
import { runStack } from '@/stores/stacking';

const APP_DIR = join(__dirname, '../../app');
const [CRANE] = SAMPLES;

/** Each screen's file, an address that opens it, and words that only its working state shows. */
const SCREENS: [file: string, url: string, words: string | RegExp][] = [
  ['sign-in', '/sign-in', 'Create company'],
  ['+not-found', '/nowhere', /not found/i],
  ['(app)/(tabs)/index', '/', CRANE.name],
  ['(app)/(tabs)/fleet/index', '/fleet', 'Add a truck'],
  ['(app)/(tabs)/fleet/broker', '/fleet/broker', 'Flatbed 48'],
  ['(app)/(tabs)/setup', '/setup', 'Sign out'],
  ['(app)/(tabs)/about', '/about', 'Build'],
  ['(app)/equipment/[id]', '/equipment/new', 'Payload'],
  ['(app)/barge/[id]/index', '/barge/builtin-rake-hopper', '1,500 tons'],
  ['(app)/barge/[id]/sheet', '/barge/builtin-rake-hopper/sheet', '693.6 tons'],
  ['(app)/barge/[id]/edit', '/barge/new/edit', 'Save'],
  ['(app)/import', '/import', 'Open file'],
  ['(app)/job/[id]/index', '/job/JOB', CRANE.pieces[0].mark],
  ['(app)/job/[id]/plan', '/job/JOB/plan', 'Air clearance'],
  ['(app)/job/[id]/load/[index]', '/job/JOB/load/1', 'above the water'],
  ['(app)/job/[id]/share', '/job/JOB/share', 'Excel workbook'],
];

const errors = jest.spyOn(console, 'error');

beforeEach(() => void errors.mockClear());
// renderRouter leaves fake timers on.
afterEach(() => void jest.useRealTimers());

it('lists every screen of the app', () => {
  const files = (readdirSync(APP_DIR, { recursive: true }) as string[])
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, '').replaceAll('\\', '/'));
  expect(SCREENS.map(([file]) => file).sort()).toEqual(files.sort());
});

it.each(SCREENS)('renders %s', async (file, url, words) => {
  let jobId = '';
  if (file.startsWith('(app)')) {
    await signInTo('ours');
    jobId = createJobFromSample(CRANE);
  }
  if (url.includes('JOB')) expect(await runStack(jobId, async () => true)).toBe(true);
  const initialUrl = url.replace('JOB', jobId);
  const router = renderRouter(APP_DIR, { initialUrl });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
  expect(router.getPathname()).toBe(initialUrl);
  expect(errors).not.toHaveBeenCalled();
});

it('goes back on a swipe from the edge only, so that a drag along the deck never leaves the load', async () => {
  await signInTo('ours');
  renderRouter(APP_DIR, { initialUrl: '/import' });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  let view = await screen.findByText('Open file');
  while (!view.props.screenId) view = view.parent;
  // From iOS 26, `isFullScreenSwipeEffectivelyEnabled` takes a value that is not given for true.
  expect(String(view.props.fullScreenSwipeEnabled)).toBe('false');
});
