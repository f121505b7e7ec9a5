import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';

import { Sheet } from '../overlays/sheet';
import { Screen } from './screen';

const FIELD = { top: 600, height: 88 };

/**
 * Scrolls to `offset`, focuses a field, and has the keyboard shrink the form to `room`. Gives the offset then.
 * Android's ScrollView follows the focus by itself when it is resized, and UIScrollView does not.
 */
function offsetAfterKeyboard(offset: number, room: number, { isInside = true } = {}) {
  const { props, instance } = screen.UNSAFE_getByType(ScrollView);
  const content = {};
  if (props.innerViewRef) props.innerViewRef.current = content;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (from, done) => from === content && isInside && done(16, FIELD.top, 358, FIELD.height),
  });
  const scroller = screen.UNSAFE_getByType('RCTScrollView');
  fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: offset } } });
  instance.scrollTo = ({ y }) => (offset = y);
  if (Platform.OS === 'android' && isInside) offset = Math.max(offset, FIELD.top + FIELD.height - room);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: room } } });
  return offset;
}

describe.each([
  ['a screen', Screen],
  ['a sheet', Sheet],
])('in %s', (_name, Form) => {
  beforeEach(() => renderAsync(<Form title="Share" />));

  test('a low field stays in sight above the keyboard', () => {
    const offset = offsetAfterKeyboard(0, 330);
    expect(offset).toBeLessThanOrEqual(FIELD.top);
    expect(offset + 330).toBeGreaterThanOrEqual(FIELD.top + FIELD.height);
  });

  test('nothing moves for a field that is in sight', () => {
    expect(offsetAfterKeyboard(500, 330)).toBe(500);
  });

  test("nothing moves for another form's field", () => {
    expect(offsetAfterKeyboard(0, 330, { isInside: false })).toBe(0);
  });
});
