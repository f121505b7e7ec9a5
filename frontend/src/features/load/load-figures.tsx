import { loadFigures, type LoadFigure } from '@truckload/core/drawing';
import type { Job } from '@truckload/core/model';
import { AIR_CLEARANCE_NOTE, type LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureTile, FigureTiles, spacing, Text, type Tone } from '@/ui';

function toneOf({ id, isOver }: LoadFigure, report: LoadReport): Tone {
  if (id === 'airClearance' || id === 'draft') return isOver ? 'danger' : 'info';
  const isOffCentre = id === 'cg' && report.warnings.some(({ rule }) => rule === 'lengthwise');
  return isOver || isOffCentre ? 'warning' : 'neutral';
}

export function LoadFigures({ job, report }: { job: Job; report: LoadReport }): ReactElement {
  const figures = loadFigures(report, job.units);
  return (
    <>
      <View style={styles.groups}>
        {[figures.slice(0, 3), figures.slice(3)].map((group) => (
          <View key={group[0].id} style={styles.group}>
            <FigureTiles>
              {group.map((figure) => (
                <FigureTile
                  key={figure.id}
                  compact
                  label={figure.label}
                  value={figure.value}
                  caption={figure.caption}
                  tone={toneOf(figure, report)}
                />
              ))}
            </FigureTiles>
          </View>
        ))}
      </View>
      {report.vehicle.kind === 'barge' && <Text variant="caption">{AIR_CLEARANCE_NOTE}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  // In threes, so that no width leaves one tile on a line of its own.
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 350 },
});
