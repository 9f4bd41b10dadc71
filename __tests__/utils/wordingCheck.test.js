import fc from 'fast-check';
import examples from '../../dev/wording/examples.json';
import { scoreSentences } from '../../dev/wording/scoreSentences.js';
import tuningSentences from '../../dev/wording/tuning.json';
import { findWordingIssues } from '../../src/utils/wordingCheck.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const sentenceTexts = [...examples, ...tuningSentences].map(({ text }) => text);
const sentenceArbitrary = fc.constantFrom(...sentenceTexts);
const mixedTextArbitrary = fc
  .array(
    fc.oneof(
      sentenceArbitrary,
      fc.constantFrom(...sentenceTexts.flatMap(text => text.split(' '))),
      fc.string({ unit: 'binary', maxLength: 4 }),
    ),
  )
  .map(parts => parts.join(' '));

function findPhrases(text) {
  return findWordingIssues(text).map(issue =>
    text.slice(issue.startIndex, issue.endIndex),
  );
}

describe('issue format', () => {
  test('reports the range, category and reason', () => {
    expect(findWordingIssues('Sunny. Perfect for young couples.')).toEqual([
      {
        startIndex: 7,
        endIndex: 32,
        category: 'fairHousing',
        reason:
          'It describes people by age, which fair housing rules can prohibit.',
      },
    ]);
  });

  test('returns no issues for empty text', () => {
    expect(findWordingIssues('')).toEqual([]);
  });

  test('keeps indexes aligned after characters that change length in lowercase', () => {
    expect(findPhrases('İİİ 🏠 Adults only.')).toEqual(['Adults only']);
  });

  test('does not read context from the next sentence', () => {
    expect(findPhrases('The walls are white. Buyers agree.')).toEqual([]);
  });

  test('returns sorted, non-overlapping, non-empty ranges within the text', () => {
    fc.assert(
      fc.property(mixedTextArbitrary, text => {
        let previousEndIndex = 0;
        for (const { startIndex, endIndex } of findWordingIssues(text)) {
          expect(startIndex).toBeGreaterThanOrEqual(previousEndIndex);
          expect(endIndex).toBeGreaterThan(startIndex);
          previousEndIndex = endIndex;
        }
        expect(previousEndIndex).toBeLessThanOrEqual(text.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('fairHousing', () => {
  test.each([
    ['Ideal for retirees', 'age'],
    ['no wheelchairs', 'disability'],
    ['No children', 'familial status'],
    ['Made for newlyweds', 'marital status'],
    ['Hispanic community', 'national origin'],
    ['predominantly white suburb', 'race'],
    ['Christian home', 'religion'],
    ['female tenants only', 'sex'],
    ['straight applicants', 'sexual orientation'],
    ['Section 8 is not accepted', 'source of income'],
  ])('spans "%s" and names %s', (phrase, className) => {
    expect(findWordingIssues(`Bright loft. ${phrase}.`)).toEqual([
      {
        startIndex: 13,
        endIndex: 13 + phrase.length,
        category: 'fairHousing',
        reason: expect.stringContaining(`by ${className}`),
      },
    ]);
  });

  test('finds an issue in a sentence that also has an exempt phrase', () => {
    expect(findPhrases('The family room is ideal for retirees.')).toEqual([
      'ideal for retirees',
    ]);
  });
});

describe('contactDetails', () => {
  test.each([
    '518-555-0142',
    '(518) 555 0142',
    '+1 518.555.0142',
    '5185550142',
    '+44 20 7946 0958',
    'dana.lee@example.com',
    'https://example.com/tour?id=4',
    'example.com/tour',
    '@danasellshomes',
    'call today',
  ])('spans "%s"', phrase => {
    expect(findWordingIssues(`Bright loft, ${phrase}.`)).toMatchObject([
      {
        startIndex: 13,
        endIndex: 13 + phrase.length,
        category: 'contactDetails',
      },
    ]);
  });
});

describe('unverifiableClaim', () => {
  test.each([
    'top-rated schools',
    'safe neighborhood',
    'up-and-coming',
    'guaranteed to appreciate',
  ])('flags "%s"', phrase => {
    expect(findWordingIssues(phrase)).toMatchObject([
      { startIndex: 0, endIndex: phrase.length, category: 'unverifiableClaim' },
    ]);
  });
});

describe('typography', () => {
  test.each([
    ['uppercase', text => text.toUpperCase()],
    ['lowercase', text => text.toLowerCase()],
    ['curly apostrophes', text => text.replaceAll("'", '’')],
    ['spaces for hyphens', text => text.replaceAll('-', ' ')],
    ['en dashes for hyphens', text => text.replaceAll('-', '–')],
    ['hyphens for spaces', text => text.replace(/(?<=\w) (?=\w)/g, '-')],
  ])('finds the same categories with %s', (_name, transformText) => {
    const findCategories = text =>
      new Set(findWordingIssues(text).map(issue => issue.category));

    for (const text of sentenceTexts) {
      expect([text, findCategories(transformText(text))]).toEqual([
        text,
        findCategories(text),
      ]);
    }
  });

  test('ignores accents', () => {
    expect(findPhrases('Ideal for a divorcée.')).toEqual([
      'Ideal for a divorcée',
    ]);
  });
});

describe('labelled sentences', () => {
  test.each([
    ['examples', examples],
    ['tuning sentences', tuningSentences],
  ])('detects every issue in the %s', (_name, sentences) => {
    expect(scoreSentences(sentences).falseNegatives).toEqual([]);
  });

  test.each([
    ['examples', examples],
    ['tuning sentences', tuningSentences],
  ])('has no false positive in the %s', (_name, sentences) => {
    expect(scoreSentences(sentences).falsePositives).toEqual([]);
  });
});

describe('long text', () => {
  test('reports every occurrence', () => {
    expect(findWordingIssues('No kids. '.repeat(2000))).toHaveLength(2000);
  });

  test.each(['a', 'a.', '1 ', '(', 'white '])(
    'finds an issue after a long run of "%s"',
    unit => {
      expect(findPhrases(`${unit.repeat(10000)}. No kids.`)).toEqual([
        'No kids',
      ]);
    },
  );
});
