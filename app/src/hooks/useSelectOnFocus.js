import { useState } from 'react';

/**
 * Returns the TextInput props that select the text on focus, around `onChangeText` and `onBlur`.
 * Android also selects on the next layout of a focused input, which would drop typed digits, so
 * the selection is off from the first keystroke until blur.
 */
export default function useSelectOnFocus({ onChangeText, onBlur }) {
  const [isTyping, setIsTyping] = useState(false);

  return {
    selectTextOnFocus: !isTyping,
    onChangeText(text) {
      setIsTyping(true);
      onChangeText(text);
    },
    onBlur() {
      setIsTyping(false);
      onBlur?.();
    },
  };
}
