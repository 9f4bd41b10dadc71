import fc from 'fast-check';
import { parseReply } from '../../../src/services/provider/reply.js';
import {
  createReplyText,
  KITCHEN_REPORT,
  PROPERTY_TEST_OPTIONS,
} from './fixtures.js';

const { palette, furniture } = KITCHEN_REPORT;

const parseReport = overrides => parseReply(createReplyText(overrides));

function getOutcome(replyText) {
  try {
    parseReply(replyText);
    return 'valid';
  } catch (error) {
    return error.errorKind;
  }
}

function replaceFirstHex(hex) {
  return { palette: [{ ...palette[0], hex }, ...palette.slice(1)] };
}

describe('a kept reply', () => {
  test.each([
    ['```json\n', '\n```'],
    ['```', '```\n'],
    ['Here is the report:\n```JSON\r\n', '\r\n```\nDone.'],
  ])('may be wrapped in %j and %j', (prefix, suffix) => {
    expect(parseReply(prefix + createReplyText() + suffix)).toStrictEqual(
      KITCHEN_REPORT,
    );
  });

  test('keeps a code fence inside a string', () => {
    const strategy = 'Use ```json``` and {braces}.';
    expect(parseReport({ strategy }).strategy).toBe(strategy);
  });

  test('loses unknown fields at every level', () => {
    const addField = entry => ({ ...entry, extra: 1 });
    const report = parseReport({
      id: 'from-model',
      palette: palette.map(addField),
      furniture: furniture.map(addField),
    });
    expect(report).toStrictEqual(KITCHEN_REPORT);
  });

  test('has its enums normalized', () => {
    const report = parseReport({
      potential: 'HIGH IMPACT',
      furniture: [{ ...furniture[0], priority: 'low' }],
    });
    expect(report.potential).toBe('High');
    expect(report.furniture[0].priority).toBe('Low');
  });

  test('treats an unknown priority as Medium', () => {
    const report = parseReport({
      furniture: [{ ...furniture[0], priority: 'Urgent' }],
    });
    expect(report.furniture[0].priority).toBe('Medium');
  });

  test.each([
    [7, undefined, 'High'],
    [6, null, 'Medium'],
    [3, 'Unknown', 'Low'],
    [9, 'Low', 'Low'],
  ])('with score %i and potential %s is %s', (roiScore, potential, level) => {
    expect(parseReport({ roiScore, potential }).potential).toBe(level);
  });

  test('has defaults for tasks, budget basis and item cost', () => {
    const report = parseReport({
      preparationTasks: undefined,
      budgetBasis: undefined,
      furniture: [{ ...furniture[0], estimatedCostUsd: undefined }],
    });
    expect(report).toMatchObject({
      preparationTasks: [],
      budgetBasis: '',
      furniture: [{ estimatedCostUsd: null }],
    });
  });

  test('has its budgets rounded to whole dollars', () => {
    expect(parseReport({ budgetMinUsd: 74.6 }).budgetMinUsd).toBe(75);
  });

  test.each([
    ['one item', { furniture: [furniture[0]] }],
    ['20 items', { furniture: Array(20).fill(furniture[0]) }],
    ['one tip', { photoTips: ['Stay level.'] }],
    ['budgets of zero', { budgetMinUsd: 0, budgetRecommendedUsd: 0 }],
    ['a lowercase hex code', replaceFirstHex('#abcdef')],
    ['a long description', { listingDescription: 'a'.repeat(900) }],
  ])('may have %s', (_, overrides) => {
    expect(parseReport(overrides)).toMatchObject(overrides);
  });
});

describe('a discarded reply', () => {
  test.each([
    ['a score of 0', { roiScore: 0 }],
    ['a score of 11', { roiScore: 11 }],
    ['a fractional score', { roiScore: 7.5 }],
    ['four colors', { palette: palette.slice(1) }],
    ['six colors', { palette: [...palette, palette[0]] }],
    ['a three-digit hex code', replaceFirstHex('#FFF')],
    ['a hex code without #', replaceFirstHex('FFFFFF')],
    ['a negative budget', { budgetMinUsd: -1 }],
    ['a minimum above the recommended budget', { budgetMinUsd: 99999 }],
    ['a blank section', { condition: ' ' }],
    ['an empty item list', { furniture: [] }],
  ])('has %s', (_, overrides) => {
    expect(getOutcome(createReplyText(overrides))).toBe('incompleteReport');
  });

  test.each([
    'roiScore',
    'condition',
    'strategy',
    'palette',
    'furniture',
    'photoTips',
    'buyerProfile',
    'budgetMinUsd',
    'budgetRecommendedUsd',
    'listingDescription',
  ])('lacks %s', field => {
    const replyText = createReplyText({ [field]: undefined });
    expect(getOutcome(replyText)).toBe('incompleteReport');
  });

  test.each(['', 'null', '[]', '}{', '{"isRoom":true,"report":null}'])(
    'is %j',
    replyText => {
      expect(getOutcome(replyText)).toBe('incompleteReport');
    },
  );

  test('is any proper prefix of a valid reply', () => {
    const replyText = createReplyText();
    fc.assert(
      fc.property(fc.nat(replyText.length - 1), length => {
        expect(getOutcome(replyText.slice(0, length))).toBe('incompleteReport');
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});

test('isRoom false is notARoom even with a report', () => {
  const replyText = JSON.stringify({ isRoom: false, report: KITCHEN_REPORT });
  expect(getOutcome(replyText)).toBe('notARoom');
});

test('any value in any field is either kept or incompleteReport', () => {
  const field = fc.constantFrom(...Object.keys(KITCHEN_REPORT));
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, value) => {
      expect(['valid', 'incompleteReport']).toContain(
        getOutcome(createReplyText({ [name]: value })),
      );
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
