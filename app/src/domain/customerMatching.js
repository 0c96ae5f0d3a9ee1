import { splitSearchTerms } from '../utils/searchText';

/** Returns the loaded `customers` whose searchText contains every word of `text`. */
export function filterCustomers(customers, text) {
  const terms = splitSearchTerms(text);
  return customers.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}
