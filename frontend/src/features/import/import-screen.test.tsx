import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';

import { createJob, updateJob } from '@/stores/jobs';
import { DialogHost } from '@/ui';

import { draftJob, piece } from '../../../../core/src/jobs/testing/jobs';
import { ImportScreen } from './import-screen';
import { MendScreen } from './mend-screen';

const mockFiles = new Map<string, Uint8Array>();
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(mockUri: string) {
      const bytes = mockFiles.get(mockUri);
      Object.assign(this, { size: bytes?.length, bytes: async () => bytes });
    }
  },
}));
jest.mock('expo-document-picker');
jest.mock('expo-clipboard');
jest.mock('expo-router', () => ({
  router: { replace: jest.fn(), canGoBack: () => false },
  useNavigation: () => ({}),
}));
jest.mock('@/ui/forms/use-leave-guard', () => ({ useLeaveGuard: () => () => {} }));
jest.mock('@/stores/jobs', () => ({
  createJob: jest.fn(() => 'new-job'),
  updateJob: jest.fn(),
  addJobsFromFile: jest.fn(() => null),
}));
jest.mock('@/stores/settings', () => ({ useSettings: (select) => select({ units: 'imperial' }) }));

const LIST =
  'Mark,L (in),W (in),H (in),Weight (lb),Qty\nØ-1,144,72,66,8200,1\nA2,60,40,44,abc,1\nA3,120,48,48,900,1';

const press = (name: string | RegExp, role = 'button') =>
  act(async () => void fireEvent.press(screen.getByRole(role, { name })));
const show = (ui) =>
  render(
    <>
      {ui}
      <DialogHost />
    </>,
  );
const savedOver = (job) => jest.mocked(updateJob).mock.lastCall[1](job);

function offerFile(content: Uint8Array) {
  mockFiles.set('file:///cache/list', content);
  // Android may report no size.
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'Pumps.csv', uri: 'file:///cache/list' }] });
}

async function openList(text: string, job?) {
  offerFile(Buffer.from(text, 'latin1'));
  show(<ImportScreen job={job} />);
  await press('Open file');
  await screen.findByRole('button', { name: 'Confirm' });
}

async function fixWeight(weight: string) {
  await press(/^Fix row/);
  fireEvent.changeText(screen.getByLabelText('Weight each'), weight);
  await press('Save piece');
}

beforeEach(() => jest.clearAllMocks());

test('a Windows file with one bad weight gives one red row, and a job of two pieces', async () => {
  await openList(LIST);
  expect(screen.getAllByRole('button', { name: /^Fix row/ })).toHaveLength(1);
  await press('Confirm');
  expect(jest.mocked(createJob).mock.lastCall[0]).toMatchObject({
    name: 'Pumps',
    pieces: [{ mark: 'Ø-1', weightLb: 8200 }, { mark: 'A3' }],
    badRows: [{ row: 3, cells: { mark: 'A2', length: '60 in', weight: 'abc lb' } }],
  });
  expect(router.replace).toHaveBeenCalledWith('/job/new-job');
});

test('an edit and a dropped row outlast a change of columns, which the rest of the row follows', async () => {
  await openList(LIST);
  await fixWeight('700');
  await press(/^Edit row 4/);
  await press('Drop this row');
  await press('Change columns');
  await act(async () => fireEvent.press(screen.getByLabelText('Length unit: Inches')));
  await press('Feet', 'radio');
  await press('Confirm');
  expect(jest.mocked(createJob).mock.lastCall[0].pieces).toMatchObject([
    { mark: 'Ø-1' },
    { mark: 'A2', lengthIn: 720, weightLb: 700 },
  ]);
});

test('a slipped unit is queried before the piece is saved', async () => {
  await openList(LIST);
  await fixWeight('700,000');
  expect(screen.getByText(/Heavier than solid lead/)).toBeTruthy();
  await press('Keep editing');
  expect(screen.getByText(/^2 pieces to add/, { includeHiddenElements: true })).toBeTruthy();
});

test('an edit keeps the handling rules, and a CG that it leaves outside the piece is named', async () => {
  await openList(
    'Mark,L in,W in,H in,lb,CG in,Remarks\nEX,400,100,110,48000,150,"Do not turn, on own tracks"',
  );
  await press(/^Edit row 2/);
  expect(
    screen.getByRole('button', { name: `Handling: Do not turn · No cribbing · CG at 12' 6"` }),
  ).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Length'), '140');
  await press('Save piece');
  expect(screen.getByText("CG from front must be within the piece's length")).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Length'), '380');
  await press('Save piece');
  await press('Confirm');
  expect(jest.mocked(createJob).mock.lastCall[0].pieces).toMatchObject([
    { lengthIn: 380, cgIn: 150, mayTurn: false, cribbed: false },
  ]);
});

test('adding keeps the job within 1,000 pieces, and its kept red rows within 500', async () => {
  const kept = { row: 1, reason: 'Weight is missing', cells: {} };
  const job = draftJob([piece('Mat', { qty: 999 })], { badRows: Array(499).fill(kept), badRowCount: 499 });
  await openList(LIST, job);
  await press('Confirm');
  const { pieces, badRows, badRowCount } = savedOver(job);
  expect([pieces.map(({ mark }) => mark), badRows.length, badRowCount]).toEqual([['Mat', 'Ø-1'], 500, 501]);
});

test('mending moves a row into the job, and still counts the red rows that were not kept', async () => {
  const cells = {
    mark: 'K',
    description: '',
    length: '254 cm',
    width: '127 cm',
    height: '127 cm',
    weight: 'kg',
    qty: '',
    stackable: 'no',
  };
  const job = draftJob([], { badRows: [{ row: 9, reason: 'Weight is missing', cells }], badRowCount: 3 });
  show(<MendScreen job={job} />);
  await fixWeight('1000');
  await press('Confirm');
  expect(savedOver(job)).toMatchObject({
    pieces: [{ mark: 'K', lengthIn: 100, weightLb: expect.closeTo(2204.62, 1), qty: 1 }],
    badRows: [],
    badRowCount: 2,
  });
});

test('a failed save is shown, and the rows stay', async () => {
  jest.mocked(createJob).mockImplementationOnce(() => {
    throw new Error('No room');
  });
  await openList(LIST);
  await press('Confirm');
  expect(screen.getByText('No room')).toBeTruthy();
  await press('OK');
  expect(screen.getByRole('button', { name: /^Edit row 2/ })).toBeTruthy();
  expect(router.replace).not.toHaveBeenCalled();
});

test('a refused file is explained and Paste is offered, also when the clipboard is refused', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Permission denied'));
  jest.mocked(Clipboard.getStringAsync).mockResolvedValue('');
  show(<ImportScreen />);
  await press('Open file');
  expect(screen.getByText('No access to the file')).toBeTruthy();
  await press('Paste instead');
  expect(screen.getByText(/may not read it/)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Pasted rows'), LIST);
  await press('Read rows');
  expect(screen.getByText(/^2 pieces to add/)).toBeTruthy();
});

test('a file over 20 MB is refused, though the picker gives no size', async () => {
  offerFile(new Uint8Array(20 * 2 ** 20 + 1));
  show(<ImportScreen />);
  await press('Open file');
  expect(screen.getByText('It is larger than 20 MB.')).toBeTruthy();
});

test('a second tap while the picker opens is not taken for a refusal', async () => {
  const busy = Object.assign(new Error('In progress'), { code: 'ERR_PICKING_IN_PROGRESS' });
  jest.mocked(getDocumentAsync).mockRejectedValue(busy);
  show(<ImportScreen />);
  await press('Open file');
  expect(getDocumentAsync).toHaveBeenCalled();
  expect(screen.queryByText('No access to the file')).toBeNull();
});

test('a sheet of countless notes is refused with the reason', async () => {
  const notes = Array(500).fill(Array(250).fill('note').join());
  await openList([LIST, ...notes].join('\n'));
  expect(screen.getByText(/more than 100,000 cells in rows that give no size/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a metric list can start a metric job, where the usual units are imperial', async () => {
  await openList('Mark,Length (mm),Width (mm),Height (mm),Weight (kg)\nFAN,2500,1200,900,750');
  await press('Metres and kilos', 'radio');
  expect(screen.getByRole('button', { name: /^Edit row 2, FAN: 2.50 × 1.20 × 0.90 m, 750 kg/ })).toBeTruthy();
  await press('Confirm');
  expect(jest.mocked(createJob).mock.lastCall[0].units).toBe('metric');
});
