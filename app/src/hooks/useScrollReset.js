import { useEffect, useRef } from 'react';

/** Returns a ref for a List, which scrolls to its start whenever `resetKey` changes. */
export default function useScrollReset(resetKey) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
