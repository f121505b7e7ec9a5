import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import type { ChoiceProps } from '../controls/choices';
import { Touchable } from '../controls/touchable';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { colors, radii, spacing } from '../theme';
import { Field, inputBox, type FieldProps } from './field';

const LIST_HEIGHT = 290;

type Props<Value extends string> = ChoiceProps<Value> & FieldProps & { placeholder?: string };

/** Its list opens in the flow of the page, so no card or sheet clips it. */
export function Dropdown<Value extends string>(props: Props<Value>): ReactElement {
  const { options, value, onChange, placeholder = 'Choose', ...field } = props;
  const [open, setOpen] = useState(false);
  const items = useMemo(() => [...options], [options]);
  const shown = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <Field {...field}>
      <DropDownPicker
        open={open}
        setOpen={setOpen}
        items={items}
        value={value}
        setValue={(next) => onChange(next(value))}
        placeholder={placeholder}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={LIST_HEIGHT}
        zIndex={0}
        props={{
          accessibilityRole: 'button',
          'aria-label': `${field.label}: ${shown}`,
          'aria-expanded': open,
        }}
        labelProps={{ numberOfLines: 1 }}
        scrollViewProps={{ role: 'radiogroup', 'aria-label': field.label, nestedScrollEnabled: true }}
        ArrowDownIconComponent={() => <Icon name="chevron-down" size={16} />}
        ArrowUpIconComponent={() => <Icon name="chevron-up" size={16} />}
        renderListItem={({ item, label, isSelected }) => (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => {
              setOpen(false);
              onChange(item.value as Value);
            }}
          >
            <Text tone={isSelected ? 'accent' : undefined} style={styles.optionLabel}>
              {label}
            </Text>
            {isSelected && <Icon name="checkmark" size={16} color={colors.accent} />}
          </Touchable>
        )}
        style={[inputBox, styles.box, !!field.error && styles.invalid]}
        textStyle={styles.text}
        placeholderStyle={styles.placeholder}
        dropDownContainerStyle={styles.list}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 46, paddingHorizontal: spacing.md },
  invalid: { borderColor: colors.danger },
  text: { color: colors.text, fontSize: 15 },
  placeholder: { color: colors.textDim },
  list: {
    position: 'relative',
    top: 0,
    backgroundColor: colors.raised,
    borderColor: colors.inputBorder,
    borderRadius: radii.row,
    borderTopWidth: 0,
  },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  optionLabel: { flex: 1 },
});
