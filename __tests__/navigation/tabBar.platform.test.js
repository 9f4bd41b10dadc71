import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  chooseMenuAction,
  generateReport,
  renderApp,
  renderReport,
} from '../support/renderApp.js';
import { createReport } from '../support/reports.js';
import { deferOnce } from '../support/testServices.js';

const reports = [createReport(0, { propertyName: '48 Alder Court' })];

function getHostParent({ parent }) {
  return typeof parent.type === 'string' ? parent : getHostParent(parent);
}

async function renderGenerating() {
  const { reportClient } = await renderApp();
  deferOnce(reportClient.generateReport);
  await generateReport();
}

async function renderProperty() {
  await renderReport({ reports });
  await chooseMenuAction('View property');
}

test('only the three tabs take a share of the bar’s width', async () => {
  await renderApp();
  const tabBar = screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.role === 'tablist',
  )[0];
  const visibleItems = tabBar
    .findAll(node => node.type === 'View' && getHostParent(node) === tabBar)
    .filter(item => StyleSheet.flatten(item.props.style).display !== 'none');

  expect(visibleItems).toHaveLength(3);
});

test.each([
  ['Generating', renderGenerating],
  ['Report', () => renderReport({ reports })],
  ['Property', renderProperty],
])('the tab bar is hidden on %s', async (_name, renderScreen) => {
  await renderScreen();

  expect(
    screen.getByLabelText('Settings', { includeHiddenElements: true }),
  ).not.toBeVisible();
});
