import { plainPunctuation } from '../figures/measures';
import type { Side } from '../figures/piece-fields';
import { isLengthUnit, UNIT_WORDS, type UnitWord, unitWordOf } from '../figures/units';
import { STEMS, type Tag, TAGS_BY_WORD } from './vocabulary';

/** What a column's heading says. */
export interface Heading {
  text: string;
  words: string[];
  /** In the order written, which for L x W x H matters. */
  tags: Tag[];
  unknownWords: number;
  lengthUnits: UnitWord[];
  weightUnits: UnitWord[];
  /** Its column is hidden in the sheet. */
  isHidden?: boolean;
}

const MAX_HEADING_LENGTH = 300;
const WORD = /[\d.,]*\d|[a-zßøıłºа-я]+[23²³]?|[\u3040-\u9fff\uac00-\ud7af]+|[#"'№]/g;
const UNITS_WITHOUT_SPACES = ['毫米', '厘米', '公斤', '千克', '吨', '米'];

function wordsOf(text: string): string[] {
  const spaced = text.slice(0, MAX_HEADING_LENGTH).replace(/([a-z]{3})([A-Z])(?=[a-z]|\b)/g, '$1 $2');
  const plain = plainPunctuation(spaced)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/ı/g, 'i')
    .replace(/ł/g, 'l')
    .replace(/([a-z])'(?=[a-z])/g, '$1')
    .replace(/\bq[.-]?(ty|ta|te)\b/g, 'qty')
    .replace(/\b([gn])[./] ?(?:wt?|weight)\b/g, '$1w')
    .replace(/\bp\. ?([bn])\b(?=.*\b(?:kg|t)\b)/g, (_, kind) => (kind === 'b' ? 'gw' : 'nw'))
    .replace(/\bw\/(o\b| )/g, (_, out) => (out === 'o' ? 'without' : 'with '))
    .replace(/\b(?:m[./] ?tons?|tons?\W+metric)\b/g, 'tonnes')
    .replace(/\b([sm])[./]([nt])\b/g, '$1$2')
    .replace(/\b([lwhbd])x?([lwhbd])x?([lwhbdt])\b/g, '$1 $2 $3');
  const words = plain.match(WORD) ?? [];
  // "metric tons" and "short tons" are one unit each.
  return words.flatMap((word, i) => {
    if (UNIT_WORDS.has(`${words[i - 1]} ${word}`)) return [];
    return UNIT_WORDS.has(`${word} ${words[i + 1]}`) ? `${word} ${words[i + 1]}` : word;
  });
}

function tagsOf(word: string): Tag[] {
  const tag = TAGS_BY_WORD.get(word);
  if (tag) return [tag];
  if (word.length < 8 && word < '\u3040') return [];
  return STEMS.filter((stem) => word.includes(stem))
    .sort((a, b) => word.indexOf(a) - word.indexOf(b))
    .flatMap((stem) => TAGS_BY_WORD.get(stem) ?? []);
}

export function unitOfWord(word: string): UnitWord | undefined {
  return unitWordOf(
    word < '\u3040' ? word : (UNITS_WITHOUT_SPACES.find((unit) => word.endsWith(unit)) ?? word),
  );
}

export function readHeading(text: string): Heading {
  const words = wordsOf(text);
  const heading: Heading = { text, words, tags: [], unknownWords: 0, lengthUnits: [], weightUnits: [] };
  words.forEach((word, i) => {
    const tags = tagsOf(word);
    heading.tags.push(...tags.filter((tag) => tag !== 'filler'));
    // "in" is a unit only where no unit follows it: "Length in", but "Length in mm".
    const isPreposition =
      word === 'in' && words.slice(i + 1).some((later) => later !== 'in' && unitOfWord(later));
    const unit = isPreposition ? undefined : unitOfWord(word);
    if (unit) (isLengthUnit(unit) ? heading.lengthUnits : heading.weightUnits).push(unit);
    else if (tags.length === 0) heading.unknownWords++;
    if (word === 'mt' || word === 'mts') heading.lengthUnits.push('m');
  });
  return heading;
}

export function says(heading: Heading, ...tags: Tag[]): boolean {
  return tags.some((tag) => heading.tags.includes(tag));
}

/** The sides that a heading names, once each and in its order. */
export function sidesIn(heading: Heading): (Side | 'depth')[] {
  const named = heading.tags.filter(
    (tag): tag is Side | 'depth' =>
      tag === 'length' || tag === 'width' || tag === 'height' || tag === 'depth',
  );
  return [...new Set(named)];
}

export function isAboutSize(heading: Heading): boolean {
  return sidesIn(heading).length > 0 || says(heading, 'size', 'diameter', 'thickness');
}

export function isAboutWeight(heading: Heading): boolean {
  if (says(heading, 'weight')) return true;
  const hasWeightUnit = heading.weightUnits.length > 0 && heading.words.some((word) => word !== '#');
  // "W (kg)" is a weight; "Gross length" and "Length (mts)" are not.
  if (isAboutSize(heading)) return hasWeightUnit && heading.lengthUnits.length === 0;
  return says(heading, 'gross', 'net') || (hasWeightUnit && !heading.words.includes('#'));
}

/** The one unit that a heading gives its figures. "mm / in" and "1,000 lb" give none. */
export function unitIn(heading: Heading, isWeight: boolean): UnitWord | null {
  const units = new Set(isWeight ? heading.weightUnits : heading.lengthUnits);
  // "Tonnes (t)" explains itself.
  if (units.has('t') || units.has('ton')) units.delete('T');
  const isScaled = heading.words.some((word) => /00$/.test(word));
  return units.size === 1 && !isScaled ? [...units][0] : null;
}
