import { textDecode } from '@borewit/text-codec';
import Encoding from 'encoding-japanese';

const CODECS = { UTF8: 'utf-8', UTF16LE: 'utf-16le', UNICODE: 'windows-1252' } as const;
type Name = keyof typeof CODECS;

/** The library names the first of these that the bytes fit. Its "UNICODE" fits any. */
export function decodeText(bytes: Uint8Array): string {
  return textDecode(bytes, CODECS[Encoding.detect(bytes, Object.keys(CODECS) as Name[]) as Name]);
}
