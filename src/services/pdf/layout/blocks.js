// An element is `{ type, x, y, width, height, ... }`, where type is 'text' (one
// line), 'box', 'gradient', 'photo' or 'link'. A block is `{ height, elements }`.
// x is measured from the left of the page and y from the top of the block.

export function createSpacer(height) {
  return { height, elements: [] };
}

export function createElementBlock(type, properties) {
  return {
    height: properties.height,
    elements: [{ type, y: 0, ...properties }],
  };
}

export function createBox(properties) {
  return createElementBlock('box', properties);
}

export function offsetElements(elements, offsetY) {
  return elements.map(element => ({ ...element, y: element.y + offsetY }));
}

export function padBlock(block, paddingTop, paddingBottom = 0) {
  return {
    height: paddingTop + block.height + paddingBottom,
    elements: offsetElements(block.elements, paddingTop),
  };
}

export function centerBlock(block, height) {
  const padding = (height - block.height) / 2;
  return padBlock(block, padding, padding);
}

/** Places blocks one below another. Falsy entries are skipped. */
export function stackBlocks(blocks) {
  const stack = createSpacer(0);
  for (const block of blocks.filter(Boolean)) {
    stack.elements.push(...offsetElements(block.elements, stack.height));
    stack.height += block.height;
  }
  return stack;
}

/** Aligns the tops of blocks; later ones draw over earlier ones. Falsy entries are skipped. */
export function overlayBlocks(blocks) {
  const layers = blocks.filter(Boolean);
  return {
    height: Math.max(...layers.map(layer => layer.height)),
    elements: layers.flatMap(layer => layer.elements),
  };
}

/** Returns [head, tail], where head has the elements that end within maxHeight. */
export function splitBlock(block, maxHeight) {
  const isInHead = element => element.y + element.height <= maxHeight;
  const tailElements = block.elements.filter(element => !isInHead(element));
  const tailY = tailElements.reduce(
    (minY, element) => Math.min(minY, element.y),
    block.height,
  );
  return [
    { height: maxHeight, elements: block.elements.filter(isInHead) },
    {
      height: block.height - tailY,
      elements: offsetElements(tailElements, -tailY),
    },
  ];
}

/** Divides `{ x, width }` into columnCount equal columns. */
export function divideColumns({ x, width }, columnCount, gap) {
  const columnWidth = (width - gap * (columnCount - 1)) / columnCount;
  return Array.from({ length: columnCount }, (_, index) => ({
    x: x + index * (columnWidth + gap),
    width: columnWidth,
  }));
}

export function insetColumn({ x, width }, leftInset, rightInset = 0) {
  return { x: x + leftInset, width: width - leftInset - rightInset };
}
