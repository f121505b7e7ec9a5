import { parseLength, parseWeight, TYPED_UNITS, type Measure } from '@truckload/core/lists';
import {
  formatLength,
  formatNumber,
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

/**
 * Named for the unit that the figure is stored in. `inchesAsFeet` is shown and typed in feet, and `offset` is inches
 * that may be negative. A figure is always shown in the unit that a bare number means, or led by it, as in `13' 6"`.
 */
export type MeasureKind = 'inches' | 'inchesAsFeet' | 'offset' | 'feet' | 'pounds' | 'tons';

const MINUS = /^\s*[-–−]/;

function formatInches(inches: number): string {
  return `${formatNumber(inches, 2).replace(/\.?0+$/, '')} in`;
}

function per(size: number, measure: Measure): Measure {
  return 'value' in measure ? { value: measure.value / size } : measure;
}

export function measureRules(kind: MeasureKind, units: Units): MeasureRules {
  const metric = units === 'metric';
  switch (kind) {
    case 'inches': {
      const unit = TYPED_UNITS[units].length;
      return {
        bareUnit: unit,
        show: (inches) => (metric ? formatLength(inches, units) : formatInches(inches)),
        read: (text) => parseLength(text, { unit }),
      };
    }
    case 'offset': {
      const { bareUnit, show, read } = measureRules('inches', units);
      return {
        bareUnit,
        show: (inches) => (inches < 0 ? `-${show(-inches)}` : show(inches)),
        read: (text) => (MINUS.test(text) ? per(-1, read(text.replace(MINUS, ''))) : read(text)),
      };
    }
    case 'inchesAsFeet': {
      const unit = metric ? 'm' : 'ft';
      return {
        bareUnit: unit,
        show: (inches) => (metric || inches >= IN_PER_FT ? '' : "0' ") + formatLength(inches, units),
        read: (text) => parseLength(text, { unit }),
      };
    }
    case 'feet': {
      const { bareUnit, show, read } = measureRules('inchesAsFeet', units);
      return { bareUnit, show: (feet) => show(feet * IN_PER_FT), read: (text) => per(IN_PER_FT, read(text)) };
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

/** For a placeholder, beside which the box already shows the unit. */
export function bareFigure(value: number, kind: MeasureKind, units: Units): string {
  const { show, bareUnit } = measureRules(kind, units);
  return show(value).replace(` ${bareUnit}`, '');
}
