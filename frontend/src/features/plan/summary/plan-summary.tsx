import { describeLoads, isFewestPossible, mayImprove } from '@truckload/core/jobs';
import { countTrucks, formatCount, formatNumber, formatWeight, type Stacked } from '@truckload/core/model';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReadyJob } from '@/stores/jobs';
import { runStack, searchLonger, useStackRun } from '@/stores/stacking';
import { Button, Card, confirm, Inline, radii, spacing, Text, tones, type Tone } from '@/ui';

import { countSection, type Section, type PlanContents } from '../list/plan-items';
import { describeBound, describeLastBarge } from './plan-wording';
import { FillBargesButton } from '../notices/stale-banner';

/** The names are short enough for all five to share one line of a phone. */
const COUNTS: [Section, string, Tone][] = [
  ['barge', 'Barges', 'info'],
  ['own', 'Own', 'accent'],
  ['broker', 'Broker', 'neutral'],
  ['permit', 'Permits', 'warning'],
  ['unassigned', 'Unassigned', 'danger'],
];

interface Props {
  view: ReadyJob;
  stacked: Stacked;
  contents: PlanContents;
}

export function PlanSummary({ view, stacked, contents }: Props): ReactElement {
  const { plan } = stacked;
  const { job } = view;
  const isCurrent = view.state === 'stacked';
  const pieces = contents.reports.reduce((sum, { boxes }) => sum + boxes.length, 0);
  const cargoLb = contents.reports.reduce((sum, report) => sum + report.cargoLb, 0);
  // Both speak of the job as it was planned, so an out-of-date plan claims neither.
  const bound = isCurrent && describeBound(plan);
  const lastBarge = isCurrent && describeLastBarge(plan);
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="hero">{describeLoads(plan)}</Text>
        <Text variant="secondary">
          {formatCount(pieces, 'piece')} loaded · {formatWeight(cargoLb, job.units)}
        </Text>
        {bound && <Text tone={isFewestPossible(plan) ? 'accent' : undefined}>{bound}</Text>}
        {lastBarge && <Text>{lastBarge}</Text>}
        {isCurrent && <SummaryActions view={view} stacked={stacked} />}
      </View>
      <Inline style={styles.counts}>
        {COUNTS.map(([section, name, sectionTone]) => {
          const count = countSection(contents, section);
          const tone = count > 0 ? sectionTone : 'neutral';
          return (
            <View key={section} accessible style={[styles.count, { backgroundColor: tones[tone].fill }]}>
              <Text variant="figure" tone={tone}>
                {formatNumber(count)}
              </Text>
              <Text variant="secondary">{name}</Text>
            </View>
          );
        })}
      </Inline>
    </Card>
  );
}

function SummaryActions({ view, stacked }: Pick<Props, 'view' | 'stacked'>): ReactElement | null {
  const { plan } = stacked;
  const maySearch = useMemo(() => mayImprove(stacked), [stacked]);
  const { id } = view.job;
  const isRunning = useStackRun(id) !== null;
  const isAnyAshore = countTrucks(plan) > 0 || plan.unassigned.length > 0;
  const canFill = isAnyAshore && view.today.barges.length > 0;
  const isHandled = plan.loads.some((load) => load.adjusted || load.locked);
  if (isRunning || !(maySearch || canFill || isHandled)) return null;
  return (
    <Inline style={styles.actions}>
      {maySearch && (
        <Button
          variant="secondary"
          icon="timer-outline"
          label="Search longer"
          onPress={() => searchLonger(id, confirm)}
        />
      )}
      {canFill && <FillBargesButton view={view} />}
      {isHandled && (
        <Button variant="secondary" icon="refresh" label="Re-stack" onPress={() => runStack(id, confirm)} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: spacing.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: spacing.xs },
  counts: { flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: spacing.xs },
  count: {
    alignSelf: 'stretch',
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.row,
  },
  actions: { marginTop: spacing.sm },
});
