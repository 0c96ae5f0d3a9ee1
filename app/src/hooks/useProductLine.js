import { useStore } from 'zustand';

/** Returns the draft's line for `productId`, or undefined. Other lines' edits cause no render. */
export default function useProductLine(draftStore, productId) {
  return useStore(draftStore, ({ lines }) => lines.find((line) => line.productId === productId));
}
