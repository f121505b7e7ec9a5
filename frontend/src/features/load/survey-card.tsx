import { surveyFigures } from '@truckload/core/drawing';
import type { Units } from '@truckload/core/model';
import { STABILITY_NOTE, type LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';

import { Card, Text } from '@/ui';

import { FigureLines } from './figure-lines';

/** How a barge floats; nothing for a truck. */
export function SurveyCard({ report, units }: { report: LoadReport; units: Units }): ReactElement | null {
  const figures = surveyFigures(report, units);
  if (figures.length === 0) return null;
  return (
    <Card title="Stability">
      <FigureLines figures={figures} />
      <Text variant="caption">{STABILITY_NOTE}</Text>
    </Card>
  );
}
