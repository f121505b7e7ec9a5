import { heldFigures } from '@truckload/core/drawing';
import { formatLength, type Units } from '@truckload/core/model';
import type { Grip } from '@truckload/core/planner';
import { describeViolation, type LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing, Text, tones } from '@/ui';

import { useHeld } from './held';

interface Props {
  grip: Grip;
  report: LoadReport;
  units: Units;
}

function Readout({ grip, report, units }: Props): ReactElement | null {
  const trial = useHeld(grip, 'dragged')?.trial;
  if (!trial) return null;
  const { pile, breaches, evaluation } = trial;
  const [worst] = [...breaches, ...evaluation.warnings];
  const tone = breaches.length > 0 ? 'danger' : worst ? 'warning' : 'accent';
  const [fromFront, fromLeft] = [pile[0].xIn, pile[0].yIn].map((inches) => formatLength(inches, units));
  return (
    <View
      role="region"
      aria-label="While dragging"
      style={[styles.card, { borderColor: tones[tone].border }]}
    >
      <View style={styles.figures}>
        {heldFigures(report, trial, units).map(({ label, value, isOver }) => (
          <View key={label} style={styles.figure}>
            <Text variant="secondary" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="strong" tone={isOver ? 'warning' : undefined} style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="secondary">
        From front {fromFront} · From left {fromLeft}
        {evaluation.axles && ' · Axles estimated'}
      </Text>
      {worst && <Text tone={tone}>{describeViolation(grip.input, worst, units)}.</Text>}
    </View>
  );
}

/** The figures that follow the finger. They lie over the header, where no hand hides them and nothing is pushed aside. */
export function DragReadout(props: Props): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.layer}>
      <Readout {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, padding: spacing.xs, pointerEvents: 'none' },
  card: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raised,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  figures: { maxWidth: sizes.sheet, flexDirection: 'row', gap: spacing.xs },
  figure: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
