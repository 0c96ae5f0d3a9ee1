import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Returns the keyboard's height, or 0. On Android it excludes the bottom safe-area inset. */
export default function useKeyboardHeight() {
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
