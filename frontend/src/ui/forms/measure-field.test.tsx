import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { aboveZero } from '@truckload/core/model';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../controls/button';
import { MeasureField } from './measure-field';

function Form({ kind, units, size, onSave }) {
  const form = useForm({ defaultValues: { size }, resolver: zodResolver(z.object({ size: aboveZero })) });
  return (
    <>
      <MeasureField control={form.control} name="size" label="Size" kind={kind} units={units} />
      <Button label="Save" onPress={form.handleSubmit((values) => onSave(values.size))} />
    </>
  );
}

async function save(kind, units, size, ...typed) {
  const onSave = jest.fn();
  render(<Form kind={kind} units={units} size={size} onSave={onSave} />);
  typed.forEach((text) => fireEvent.changeText(screen.getByLabelText('Size'), text));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  return onSave.mock.calls[0]?.[0];
}

test('an unedited figure is saved exactly, though it is shown rounded', async () => {
  expect(await save('inches', 'metric', 102)).toBe(102);
  expect(screen.getByDisplayValue('2.591 m')).toBeTruthy();
});

test('a figure that is edited and typed back is saved exactly', async () => {
  expect(await save('inches', 'metric', 102, '2.59', '', '2.591 m')).toBe(102);
});

test.each([
  ['inches', 'imperial', `40'-6"`, 486],
  ['inches', 'metric', '2.54', 100],
  ['inchesAsFeet', 'imperial', '13.5', 162],
  ['feet', 'imperial', '48', 48],
  ['feet', 'metric', '3.048', 10],
  ['pounds', 'imperial', '32,000', 32000],
  ['tons', 'imperial', '3000 lb', 1.5],
])('%s in %s reads %s', async (kind, units, typed, stored) => {
  expect(await save(kind, units, null, typed)).toBeCloseTo(stored, 6);
});

test.each([
  ['abc', 'Size is not a number'],
  ['', 'Size is required'],
  ['0', 'Size must be greater than 0'],
])('"%s" is refused beside the field, and stays in it', async (typed, error) => {
  expect(await save('inches', 'imperial', 102, typed)).toBeUndefined();
  expect(screen.getByText(error)).toBeTruthy();
  expect(screen.getByLabelText('Size').props.value).toBe(typed);
});
