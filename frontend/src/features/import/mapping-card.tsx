import { type ColumnField, type Mapping, type MeasureField, OWN_HEADER_ROW } from '@truckload/core/lists';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, spacing, Text } from '@/ui';

import { COLUMN_NAMES, MappingFields, type MappingProps, RARE_COLUMNS } from './mapping-fields';
import { columnLabel, LINE_BY_LINE } from './mapping-options';

function readingOf(mapping: Mapping, field: ColumnField): string {
  const unit = mapping.units[field as MeasureField];
  const basis =
    field === 'weight' && mapping.weightBasis && (mapping.weightBasis === 'each' ? 'each' : 'for the line');
  return [COLUMN_NAMES[field], unit && `in ${unit === 'in' ? 'inches' : unit}`, basis]
    .filter(Boolean)
    .join(' ');
}

function MappingSummary({ mapping }: { mapping: Mapping }): ReactElement {
  const { columns, columnNames, headerRow, decimalMark } = mapping;
  const fields = (Object.keys(COLUMN_NAMES) as ColumnField[]).filter(
    (field) => !RARE_COLUMNS.includes(field) || columns[field] !== null,
  );
  const unused = columnNames.filter((name, column) => name && !Object.values(columns).includes(column));
  const footnotes = [
    headerRow === null
      ? 'No header'
      : headerRow === OWN_HEADER_ROW
        ? LINE_BY_LINE
        : `Header in row ${headerRow}`,
    decimalMark && `decimal ${decimalMark === '.' ? 'point' : 'comma'}`,
    headerRow !== null && unused.length > 0 && `not used: ${unused.join(', ')}`,
  ];
  return (
    <View style={styles.summary}>
      {fields.map((field) => {
        const column = columns[field];
        return (
          <View key={field} accessible style={styles.pair}>
            <Text variant="secondary">{readingOf(mapping, field)}</Text>
            <Text variant={column === null ? 'caption' : 'strong'} numberOfLines={1}>
              {column === null ? 'No column' : columnLabel(mapping, column)}
            </Text>
          </View>
        );
      })}
      <Text variant="caption" style={styles.footnote} numberOfLines={3}>
        {footnotes.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

/** How the list is read, at a glance, and open for changes from the start where a column is missing. */
export function MappingCard({ startsOpen, ...props }: MappingProps & { startsOpen: boolean }): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <Card
      title="Columns"
      action={
        <Button
          variant="plain"
          label={isOpen ? 'Done' : 'Change'}
          accessibilityLabel={isOpen ? 'Done with columns' : 'Change columns'}
          onPress={() => setOpen(!isOpen)}
        />
      }
    >
      {isOpen ? <MappingFields {...props} /> : <MappingSummary mapping={props.mapping} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexBasis: '22%', flexGrow: 1, minWidth: 130 },
  footnote: { width: '100%' },
});
