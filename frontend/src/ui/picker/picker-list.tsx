import { memo, useState, type ComponentProps, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { FilterPills } from '../controls/choices';
import { Chip } from '../display/chip';
import type { IconName } from '../display/icon';
import { ListRow } from '../display/list-row';
import { LoadingState } from '../display/states';
import { Heading, Text } from '../display/text';
import { listContent } from '../layout/screen';
import { spacing, type Tone } from '../theme';

/** Past this many rows, a section can lie screens below the top. */
const LONG_LIST = 20;
const ALL = 'All';

export interface PickerRow {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  /** What choosing it would bring. */
  chips?: ComponentProps<typeof Chip>[];
  /** The rule against it, with no full stop. Such a row cannot be chosen. */
  refusal: string | null;
}

interface Props<Option> {
  /** Null while they are being worked out. Those with nothing in them are left out. */
  sections: { title: string; data: Option[] }[] | null;
  /** Called only for the rows that are drawn. */
  rowOf: (option: Option) => PickerRow;
  loadingLabel: string;
  header?: ReactElement | null;
  onChoose: (option: Option) => void;
}

/** The body of a sheet that lists what may be chosen, and the rule against the rest. */
export function PickerList<Option>(props: Props<Option>): ReactElement {
  const { rowOf, onChoose } = props;
  const sections = props.sections?.filter(({ data }) => data.length > 0) ?? [];
  const [only, setOnly] = useState(ALL);
  return (
    <>
      {sections.reduce((count, { data }) => count + data.length, 0) > LONG_LIST && (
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
        ListEmptyComponent={props.sections ? null : <LoadingState label={props.loadingLabel} />}
        contentContainerStyle={listContent}
        ListHeaderComponent={props.header}
        renderSectionHeader={({ section }) => <Heading style={styles.heading}>{section.title}</Heading>}
        renderItem={({ item }) => <Row option={item} rowOf={rowOf} onChoose={onChoose} />}
      />
    </>
  );
}

type RowProps<Option> = Pick<Props<Option>, 'rowOf' | 'onChoose'> & { option: Option };

function OptionRow<Option>({ option, rowOf, onChoose }: RowProps<Option>): ReactElement {
  const { chips = [], refusal, ...row } = rowOf(option);
  if (refusal === null) {
    const meta = chips.length > 0 && chips.map((chip) => <Chip key={chip.label} {...chip} />);
    return <ListRow {...row} meta={meta} onPress={() => onChoose(option)} />;
  }
  const reason = (
    <Text tone="danger" style={styles.refusal}>
      {refusal}.
    </Text>
  );
  return <ListRow {...row} icon="ban" tone="neutral" meta={reason} />;
}

/** The list draws its rows again as it fills its window. */
const Row = memo(OptionRow) as typeof OptionRow;

const styles = StyleSheet.create({
  pills: { paddingHorizontal: spacing.lg },
  heading: { marginTop: spacing.xs },
  refusal: { flex: 1 },
});
