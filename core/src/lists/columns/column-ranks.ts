import { type Heading, isAboutSize, isAboutWeight, says, sidesIn } from '../header/heading';
import type { Tag } from '../header/vocabulary';

/** How well a heading suits a field; 0 for not at all. */
export type Rank = (heading: Heading) => number;

export const isMeasure = (heading: Heading): boolean =>
  isAboutWeight(heading) || (isAboutSize(heading) && heading.unknownWords === 0);

/** "Shipping height" beats "Height with saddles", which beats "Height", which beats "Bundle height". */
function measureRank(heading: Heading, base: number): number {
  if (says(heading, 'decoy')) return 0;
  const isNarrowed =
    (heading.unknownWords > 0 && !says(heading, 'with')) ||
    says(heading, 'without') ||
    heading.words.includes('bundle') ||
    heading.words.includes('max');
  return (
    base +
    (says(heading, 'packed', 'packing', 'package') ? 4 : says(heading, 'with', 'final') ? 3 : 0) +
    (says(heading, 'gross') ? 40 : 0) -
    (says(heading, 'net') ? 40 : 0) -
    (isNarrowed ? 12 : 0)
  );
}

export function sideRank(tag: Tag): Rank {
  return (heading) => {
    if (!says(heading, tag) || isAboutWeight(heading) || sidesIn(heading).length > 1) return 0;
    const isLetterInPhrase = heading.unknownWords > 1 && heading.words.some((word) => /^[lwhbd]$/.test(word));
    if (isLetterInPhrase || says(heading, 'number', 'stackable')) return 0;
    return measureRank(
      heading,
      100 + (heading.lengthUnits.length > 0 ? 1 : 0) - (says(heading, 'total') ? 6 : 0),
    );
  };
}

export const sizeRank: Rank = (heading) =>
  (sidesIn(heading).length > 1 || (says(heading, 'size') && sidesIn(heading).length === 0)) &&
  !isAboutWeight(heading)
    ? measureRank(heading, 100 + sidesIn(heading).length + heading.lengthUnits.length)
    : 0;

export const weightRank: Rank = (heading) => {
  if (!isAboutWeight(heading) || says(heading, 'stackable')) return 0;
  const isPerLength = heading.words.some((word) => /^(ft|foot|m|metre|meter)$/.test(word));
  const isWallThickness = heading.words.includes('mm') && heading.weightUnits.length === 0;
  if (isPerLength || isWallThickness) return 0;
  const isNamed = says(heading, 'weight', 'gross', 'net');
  if (!isNamed && heading.unknownWords > 0) return 0;
  const basis = says(heading, 'total') ? -2 : says(heading, 'each', 'piece', 'pieces') ? 2 : 0;
  return measureRank(heading, 100 + basis + (heading.weightUnits.length > 0 ? 1 : 0) - (isNamed ? 0 : 1));
};

export const isNumberOf = ({ tags, words }: Heading): boolean =>
  tags[0] === 'number' && (words.includes('of') || words.includes('de'));

/** What a piece has several of. */
export const FITTINGS = /\b(axle|lug|point|hole|sling|leg|wheel|nozzle)s?\b/i;

/** "No. of crates" and "# pcs" count things; "Crate no." names one. */
function startsWithNumber(heading: Heading): boolean {
  const isOfSeveral =
    says(heading, 'pieces', 'packages') || (isNumberOf(heading) && heading.unknownWords === 0);
  return heading.tags[0] === 'number' && isOfSeveral;
}

/** The count of packages beats the count of what is in them: the sizes are the packages'. */
export const qtyRank: Rank = (heading) => {
  if (isMeasure(heading) || says(heading, 'decoy', 'mark', 'description', 'stackable')) return 0;
  if (FITTINGS.test(heading.text)) return 0;
  const isCount = says(heading, 'qty') || startsWithNumber(heading);
  if (
    /(\/|\bper) ?(pkg|pack|crate|case|box|ctn|carton|pallet|bundle|skid|truck|load)|[整每装]箱数量|每箱/i.test(
      heading.text,
    )
  )
    return 0;
  if (says(heading, 'number') && !isCount) return 0;
  if (says(heading, 'packages') || (isCount && says(heading, 'package'))) return 30 - heading.unknownWords;
  // "Qty per turbine" serves only where there is no "Total qty".
  const share = says(heading, 'each') || /\/ ?set/i.test(heading.text) ? 3 : 0;
  if (isCount) return 20 + (says(heading, 'packed') ? 1 : 0) - share - Math.min(heading.unknownWords, 5);
  return says(heading, 'pieces') ? 10 - share : 0;
};

export const markRank: Rank = (heading) => {
  if (isMeasure(heading) || says(heading, 'decoy', 'description', 'stackable', 'qty')) return 0;
  const isNumbered = says(heading, 'number', 'code');
  const ranks: [boolean, number][] = [
    [says(heading, 'mark'), 60],
    [isNumbered && says(heading, 'package', 'piece', 'packages'), 50],
    [says(heading, 'code') || (isNumbered && says(heading, 'item')), 40],
    [says(heading, 'package', 'piece'), 32],
    [says(heading, 'item'), 30],
    [isNumbered, 28],
  ];
  const rank = ranks.find(([applies]) => applies)?.[1] ?? 0;
  return rank && Math.max(1, rank - 15 * heading.unknownWords);
};

export const descriptionRank: Rank = (heading) =>
  says(heading, 'description') && !isMeasure(heading)
    ? Math.max(1, 10 - heading.unknownWords - (heading.words.includes('name') ? 0.5 : 0))
    : 0;
