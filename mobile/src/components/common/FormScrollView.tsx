import { createContext, type ReactNode, type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { SPACING } from '../../styles/theme';

/** A form field stores its container here while it has focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({ current: null });

/** Keeps the focused field, with its hint or error, in view when the keyboard shrinks the viewport. */
export function FormScrollView({
  children,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const offsetRef = useRef(0);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + SPACING.sm - layout.height);
      if (offsetRef.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <FocusedFieldContext value={focusedFieldRef}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.container}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => (offsetRef.current = event.nativeEvent.contentOffset.y)}
        onLayout={scrollToFocusedField}
        {...scrollViewProps}
      >
        <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </FocusedFieldContext>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
