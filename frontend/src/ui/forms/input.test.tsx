import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform, TextInput } from 'react-native';

import { MeasureField } from './measure-field';

function Form() {
  const { control } = useForm({ defaultValues: { size: 102 } });
  return <MeasureField control={control} name="size" label="Size" kind="inches" units="imperial" />;
}

/**
 * Taps the box and types, as the native one answers. On Android, `ReactEditText.onLayout` also selects all
 * the first time that a focused box with `selectTextOnFocus` is resized.
 */
function tapAndType(keys: string) {
  const box = () => screen.getByLabelText('Size');
  const hasUnit = () => screen.queryByText('in') !== null;
  const all = () => [0, box().props.value.length];
  let selection = box().props.selectTextOnFocus ? all() : [all()[1], all()[1]];
  let selectsOnLayout = Platform.OS === 'android' && box().props.selectTextOnFocus;
  TextInput.prototype.setSelection = (start, end) => (selection = [start, end]);
  fireEvent(box(), 'focus');

  for (const key of keys) {
    const [start, end] = selection;
    const { value } = box().props;
    const hadUnit = hasUnit();
    fireEvent.changeText(box(), value.slice(0, start) + key + value.slice(end));
    selection = [start + 1, start + 1];
    if (selectsOnLayout && hasUnit() !== hadUnit) {
      selection = all();
      selectsOnLayout = false;
    }
  }
  return box().props.value;
}

test.each([`40'6"`, '486', '12.3 m'])('typing %s replaces the figure, and loses no key', (keys) => {
  render(<Form />);
  expect(tapAndType(keys)).toBe(keys);
});
