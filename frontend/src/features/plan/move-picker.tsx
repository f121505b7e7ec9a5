import { loadTitle } from '@truckload/core/drawing';
import {
  formatCount,
  formatSize,
  formatWeight,
  unitLabel,
  type Stacked,
  type UnitRef,
} from '@truckload/core/model';
import type { MoveTarget } from '@truckload/core/planner';
import { rulesOf } from '@truckload/core/rules';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { movePiece, type ReadyJob } from '@/stores/jobs';
import {
  Banner,
  carrierTones,
  Chip,
  FilterPills,
  Heading,
  inform,
  listContent,
  ListRow,
  LoadingState,
  Sheet,
  spacing,
  Text,
  toast,
} from '@/ui';

import { moveSections, ridersOf, type MoveChoice } from './move-items';
import { CARRIER_ICONS } from './reports';
import { useMoveOptions } from './use-move-options';

/** Past this many choices, a section can lie screens below the top. */
const LONG_LIST = 20;
const ALL = 'All';

interface Props {
  view: ReadyJob;
  /** The picker is open while there is one. */
  unit: UnitRef | null;
  onClose: () => void;
}

export function MovePicker({ view, unit, onClose }: Props): ReactElement | null {
  const { stacked } = view.job;
  return unit && stacked && <OpenPicker view={view} stacked={stacked} unit={unit} onClose={onClose} />;
}

function OpenPicker(props: Props & { stacked: Stacked; unit: UnitRef }): ReactElement | null {
  const { view, stacked, unit, onClose } = props;
  const { id, units } = view.job;
  const piece = rulesOf(stacked.input).pieces.get(unit.pieceId);
  const options = useMoveOptions(stacked, unit, units);
  const sections = useMemo(() => moveSections(stacked, options ?? [], units), [stacked, options, units]);
  const [only, setOnly] = useState(ALL);
  const label = piece && unitLabel(piece, unit.unitNo);
  const moveTo = useCallback(
    (target: MoveTarget) => {
      const result = movePiece(id, unit, target);
      if ('refusal' in result) {
        void inform({ title: `${label} was not moved`, message: `${result.refusal}.` });
        return;
      }
      toast(`Moved ${label} to ${loadTitle({ index: result.loadIndex })}.`);
      onClose();
    },
    [id, unit, label, onClose],
  );
  if (!piece) return null;

  const riders = ridersOf(stacked, unit, units);
  const isRefusedEverywhere = options?.every(({ refusal }) => refusal !== null);

  return (
    <Sheet
      scroll={false}
      title={`Move ${label}`}
      subtitle={`${formatSize(piece, units)} · ${formatWeight(piece.weightLb, units)}`}
      onClose={onClose}
    >
      {options && options.length > LONG_LIST && (
        <View style={styles.pills}>
          <FilterPills
            label="Show"
            value={only}
            onChange={setOnly}
            options={[
              { value: ALL, label: ALL },
              ...sections.map(({ title, data }) => ({ value: title, label: `${title} ${data.length}` })),
            ]}
          />
        </View>
      )}
      <SectionList
        tabIndex={0}
        sections={sections.filter(({ title }) => only === ALL || title === only)}
        initialNumToRender={8}
        windowSize={3}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={options ? null : <LoadingState label="Trying each load" />}
        contentContainerStyle={listContent}
        ListHeaderComponent={
          isRefusedEverywhere ? (
            <Banner tone="warning" message="Nothing else can take this piece. Each line says why." />
          ) : riders.length > 0 ? (
            <Banner
              message={`${formatCount(riders.length, 'piece rests', 'pieces rest')} on it and will move too: ${riders.join(', ')}.`}
            />
          ) : null
        }
        renderSectionHeader={({ section }) => <Heading style={styles.heading}>{section.title}</Heading>}
        renderItem={({ item }) => <ChoiceRow choice={item} onChoose={moveTo} />}
      />
    </Sheet>
  );
}

const ChoiceRow = memo(function ChoiceRow(props: {
  choice: MoveChoice;
  onChoose: (target: MoveTarget) => void;
}): ReactElement {
  const { title, subtitle, carrier, permit, refusal, target } = props.choice;
  if (refusal !== null) {
    return (
      <ListRow
        icon="ban"
        tone="neutral"
        title={title}
        subtitle={subtitle}
        meta={
          <Text tone="danger" style={styles.refusal}>
            {refusal}.
          </Text>
        }
      />
    );
  }
  return (
    <ListRow
      icon={target.kind === 'new' ? 'add' : CARRIER_ICONS[carrier]}
      tone={carrierTones[carrier]}
      title={title}
      subtitle={subtitle}
      meta={permit && <Chip tone="warning" icon="warning" label={permit} />}
      onPress={() => props.onChoose(target)}
    />
  );
});

const styles = StyleSheet.create({
  pills: { paddingHorizontal: spacing.lg },
  heading: { marginTop: spacing.xs },
  refusal: { flex: 1 },
});
