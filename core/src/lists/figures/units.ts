import { IN_PER_FT, KG_PER_LB, LB_PER_TON, MM_PER_IN, type Units } from '../../model';

export const LENGTH_UNITS = ['in', 'ft', 'mm', 'cm', 'm'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];
/** `t` is 1,000 kg, `ton` is 2,000 lb, `lt` is 2,240 lb and `kip` is 1,000 lb. */
export const WEIGHT_UNITS = ['lb', 'kg', 't', 'ton', 'lt', 'kip'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type Unit = LengthUnit | WeightUnit;

/** What a bare number typed into a form means. */
export const TYPED_UNITS: Record<Units, { length: LengthUnit; weight: WeightUnit }> = {
  imperial: { length: 'in', weight: 'lb' },
  metric: { length: 'm', weight: 'kg' },
};

/** Inches or pounds in one of each unit. */
export const UNIT_SIZE: Record<Unit, number> = {
  in: 1,
  ft: IN_PER_FT,
  mm: 1 / MM_PER_IN,
  cm: 10 / MM_PER_IN,
  m: 1000 / MM_PER_IN,
  lb: 1,
  kg: 1 / KG_PER_LB,
  t: 1000 / KG_PER_LB,
  ton: LB_PER_TON,
  lt: 2240,
  kip: 1000,
};

export function isMetric(unit: string | null): boolean {
  return unit === 'mm' || unit === 'cm' || unit === 'm' || unit === 'kg' || unit === 't';
}

export function isLengthUnit(unit: string): unit is LengthUnit {
  return (LENGTH_UNITS as readonly string[]).includes(unit);
}

/** Plain "tons" are short tons in America and tonnes elsewhere, so the word alone settles nothing. */
type Spelling = Unit | 'tons';
/** Nor does a lone "T" in a list. */
export type UnitWord = Spelling | 'T';

/** "Tons" go with feet and "T" with metres. Beside the other system, the user has to say. */
export function settleTons(word: UnitWord | null | undefined, hasMetricSizes: boolean): Unit | null {
  if (word === 'tons') return hasMetricSizes ? null : 'ton';
  if (word === 'T') return hasMetricSizes ? 't' : null;
  return word ?? null;
}

const SPELLINGS: Record<Spelling, string> = {
  in: 'in|ins|inch|inches|"|zoll|pulg|pulgadas|po|pouces|pol|polegadas|英寸',
  ft: "ft|foot|feet|'|pies|pi|pieds|英尺",
  mm: 'mm|mms|millimeter|millimeters|millimetre|millimetres|milimetros|millimetri|мм|毫米',
  cm: 'cm|cms|centimeter|centimeters|centimetre|centimetres|centimetros|centimetri|zentimeter|см|厘米',
  m: 'm|mtr|mtrs|meter|meters|metre|metres|metro|metros|metri|м|米',
  lb: 'lb|lbs|#|pound|pounds|libras|livres|磅',
  kg: 'kg|kgs|kilo|kilos|kilogram|kilograms|kilogramm|kilogramme|kilogrammes|kilogramos|кг|公斤|千克',
  t: 't|te|mt|mts|tonne|tonnes|tonnen|tonelada|toneladas|tonnellate|metric ton|metric tons|metric tonnes|т|吨',
  ton: 'short ton|short tons|us ton|us tons|net ton|net tons',
  lt: 'lt|long ton|long tons',
  kip: 'kip|kips|klb|klbs',
  tons: 'ton|tons|tn',
};

export const UNIT_WORDS = new Map(
  (Object.keys(SPELLINGS) as Spelling[]).flatMap((unit) =>
    SPELLINGS[unit].split('|').map((word): [string, Spelling] => [word, unit]),
  ),
);

/** The unit that a list means by a word. */
export function unitWordOf(word: string): UnitWord | undefined {
  return word === 't' ? 'T' : UNIT_WORDS.get(word);
}
