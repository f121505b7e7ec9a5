import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';

import { Text } from '../display/text';
import { Sheet } from './sheet';

// The library's own modal and portal run. Only the sliding panel inside them is a stand-in.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet'));
const mockPanel = { props: null, isClosing: false, isForced: false };
jest.mock('@gorhom/bottom-sheet/lib/commonjs/components/bottomSheet', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return function Panel(props) {
    Object.assign(mockPanel, { props });
    useImperativeHandle(props.ref, () => ({
      close: () => Object.assign(mockPanel, { isClosing: true }),
      forceClose: () => Object.assign(mockPanel, { isClosing: true, isForced: true }),
    }));
    return props.children;
  };
});

const app = (isOpen: boolean) => (
  <BottomSheetModalProvider>
    {isOpen && (
      <Sheet title="Piece" onClose={() => {}}>
        <Text>Fields</Text>
      </Sheet>
    )}
  </BottomSheetModalProvider>
);

const startSlideIn = () => act(() => mockPanel.props.onAnimate(-1, 0));
const endSlideIn = () => act(() => mockPanel.props.onChange(0));

/** As `evaluatePosition` does, a change of keyboard ends a slide out that is not forced, and tells nobody. */
function endSlideOut({ keyboardLeft = false } = {}) {
  if (mockPanel.isClosing && (mockPanel.isForced || !keyboardLeft)) act(() => mockPanel.props.onClose());
}

beforeEach(async () => {
  Object.assign(mockPanel, { isClosing: false, isForced: false });
  render(app(true));
  await screen.findByText('Fields');
});

test('a sheet that is closed before it starts to slide in is gone', () => {
  screen.rerender(app(false));
  expect(screen.queryByText('Fields')).toBeNull();
});

test('a sheet that is closed while it slides in is gone', () => {
  startSlideIn();
  screen.rerender(app(false));
  expect(screen.queryByText('Fields')).toBeNull();
});

test.each([false, true])('an open sheet slides out and is gone (keyboard leaving: %s)', (keyboardLeft) => {
  startSlideIn();
  endSlideIn();
  screen.rerender(app(false));
  expect(screen.getByText('Fields')).toBeTruthy();
  endSlideOut({ keyboardLeft });
  expect(screen.queryByText('Fields')).toBeNull();
});
