import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './button';
import { TapShield } from './tap-shield';
import { Toggle } from './toggle';

let now = 0;
const pressed = jest.fn();

/** A phone sends a tap to the control that was under it, however late JavaScript hears of it. */
function tap(name: string, afterMs: number, pageX = 100) {
  now += afterMs;
  fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX, pageY: 700, timestamp: now } });
}

beforeEach(() => {
  jest.useFakeTimers();
  pressed.mockClear();
  now += 10_000;
  render(
    <>
      <Button label="Save" onPress={() => pressed('Save')} />
      <Button label="Stack" onPress={() => pressed('Stack')} />
      <Toggle label="Stackable" value onChange={() => pressed('Stackable')} />
      <TapShield />
    </>,
  );
});
afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
});

test.each(['Save', 'Stack', 'Stackable'])('a second tap that lands on %s does nothing', (name) => {
  tap('Save', 0);
  tap(name, 150, 110);
  expect(pressed.mock.calls).toEqual([['Save']]);
});

test('a quick tap beside the first, or a later one in its place, acts', () => {
  tap('Save', 0);
  tap('Stack', 100, 144);
  tap('Stack', 400, 144);
  expect(pressed).toHaveBeenCalledTimes(3);
});

test('a switch takes every tap', () => {
  [0, 100, 100].forEach((afterMs) => tap('Stackable', afterMs));
  expect(pressed).toHaveBeenCalledTimes(3);
});

test('a press from a screen reader is never held back', () => {
  tap('Save', 0);
  fireEvent.press(screen.getByLabelText('Save'), { nativeEvent: {} });
  expect(pressed).toHaveBeenCalledTimes(2);
});

test('the place of a tap is covered for a moment', () => {
  const shield = () => screen.UNSAFE_getByType(TapShield).children;
  tap('Save', 0);
  expect(shield()[0].props.style).toContainEqual({ left: 68, top: 668, width: 64, height: 64 });
  act(() => jest.advanceTimersByTime(350));
  expect(shield()).toEqual([]);
});
