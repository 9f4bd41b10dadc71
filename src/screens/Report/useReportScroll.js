import { useCallback, useRef, useState } from 'react';

import { SPACING } from '../../constants/theme.js';
import { useSectionHeights } from '../../hooks/useSectionHeights.js';

/**
 * Scrolls the Report to a section position, below a top bar of barHeight.
 * initialPosition is applied once the title and all sections are measured.
 */
export function useReportScroll({ initialPosition, barHeight, photoHeight }) {
  const scrollRef = useRef(null);
  const titleHeightRef = useRef(null);
  const pendingPositionRef = useRef(initialPosition);
  const sectionHeights = useSectionHeights();
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);

  const scrollToPosition = useCallback(
    position => {
      const sectionsTop = titleHeightRef.current - barHeight;
      const y = sectionsTop + sectionHeights.getDistance(position);
      scrollRef.current.scrollTo({ y, animated: false });
    },
    [barHeight, sectionHeights],
  );

  const applyPendingPosition = useCallback(() => {
    const isMeasured =
      titleHeightRef.current !== null && sectionHeights.hasAllHeights();
    if (pendingPositionRef.current && isMeasured) {
      scrollToPosition(pendingPositionRef.current);
      pendingPositionRef.current = null;
    }
  }, [scrollToPosition, sectionHeights]);

  const handleSectionHeight = useCallback(
    (sectionKey, height) => {
      sectionHeights.setHeight(sectionKey, height);
      applyPendingPosition();
    },
    [applyPendingPosition, sectionHeights],
  );

  return {
    scrollRef,
    isPhotoHidden,
    handleSectionHeight,
    handleTitleLayout(event) {
      titleHeightRef.current = event.nativeEvent.layout.height;
      applyPendingPosition();
    },
    handleScroll(event) {
      const scrollY = event.nativeEvent.contentOffset.y;
      setIsPhotoHidden(scrollY > photoHeight - barHeight - SPACING.xxl);
    },
    scrollToDescription: () =>
      scrollToPosition({ sectionKey: 'description', offset: -SPACING.lg }),
  };
}
