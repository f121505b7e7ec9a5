import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { drawTopView } from '@truckload/core/drawing';
import { parsePlanInput } from '@truckload/core/model';
import { inspectLoad, loadOf, vehicleOf } from '@truckload/core/rules';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Text as SvgText } from 'react-native-svg';

import { DeckView } from '.';

const WIDTH = 340;
const size = { widthIn: 90, heightIn: 44, weightLb: 3000, stackable: true };
const input = parsePlanInput({
  equipment: STARTER_EQUIPMENT,
  pieces: [
    { ...size, id: 'skid', mark: 'SKID', lengthIn: 500 },
    { ...size, id: 'lid', mark: 'LID', lengthIn: 200 },
  ],
});
const at = { unitNo: 1, xIn: 20, yIn: 6, rotated: false };
const load = loadOf(
  input,
  vehicleOf(input, 'starter-flatbed-48', false),
  [
    { ...at, pieceId: 'skid', zIn: 4, onTopOf: null },
    { ...at, pieceId: 'lid', zIn: 52, onTopOf: 'skid#1' },
  ],
  1,
);
const report = inspectLoad(input, load, 'imperial');

async function showDeck() {
  const onSelect = jest.fn();
  render(
    <GestureHandlerRootView>
      <DeckView report={report} units="imperial" selectedKey={null} onSelect={onSelect} />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('measured'), 'layout', { nativeEvent: { layout: { width: WIDTH } } });
  await screen.findByRole('button', { name: 'Zoom in' });
  return onSelect;
}

const drawnWords = () => screen.UNSAFE_getAllByType(SvgText).map((text) => text.props.children);

it('names both views for a screen reader', async () => {
  await showDeck();
  expect(screen.getByLabelText('Top view of load 1: 2 pieces on Flatbed 48')).toBeTruthy();
  expect(screen.getByLabelText('Side view of load 1: 2 pieces on Flatbed 48')).toBeTruthy();
});

it('selects the piece under a tap', async () => {
  const onSelect = await showDeck();
  const { bounds } = drawTopView(report, { units: 'imperial', width: WIDTH }).targets[1];
  const tap = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
    state,
    x: bounds.left + 20,
    y: bounds.bottom - 2,
  }));
  act(() => fireGestureHandler(getByGestureTestId('deck-tap'), tap));
  expect(onSelect).toHaveBeenCalledWith('lid#1');
});

it('zooms on a pinch, and returns to the whole load', async () => {
  await showDeck();
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  act(() =>
    fireGestureHandler(getByGestureTestId('deck-pinch'), [
      { state: State.BEGAN, scale: 1, focalX: WIDTH },
      { state: State.ACTIVE, scale: 1, focalX: WIDTH },
      { scale: 3, focalX: WIDTH },
      { state: State.END, scale: 3, focalX: WIDTH },
    ]),
  );
  expect(drawnWords()).not.toContain('LID');
  expect(screen.getByRole('button', { name: 'Pan toward the rear' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Show the whole load' }));
  expect(drawnWords()).toContain('LID');
});

it('labels only the chosen tier', async () => {
  await showDeck();
  fireEvent.press(screen.getByRole('radio', { name: 'Tier 2' }));
  expect(drawnWords()).toContain('LID');
  expect(drawnWords()).not.toContain('SKID');
});
