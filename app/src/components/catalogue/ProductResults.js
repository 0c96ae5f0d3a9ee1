import { useNavigation } from '@react-navigation/native';
import EmptyState from '../EmptyState';
import List from '../List';
import QueryContent from '../QueryContent';

/** The paged list of a `useProductSearch` result, with its empty and no-results states. */
export default function ProductResults({ search, ...listProps }) {
  const navigation = useNavigation();
  const emptyState = search.hasCriteria ? (
    <EmptyState
      icon="search"
      title="No products match"
      message="Check the spelling, or use fewer filters."
      actionLabel="Clear search and filters"
      onAction={search.clearCriteria}
    />
  ) : (
    <EmptyState
      icon="grid-outline"
      title="No products yet"
      message="Products arrive from your company’s ERP with a sync."
      actionLabel="Open Sync"
      onAction={() => navigation.navigate('Sync')}
    />
  );

  return (
    <QueryContent query={search.query}>
      {({ products }) => (
        <List
          ref={search.listRef}
          data={products}
          empty={emptyState}
          onEndReached={search.loadNextPage}
          onEndReachedThreshold={2}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}
