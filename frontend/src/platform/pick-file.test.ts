import { File } from 'expo-file-system';

import { logoPart } from './logo-part';
import { pickFile } from './pick-file';
import { asInExpoGo } from './testing/native-files';
import { offerDocument } from './testing/native-pickers';

const bytes = new Uint8Array([77, 97, 114, 107]);

it('reads a picked file in Expo Go', async () => {
  offerDocument('Pumps.csv', bytes);
  expect(await asInExpoGo(() => pickFile(['list'], 10))).toMatchObject({ name: 'Pumps.csv', bytes });
});

it.each([
  ['known', bytes.length],
  ['not reported', null],
])('refuses a file over the limit whose size is %s', async (_case, size) => {
  offerDocument('Pumps.csv', bytes, size);
  await expect(pickFile(['list'], 3)).rejects.toMatchObject({ reason: 'too-large' });
});

it('uploads a picked logo from a local file, whose length is known at once', async () => {
  offerDocument('logo.png', bytes);
  await asInExpoGo(async () => {
    const { uri } = logoPart(await pickFile(['image'], 10));
    expect(uri).toMatch(/^file:/);
    expect(await new File(uri).bytes()).toEqual(bytes);
  });
});
