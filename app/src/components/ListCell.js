import { createContext, useContext } from 'react';
import { View } from 'react-native';

/** A ref to the current length of the list's data. */
export const ItemCountContext = createContext(null);

/**
 * Drops a layout event that arrives after its row left the data, as when a search narrows the list.
 * FlashList 2.3 throws on one: https://github.com/Shopify/flash-list/issues/2291
 */
export default function ListCell({ index, onLayout, ...props }) {
  const itemCount = useContext(ItemCountContext);

  function handleLayout(event) {
    if (index < itemCount.current) onLayout(event);
  }

  return <View onLayout={handleLayout} {...props} />;
}
