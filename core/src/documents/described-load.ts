import { loadFigures, type Figure, type LoadFigure } from '../drawing';
import { describeViolation, type LoadReport } from '../rules';
import type { Field } from './paper';
import type { Paperwork } from './paperwork';

/** Each rule that the load breaks, as one planned under earlier rules may, and then each warning. */
export function warningsOf({ faults, warningNotes }: LoadReport, { stacked, job }: Paperwork): string[] {
  return faults.map((fault) => `${describeViolation(stacked.input, fault, job.units)}.`).concat(warningNotes);
}

/** A load with the words that both the plan's summary and its own page use. */
export interface DescribedLoad {
  report: LoadReport;
  figures: LoadFigure[];
  warnings: string[];
}

export function describeLoad(report: LoadReport, paperwork: Paperwork): DescribedLoad {
  return {
    report,
    figures: loadFigures(report, paperwork.job.units),
    warnings: warningsOf(report, paperwork),
  };
}

export function asField({ label, value, caption }: Figure): Field {
  return [label, value, caption];
}
