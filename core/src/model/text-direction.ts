/** Unicode's own `<bdi>` and `</bdi>`. */
export const ISOLATE_START = '\u2068';
export const ISOLATE_END = '\u2069';

const ISOLATES = /[\u2066-\u2069]/g;
/** The right-to-left scripts, those past U+FFFF by their first halves, and the controls that turn text. */
const MAY_TURN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefe\ud802\ud803\ud83a\ud83b\u200f\u202a-\u202e\u2066-\u2069]/;

/** A user's text, made safe to join: right-to-left letters would otherwise turn the figures beside them. */
export function isolate(text: string): string {
  return MAY_TURN.test(text) ? ISOLATE_START + unisolated(text) + ISOLATE_END : text;
}

/** For where the text is a value and not part of a line: a cell, a search, a cut. */
export function unisolated(text: string): string {
  return text.replace(ISOLATES, '');
}
