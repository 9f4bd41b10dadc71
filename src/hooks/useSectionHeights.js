import { useState } from 'react';

import { REPORT_SECTIONS } from '../constants/sections.js';

// A position is { sectionKey, offset }: a distance below the top of a section.
// It stays meaningful on a screen whose sections start elsewhere.
function createSectionHeights() {
  const heights = new Map();

  return {
    setHeight: (sectionKey, height) => heights.set(sectionKey, height),
    hasAllHeights: () => heights.size === REPORT_SECTIONS.length,

    /** distance is measured from the top of the first section. */
    getPosition(distance) {
      let offset = distance;
      for (const { key } of REPORT_SECTIONS) {
        const height = heights.get(key) ?? 0;
        if (offset < height) {
          return { sectionKey: key, offset };
        }
        offset -= height;
      }
      return null;
    },

    getDistance({ sectionKey, offset }) {
      const index = REPORT_SECTIONS.findIndex(({ key }) => key === sectionKey);
      return REPORT_SECTIONS.slice(0, index).reduce(
        (distance, { key }) => distance + (heights.get(key) ?? 0),
        offset,
      );
    },
  };
}

export function useSectionHeights() {
  const [sectionHeights] = useState(createSectionHeights);
  return sectionHeights;
}
