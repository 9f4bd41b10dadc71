import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import {
  generateReport,
  press,
  renderApp,
  renderReport,
} from '../support/renderApp.js';
import { createReport } from '../support/reports.js';
import { deferOnce } from '../support/testServices.js';

const reports = [createReport(0)];

function expectAnnouncement(pattern) {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(pattern),
  );
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('progress is announced', async () => {
  const { reportClient } = await renderApp();
  deferOnce(reportClient.generateReport);
  await generateReport();

  expectAnnouncement(/Looking at your photo/);
});

test('an error is announced', async () => {
  await renderApp({ network: { isOffline: async () => true } });
  await generateReport();

  expectAnnouncement(/^No connection/);
});

test('a toast is announced', async () => {
  await renderReport({ reports });
  await press('Copy');

  expectAnnouncement(/^Description copied$/);
});

test('an open menu hides the report from screen readers', async () => {
  await renderReport({ reports });
  await press('More options');

  expect(screen.queryByLabelText('Copy')).toBeNull();
});

test('the chosen model is a checked radio button', async () => {
  await renderApp();
  await press('Settings');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    /^Best quality/,
  );
});

test('under Reduce Motion an overlay appears at once', async () => {
  await renderReport({ reports });
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const timing = jest.spyOn(Animated, 'timing');
  await press('More options');

  expect(timing.mock.lastCall[1]).toMatchObject({
    duration: 0,
    useNativeDriver: true,
  });
});
