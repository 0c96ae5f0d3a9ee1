import { useState } from 'react';

/**
 * Returns `[limit, doubleLimit]`. The limit returns to `pageSize` when `resetKey` changes. Each
 * load reads its list from the start, so doubling keeps the total work linear.
 */
export default function usePageLimit(pageSize, resetKey) {
  const [extension, setExtension] = useState(null);
  const limit = extension?.resetKey === resetKey ? extension.limit : pageSize;
  return [limit, () => setExtension({ resetKey, limit: limit * 2 })];
}
