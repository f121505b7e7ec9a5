import type { Job } from '@truckload/core/model';
import { type ReactElement, useState } from 'react';

import { useSettings } from '@/stores/settings';

import { ListReview, type OpenedList } from './list-review';
import type { StepProps } from './review-screen';
import { SourceScreen } from './source-screen';
import { TypedReview } from './typed-review';

/** Without a job, it starts a new one. */
export function ImportScreen({ job }: { job?: Job }): ReactElement {
  const defaultUnits = useSettings((settings) => settings.units);
  const [pasted, setPasted] = useState<string | null>(null);
  /** Its list is null where the pieces are typed. */
  const [source, setSource] = useState<{ list: OpenedList | null; jobName: string } | null>(null);

  if (!source) {
    return (
      <SourceScreen
        job={job}
        pasted={pasted}
        onPastedChange={setPasted}
        onOpen={(list, jobName) => setSource({ list, jobName })}
        onType={() => setSource({ list: null, jobName: 'New job' })}
      />
    );
  }
  const step: StepProps = {
    destination: job ? { mode: 'add', job } : { mode: 'new', name: source.jobName, units: defaultUnits },
    onStartOver: () => setSource(null),
  };
  return source.list ? <ListReview {...step} list={source.list} /> : <TypedReview {...step} />;
}
