import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { fakeNativeOutput } from '@/platform/testing/native-output';
import { useLogo } from '@/stores/logo';

import { piece, stackedJob, today } from '../../../../core/src/jobs/testing/jobs';
import { ShareScreen } from './share-screen';

const LOGO = 'data:image/png;base64,iVBORw0KGgo=';
const job = stackedJob([piece('A'), piece('B')], { name: 'A/B' });
const shareScreen = (shown = job, state: 'stacked' | 'stale' = 'stacked') => (
  <ShareScreen view={{ status: 'ready', job: shown, state, today: today(shown) }} />
);
const tile = (name: string) => screen.getByRole('button', { name });

async function send(name: string) {
  fireEvent.press(tile(name));
  await waitFor(() => expect(tile(name)).not.toBeBusy(), { timeout: 20_000 });
}

it('hands each file to the share sheet', async () => {
  const { shared } = fakeNativeOutput();
  render(shareScreen());
  for (const name of ['Plan PDF', 'Excel workbook', 'Bills as PDF']) await send(name);
  expect(shared.map(({ name }) => name)).toEqual([
    'A-B load plan.pdf',
    'A-B load plan.xlsx',
    'A-B bills of lading.pdf',
  ]);
  expect([...shared[1].bytes.slice(0, 2)]).toEqual([0x50, 0x4b]);
});

it('prints the bills of the chosen loads with the cached logo', async () => {
  const { print } = fakeNativeOutput();
  useLogo.setState({ dataUri: LOGO });
  render(shareScreen());
  fireEvent.press(screen.getByText('All 2 loads'));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Load 2' }));
  fireEvent.press(tile('Done'));
  await send('Bills of lading');
  const [[{ html }]] = print.mock.calls;
  expect(html.match(/Load \d/g)).toEqual(['Load 2']);
  expect(html).toContain(LOGO);
});

it('drops the choice of loads when the plan changes', () => {
  render(shareScreen());
  fireEvent.press(screen.getByText('All 2 loads'));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Load 2' }));
  fireEvent.press(tile('Done'));
  expect(screen.getByText('1 of 2 loads')).toBeOnTheScreen();
  screen.rerender(shareScreen(stackedJob([piece('C'), piece('D'), piece('E')])));
  expect(screen.getByText('All 3 loads')).toBeOnTheScreen();
});

it('is busy until the share sheet closes, and then says why it failed', async () => {
  const { shareAsync } = fakeNativeOutput();
  let refuse: (error: Error) => void;
  shareAsync.mockReturnValue(new Promise((_, reject) => (refuse = reject)));
  render(shareScreen());
  fireEvent.press(tile('Plan PDF'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 20_000 });
  expect(tile('Plan PDF')).toBeBusy();
  expect(tile('Excel workbook')).toBeDisabled();

  await act(async () => refuse(new Error('Sharing is not allowed.')));
  expect(screen.getByText(/Sharing is not allowed/)).toBeOnTheScreen();
  expect(tile('Plan PDF')).toBeEnabled();
});

it('offers no bills for a stale plan', () => {
  render(shareScreen(job, 'stale'));
  expect(tile('Bills of lading')).toBeDisabled();
  expect(tile('Bills as PDF')).toBeDisabled();
  expect(tile('Plan PDF')).toBeEnabled();
});
