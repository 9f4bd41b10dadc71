import { createSummarySearch } from '../../src/utils/search.js';
import { createReports } from '../support/reports.js';

const summaries = createReports(
  { propertyName: '48 Alder Court', roomType: 'kitchen' },
  {
    propertyName: 'Château Blanc',
    roomType: "children's room",
    listingType: 'short-term rental',
  },
  { propertyName: '', roomType: 'kitchen', listingType: 'rent' },
);

test.each([
  ['  ', [0, 1, 2]],
  ['ALDER', [0]],
  ['kitchen', [0, 2]],
  ['for sale', [0]],
  ['kitchen  48', [0]],
  ['chateau', [1]],
  ['children’s', [1]],
  ['childrens room', [1]],
  ['short term', [1]],
  ['garage', []],
  ['.*', []],
])('the query "%s" matches the summaries at %j', (query, expectedIndexes) => {
  const matches = createSummarySearch(summaries)(query);

  expect(matches.map(match => summaries.indexOf(match))).toEqual(
    expectedIndexes,
  );
});
