import sanitize from 'sanitize-filename';

/** At four bytes a character, this stays within a file system's 255 bytes. */
const MOST_CHARACTERS = 62;
const KEPT_TAIL = 30;

/** Android's file API parses its paths as URIs, which may not hold these. */
const NOT_IN_URI = /[[\]^]/g;

export function safeFileName(name: string): string {
  const characters = [...name.replace(NOT_IN_URI, '-').replace(/^[.\s]+/, '')];
  // A long name loses its middle, since its end says which document it is.
  characters.splice(MOST_CHARACTERS - KEPT_TAIL, Math.max(0, characters.length - MOST_CHARACTERS));
  const short = characters.join('');
  const safe = sanitize(short, { replacement: '-' });
  // The library replaces the whole of a name that Windows reserves, such as "con.json".
  return safe === '-' ? sanitize(`-${short}`) : safe;
}
