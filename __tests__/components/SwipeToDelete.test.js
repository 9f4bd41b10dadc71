import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  GestureHandlerRootView,
  Swipeable,
} from 'react-native-gesture-handler';

import SwipeToDelete from '../../src/components/SwipeToDelete.js';
import { runAndSettle } from '../support/renderApp.js';
import { swipeRow } from '../support/swipeRow.js';

const OPEN_ROW_STATE = -1;
const CLOSED_ROW_STATE = 0;

const getRowState = () =>
  screen.UNSAFE_getByType(Swipeable).instance.state.rowState;

function createRow(itemId, onDelete) {
  return (
    <GestureHandlerRootView>
      <SwipeToDelete itemId={itemId} onDelete={onDelete}>
        {() => <Text>{itemId}</Text>}
      </SwipeToDelete>
    </GestureHandlerRootView>
  );
}

let resolveDelete;
const onDelete = () =>
  new Promise(resolve => {
    resolveDelete = resolve;
  });

beforeEach(async () => {
  render(createRow('first', onDelete));
  await swipeRow('first');
});

test('the row stays open while onDelete is pending', () => {
  expect(getRowState()).toBe(OPEN_ROW_STATE);
});

test('the row closes once onDelete settles', async () => {
  await runAndSettle(resolveDelete);

  expect(getRowState()).toBe(CLOSED_ROW_STATE);
});

test('a row that is recycled for another item closes', () => {
  screen.rerender(createRow('second', onDelete));

  expect(getRowState()).toBe(CLOSED_ROW_STATE);
});
