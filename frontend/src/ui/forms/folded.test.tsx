import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { z } from 'zod';

import { Button } from '../controls/button';
import { Folded } from './folded';
import { TextField } from './text-field';

function Form({ startOpen }) {
  const resolver = zodResolver(z.object({ note: z.string().min(1, 'is required') }));
  const form = useForm({ defaultValues: { note: '' }, resolver });
  return (
    <>
      <Folded title="Handling" summary="As listed" startOpen={startOpen}>
        <TextField control={form.control} name="note" label="Note" />
      </Folded>
      <Button label="Save" onPress={form.handleSubmit(() => {})} />
    </>
  );
}

const head = () => screen.getByRole('button', { name: 'Handling: As listed' });
const press = (control) => act(async () => fireEvent.press(control));

test('it starts folded, and keeps what was typed when folded again', async () => {
  render(<Form />);
  expect(screen.queryByLabelText('Note')).toBeNull();
  await press(head());
  expect(head()).toBeExpanded();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Upright');
  await press(head());
  expect(head()).toBeCollapsed();
  await press(head());
  expect(screen.getByDisplayValue('Upright')).toBeVisible();
});

test('it can start open', () => {
  render(<Form startOpen />);
  expect(screen.getByLabelText('Note')).toBeVisible();
});

test('an error opens it, and it stays open until the field is mended and it is folded', async () => {
  render(<Form />);
  await press(screen.getByRole('button', { name: 'Save' }));
  await press(head());
  expect(screen.getByText('Note is required')).toBeVisible();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'U'));
  expect(head()).toBeExpanded();
  await press(head());
  expect(head()).toBeCollapsed();
});

test('the field at fault gets the focus, though the form asked for it while it was hidden', async () => {
  // As in TextInputState: a field counts as focused once asked, and is not asked twice. A hidden one has no view.
  let asked = null;
  let hasFocus = false;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockImplementation(() => asked);
  jest.spyOn(TextInput.prototype, 'blur').mockImplementation(() => (asked = null));
  jest.spyOn(TextInput.prototype, 'focus').mockImplementation(function () {
    if (asked !== this) hasFocus = screen.queryByLabelText('Note') !== null;
    asked = this;
  });
  render(<Form />);
  await press(screen.getByRole('button', { name: 'Save' }));
  expect(hasFocus).toBe(true);
});
