import { readsTwoWays } from '../../figures/numbers';
import { UNIT_WORDS } from '../../figures/units';
import type { Cell } from '../../sheet';

export interface NumberFormat {
  /** The cell that the user sees, where that differs in meaning from the stored number. It is never rounded. */
  cellOf: (value: number) => Cell;
  /** How many decimals it always shows, which matters where the number is a name. */
  decimals: number;
}

const MS_PER_DAY = 86_400_000;
const DAY_ZERO = Date.UTC(1899, 11, 30);
const LAST_DAY = 2_958_465;
const SECTION = /(?:"[^"]*"|\\.|[^;])+/g;
const TOKEN = /"[^"]*"|\\.|\[[^\]]*\]|[_*].|general|e[+-]|\/\d+|./gi;
const PATTERN_TOKEN = /^([0#?.,%@]|\/\d*|e[+-]|general)$/i;
const DIGIT = /^([0#?]|general)$/i;
const CONDITION = /\[(<=|>=|<>|<|>|=)(-?[\d.]+)\]/;
/** On a size or a weight, it is a format carried over by mistake. */
const CURRENCY = /[$€£¥]/g;
const BUILT_IN: Record<number, string | undefined> = { 2: '0.00', 4: '#,##0.00', 9: '0%', 10: '0.00%' };

/** Excel turns a typed 8-6 into a date. As text it comes out red; as its day number it would pass for a size. */
const DATE: NumberFormat = {
  cellOf: (days) =>
    days >= 0 && days <= LAST_DAY
      ? new Date(DAY_ZERO + days * MS_PER_DAY).toISOString().slice(0, 10)
      : '#DATE',
  decimals: 0,
};

export function builtInFormat(id: number): NumberFormat | undefined {
  const isDate =
    (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 45 && id <= 47) || (id >= 50 && id <= 58);
  return isDate ? DATE : formatOf(BUILT_IN[id] ?? '');
}

function literalOf(token: string): string {
  if (token[0] === '"') return token.slice(1, -1);
  if (token[0] === '\\') return token.slice(1);
  if (token[0] === '[') return /^\[\$([^\]-]*)/.exec(token)?.[1] ?? '';
  return /^[_*]/.test(token) || PATTERN_TOKEN.test(token) ? '' : token;
}

/** Under 0"'-"00\" the stored 4006 shows as 40'-06". */
function spellAround(tokens: string[], digits: string): string {
  const firstDigit = tokens.findIndex((token) => DIGIT.test(token));
  let left = digits;
  return tokens.reduceRight((text, token, i) => {
    if (!DIGIT.test(token)) return (token === '.' ? token : literalOf(token)) + text;
    const taken = i === firstDigit ? left : left.slice(-1);
    left = left.slice(0, -1);
    return (taken || (token === '0' ? token : '')) + text;
  }, '');
}

function sectionOf(code: string): NumberFormat {
  const tokens: string[] = code.match(TOKEN) ?? [];
  const places = tokens.flatMap((token, i) => (DIGIT.test(token) ? i : []));
  if (
    !/[0#]/.test(places.map((i) => tokens[i]).join('')) &&
    tokens.some((token) => /^([dmyhs]|\[[hms]+\])$/i.test(token))
  )
    return DATE;
  const [first, last] = [places[0] ?? 0, places[places.length - 1] ?? -1];
  const [before, within, after] = [[0, first], [first, last], [last + 1]].map((range) =>
    tokens
      .slice(...range)
      .map(literalOf)
      .join('')
      .replace(CURRENCY, ''),
  );
  const pattern = tokens.filter((token) => PATTERN_TOKEN.test(token)).join('');
  const decimals = /\.(0*)/.exec(pattern)?.[1].length ?? 0;
  if (pattern.includes('%')) return { cellOf: (value) => `${value * 100}%`, decimals: 0 };
  const isFraction = pattern.includes('/');
  if (/[^\s.,]/.test(within) && !isFraction) {
    return { cellOf: (value) => spellAround(tokens, value.toFixed(decimals).replace('.', '')), decimals: 0 };
  }

  // Each comma after the digits shows thousands. "12.4k" is still 12,400, but "12.4 t" is not.
  const isInThousands = /^\s*k$/i.test(after);
  const scale = isInThousands ? 1 : 1000 ** (/[0#?](,+)(\.[0#]*)?$/.exec(pattern)?.[1].length ?? 0);
  const leadsWithUnit = UNIT_WORDS.has(before.trim().toLowerCase()) && /\s$/.test(before);
  const prefix = leadsWithUnit || places.length === 0 ? '' : before.trimStart();
  const suffix = (
    leadsWithUnit
      ? before
      : isInThousands || places.length === 0
        ? ''
        : (isFraction && within.replace(/[\s-]/g, '')) || after
  ).trim();
  const width = /^0+$/.test(pattern) ? pattern.length : 1;
  const cellOf = (stored: number): Cell => {
    const value = stored / scale;
    if (value < 0 || (!prefix && !suffix && (width === 1 || !Number.isInteger(value)))) return value;
    const figure = String(value).padStart(width, '0') + (readsTwoWays(String(value)) ? '0' : '');
    return prefix + figure + (suffix && ` ${suffix}`);
  };
  return { cellOf, decimals };
}

function holds(value: number, [, test, written]: RegExpExecArray): boolean {
  const bound = Number(written);
  return test.includes(value < bound ? '<' : value > bound ? '>' : '=');
}

/** A format's first section serves sizes and weights, unless conditions such as [>=1000] choose another. */
export function formatOf(code: string): NumberFormat | undefined {
  const sections = (code.match(SECTION) ?? []).map((section) => ({
    ...sectionOf(section),
    condition: CONDITION.exec(section),
  }));
  if (!sections[0]?.condition) return sections[0];
  const cellOf = (value: number): Cell =>
    sections.find(({ condition }) => !condition || holds(value, condition))?.cellOf(value) ?? value;
  return { cellOf, decimals: 0 };
}
