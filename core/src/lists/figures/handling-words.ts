import type { Piece } from '../../model';

/** What a heading or a cell says of how a piece may ride. */
export type StatedRules = Partial<Pick<Piece, 'stackable' | 'tier' | 'mayTurn' | 'cribbed'>>;

/** As the app's own workbook writes them. */
export const TIER_WORDS = { bottom: 'Bottom only', top: 'Top only' } as const;

const NOT = "\\b(?:no|not|non|don'?t|never|cannot|can'?t|without|nicht|kein|pas)[ -]?(?:be |to be )?";
const TIER = '(?:[ -]?(?:load(?:ed|ing)?|tier|stow(?:age|ed)?|stack(?:ed)?|layer))?';
const TURN = '(?:turn|rotat|dreh|tourn|gira|rota)';

/** "Top load" alone may mean either the piece or what goes on it, so it is no rule. */
const PHRASES: [RegExp, StatedRules][] = (
  [
    [`\\b(?:on )?top${TIER} only|\\bonly on top|^top stow|^stow on top|\\bnur oben`, { tier: 'top' }],
    [`\\bbottom${TIER} only|\\bonly (?:at|on) (?:the )?bottom|^bottom stow|\\bnur unten`, { tier: 'bottom' }],
    [
      `${NOT}(?:double[ -]?|over)?(?:stack|stapel|top[ -]?load)|\\bunstackable|\\bnothing on top`,
      { stackable: false },
    ],
    [
      `${NOT}${TURN}(?![a-z]* (?:over|upside|shaft|by hand))|\\blength(?:wise|ways) only|\\bfixed orientation`,
      { mayTurn: false },
    ],
    [
      `${NOT}(?:crib|dunnage)|\\b(?:cribbing|dunnage) not (?:needed|req)|\\bself[ -]?supporting|\\bown (?:skid|track|wheel)`,
      { cribbed: false },
    ],
  ] as [string, StatedRules][]
).map(([pattern, rules]) => [new RegExp(pattern, 'i'), rules]);

/** Finds "Top load only", "Do not turn", "No cribbing" and the like, also within a longer remark. */
export function rulesIn(text: string): StatedRules {
  const plain = text.replace(/’/g, "'").replace(/[\s_]+/g, ' ');
  return Object.assign({}, ...PHRASES.map(([phrase, rules]) => phrase.test(plain) && rules));
}

/** Under a heading that asks for the tier, one word is enough. */
export function tierIn(text: string): 'top' | 'bottom' | null {
  const [, top, bottom] =
    /^(?:(top|upper|oben|dessus)|(bottom|base|lower|unten|dessous))(?: (?:load|tier))?$/i.exec(text) ?? [];
  return top ? 'top' : bottom ? 'bottom' : (rulesIn(text).tier ?? null);
}
