import { parseLength, parseWeight, TYPED_UNITS, type Measure } from '@truckload/core/lists';
import {
  formatFeet,
  formatLength,
  formatTons,
  formatWeight,
  IN_PER_FT,
  LB_PER_TON,
  type Units,
} from '@truckload/core/model';

interface MeasureRules {
  /** What a number typed without a unit means. */
  bareUnit: string;
  show: (value: number) => string;
  read: (text: string) => Measure;
}

/** Named for the unit that the figure is stored in. `gap` is inches too, but small: cribbing and air. */
export type MeasureKind = 'inches' | 'gap' | 'feet' | 'pounds' | 'tons';

function per(size: number, measure: Measure): Measure {
  return 'value' in measure ? { value: measure.value / size } : measure;
}

export function measureRules(kind: MeasureKind, units: Units): MeasureRules {
  const metric = units === 'metric';
  switch (kind) {
    case 'inches':
    case 'gap': {
      const unit = kind === 'gap' && metric ? 'mm' : TYPED_UNITS[units].length;
      return {
        bareUnit: unit,
        show: (inches) => formatLength(inches, units),
        read: (text) => parseLength(text, { unit }),
      };
    }
    case 'feet': {
      const unit = metric ? 'm' : 'ft';
      return {
        bareUnit: unit,
        show: (feet) => formatFeet(feet, units),
        read: (text) => per(IN_PER_FT, parseLength(text, { unit })),
      };
    }
    case 'pounds': {
      const unit = TYPED_UNITS[units].weight;
      return {
        bareUnit: unit,
        show: (pounds) => formatWeight(pounds, units),
        read: (text) => parseWeight(text, { unit }),
      };
    }
    case 'tons':
      return {
        bareUnit: metric ? 't' : 'tons',
        show: (tons) => formatTons(tons * LB_PER_TON, units),
        read: (text) => per(LB_PER_TON, parseWeight(text, { unit: metric ? 't' : 'ton' })),
      };
  }
}
