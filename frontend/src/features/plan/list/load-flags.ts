import { permitFlag } from '@truckload/core/drawing';

import type { IconName, Tone } from '@/ui';

import { clearsBridge, type CheckedReport, type Reading } from '../reports';

export interface LoadFlag {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** What must be seen about a load before it is opened, gravest first. */
export function loadFlags(report: CheckedReport, reading: Reading): LoadFlag[] {
  const { load, permit, warnings, breaksRule } = report;
  const permitLabel = permitFlag(report);
  const flags: (LoadFlag | false | undefined)[] = [
    breaksRule && { label: 'Breaks a rule', tone: 'danger', icon: 'ban' },
    !clearsBridge(load, reading) && {
      label: 'Too high for the bridge',
      tone: 'danger',
      icon: 'alert-circle',
    },
    permitLabel !== null && {
      label: permitLabel,
      tone: permit?.superload ? 'danger' : 'warning',
      icon: 'warning',
    },
    permitLabel === null &&
      !breaksRule &&
      load.carrier !== 'barge' && { label: 'No permit', tone: 'accent', icon: 'checkmark' },
    warnings.length > 0 && { label: 'Check balance', tone: 'warning', icon: 'scale-outline' },
    load.locked && { label: 'Locked', tone: 'info', icon: 'lock-closed' },
    load.adjusted && { label: 'Adjusted', tone: 'neutral', icon: 'hand-left-outline' },
  ];
  return flags.filter((flag) => !!flag);
}
