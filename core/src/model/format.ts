import { IN_PER_FT, isOver, KG_PER_LB, LB_PER_TON, MM_PER_IN, TOLERANCE, type Units } from './measures';

/** Digits in threes. Written out because Intl differs between Hermes, browsers and Node. */
export function formatNumber(value: number, decimals = 0): string {
  const text = value.toFixed(decimals);
  // Most figures need no comma, and a plan's pages hold many thousands of them.
  if (Math.abs(value) < 999 || !Number.isFinite(value)) return text;
  let at = decimals > 0 ? text.length - decimals - 1 : text.length;
  let grouped = text.slice(at);
  for (const firstDigit = value < 0 ? 1 : 0; at - firstDigit > 3; at -= 3) {
    grouped = `,${text.slice(at - 3, at)}${grouped}`;
  }
  return text.slice(0, at) + grouped;
}

/** "1 piece", "1,000 pieces". */
export function formatCount(count: number, noun: string, plural = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : plural}`;
}

/** Whole display steps, rounded up so that nothing reads smaller than it is, nor an excess as its limit. */
function stepsOf(value: number, stepsPerUnit: number, limit?: number): number {
  const steps = Math.ceil((value - TOLERANCE) * stepsPerUnit) + 0;
  const isExcess = limit !== undefined && isOver(value, limit);
  return isExcess ? Math.max(steps, stepsOf(limit, stepsPerUnit) + 1) : steps;
}

/** `40' 6"` or `12.345 m`. Pass `limit` wherever the figure is held against one. */
export function formatLength(inches: number, units: Units, limit?: number): string {
  if (isOver(0, inches)) return `-${formatLength(-inches, units)}`;
  if (units === 'metric') {
    return `${formatNumber(Math.max(0, stepsOf(inches, MM_PER_IN, limit)) / 1000, 3).replace(/0$/, '')} m`;
  }
  const tenths = Math.max(0, stepsOf(inches, 10, limit));
  const feet = Math.floor(tenths / (10 * IN_PER_FT));
  const rest = (tenths % (10 * IN_PER_FT)) / 10;
  return feet ? `${formatNumber(feet)}' ${rest}"` : `${rest}"`;
}

/** For figures kept in feet, such as draft and air clearance. */
export function formatFeet(feet: number, units: Units): string {
  return formatLength(feet * IN_PER_FT, units);
}

/** Length × width × height. */
export function formatSize(
  size: { lengthIn: number; widthIn: number; heightIn: number },
  units: Units,
): string {
  const sides = [size.lengthIn, size.widthIn, size.heightIn].map((side) => formatLength(side, units));
  return sides.join(' × ').replace(/ m ×/g, ' ×');
}

/** `48,000 lb` or `21,773 kg`. Pass `limit` wherever the figure is held against one. */
export function formatWeight(pounds: number, units: Units, limit?: number): string {
  const metric = units === 'metric';
  return `${formatNumber(stepsOf(pounds, metric ? KG_PER_LB : 1, limit))} ${metric ? 'kg' : 'lb'}`;
}

/** Barge cargo: short tons, or tonnes in metric. */
export function formatTons(pounds: number, units: Units, limit?: number): string {
  const metric = units === 'metric';
  const tenths = stepsOf(pounds, 10 * (metric ? KG_PER_LB / 1000 : 1 / LB_PER_TON), limit);
  return `${formatNumber(tenths / 10, tenths % 10 ? 1 : 0)} ${metric ? 't' : 'tons'}`;
}
