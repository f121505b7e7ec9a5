import { loadTitle, permitFlag, vehicleLine } from '@truckload/core/drawing';
import { formatCount, formatNumber, type Load, type Stacked, type Units } from '@truckload/core/model';
import { inspectLoad } from '@truckload/core/rules';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button, Checkbox, listContent, Sheet } from '@/ui';

interface Props {
  stacked: Stacked;
  units: Units;
  chosen: readonly number[];
  onChange: (chosen: number[]) => void;
  onClose: () => void;
}

export function LoadPicker({ stacked, units, chosen, onChange, onClose }: Props): ReactElement {
  const { loads } = stacked.plan;
  const isAll = chosen.length === loads.length;

  const renderLoad = ({ item: load }: { item: Load }): ReactElement => {
    const report = inspectLoad(stacked.input, load, units);
    const facts = [vehicleLine(report), formatCount(report.boxes.length, 'piece'), permitFlag(report)];
    return (
      <Checkbox
        label={loadTitle(load)}
        hint={facts.filter(Boolean).join(' · ')}
        value={chosen.includes(load.index)}
        onChange={(isOn) =>
          onChange(isOn ? [...chosen, load.index] : chosen.filter((index) => index !== load.index))
        }
      />
    );
  };

  return (
    <Sheet
      title="Choose loads"
      subtitle={
        chosen.length
          ? `${formatNumber(chosen.length)} of ${formatNumber(loads.length)} chosen`
          : 'With none ticked, every load is shared'
      }
      scroll={false}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={isAll ? 'Clear' : 'Select all'}
            onPress={() => onChange(isAll ? [] : loads.map(({ index }) => index))}
          />
          <Button grow label="Done" onPress={onClose} />
        </>
      }
    >
      <FlatList
        data={loads}
        extraData={chosen}
        keyExtractor={({ index }) => String(index)}
        renderItem={renderLoad}
        initialNumToRender={20}
        contentContainerStyle={listContent}
      />
    </Sheet>
  );
}
