import { withBargeCount } from '@truckload/core/jobs';
import { formatCount, formatLength, formatNumber, MAX_BARGES } from '@truckload/core/model';
import type { Job, PlanInput, Units } from '@truckload/core/model';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateJob, type ReadyJob } from '@/stores/jobs';
import { Card, colors, radii, spacing, Stepper, Text, Touchable, type Tone } from '@/ui';

import { describeTow } from './tow-words';

export type SetupPanel = 'tow' | 'trucks' | 'clearance' | 'limits';

const UNIT_NAMES: Record<Units, string> = { imperial: 'Imperial', metric: 'Metric' };

function kindOfTow({ barges }: PlanInput): string {
  if (barges.length === 0) return 'None';
  if (barges.some(({ kind }) => kind !== barges[0].kind)) return 'Mixed';
  return barges[0].kind === 'deck' ? 'Deck' : 'Hopper';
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
      acceptWarnings={job.acceptWarnings}
      hasOwnLimits={job.limits !== null}
      bargeCount={job.bargeIds.length}
      tow={describeTow(job, today)}
      towKind={kindOfTow(today)}
      lacksBarge={today.barges.length < job.bargeIds.length}
      truckKinds={today.equipment.length}
      cribIn={job.clearance.truckCribIn}
      onOpen={onOpen}
    />
  );
}

interface CardProps extends Pick<Job, 'id' | 'units' | 'acceptWarnings'>, Pick<Props, 'onOpen'> {
  hasOwnLimits: boolean;
  bargeCount: number;
  tow: string;
  towKind: string;
  lacksBarge: boolean;
  truckKinds: number;
  cribIn: number;
}

/** Takes plain figures, so that an edit to a piece does not draw it again. */
const SetupCard = memo(function SetupCard(props: CardProps): ReactElement {
  const { id, units, acceptWarnings, hasOwnLimits, bargeCount, tow, lacksBarge, truckKinds, onOpen } = props;
  const crib = formatLength(props.cribIn, units);
  const limits = hasOwnLimits ? 'Own' : 'Setup';
  return (
    <Card style={styles.card}>
      <Stepper
        label="Barges"
        hint={bargeCount > 0 ? tow : 'Hardest to truck go first'}
        value={bargeCount}
        max={MAX_BARGES}
        onChange={(count) => updateJob(id, (latest) => withBargeCount(latest, count))}
      />
      <View style={styles.settings}>
        <Setting
          name="Tow"
          value={lacksBarge ? 'Check' : props.towKind}
          label={`Tow and river: ${tow}`}
          tone={lacksBarge ? 'warning' : undefined}
          onPress={() => onOpen('tow')}
        />
        <Setting
          name="Trucks"
          value={`${formatNumber(truckKinds)} on`}
          label={`Trucks: ${formatCount(truckKinds, 'kind')} on`}
          tone={truckKinds === 0 ? 'warning' : undefined}
          onPress={() => onOpen('trucks')}
        />
        <Setting
          name="Clearance"
          value={crib}
          label={`Clearance: Truck crib ${crib}`}
          onPress={() => onOpen('clearance')}
        />
        <Setting
          name="Limits"
          value={limits}
          label={`Limits and warnings: ${limits} limits, warnings ${acceptWarnings ? 'accepted' : 'avoided'}`}
          tone={hasOwnLimits ? 'info' : undefined}
          onPress={() => onOpen('limits')}
        />
        <Setting
          name="Units"
          value={UNIT_NAMES[units]}
          label={`Units: ${UNIT_NAMES[units]}`}
          onPress={() =>
            updateJob(id, (latest) => ({ ...latest, units: units === 'metric' ? 'imperial' : 'metric' }))
          }
        />
      </View>
      {acceptWarnings && (
        <Text variant="secondary" tone="warning">
          Warnings are accepted. Change this under Limits.
        </Text>
      )}
    </Card>
  );
});

interface SettingProps {
  name: string;
  /** Short, so that all five fit across a phone. `label` says it in full. */
  value: string;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

function Setting({ name, value, label, tone, onPress }: SettingProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.setting}>
      <Text variant="label">{name}</Text>
      <Text tone={tone}>{value}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  settings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  setting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.raised,
    borderColor: colors.inputBorder,
    borderRadius: radii.row,
    borderWidth: 1,
  },
});
