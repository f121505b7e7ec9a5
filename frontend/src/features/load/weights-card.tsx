import { axleFigures, NO_AXLE_ESTIMATE, offCentre, tieDownsNote } from '@truckload/core/drawing';
import { formatWeight, type Units } from '@truckload/core/model';
import { AXLE_ESTIMATE_NOTE, type LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, LabelValue, spacing, Text } from '@/ui';

import { FigureLines } from './figure-lines';

/** Under a truck's pieces: where their tie-downs come from, what its gross is made of, and how that falls on the axles. */
export function WeightsCard({ report, units }: { report: LoadReport; units: Units }): ReactElement {
  const { vehicle, cargoLb } = report;
  const axles = axleFigures(report, units);
  return (
    <View style={styles.stack}>
      {!vehicle.roof && <Text variant="caption">{tieDownsNote(units)}</Text>}
      <Card title="Weights">
        <LabelValue label="Cargo" value={formatWeight(cargoLb, units)} />
        <LabelValue label="Rated payload" value={formatWeight(vehicle.payloadLb, units)} />
        <LabelValue label="Empty rig" value={formatWeight(vehicle.tareLb, units)} />
        <LabelValue label="CG across" value={offCentre(report, units)} />
        <FigureLines figures={axles} />
        <Text variant="caption">{axles.length > 0 ? AXLE_ESTIMATE_NOTE : NO_AXLE_ESTIMATE}</Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
