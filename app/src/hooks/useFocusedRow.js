import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Keeps the row whose input has the focus above the keyboard. `listRef` refers to the List. Call
 * `setFocusedIndex` with the row's index on focus and with null on blur.
 */
export default function useFocusedRow(listRef) {
  const focusedIndexRef = useRef(null);
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => {
        setIsKeyboardVisible(true);
        const index = focusedIndexRef.current;
        if (index !== null) listRef.current?.scrollToIndex({ index, animated: true });
      }),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [listRef]);

  const setFocusedIndex = useCallback((index) => {
    focusedIndexRef.current = index;
  }, []);

  return { setFocusedIndex, isKeyboardVisible };
}
