import { type SupportedEncoding, textDecode } from '@borewit/text-codec';
import { detect } from 'jschardet';

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'windows-1252'];
const SAMPLE_LENGTH = 8192;

export function decodeText(bytes: Uint8Array): string {
  // The detector is slow on a phone, so it gets a sample, taken where the text stops being plain ASCII.
  const start = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const sample = textDecode(bytes.subarray(start, start + SAMPLE_LENGTH), 'latin1');
  const { encoding } = detect(sample, { detectEncodings: ENCODINGS });
  return textDecode(bytes, encoding?.toLowerCase() as SupportedEncoding | undefined);
}
