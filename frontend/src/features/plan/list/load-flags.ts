import { permitFlag } from '@truckload/core/drawing';
import { formatCount, formatLength, type Units } from '@truckload/core/model';
import type { Warning, WarningRule } from '@truckload/core/rules';

import type { IconName, Tone } from '@/ui';

import type { CheckedReport } from '../reports';

export interface LoadFlag {
  label: string;
  tone: Tone;
  icon: IconName;
}

const WARNING_NAMES: Record<WarningRule, (warning: Warning) => string> = {
  lengthwise: ({ value, limit }) => (value < limit ? 'Nose heavy' : 'Tail heavy'),
  sideways: () => 'Heavy on one side',
  driveAxles: () => 'Drive axles over',
  trailerAxles: () => 'Trailer axles over',
  unsteady: () => 'Unsteady stack',
  list: () => 'Lists',
  trim: () => 'Out of trim',
};

/** What must be seen about a load before it is opened, gravest first. A `compact` card has one flag for its warnings. */
export function loadFlags(report: CheckedReport, units: Units, compact = false): LoadFlag[] {
  const { load, permit, warnings, faults, breaksRule, overhangIn } = report;
  const permitLabel = permitFlag(report);
  const hitsBridge = faults.some(({ rule }) => rule === 'bridge');
  const named = [...new Set(warnings.map((warning) => WARNING_NAMES[warning.rule](warning)))];
  const warningLabels = compact && named.length > 1 ? [formatCount(named.length, 'warning')] : named;
  const flags: (LoadFlag | false | undefined)[] = [
    breaksRule && {
      label: hitsBridge ? 'Too high for the bridge' : 'Breaks a rule',
      tone: 'danger',
      icon: 'ban',
    },
    permitLabel !== null && {
      label: permitLabel,
      tone: permit?.superload ? 'danger' : 'warning',
      icon: 'warning',
    },
    permitLabel === null &&
      !breaksRule &&
      load.carrier !== 'barge' && { label: 'No permit', tone: 'accent', icon: 'checkmark' },
    ...warningLabels.map((label): LoadFlag => ({ label, tone: 'warning', icon: 'scale-outline' })),
    overhangIn > 0 && {
      label: `Overhang ${formatLength(overhangIn, units)}`,
      tone: 'info',
      icon: 'flag-outline',
    },
    load.locked && { label: 'Locked', tone: 'info', icon: 'lock-closed' },
    load.adjusted && { label: 'Adjusted', tone: 'neutral', icon: 'hand-left-outline' },
  ];
  return flags.filter((flag) => !!flag);
}
