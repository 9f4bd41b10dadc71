import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

import { MOTION_DURATION_MS } from '../constants/theme.js';

/** Returns an opacity that rises to 1 after mount, at once under Reduce Motion. */
export function useFadeIn() {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    let isMounted = true;
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced => {
      // The native driver throws when the animated view is gone.
      if (isMounted) {
        Animated.timing(opacity, {
          toValue: 1,
          duration: isReduced ? 0 : MOTION_DURATION_MS,
          useNativeDriver: true,
        }).start();
      }
    });
    return () => {
      isMounted = false;
    };
  }, [opacity]);

  return opacity;
}
