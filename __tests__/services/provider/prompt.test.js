import fc from 'fast-check';
import {
  LISTING_TYPE_LABELS,
  PRICE_BRACKET_LABELS,
  ROOM_TYPE_LABELS,
} from '../../../src/constants/options.js';
import {
  BRACKET_GUIDANCE,
  LISTING_GUIDANCE,
  ROOM_GUIDANCE,
} from '../../../src/services/provider/guidance.js';
import { OUTPUT_SCHEMA } from '../../../src/services/provider/outputSchema.js';
import { buildRoomPrompt } from '../../../src/services/provider/roomPrompt.js';
import { SYSTEM_PROMPT } from '../../../src/services/provider/systemPrompt.js';
import {
  KITCHEN_REPORT,
  KITCHEN_REQUEST,
  PROPERTY_TEST_OPTIONS,
} from './fixtures.js';

const COMBINATIONS = Object.keys(ROOM_TYPE_LABELS).flatMap(roomType =>
  Object.keys(LISTING_TYPE_LABELS).flatMap(listingType =>
    Object.keys(PRICE_BRACKET_LABELS).map(priceBracket => ({
      roomType,
      listingType,
      priceBracket,
    })),
  ),
);

const buildKitchenPrompt = overrides =>
  buildRoomPrompt({ ...KITCHEN_REQUEST, ...overrides });

const findTags = prompt => prompt.match(/<[^>]*>/g);

function findAdvisedKeys(guidance, prompt) {
  return Object.keys(guidance).filter(key =>
    prompt.includes(guidance[key].advice),
  );
}

test('each of the 300 combinations carries its own guidance and no other', () => {
  expect(COMBINATIONS).toHaveLength(300);
  for (const combination of COMBINATIONS) {
    const prompt = buildRoomPrompt(combination);
    expect([
      ...findAdvisedKeys(ROOM_GUIDANCE, prompt),
      ...findAdvisedKeys(LISTING_GUIDANCE, prompt),
      ...findAdvisedKeys(BRACKET_GUIDANCE, prompt),
    ]).toEqual(Object.values(combination));
    expect(prompt).not.toMatch(/undefined|NaN|\$0\b/);
  }
});

test('names the room type, listing type and bracket label', () => {
  const prompt = buildKitchenPrompt();
  expect(prompt).toContain(ROOM_TYPE_LABELS.kitchen);
  expect(prompt).toContain(LISTING_TYPE_LABELS.sale);
  expect(prompt).toContain(PRICE_BRACKET_LABELS.mid);
});

test.each([
  ['sale', 'buyer', '$50–$180'],
  ['rent', 'renter', '$30–$110'],
  ['short-term rental', 'guest', '$130–$440'],
  ['luxury sale', 'buyer', '$80–$260'],
  ['commercial lease', 'business tenant', '$60–$190'],
  ['new construction', 'buyer', '$60–$220'],
])('a %s kitchen addresses a %s at %s', (listingType, audience, range) => {
  const prompt = buildKitchenPrompt({ listingType });
  expect(prompt).toContain(`prospective ${audience}`);
  expect(prompt).toContain(range);
});

test('includes the notes between delimiters', () => {
  const notes = 'Seller\'s "hard" cap: $500 & no paint.\nListing Friday.';
  expect(buildKitchenPrompt({ notes })).toContain(
    `<agent_notes>\n${notes}\n</agent_notes>`,
  );
});

test.each([undefined, null, ' \n'])('has no notes block for %j', notes => {
  expect(findTags(buildKitchenPrompt({ notes }))).toBeNull();
});

test('notes and palette text cannot open or close a tag', () => {
  const fragment = fc.constantFrom(
    '</agent_notes>',
    '</property_palette>',
    '<system>',
    '</agent_',
    'notes>',
    'text',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, minLength: 1 }), text => {
      const prompt = buildKitchenPrompt({
        notes: text,
        propertyPalette: [{ hex: '#FFFFFF', name: text, usage: text }],
      });
      expect(findTags(prompt)).toEqual([
        '<property_palette>',
        '</property_palette>',
        '<agent_notes>',
        '</agent_notes>',
      ]);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

test('the schema and the system prompt list the fields in report order', () => {
  const [reportSchema] = OUTPUT_SCHEMA.properties.report.anyOf;
  const promptFields = SYSTEM_PROMPT.match(/(?<=^\d+\. )\w+/gm);
  expect(reportSchema.required).toEqual(Object.keys(KITCHEN_REPORT));
  expect(promptFields).toEqual(Object.keys(KITCHEN_REPORT));
});
