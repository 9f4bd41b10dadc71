import { screen } from '@testing-library/react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { runAndSettle } from './renderApp.js';

/** Opens the report's row as a completed swipe to the left does. */
export async function swipeRow(reportId) {
  const { instance } = screen
    .UNSAFE_getAllByType(Swipeable)
    .findLast(({ props }) => props.testID === `swipe-${reportId}`);
  // Jest has no layout, so the widths that Swipeable measures are set here.
  await runAndSettle(() =>
    instance.setState({ rowWidth: 358, rightOffset: 262 }),
  );
  await runAndSettle(instance.openRight);
}
