import { buildStagingPlan } from '../../../src/services/pdf/stagingPlan.js';
import {
  buildAndReadPlan,
  createItem,
  createPlan,
  createRoom,
  FONTS_BY_NAME,
} from './support/fixtures.js';

const THREE_ROOMS = [
  createRoom({ roomType: 'bedroom', roiScore: 9 }),
  createRoom({ roomType: 'kitchen', roiScore: 5, potential: 'Medium' }),
  createRoom({ roomType: 'bedroom', roiScore: 2, potential: 'Low' }),
];

describe('a property plan', () => {
  let pdf;
  beforeAll(async () => {
    pdf = await buildAndReadPlan({ rooms: THREE_ROOMS });
  });

  test('uses US Letter pages', () => {
    for (const page of pdf.pages) {
      expect(page).toMatchObject({ width: 612, height: 792 });
    }
  });

  test.each([
    '12 Example Street',
    '3 rooms · Mar 15, 2027',
    'Prepared by Agent Name Agency Name',
    'To do at no cost 6 tasks',
    'Minimum total $1,800',
    'Recommended total $3,750',
  ])('opens with a summary that has "%s"', expectedText => {
    expect(pdf.pages[0].text).toContain(expectedText);
  });

  test('lists the rooms in order and numbers those of one type', () => {
    expect(pdf.pages[0].text).toMatch(
      /1 Bedroom 1 High .* 2 Kitchen Medium .* 3 Bedroom 2 Low/,
    );
  });

  test('prints the page number, the agent and the disclaimer on every page', () => {
    pdf.pages.forEach(({ text }, index) => {
      expect(text).toContain(`Page ${index + 1} of ${pdf.pages.length}`);
      expect(text).toContain('Agent Name · Agency Name');
      expect(text).toContain('AI-generated, and all costs are estimates');
    });
  });

  test('is named after the property', () => {
    expect(pdf.fileName).toBe('Staging plan - 12 Example Street.pdf');
  });
});

test('a summary of several pages cites and links the first page of each room', async () => {
  const { pages } = await buildAndReadPlan({
    rooms: Array(20).fill(createRoom()),
  });
  const expectedPageNumbers = pages.flatMap(({ text }, index) =>
    /Room \d+ of 20/.test(text) ? [index + 1] : [],
  );
  const summaryPages = pages.slice(0, 2);

  const citedPageNumbers = summaryPages.flatMap(({ text }) =>
    [...text.matchAll(/\$1,250 (\d+)/g)].map(match => Number(match[1])),
  );
  const linkedPageNumbers = await Promise.all(
    summaryPages.map(page => page.readLinkedPageNumbers()),
  );

  expect(expectedPageNumbers).toHaveLength(20);
  expect(citedPageNumbers).toEqual(expectedPageNumbers);
  expect(linkedPageNumbers.flat()).toEqual(expectedPageNumbers);
});

describe('a single report', () => {
  let pdf;
  beforeAll(async () => {
    pdf = await buildAndReadPlan({ hasSummaryPage: false });
  });

  test('opens with the room, not a summary', () => {
    expect(pdf.text).toMatch(
      /^Staging plan Living Room 12 Example Street · For Sale · Mar 15, 2027/,
    );
    expect(pdf.text).not.toContain('Stage in this order');
  });

  test.each([
    'Staging ROI score 8 / 10 High Impact',
    'Minimum budget $600 Recommended budget $1,250 One month of rental.',
    'Condition Empty and freshly painted.',
    'Strategy Group the seating by the window.',
    'Moss #A0B0C2 Moss accents',
    'Do first, at no cost Dust the blinds Remove the boxes',
    'High priority Loveseat 60 in, gray wool Gives the room scale $340',
    'Low priority Floor lamp',
    'Photography tips 1 Stand in the doorway. 2 Turn on every lamp.',
  ])('has "%s"', expectedText => {
    expect(pdf.text).toContain(expectedText);
  });

  test('is named after the property and the room', () => {
    expect(pdf.fileName).toBe(
      'Staging plan - 12 Example Street - Living Room.pdf',
    );
  });
});

test('omits the notes and the buyer profile from text and metadata', async () => {
  const { text, metadata } = await buildAndReadPlan({
    rooms: [createRoom({ notes: 'PRIVATE', buyerProfile: 'PRIVATE' })],
  });
  expect(text + JSON.stringify(metadata)).not.toContain('PRIVATE');
});

test.each([null, undefined])(
  'omits the labels of optional fields that are %s',
  async value => {
    const room = createRoom({
      preparationTasks: value,
      budgetBasis: value,
      furniture: [createItem({ estimatedCostUsd: value })],
    });
    const { text } = await buildAndReadPlan({ rooms: [room] });
    expect(text).not.toMatch(/no cost|Est\. cost|null|undefined|NaN|\$0/);
  },
);

test('omits "Prepared by" without an agent and an agency', async () => {
  const { text } = await buildAndReadPlan({ agentName: '', agency: '' });
  expect(text).not.toContain('Prepared by');
});

describe('characters', () => {
  test('prints decomposed accents as precomposed letters', async () => {
    const name = 'Café Nguyễn Łódź';
    const pdf = await buildAndReadPlan({ agency: name.normalize('NFD') });
    expect(pdf.text).toContain(name);
    expect(pdf.unsupportedCharacters).toEqual([]);
  });

  test('replaces and reports each code point that the font lacks', async () => {
    const pdf = await buildAndReadPlan({
      propertyName: 'A東🏠東B',
      rooms: [createRoom({ photoTips: ['CЖD'] })],
    });
    expect(pdf.text).toMatch(/A□□□B.*C□D/);
    expect(pdf.unsupportedCharacters).toEqual(['東', '🏠', 'Ж']);
  });

  test('reports a combining mark with no precomposed form', async () => {
    const pdf = await buildAndReadPlan({ propertyName: 'q\u0301' });
    expect(pdf.unsupportedCharacters).toEqual(['\u0301']);
  });

  test('does not report characters of fields that are not printed', async () => {
    const pdf = await buildAndReadPlan({
      rooms: [createRoom({ notes: '東' })],
    });
    expect(pdf.unsupportedCharacters).toEqual([]);
  });

  test.each([
    ['direction marks', '\u202A12 Oak\u202C', '12 Oak'],
    ['line breaks and tabs', '12\n\tOak', '12 Oak'],
    ['a non-breaking hyphen', '12\u2011B', '12-B'],
    ['an okina', 'Hawai\u02BBi', 'Hawai‘i'],
    ['PDF delimiters', '(a\\b) <c>', '(a\\b) <c>'],
  ])('prints a name with %s', async (_, propertyName, expectedText) => {
    const pdf = await buildAndReadPlan({ propertyName });
    expect(pdf.text).toContain(`Staging plan ${expectedText} 1 room`);
    expect(pdf.unsupportedCharacters).toEqual([]);
  });
});

test('reports progress and yields to the event loop after each room', async () => {
  const events = [];
  await buildStagingPlan({
    plan: createPlan({ rooms: THREE_ROOMS }),
    fonts: FONTS_BY_NAME,
    onProgress: ({ completedRoomCount, roomCount }) => {
      events.push(`${completedRoomCount}/${roomCount}`);
      setTimeout(() => events.push('timer'), 0);
    },
  });
  expect(events).toEqual(['1/3', 'timer', '2/3', 'timer', '3/3', 'timer']);
});

test('rejects when a font is missing', async () => {
  await expect(
    buildStagingPlan({ plan: createPlan(), fonts: {} }),
  ).rejects.toThrow('fonts has no base64 data for "PlusJakartaSans-Regular".');
});
