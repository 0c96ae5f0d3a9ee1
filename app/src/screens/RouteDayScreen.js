import { useState } from 'react';

import Banner from '../components/Banner';
import CustomerToolbar from '../components/customers/CustomerToolbar';
import QueryContent from '../components/QueryContent';
import OffRouteMatches from '../components/route/OffRouteMatches';
import RouteDayHeader from '../components/route/RouteDayHeader';
import RouteDayList from '../components/route/RouteDayList';
import Screen from '../components/Screen';
import AddVisitSheet from '../components/visits/AddVisitSheet';
import VisitMenu from '../components/visits/VisitMenu';
import { filterCustomers } from '../domain/customerMatching';
import useRouteDay from '../hooks/useRouteDay';

export default function RouteDayScreen({ navigation }) {
  const routeDay = useRouteDay();
  const { date, today, routeId, dayQuery } = routeDay;
  const [typedText, setTypedText] = useState('');
  const [menuCustomer, setMenuCustomer] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const searchText = typedText.trim();
  const dueCustomers = dayQuery.data?.customers ?? [];
  const matches = filterCustomers(dueCustomers, searchText);
  const dayActions = {
    onOpenPlan: () => navigation.navigate('VisitPlan', { routeId, date }),
    onAddCustomer: () => setIsAdding(true),
  };

  const header = (
    <>
      <RouteDayHeader routeDay={routeDay} {...dayActions} />
      <CustomerToolbar
        searchText={typedText}
        onChangeSearchText={setTypedText}
        sort={routeDay.sort}
        onChangeSort={routeDay.setSort}
      />
      {date !== today && (
        <Banner
          tone="primary"
          icon="today-outline"
          message={date < today ? 'A past day' : 'A day ahead'}
          actionLabel="Back to today"
          onAction={() => routeDay.selectDate(today)}
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      <QueryContent query={dayQuery}>
        {(day) =>
          searchText && matches.length === 0 ? (
            <OffRouteMatches
              searchText={searchText}
              onClearSearch={() => setTypedText('')}
              onOpenMenu={setMenuCustomer}
            />
          ) : (
            <RouteDayList
              routeDay={routeDay}
              day={day}
              matches={matches}
              searchText={searchText}
              onOpenMenu={setMenuCustomer}
              {...dayActions}
            />
          )
        }
      </QueryContent>
      <VisitMenu customer={menuCustomer} date={date} onClose={() => setMenuCustomer(null)} />
      {isAdding && (
        <AddVisitSheet
          date={date}
          dueCustomerIds={dueCustomers.map(({ id }) => id)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
