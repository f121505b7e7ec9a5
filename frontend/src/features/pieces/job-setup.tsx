import { withBargeCount } from '@truckload/core/jobs';
import { formatCount, formatFeet, formatLength, MAX_BARGES } from '@truckload/core/model';
import type { Job, PlanInput, Units } from '@truckload/core/model';
import type { ReactElement } from 'react';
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
  const { id, units, clearance, bargeIds } = job;

  return (
    <Card style={styles.card}>
      <Stepper
        label="Barges"
        hint="Hardest to truck go first"
        value={bargeIds.length}
        max={MAX_BARGES}
        onChange={(count) => updateJob(id, (latest) => withBargeCount(latest, count))}
      />
      <View style={styles.settings}>
        <Setting
          label="Tow and bridge"
          value={describeTow(job, today)}
          isWarning={today.barges.length < bargeIds.length}
          onPress={() => onOpen('tow')}
        />
        <Setting
          label="Trucks"
          value={`${formatCount(today.equipment.length, 'kind')} on`}
          isWarning={today.equipment.length === 0}
          onPress={() => onOpen('trucks')}
        />
        <Setting
          label="Clearance"
          value={`Truck crib ${formatLength(clearance.truckCribIn, units)}`}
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
}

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
