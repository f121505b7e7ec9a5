import { bookingLine, loadFigures, loadTitle, type LoadFigure } from '@truckload/core/drawing';
import { formatCount, groupLabel, isolate, type Units } from '@truckload/core/model';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { carrierTones, Chip, colors, IconBadge, Inline, radii, spacing, Text, tones, Touchable } from '@/ui';
import { DeckThumbnail } from '@/ui/drawing';

import { loadFlags } from './load-flags';
import { CARRIER_ICONS, type CheckedReport } from '../reports';

interface Props {
  units: Units;
  report: CheckedReport;
  /** In the list pane, where Load detail gives the figures and every card has one height. */
  compact?: boolean;
  selected?: boolean;
  onOpen: (index: number) => void;
}

export const LoadCard = memo(function LoadCard(props: Props): ReactElement {
  const { report, units, compact, selected, onOpen } = props;
  const { load, group } = report;
  const figures = loadFigures(report, units);
  const gross = figures.find(({ id }) => id === 'gross');
  const flags = loadFlags(report, units, compact);
  const hitsBridge = figures.some(({ id, isOver }) => id === 'airClearance' && isOver);
  // The bridge's flag leaves room on the line for only the figure that it is about.
  const afloat = compact
    ? figures.filter(({ id }) => id === 'airClearance' || (id === 'draft' && !hitsBridge))
    : [];
  return (
    <Touchable
      aria-current={selected}
      onPress={() => onOpen(load.index)}
      style={[styles.card, report.permit && styles.permit, selected && styles.selected]}
    >
      <View style={styles.head}>
        <IconBadge name={CARRIER_ICONS[load.carrier]} tone={carrierTones[load.carrier]} />
        <View style={styles.fill}>
          <Text variant="rowTitle" numberOfLines={compact ? 1 : 2}>
            {group === null ? loadTitle(load) : `${loadTitle(load)} · ${isolate(groupLabel(group))}`}
          </Text>
          <Text variant="secondary" numberOfLines={compact ? 1 : 2}>
            {bookingLine(report)}
          </Text>
        </View>
        <View style={styles.count}>
          <Text variant="rowTitle">{formatCount(report.boxes.length, 'piece')}</Text>
          {compact && <Text variant="secondary">{gross?.value}</Text>}
        </View>
      </View>
      <DeckThumbnail report={report} />
      {!compact && <Figures figures={figures} isAfloat={load.carrier === 'barge'} />}
      {flags.length + afloat.length > 0 && (
        <Inline style={compact && styles.oneLine}>
          {flags.map((flag, i) => (
            <Chip key={flag.label} {...flag} iconOnly={compact && i > (report.permit ? 0 : 1)} />
          ))}
          {afloat.length > 0 && (
            <Text variant="secondary" numberOfLines={1} style={styles.fill}>
              {afloat.map(({ label, value }) => `${label} ${value}`).join(' · ')}
            </Text>
          )}
        </Inline>
      )}
    </Touchable>
  );
});

/** The piece count is in the card's head, and a legal length decides nothing. */
function Figures({ figures, isAfloat }: { figures: LoadFigure[]; isAfloat: boolean }): ReactElement {
  const shown = figures.filter(({ id, isOver }) => id !== 'pieces' && (id !== 'length' || isOver));
  const isOneLine = shown.length <= 4;
  return (
    <View style={[styles.figures, isOneLine && styles.spread]}>
      {shown.map(({ id, label, value, isOver }) => (
        <View key={id} style={!isOneLine && styles.third}>
          <Text variant="caption">{label}</Text>
          <Text variant="strong" tone={isOver ? (isAfloat ? 'danger' : 'warning') : undefined}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  permit: { borderColor: tones.warning.border },
  selected: { backgroundColor: tones.accent.fill, borderColor: colors.accent },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  count: { alignItems: 'flex-end' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  spread: { justifyContent: 'space-between', columnGap: spacing.xs },
  third: { width: '33%' },
  oneLine: { flexWrap: 'nowrap', overflow: 'hidden' },
});
