import fc from 'fast-check';

import { LEVELS } from '../../../src/constants/options.js';
import {
  buildAndReadPlan,
  createItem,
  createPhotoBase64,
  createRoom,
} from './support/fixtures.js';

const SEED = 20270110;
const CONTENT_LEFT = 47.5;
const CONTENT_RIGHT = 564.5;
const MIN_EDGE_DISTANCE = 28;
const HEADING =
  /^(Condition|Strategy|Color palette|Do first|Furniture and props|Photography tips|Stage in this order|\w+ priority)/;

// The plan's own labels contain none of these, so they can be counted in its text.
const SAMPLE_CHARACTERS = [...'Ŵíéñøßžł'];

function createTextArbitrary(maxLength) {
  const word = fc.string({
    unit: fc.constantFrom(...SAMPLE_CHARACTERS),
    minLength: 1,
    maxLength: 12,
  });
  const phrase = fc
    .array(word, { minLength: 1, maxLength: 20 })
    .map(words => words.join(' '));
  return fc
    .tuple(phrase, fc.integer({ min: 1, max: maxLength }))
    .map(([text, length]) => text.padEnd(length, text).slice(0, length));
}

// Mostly up to typicalLength, and now and then longer than a page.
function createFieldArbitrary(typicalLength) {
  return fc.oneof(
    { weight: 30, arbitrary: createTextArbitrary(typicalLength) },
    { weight: 1, arbitrary: createTextArbitrary(5000) },
  );
}

function createListArbitrary(arbitrary, minLength, maxLength) {
  return fc.array(arbitrary, { minLength, maxLength, size: 'max' });
}

const amountArbitrary = fc.nat();

const reportArbitrary = fc.record({
  condition: createFieldArbitrary(1500),
  strategy: createFieldArbitrary(1500),
  budgetBasis: createFieldArbitrary(200),
  budgetMinUsd: amountArbitrary,
  budgetRecommendedUsd: amountArbitrary,
  preparationTasks: createListArbitrary(createFieldArbitrary(200), 0, 6),
  photoTips: createListArbitrary(createFieldArbitrary(250), 1, 6),
  palette: createListArbitrary(
    fc.record({
      hex: fc.constant('#102030'),
      name: createFieldArbitrary(40),
      usage: createFieldArbitrary(100),
    }),
    5,
    5,
  ),
  furniture: createListArbitrary(
    fc.record({
      name: createFieldArbitrary(100),
      spec: createFieldArbitrary(200),
      purpose: createFieldArbitrary(200),
      priority: fc.constantFrom(...LEVELS),
      estimatedCostUsd: fc.option(amountArbitrary),
    }),
    1,
    15,
  ),
});

const roomArbitrary = fc
  .tuple(
    reportArbitrary,
    fc.constantFrom(null, createPhotoBase64(40, 30), createPhotoBase64(30, 40)),
  )
  .map(([report, photoBase64]) => createRoom(report, photoBase64));

const planArbitrary = fc.record({
  propertyName: fc.constantFrom('', 'W'.repeat(80), 'Wide Way '.repeat(8)),
  agentName: fc.constantFrom('', 'Agent Name', 'W'.repeat(60)),
  agency: fc.constantFrom('', 'Agency Name', 'W'.repeat(80)),
  hasSummaryPage: fc.boolean(),
  rooms: createListArbitrary(roomArbitrary, 1, 2),
});

function createLargePlan() {
  const sentences = fc.sample(fc.lorem({ maxCount: 16, size: 'max' }), {
    seed: SEED,
    numRuns: 20 * 15 * 3,
  });
  const createLongItem = (_, index) =>
    createItem({
      name: sentences.pop(),
      spec: sentences.pop(),
      purpose: sentences.pop(),
      priority: LEVELS[index % LEVELS.length],
    });
  return {
    rooms: Array.from({ length: 20 }, () =>
      createRoom({ furniture: Array.from({ length: 15 }, createLongItem) }),
    ),
  };
}

function findClippedRuns({ textRuns, height }) {
  return textRuns.filter(
    run =>
      run.left < CONTENT_LEFT ||
      run.right > CONTENT_RIGHT ||
      run.top < MIN_EDGE_DISTANCE ||
      run.bottom > height - MIN_EDGE_DISTANCE,
  );
}

function findOverlappingRuns({ textRuns }) {
  return textRuns.filter(run =>
    textRuns.some(
      otherRun =>
        otherRun !== run &&
        otherRun.left < run.right &&
        run.left < otherRun.right &&
        otherRun.top < run.bottom &&
        run.top < otherRun.bottom,
    ),
  );
}

function findStrandedHeadings({ textRuns }) {
  const footerTop = textRuns.find(run => /^Page \d+ of/.test(run.text)).top;
  const bodyRuns = textRuns.filter(run => run.bottom < footerTop);
  const hasContent = heading =>
    bodyRuns.some(
      run =>
        run.bottom > heading.top &&
        !HEADING.test(run.text) &&
        run.text !== 'Est. cost',
    );
  return bodyRuns.filter(run => HEADING.test(run.text) && !hasContent(run));
}

function countSampleCharacters(text) {
  return [...text].filter(character => SAMPLE_CHARACTERS.includes(character))
    .length;
}

function expectSoundLayout({ pages }) {
  expect(pages.flatMap(findClippedRuns)).toEqual([]);
  expect(pages.flatMap(findOverlappingRuns)).toEqual([]);
  expect(pages.flatMap(findStrandedHeadings)).toEqual([]);
}

function assertForAnyPlan(checkPdf) {
  return fc.assert(
    fc.asyncProperty(planArbitrary, async plan =>
      checkPdf(await buildAndReadPlan(plan), plan),
    ),
    { seed: SEED, numRuns: 12, endOnFailure: true },
  );
}

test('no text is clipped, overlaps or is a stranded heading, for any plan', async () => {
  await assertForAnyPlan(expectSoundLayout);
});

test('every character of the reports is printed once, for any plan', async () => {
  await assertForAnyPlan(({ text }, plan) => {
    expect(countSampleCharacters(text)).toBe(
      countSampleCharacters(JSON.stringify(plan)),
    );
  });
});

test('a paragraph longer than a page keeps its word order', async () => {
  const words = Array.from({ length: 1500 }, (_, index) => `w${index}`);
  const { text } = await buildAndReadPlan({
    rooms: [createRoom({ strategy: words.join(' ') })],
  });
  expect(text.match(/\bw\d+/g)).toEqual(words);
});

test.each([
  ['landscape', createPhotoBase64(40, 30)],
  ['portrait', createPhotoBase64(30, 40)],
])(
  'a room with a %s photo has an overview page and a checklist page',
  async (_, photoBase64) => {
    const { pages } = await buildAndReadPlan({
      hasSummaryPage: false,
      rooms: [createRoom({}, photoBase64)],
    });
    expect(pages.map(page => page.text)).toEqual([
      expect.stringContaining('Color palette'),
      expect.stringContaining('Do first, at no cost'),
    ]);
  },
);

describe('20 rooms of 15 long items', () => {
  let pdf;
  beforeAll(async () => {
    pdf = await buildAndReadPlan(createLargePlan());
  });

  test('have no clipped text, overlap or stranded heading', () => {
    expectSoundLayout(pdf);
  });

  test('repeat the heading of a list that continues on the next page', () => {
    expect(pdf.text).toContain('Furniture and props (continued) Est. cost');
  });

  test('take less than 300 KB with photos of negligible size', () => {
    expect(pdf.byteLength).toBeLessThan(300000);
  });
});
