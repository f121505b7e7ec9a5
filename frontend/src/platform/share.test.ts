import { shareFile } from './share';
import { fakeNativeOutput } from './testing/native-output';

const bytes = new Uint8Array([80, 75, 0, 255]);
const share = (name: string, content: string | Uint8Array = bytes) =>
  shareFile({ name, mimeType: 'application/zip', content });

it('writes the bytes to a file and hands it to the share sheet with its type', async () => {
  const { shared } = fakeNativeOutput();
  await share('Mill move.xlsx');
  expect(shared).toEqual([
    {
      name: 'Mill move.xlsx',
      bytes,
      options: { mimeType: 'application/zip', dialogTitle: 'Mill move.xlsx' },
    },
  ]);
});

it('replaces an earlier file of the same name', async () => {
  const { shared } = fakeNativeOutput();
  await share('job.json', 'a longer first text');
  await share('job.json', 'ok');
  expect([...shared[1].bytes]).toEqual([111, 107]);
});

it.each([
  ['A/B.xlsx', 'A-B.xlsx'],
  ['../up.xlsx', '-up.xlsx'],
  ['Lot [2]: 50% #1?.xlsx', 'Lot -2-- 50% #1-.xlsx'],
  ['Grúa 起重机.xlsx', 'Grúa 起重机.xlsx'],
  ['con.truckload.json', '-con.truckload.json'],
])('names %s safely', async (name, expected) => {
  const { shared } = fakeNativeOutput();
  await share(name);
  expect(shared[0].name).toBe(expected);
});

it('shortens a long name and keeps its ending', async () => {
  const { shared } = fakeNativeOutput();
  await share(`${'🏗'.repeat(100)} load plan (out of date).xlsx`);
  expect(shared[0].name).toMatch(/^(🏗)+ load plan \(out of date\)\.xlsx$/u);
  expect(Buffer.byteLength(shared[0].name)).toBeLessThanOrEqual(255);
});

it('rejects with the reason when the share sheet fails', async () => {
  fakeNativeOutput().shareAsync.mockRejectedValue(new Error('Not allowed to read file under given URL.'));
  await expect(share('a.xlsx')).rejects.toThrow('Not allowed to read file');
});
