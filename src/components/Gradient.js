import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme.js';

function getGradient(variant, colors) {
  const start = { stopColor: colors.gradientStart };
  const end = { stopColor: colors.gradientEnd };
  const shade = { stopColor: colors.photoShade };
  return {
    header: { x2: 1, from: start, to: end },
    button: { x2: 1, from: end, to: start },
    shade: {
      x2: 0,
      from: { ...shade, stopOpacity: 0.7 },
      to: { ...shade, stopOpacity: 0 },
    },
  }[variant];
}

/** Fills its parent, behind the parent's other children. */
export default function Gradient({ variant }) {
  const gradientId = useId();
  const { x2, from, to } = getGradient(variant, useTheme());
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={x2} y2={1}>
            <Stop offset={0} {...from} />
            <Stop offset={1} {...to} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'none' },
});
