import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { IsCovered, LagsWhileCovered } from './covered';

const showing = (text: string, isCovered: boolean) => (
  <IsCovered value={isCovered}>
    <LagsWhileCovered>
      <Text>{text}</Text>
    </LagsWhileCovered>
  </IsCovered>
);

beforeEach(() => {
  jest.useFakeTimers();
  render(showing('Opened', false));
  screen.rerender(showing('Stacked', false));
  screen.rerender(showing('Out of date', true));
});
afterEach(() => jest.useRealTimers());

it('holds what was last seen, and is up to date as soon as it is uncovered', () => {
  expect(screen.getByText('Stacked')).toBeOnTheScreen();
  screen.rerender(showing('Out of date', false));
  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

it('catches up in a pause while it is still covered', () => {
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});
