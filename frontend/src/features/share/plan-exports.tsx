import type { Paperwork } from '@truckload/core/documents';
import { formatCount, formatNumber, type Job, type Plan, type Stacked } from '@truckload/core/model';
import { useState, type ReactElement } from 'react';

import { useLogo } from '@/stores/logo';
import { useSession } from '@/stores/session';
import { ListRow } from '@/ui';

import { ExportTile } from './export-tile';
import { PLAN_EXPORTS } from './exports';
import { LoadPicker } from './load-picker';
import type { Sending } from './use-sending';

interface Props {
  job: Job;
  stacked: Stacked;
  isStale: boolean;
  sending: Sending;
}

export function PlanExports({ job, stacked, isStale, sending }: Props): ReactElement {
  const { plan } = stacked;
  const companyName = useSession(({ session }) => session?.company.name ?? '');
  const logoDataUri = useLogo(({ dataUri }) => dataUri);
  const [isPicking, setPicking] = useState(false);
  // In another plan the same numbers are other loads, so a choice lasts as long as its plan.
  const [choice, setChoice] = useState<{ plan: Plan; indexes: number[] } | null>(null);
  const chosen = choice?.plan === plan ? choice.indexes : [];
  const loadIndexes = chosen.length > 0 && chosen.length < plan.loads.length ? chosen : null;

  const paperwork = (): Paperwork => ({
    job,
    stacked,
    isStale,
    loadIndexes,
    companyName,
    logoDataUri,
    printedAt: new Date(),
  });
  const noBills = isStale
    ? 'Re-stack first: the plan is out of date'
    : !plan.loads.length && 'The plan has no loads';
  const total = formatCount(plan.loads.length, 'load');

  return (
    <>
      {plan.loads.length > 1 && (
        <ListRow
          icon="checkbox-outline"
          tone="info"
          title={loadIndexes ? `${formatNumber(loadIndexes.length)} of ${total}` : `All ${total}`}
          subtitle={loadIndexes ? 'Documents hold only the chosen loads' : 'Choose loads to share only some'}
          onPress={() => setPicking(true)}
        />
      )}
      {PLAN_EXPORTS.map(({ needsCurrentPlan, send, subtitle, ...tile }) => {
        const refusal = needsCurrentPlan && noBills;
        return (
          <ExportTile
            key={tile.title}
            {...tile}
            subtitle={refusal || subtitle}
            disabled={!!refusal}
            sending={sending}
            send={() => send(paperwork())}
          />
        );
      })}
      {isPicking && (
        <LoadPicker
          stacked={stacked}
          units={job.units}
          chosen={chosen}
          onChange={(indexes) => setChoice({ plan, indexes })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
