import {
  createBox,
  createElementBlock,
  stackBlocks,
} from '../../../src/services/pdf/layout/blocks.js';
import { paginateSections } from '../../../src/services/pdf/layout/pagination.js';

const LINE_HEIGHT = 100;

function createLines(...texts) {
  return stackBlocks(
    texts.map(text =>
      createElementBlock('text', { text, height: LINE_HEIGHT }),
    ),
  );
}

/** Returns the texts of each page, for pages that hold four lines. */
function paginateTexts(sections) {
  const bounds = { firstTop: 0, top: 0, bottom: 4 * LINE_HEIGHT };
  return paginateSections(sections, bounds).map(elements =>
    elements.map(element => element.text).join(' '),
  );
}

test('moves a heading to the next page together with its first block', () => {
  const sections = [
    { blocks: [createLines('1', '2', '3')] },
    { heading: createLines('heading'), blocks: [createLines('4')] },
  ];
  expect(paginateTexts(sections)).toEqual(['1 2 3', 'heading 4']);
});

test('splits a tall block and opens the next page with the continuation heading', () => {
  const section = {
    continuationHeading: createLines('continued'),
    blocks: [createLines('1', '2', '3', '4', '5')],
  };
  expect(paginateTexts([section])).toEqual(['1 2 3 4', 'continued 5']);
});

test('starts no page for the closing rule of a split block', () => {
  const block = stackBlocks([
    createLines('1', '2', '3', '4'),
    createBox({ height: 1 }),
  ]);
  expect(paginateTexts([{ blocks: [block] }])).toEqual(['1 2 3 4']);
});
