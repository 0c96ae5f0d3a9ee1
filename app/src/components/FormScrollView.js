import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { Spacing } from '../constants/theme';

// Room for the input's border and its error message.
const INPUT_CLEARANCE = Spacing.xxl;

/**
 * A ScrollView that reveals its focused input once the keyboard has shortened it. Android does that
 * by itself, but iOS does not.
 */
export default function FormScrollView(props) {
  const scrollRef = useRef(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealInput(_x, y, _width, height) {
      const offset = y + height + INPUT_CLEARANCE - viewport.current.height;
      if (offset > viewport.current.offset) scrollRef.current?.scrollTo({ y: Math.min(offset, y) });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = scrollRef.current.getInnerViewRef();
      // An input outside `content` cannot be measured, so revealInput is not called for it.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, revealInput);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      {...props}
    />
  );
}
