import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../components/Button';
import CountBadge from '../components/CountBadge';
import ActiveFilters from '../components/customers/ActiveFilters';
import CustomerFilterSheet from '../components/customers/CustomerFilterSheet';
import CustomerToolbar from '../components/customers/CustomerToolbar';
import {
  listActiveOptions,
  listFilterGroups,
  toFilters,
  toggleFilterValue,
} from '../components/customers/filterGroups';
import PortfolioCard from '../components/customers/PortfolioCard';
import EmptyState from '../components/EmptyState';
import List from '../components/List';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import SyncNotice from '../components/sync/SyncNotice';
import TabHeader from '../components/TabHeader';
import { Spacing } from '../constants/theme';
import { getCustomerFilterValues, NAME_SORT } from '../db/customerSearch';
import useCustomerSearch from '../hooks/useCustomerSearch';
import useFormatter from '../hooks/useFormatter';
import useLocalQuery from '../hooks/useLocalQuery';
import useLocalTime from '../hooks/useLocalTime';
import useScrollReset from '../hooks/useScrollReset';
import useSellerFilter from '../hooks/useSellerFilter';
import useSetting from '../hooks/useSetting';

export default function CustomersScreen({ navigation }) {
  const localTime = useLocalTime();
  const sellerCode = useSellerFilter();
  const [text, setText] = useState('');
  const [sort, setSort, isSortLoading] = useSetting('customerSort', NAME_SORT);
  const [selectedFilters, setSelectedFilters] = useState({});
  const [isFiltering, setIsFiltering] = useState(false);
  const filterValues = useLocalQuery(getCustomerFilterValues, { sellerCode }).data;
  const groups = listFilterGroups(filterValues, useFormatter());
  const activeOptions = listActiveOptions(groups, selectedFilters);
  const filters = toFilters(activeOptions);
  const { query, loadMore, criteriaKey } = useCustomerSearch(
    isSortLoading ? null : { text, sort, filters, sellerCode },
  );
  const listRef = useScrollReset(criteriaKey);

  function clearCriteria() {
    setText('');
    setSelectedFilters({});
  }

  const header = (
    <>
      <TabHeader title="Customers" />
      <CustomerToolbar
        searchText={text}
        onChangeSearchText={setText}
        sort={sort}
        onChangeSort={setSort}
      >
        <Button
          label={activeOptions.length > 0 ? `Filters, ${activeOptions.length} active` : 'Filters'}
          icon="options-outline"
          variant="field"
          size="small"
          onPress={() => setIsFiltering(true)}
        >
          <CountBadge count={activeOptions.length} />
        </Button>
      </CustomerToolbar>
      <ActiveFilters
        options={activeOptions}
        result={query.data}
        onRemove={({ name, value }) => setSelectedFilters(toggleFilterValue(filters, name, value))}
      />
    </>
  );
  const noMatches = (
    <EmptyState
      icon="search-outline"
      title="No customers match"
      message="Check the spelling, or remove a filter."
      actionLabel="Show all customers"
      onAction={clearCriteria}
    />
  );
  const noCustomers = (
    <EmptyState
      icon="people-outline"
      title="No customers yet"
      message="Your office assigns customers, and they arrive with a sync."
      actionLabel="Go to Sync"
      onAction={() => navigation.navigate('Sync')}
    />
  );

  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {({ customers, totalCount }) => (
          <List
            ref={listRef}
            isRefreshable
            data={customers}
            onEndReached={loadMore}
            onEndReachedThreshold={2}
            ListHeaderComponent={<SyncNotice style={styles.notice} />}
            renderItem={({ item }) => (
              <PortfolioCard customer={item} searchText={text} localTime={localTime} />
            )}
            empty={totalCount > 0 ? noMatches : noCustomers}
          />
        )}
      </QueryContent>
      {isFiltering && (
        <CustomerFilterSheet
          groups={groups}
          filters={filters}
          matchCount={query.data?.matchCount ?? 0}
          onChange={setSelectedFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: Spacing.sm },
});
