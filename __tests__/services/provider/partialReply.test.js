import fc from 'fast-check';
import { shuffleReportKeys } from '../../../dev/provider/reportVariants.js';
import { parsePartialReply } from '../../../src/services/provider/partialReply.js';
import {
  createReplyText,
  KITCHEN_REPORT,
  PROPERTY_TEST_OPTIONS,
} from './fixtures.js';

const EMPTY_PROGRESS = { partialReport: {}, activeField: null };
const TEXT_LIST_FIELDS = ['preparationTasks', 'photoTips'];

function parseFields(fieldsPrefix) {
  return parsePartialReply(`{"isRoom":true,"report":{${fieldsPrefix}`);
}

function expectPrefixOfField(field, value) {
  const finalValue = KITCHEN_REPORT[field];
  if (TEXT_LIST_FIELDS.includes(field)) {
    value.forEach((text, index) =>
      expect(finalValue[index].slice(0, text.length)).toBe(text),
    );
  } else if (field === 'potential' || typeof finalValue === 'number') {
    expect(value).toBe(finalValue);
  } else {
    expect(value).toEqual(finalValue.slice(0, value.length));
  }
}

test.each([
  '',
  '```json\n',
  '{"isRo',
  '{"isRoom":true,"report":{',
  '{"isRoom":false,"report":{"condition":"A lake',
])('%j has nothing to display', replyPrefix => {
  expect(parsePartialReply(replyPrefix)).toEqual(EMPTY_PROGRESS);
});

test('shows unfinished text and names its field', () => {
  expect(parseFields('"roiScore":9,"condition":"Bright and')).toEqual({
    partialReport: { roiScore: 9, condition: 'Bright and' },
    activeField: 'condition',
  });
});

test.each([
  ['roiScore', '1'],
  ['roiScore', '42,'],
  ['budgetMinUsd', '70'],
  ['potential', '"High'],
  ['palette', '[{"name":"Sage","usage":"Walls","hex":"#7C8B'],
  ['palette', '[{"hex":"#7C8B74","name":"Sage","usage":"Wal'],
  ['palette', '[{"hex":"green","name":"Sage","usage":"Walls"},'],
  [
    'furniture',
    '[{"name":"Rug","spec":"a","purpose":"b","priority":"Low","estimatedCostUsd":22',
  ],
])('withholds %s at %s', (field, valuePrefix) => {
  expect(parseFields(`"${field}":${valuePrefix}`)).toEqual({
    partialReport: {},
    activeField: field,
  });
});

test('shows an item without a cost once the next item starts', () => {
  const { partialReport } = parseFields(
    '"furniture":[{"name":"Rug","spec":"a","purpose":"b","priority":"LOW"},{',
  );
  expect(partialReport.furniture).toMatchObject([
    { name: 'Rug', priority: 'Low', estimatedCostUsd: null },
  ]);
});

test.each(['\\', '\\u00', '\\ud83d', '\\ud83d\\ud', '\ud83d'])(
  'withholds the unfinished character %j',
  suffix => {
    const { partialReport } = parseFields(`"condition":"Sunny${suffix}`);
    expect(partialReport.condition).toBe('Sunny');
  },
);

test('an unknown key is not an activeField', () => {
  expect(parseFields('"toString":"a')).toEqual(EMPTY_PROGRESS);
});

test('a complete fenced reply gives the whole report', () => {
  const replyText = ['```json', createReplyText(), '```'].join('\n');
  expect(parsePartialReply(replyText).partialReport).toEqual(KITCHEN_REPORT);
});

test.each([
  ['compact', createReplyText()],
  ['indented', JSON.stringify({ report: KITCHEN_REPORT }, null, 2)],
  ['shuffled', JSON.stringify({ report: shuffleReportKeys(KITCHEN_REPORT) })],
])('a prefix of a %s reply never contradicts the report', (_, replyText) => {
  fc.assert(
    fc.property(fc.nat(replyText.length), length => {
      const { partialReport } = parsePartialReply(replyText.slice(0, length));
      Object.entries(partialReport).forEach(([field, value]) =>
        expectPrefixOfField(field, value),
      );
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

test('a field keeps its type whatever value the model sends', () => {
  const field = fc.constantFrom(...Object.keys(KITCHEN_REPORT));
  const getTypes = value => [Array.isArray(value), typeof [value].flat()[0]];
  fc.assert(
    fc.property(field, fc.json(), fc.nat(200), (name, json, length) => {
      const { partialReport } = parseFields(
        `"${name}":${`${json},`.slice(0, length)}`,
      );
      const value = partialReport[name] ?? KITCHEN_REPORT[name];
      expect(getTypes(value)).toEqual(getTypes(KITCHEN_REPORT[name]));
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

test('malformed text does not throw', () => {
  const jsonCharacter = fc.constantFrom(...'{}[]",:\\ue-1 ');
  fc.assert(
    fc.property(fc.string({ unit: jsonCharacter, maxLength: 40 }), text => {
      expect(() => parseFields(`"furniture":${text}`)).not.toThrow();
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
