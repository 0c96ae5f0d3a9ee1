import { useState } from 'react';
import { PRODUCT_PAGE_SIZE, searchProducts } from '../db/productQueries';
import useLocalQuery from './useLocalQuery';
import useScrollReset from './useScrollReset';

/** Holds the text and filters of a product search, and its result. Pass `listRef` to its List. */
export default function useProductSearch({ customerId, initialText = '', initialFilters = {} }) {
  const [criteria, setCriteria] = useState({
    text: initialText,
    filters: initialFilters,
    limit: PRODUCT_PAGE_SIZE,
  });
  const query = useLocalQuery(searchProducts, { ...criteria, customerId });
  const listRef = useScrollReset(JSON.stringify([criteria.text, criteria.filters]));

  function changeCriteria(changes) {
    setCriteria((current) => ({ ...current, ...changes, limit: PRODUCT_PAGE_SIZE }));
  }

  return {
    ...criteria,
    query,
    listRef,
    hasCustomer: Boolean(customerId),
    hasCriteria: criteria.text.trim() !== '' || Object.values(criteria.filters).some(Boolean),
    setText: (text) => changeCriteria({ text }),
    updateFilters: (changes) => changeCriteria({ filters: { ...criteria.filters, ...changes } }),
    clearFilters: () => changeCriteria({ filters: {} }),
    clearCriteria: () => changeCriteria({ text: '', filters: {} }),
    loadNextPage() {
      if (query.isStale || query.data.matchCount <= criteria.limit) return;
      setCriteria({ ...criteria, limit: criteria.limit * 2 });
    },
  };
}
