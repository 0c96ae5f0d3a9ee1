import { useLayoutEffect, useState } from 'react';

/**
 * Returns the `value` and `onChangeText` of a controlled TextInput. Inside a Portal, the owner's
 * new `value` arrives one commit after the keystroke. TextInput would write the old text back in
 * between, which moves the cursor and ends the keyboard's composition.
 */
export default function useImmediateText({ value, onChangeText }) {
  const [typedText, setTypedText] = useState(null);

  // eslint-disable-next-line react-hooks/set-state-in-effect -- must batch with Portal's update
  useLayoutEffect(() => setTypedText(null), [typedText]);

  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text);
      onChangeText(text);
    },
  };
}
