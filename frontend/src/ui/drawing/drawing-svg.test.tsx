import { render, screen } from '@testing-library/react-native';

import { DrawingSvg } from './drawing-svg';
import { SCREEN_PALETTE } from './palette';

const drawingOf = (roles: string[]) => ({
  width: 100,
  height: 100,
  fontSize: 12,
  shapes: roles.map((role) => ({ kind: 'path', role, d: 'M0 0H9' })),
});

/** What iOS draws: `setCommonRenderableProps` leaves a view's dash and width alone when they become nil. */
function iosViews() {
  const views = new WeakMap();
  return () =>
    screen.UNSAFE_getAllByType('RNSVGPath').map((path) => {
      const before = views.get(path) ?? { isDashed: false, width: 1 };
      const { strokeDasharray, strokeWidth } = path.props;
      views.set(path, { isDashed: !!strokeDasharray || before.isDashed, width: strokeWidth ?? before.width });
      return views.get(path);
    });
}

test.each([
  ['a piece comes into view', ['piece', 'limit'], ['piece', 'piece', 'limit']],
  ['the selection moves', ['selectedPiece', 'piece'], ['piece', 'selectedPiece']],
])("no line keeps another's dash or width when %s", (_change, before, after) => {
  const drawn = iosViews();
  render(<DrawingSvg drawing={drawingOf(before)} />);
  drawn();
  screen.rerender(<DrawingSvg drawing={drawingOf(after)} />);
  const inks = after.map((role) => SCREEN_PALETTE[role]);
  expect(drawn()).toEqual(
    inks.map(({ dash, strokeWidth }) => ({ isDashed: !!dash, width: strokeWidth ?? 1 })),
  );
});
