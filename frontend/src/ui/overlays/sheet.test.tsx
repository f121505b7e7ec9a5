import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Text } from '../display/text';
import { DialogHost } from './dialog-host';
import { Sheet } from './sheet';

const press = (name: string) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

function show(props) {
  const onClose = jest.fn();
  render(
    <>
      <Sheet title="Piece" onClose={onClose} {...props}>
        <Text>Fields</Text>
      </Sheet>
      <DialogHost />
    </>,
  );
  return onClose;
}

test("the system's Back closes the sheet and not the screen under it", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = show({});
  await screen.findByText('Fields');
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet with unsaved input closes only once the user agrees to lose it', async () => {
  const onClose = show({ dirty: true });
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
