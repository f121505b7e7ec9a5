import sanitize from 'sanitize-filename';

/** At four bytes a character, this leaves room for the extension in a name of 255 bytes. */
const MOST_CHARACTERS = 60;
const KEPT_TAIL = 24;

/** Android's file API parses its paths as URIs, which may not hold these. */
const NOT_IN_URI = /[[\]^]/g;

export function safeFileName(name: string): string {
  const characters = [...name.replace(NOT_IN_URI, '-')];
  // A long name loses its middle, since its end says which document it is.
  characters.splice(MOST_CHARACTERS - KEPT_TAIL, Math.max(0, characters.length - MOST_CHARACTERS));
  return sanitize(characters.join('').replace(/^[.\s]+/, ''), { replacement: '-' });
}
