import { useRef, type ReactElement, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '../theme';

/** Room under the text for its hint or error. */
const BELOW_FIELD = spacing.xxl;

/**
 * Scrolls a form. The keyboard shrinks it after a field has taken the focus, and only iOS then leaves that
 * field out of sight.
 */
export function FormScroll(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function showFocusedField(room: number): void {
    if (!content.current) return;
    // Nothing is measured for a field that is not inside this content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + BELOW_FIELD - room);
      if (y > offset.current) scroll.current?.scrollTo({ y });
    });
  }

  const onIos: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => showFocusedField(nativeEvent.layout.height),
  };
  return (
    <ScrollView
      ref={scroll}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...(Platform.OS === 'ios' && onIos)}
    />
  );
}
