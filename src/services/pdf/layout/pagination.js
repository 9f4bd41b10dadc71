import { offsetElements, splitBlock, stackBlocks } from './blocks.js';

// A section is `{ blocks, spaceBefore, heading, continuationHeading }`. Only
// blocks is required. continuationHeading opens each further page of the section.

// A block up to this height moves to the next page whole.
const MAX_UNSPLIT_HEIGHT = 260;
// Holds the tallest heading and several lines, so a split strands no heading.
const MIN_SPLIT_HEIGHT = 130;

// Joining the heading to the first block keeps the two on one page.
function listBlocks({ heading, blocks: [firstBlock, ...otherBlocks] }) {
  return [stackBlocks([heading, firstBlock]), ...otherBlocks];
}

/** Returns the height of sections on a page of unlimited length. */
export function measureSections(sections) {
  return sections.reduce(
    (height, { spaceBefore = 0, heading, blocks }) =>
      height + spaceBefore + stackBlocks([heading, ...blocks]).height,
    0,
  );
}

/**
 * Flows sections between the y coordinates top and bottom, starting at firstTop
 * on the first page. Returns the pages, each an array of elements.
 */
export function paginateSections(sections, { firstTop, top, bottom }) {
  const pages = [[]];
  let cursorY = firstTop;

  function placeBlock(block) {
    pages[pages.length - 1].push(...offsetElements(block.elements, cursorY));
    cursorY += block.height;
  }

  function startPage(heading) {
    pages.push([]);
    cursorY = top;
    placeBlock(stackBlocks([heading]));
  }

  function flowBlock(block, section, isSectionStart) {
    const availableHeight = bottom - cursorY;
    if (block.height <= availableHeight) {
      placeBlock(block);
    } else if (
      block.height > MAX_UNSPLIT_HEIGHT &&
      availableHeight >= MIN_SPLIT_HEIGHT
    ) {
      const [head, tail] = splitBlock(block, availableHeight);
      placeBlock(head);
      // A closing rule alone does not justify a page.
      if (tail.elements.some(element => element.type === 'text')) {
        flowBlock(tail, section, false);
      }
    } else {
      startPage(isSectionStart ? null : section.continuationHeading);
      flowBlock(block, section, isSectionStart);
    }
  }

  for (const section of sections) {
    cursorY += section.spaceBefore ?? 0;
    listBlocks(section).forEach((block, index) =>
      flowBlock(block, section, index === 0),
    );
  }
  return pages;
}
