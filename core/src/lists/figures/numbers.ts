export type DecimalMark = '.' | ',';

const SPELLINGS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}([, '])\d{3}(?:\2\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?(e[+-]?\d{1,2})?$/,
  ',': /^(\d*|[1-9]\d{0,2}([. '])\d{3}(?:\2\d{3})*)(?:,(\d*))?(e[+-]?\d{1,2})?$/,
};

export function otherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}

/** The number that digits and separators spell under this decimal mark, or null where they spell none. */
export function parseNumber(digits: string, mark: DecimalMark): number | null {
  const match = SPELLINGS[mark].exec(digits);
  if (!match || !(match[1] || match[3])) return null;
  const whole = match[1].replace(/\D/g, '');
  return Number(`${whole || 0}.${match[3] || 0}${match[4] ?? ''}`);
}

/** Whether the text holds a figure such as 2.150, which the other decimal mark reads 1,000 times apart. */
export function readsTwoWays(text: string): boolean {
  return /(^|[^\d.,])[1-9]\d{0,2}[.,]\d{3}($|[^\d.,])/.test(text);
}
