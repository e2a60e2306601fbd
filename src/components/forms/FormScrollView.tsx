import {createContext, useRef, type ReactElement, type RefObject} from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room for a line of error text beneath the field. */
const BOTTOM_MARGIN = 32;

/** A text field stores its box here for as long as it has the focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({
  current: null,
});

/** Scrolls the focused field into view when the keyboard shrinks the viewport. iOS does not do so for a multiline field. */
export function FormScrollView({
  children,
  ...props
}: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealFocusedField({nativeEvent}: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    if (!content.current) {
      return;
    }
    focusedField.current?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const bottom = top + height + BOTTOM_MARGIN;
        const minOffset = Math.min(top, bottom - viewportHeight);
        if (minOffset > scrollOffset.current) {
          scrollView.current?.scrollTo({y: minOffset});
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
      {...props}>
      <View ref={content}>
        <FocusedFieldContext value={focusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
