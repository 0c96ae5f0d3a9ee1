import useCustomerSearch from '../../hooks/useCustomerSearch';
import useLocalTime from '../../hooks/useLocalTime';
import { formatCount } from '../../utils/text';
import Banner from '../Banner';
import PortfolioCard from '../customers/PortfolioCard';
import EmptyState from '../EmptyState';
import List from '../List';
import QueryContent from '../QueryContent';

/** The matches among all customers, for a search that nobody on the day's route matches. */
export default function OffRouteMatches({ searchText, onClearSearch, onOpenMenu }) {
  const localTime = useLocalTime();
  const { query, loadMore } = useCustomerSearch({ text: searchText });
  return (
    <QueryContent query={query}>
      {({ customers, matchCount }) => (
        <List
          data={customers}
          onEndReached={loadMore}
          header={
            matchCount > 0 && (
              <Banner
                tone="primary"
                icon="people"
                message={`No match on this day. ${formatCount(matchCount, 'match', 'matches')} among all your customers.`}
              />
            )
          }
          renderItem={({ item }) => (
            <PortfolioCard
              customer={item}
              searchText={searchText}
              localTime={localTime}
              onOpenMenu={() => onOpenMenu(item)}
            />
          )}
          empty={
            <EmptyState
              icon="search-outline"
              title="No customers match"
              message="None of your customers has that code, name or town."
              actionLabel="Show the whole day"
              onAction={onClearSearch}
            />
          }
        />
      )}
    </QueryContent>
  );
}
