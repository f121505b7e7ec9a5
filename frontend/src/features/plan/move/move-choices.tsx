import { formatCount, type Stacked, type UnitRef, type Units } from '@truckload/core/model';
import type { MoveTarget } from '@truckload/core/planner';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  Banner,
  carrierTones,
  Chip,
  FilterPills,
  Heading,
  listContent,
  ListRow,
  LoadingState,
  spacing,
  Text,
} from '@/ui';

import { moveSections, ridersOf, type MoveChoice } from './move-items';
import { CARRIER_ICONS } from '../reports';
import { useMoveOptions } from './use-move-options';

/** Past this many choices, a section can lie screens below the top. */
const LONG_LIST = 20;
const ALL = 'All';

interface Props {
  stacked: Stacked;
  unit: UnitRef;
  units: Units;
  onChoose: (target: MoveTarget) => void;
}

/** Where a unit can go, and the rule that stops it going anywhere else. */
export function MoveChoices({ stacked, unit, units, onChoose }: Props): ReactElement {
  const options = useMoveOptions(stacked, unit, units);
  const sections = useMemo(() => moveSections(stacked, options ?? [], units), [stacked, options, units]);
  const [only, setOnly] = useState(ALL);
  const riders = ridersOf(stacked, unit, units);
  const isRefusedEverywhere = options?.every(({ refusal }) => refusal !== null);

  return (
    <>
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
        initialNumToRender={11}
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
        renderItem={({ item }) => <ChoiceRow choice={item} onChoose={onChoose} />}
      />
    </>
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
