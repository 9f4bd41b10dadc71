import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import layout from './layout.js';
import Screen from './Screen.js';
import ScreenHeader from './ScreenHeader.js';

// Leaves the label above a focused field in view.
const FIELD_TOP_MARGIN = SPACING.xxl + SPACING.sm;

/** A tab screen whose focused field scrolls clear of the keyboard. ref has scrollTo(y). */
export default function FormScreen({ title, subtitle, footer, ref, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  useImperativeHandle(ref, () => ({
    scrollTo(y) {
      scrollRef.current.scrollTo({ y, animated: false });
    },
  }));

  const revealFocusedField = useCallback(() => {
    if (isKeyboardVisible) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (x, y) =>
          scrollRef.current.scrollTo({ y: Math.max(0, y - FIELD_TOP_MARGIN) }),
      );
    }
  }, [isKeyboardVisible]);

  // The scroll view can shrink before or after the keyboard event, so both reveal the field.
  useEffect(revealFocusedField, [revealFocusedField]);

  return (
    <Screen
      hasTabBar
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          isCollapsed={isKeyboardVisible}
        />
      }
      footer={footer}
    >
      <ScrollView
        ref={scrollRef}
        onLayout={revealFocusedField}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={layout.content}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
