import { groupBarges, isNamedHull } from '@truckload/core/catalog';
import type { Barge, Job } from '@truckload/core/model';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Checkbox, colors, EmptyState, FilterPills, Heading, Icon, radii, SearchField } from '@/ui';
import { spacing, Text, tones, Touchable, type Option } from '@/ui';

import { describeBarge } from './tow-words';

type Kind = Barge['kind'] | 'all';

const KINDS: Option<Kind>[] = [
  { value: 'all', label: 'All' },
  { value: 'deck', label: 'Deck' },
  { value: 'hopper', label: 'Hopper' },
];

interface Props {
  job: Pick<Job, 'bargeIds' | 'units'>;
  slot: number;
  barges: readonly Barge[];
  /** `slots` are this one, or all of them. */
  onChoose: (bargeId: string, slots: number[]) => void;
}

export function BargePicker({ job: { bargeIds, units }, slot, barges, onChoose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<Kind>('all');
  const [isForAll, setForAll] = useState(false);

  // Each word on its own, so that "195 x 35" and "deck 195" both find a size.
  const wanted = search
    .toLowerCase()
    .replace(/(\d)x/g, '$1 ')
    .split(/[\s×]+/)
    .filter((word) => word !== 'x');
  const found = barges.filter((barge) => {
    const words = `${barge.name} ${barge.kind} ${describeBarge(barge, units)}`.toLowerCase();
    return (kind === 'all' || barge.kind === kind) && wanted.every((word) => words.includes(word));
  });

  const renderBarge = ({ item: barge }: { item: Barge }): ReactElement => {
    const isChosen = bargeIds[slot] === barge.id;
    const taker = isNamedHull(barge)
      ? bargeIds.findIndex((id, other) => id === barge.id && other !== slot)
      : -1;
    const bar = taker >= 0 ? `Already barge ${taker + 1}` : isForAll && isNamedHull(barge) && 'One hull';
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        disabled={!!bar}
        onPress={() => onChoose(barge.id, isForAll ? bargeIds.map((_, every) => every) : [slot])}
        style={[styles.barge, isChosen && styles.chosen]}
      >
        <View style={styles.words}>
          <Text variant="strong">{barge.name}</Text>
          <Text variant="secondary">{[bar, describeBarge(barge, units)].filter(Boolean).join(' · ')}</Text>
        </View>
        {isChosen && <Icon name="checkmark" size={16} color={colors.accent} />}
      </Touchable>
    );
  };

  return (
    <>
      <View style={styles.tools}>
        <SearchField label="Search barges" placeholder="Name or size" value={search} onChange={setSearch} />
        <View style={styles.line}>
          <FilterPills label="Kind" options={KINDS} value={kind} onChange={setKind} />
          {bargeIds.length > 1 && <Checkbox label="Whole tow" value={isForAll} onChange={setForAll} />}
        </View>
      </View>
      <SectionList
        role="radiogroup"
        aria-label={`Barge ${slot + 1}`}
        sections={groupBarges(found).map((group) => ({ ...group, key: group.origin, data: group.barges }))}
        renderItem={renderBarge}
        renderSectionHeader={({ section }) => (
          <View style={styles.head}>
            <Heading>{section.title}</Heading>
            {section.note && <Text variant="caption">{section.note}</Text>}
          </View>
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={40}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="No barges match" message="Add your own under Fleet." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  list: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  head: { padding: spacing.sm, paddingTop: spacing.md },
  barge: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
  },
  chosen: { backgroundColor: tones.accent.fill },
  words: { flex: 1 },
});
