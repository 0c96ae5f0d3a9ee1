import { randomUUID } from 'node:crypto';

import { getRowKey } from './versionedStore';

const RETAINED_LIST_COUNT = 50;

/** Splits a fixed list of store entries into pages. The last page carries `finalCursor`. */
export function createPager(pageRows) {
  const lists = new Map();

  function readPage(listId, offset) {
    const { entries, finalCursor } = lists.get(listId);
    const end = Math.min(offset + pageRows, entries.length);
    const hasMore = end < entries.length;
    const tables = {};
    const deletions = {};
    for (const { tableName, row, isDeleted } of entries.slice(offset, end)) {
      if (isDeleted) (deletions[tableName] ??= []).push(getRowKey(tableName, row));
      else (tables[tableName] ??= []).push(row);
    }
    return {
      cursor: hasMore ? `${listId}+${end}` : finalCursor,
      hasMore,
      progress: { done: end, total: entries.length },
      tables,
      deletions,
    };
  }

  return {
    readFirstPage({ entries, finalCursor, owner }) {
      const listId = randomUUID();
      lists.set(listId, { entries, finalCursor, owner });
      const page = readPage(listId, 0);
      if (!page.hasMore) lists.delete(listId);
      if (lists.size > RETAINED_LIST_COUNT) lists.delete(lists.keys().next().value);
      return page;
    },

    /** Returns null unless `cursor` continues a retained list of the same `owner`. */
    readNextPage({ cursor, owner }) {
      const [listId, offset] = cursor.split('+');
      const isRetained = lists.has(listId) && lists.get(listId).owner === owner;
      return isRetained ? readPage(listId, Number(offset)) : null;
    },
  };
}
