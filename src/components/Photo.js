import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import layout from './layout.js';

/** Shows a placeholder when the file at uri is missing. Without label it is decorative. */
export default function Photo({ uri, label, style }) {
  const backgroundColor = useTheme().neutralBackground;
  const [failedUri, setFailedUri] = useState(null);

  return (
    <View style={[layout.center, styles.frame, { backgroundColor }, style]}>
      {failedUri === uri ? (
        <>
          <Icon
            name="image-off-outline"
            color="neutral"
            size={label ? SIZES.iconHero : SIZES.iconLarge}
          />
          {label && (
            <AppText variant="caption" color="neutral">
              Photo unavailable
            </AppText>
          )}
        </>
      ) : (
        <Image
          key={uri}
          source={{ uri }}
          accessible={Boolean(label)}
          aria-label={label}
          // Android decodes the file at the view's size instead of in full.
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', gap: SPACING.xs },
});
