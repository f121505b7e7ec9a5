import { loadTitle } from '@truckload/core/drawing';
import { CARRIER_NAMES, formatWeight, type Job, type Stacked, type UnitRef } from '@truckload/core/model';
import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { carrierTones, EmptyState, listContent, ListRow } from '@/ui';

import { findPieces, type FoundPiece } from './find-pieces';
import { CARRIER_ICONS } from '../reports';

interface Props {
  job: Job;
  stacked: Stacked;
  query: string;
  onOpen: (index: number, unitKey: string) => void;
  onMove: (unit: UnitRef) => void;
}

export function FoundList({ job, stacked, query, onOpen, onMove }: Props): ReactElement {
  const found = useMemo(() => findPieces(stacked, job.pieces, query), [stacked, job.pieces, query]);

  function renderRow({ key, label, piece, unit, place }: FoundPiece): ReactElement {
    const words = {
      title: label,
      subtitle: [formatWeight(piece.weightLb, job.units), piece.description].filter(Boolean).join(' · '),
      subtitleLines: 2,
    };
    if (typeof place === 'string') {
      const isMovable = place === 'Unassigned' || place === 'Not planned yet';
      return (
        <ListRow
          {...words}
          icon="cube-outline"
          tone={isMovable ? 'danger' : 'neutral'}
          figure={place}
          onPress={isMovable ? () => onMove(unit) : undefined}
        />
      );
    }
    return (
      <ListRow
        {...words}
        icon={CARRIER_ICONS[place.carrier]}
        tone={carrierTones[place.carrier]}
        figure={loadTitle(place)}
        caption={CARRIER_NAMES[place.carrier]}
        onPress={() => onOpen(place.index, key)}
      />
    );
  }

  return (
    <FlatList
      data={found}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContent}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No piece matches"
          message="Try part of its mark or its description."
        />
      }
    />
  );
}
