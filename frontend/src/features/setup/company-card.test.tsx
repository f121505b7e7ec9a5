import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { JPEG_BYTES, offerCameraPhoto, offerDocument } from '@/platform/testing/native-pickers';
import { uploadLogo } from '@/stores/logo';

import { CompanyCard } from './company-card';

jest.mock('@/stores/logo', () => ({ uploadLogo: jest.fn(), useLogo: () => ({ logoUrl: null }) }));

const isIos = Platform.OS === 'ios';

async function uploadedBy(name: string) {
  render(<CompanyCard isAdmin company={{ name: 'Haul', logoUrl: null }} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  return jest.mocked(uploadLogo).mock.lastCall[0].bytes;
}

test('a logo comes from the files', async () => {
  const png = new Uint8Array([0x89, 0x50]);
  offerDocument('logo.png', png);
  expect(await uploadedBy(isIos ? 'Logo from Files' : 'Upload logo')).toEqual(png);
});

if (isIos) {
  test('a logo comes from Photos, as a JPEG where the camera stored HEIC', async () => {
    offerCameraPhoto();
    expect(await uploadedBy('Logo from Photos')).toEqual(JPEG_BYTES);
  });
}
