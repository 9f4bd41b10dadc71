import {
  groupByProperty,
  rankRooms,
  suggestPropertyNames,
} from '../../src/utils/properties.js';
import { createReports } from '../support/reports.js';

const groupNames = (...names) =>
  groupByProperty(
    createReports(...names.map(propertyName => ({ propertyName }))),
  );

describe('groupByProperty', () => {
  test.each([
    ['48 Alder Court', '48 alder COURT'],
    ['48 Alder Court', ' 48  Alder\u00a0Court '],
    ['48 Alder Court', '48Alder Court'],
    ["St. Anne's", 'St. Anne’s'],
    ['Château', 'Cha\u0302teau'],
  ])('joins "%s" and "%s"', (...names) => {
    expect(groupNames(...names)).toHaveLength(1);
  });

  test('keeps different house numbers apart', () => {
    expect(groupNames('21 25th St', '2 125th St')).toHaveLength(2);
  });

  test('ignores reports without a name', () => {
    expect(groupNames('', ' ')).toEqual([]);
  });

  test('counts two rooms of one type', () => {
    expect(groupNames('Elm', 'Elm')[0].rooms).toHaveLength(2);
  });

  test('counts only the newest report of a roomId', () => {
    const room = { propertyName: 'Elm', roomId: 'shared' };
    const [older, newer] = createReports(room, room);

    expect(groupByProperty([newer, older])).toMatchObject([
      { reports: [newer, older], rooms: [newer] },
    ]);
  });
});

test('rankRooms orders by score, then by the lower budget', () => {
  const [low, expensive, cheap] = createReports(
    { roiScore: 3, budgetRecommendedUsd: 10 },
    { roiScore: 10, budgetRecommendedUsd: 900 },
    { roiScore: 10, budgetRecommendedUsd: 200 },
  );

  expect(rankRooms([low, expensive, cheap])).toEqual([cheap, expensive, low]);
});

test.each([
  ['', ['1 Elm', '2 Elm', '3 Oak']],
  [' OAK', ['3 Oak', '4 Oak']],
  ['3 oak', []],
  ['Pine', []],
])('suggestPropertyNames for "%s" returns %j', (typedName, expectedNames) => {
  const properties = groupNames('1 Elm', '2 Elm', '3 Oak', '4 Oak');

  expect(suggestPropertyNames(properties, typedName)).toEqual(expectedNames);
});
