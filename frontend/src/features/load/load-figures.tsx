import { bridgeWarning, loadFigures, type LoadFigure } from '@truckload/core/drawing';
import type { Job } from '@truckload/core/model';
import { AIR_CLEARANCE_NOTE, imbalanceOf, type LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';

import { FigureTile, FigureTiles, Text, type Tone } from '@/ui';

function toneOf({ id, isOver }: LoadFigure, job: Job, report: LoadReport): Tone {
  if (id === 'airClearance' && bridgeWarning(report.load, job.lowestBridgeFt, job.units)) return 'danger';
  if (id === 'airClearance' || id === 'draft') return 'info';
  const isOffCentre = id === 'cg' && imbalanceOf(report.vehicle, report, report.limits).lengthwise;
  return isOver || isOffCentre ? 'warning' : 'neutral';
}

export function LoadFigures({ job, report }: { job: Job; report: LoadReport }): ReactElement {
  return (
    <>
      <FigureTiles>
        {loadFigures(report, job.units).map((figure) => (
          <FigureTile
            key={figure.id}
            compact
            label={figure.label}
            value={figure.value}
            caption={figure.caption}
            tone={toneOf(figure, job, report)}
          />
        ))}
      </FigureTiles>
      {report.vehicle.kind === 'barge' && <Text variant="caption">{AIR_CLEARANCE_NOTE}</Text>}
    </>
  );
}
