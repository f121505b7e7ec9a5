import { withBargeCount } from '@truckload/core/jobs';
import { formatCount, formatFeet, formatLength, MAX_BARGES } from '@truckload/core/model';
import type { Job, PlanInput, Units } from '@truckload/core/model';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateJob, type ReadyJob } from '@/stores/jobs';
import { Card, colors, Icon, radii, spacing, Stepper, Text, Touchable, type IconName } from '@/ui';

export type SetupPanel = 'tow' | 'trucks' | 'clearance';

const UNIT_NAMES: Record<Units, string> = { imperial: 'Imperial', metric: 'Metric' };

function describeTow({ bargeIds, lowestBridgeFt, units }: Job, { barges }: PlanInput): string {
  if (barges.length < bargeIds.length) return 'A barge is missing';
  const names = [...new Set(barges.map(({ name }) => name))];
  const tow = names.length > 1 ? 'Mixed barges' : (names[0] ?? 'No barges');
  return lowestBridgeFt === null ? tow : `${tow} · ${formatFeet(lowestBridgeFt, units)}`;
}

interface Props {
  view: ReadyJob;
  onOpen: (panel: SetupPanel) => void;
}

/** What Stack has to work with, besides the pieces. */
export function JobSetup({ view: { job, today }, onOpen }: Props): ReactElement {
  return (
    <SetupCard
      id={job.id}
      units={job.units}
      bargeCount={job.bargeIds.length}
      tow={describeTow(job, today)}
      lacksBarge={today.barges.length < job.bargeIds.length}
      truckKinds={today.equipment.length}
      cribIn={job.clearance.truckCribIn}
      onOpen={onOpen}
    />
  );
}

interface CardProps extends Pick<Job, 'id' | 'units'>, Pick<Props, 'onOpen'> {
  bargeCount: number;
  tow: string;
  lacksBarge: boolean;
  truckKinds: number;
  cribIn: number;
}

/** Takes plain figures, so that an edit to a piece does not draw it again. */
const SetupCard = memo(function SetupCard(props: CardProps): ReactElement {
  const { id, units, bargeCount, tow, lacksBarge, truckKinds, cribIn, onOpen } = props;
  return (
    <Card style={styles.card}>
      <Stepper
        label="Barges"
        hint="Hardest to truck go first"
        value={bargeCount}
        max={MAX_BARGES}
        onChange={(count) => updateJob(id, (latest) => withBargeCount(latest, count))}
      />
      <View style={styles.settings}>
        <Setting label="Tow and bridge" value={tow} isWarning={lacksBarge} onPress={() => onOpen('tow')} />
        <Setting
          label="Trucks"
          value={`${formatCount(truckKinds, 'kind')} on`}
          isWarning={truckKinds === 0}
          onPress={() => onOpen('trucks')}
        />
        <Setting
          label="Clearance"
          value={`Truck crib ${formatLength(cribIn, units)}`}
          onPress={() => onOpen('clearance')}
        />
        <Setting
          label="Units"
          value={UNIT_NAMES[units]}
          icon="swap-horizontal"
          onPress={() =>
            updateJob(id, (latest) => ({ ...latest, units: units === 'metric' ? 'imperial' : 'metric' }))
          }
        />
      </View>
    </Card>
  );
});

interface SettingProps {
  label: string;
  value: string;
  icon?: IconName;
  isWarning?: boolean;
  onPress: () => void;
}

function Setting({ label, value, icon = 'chevron-forward', isWarning, onPress }: SettingProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.setting}>
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        <Text numberOfLines={2} tone={isWarning ? 'warning' : undefined}>
          {value}
        </Text>
      </View>
      <Icon name={icon} size={16} color={colors.textDim} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  settings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  setting: {
    flexBasis: 125,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.raised,
    borderRadius: radii.row,
  },
  words: { flex: 1 },
});
