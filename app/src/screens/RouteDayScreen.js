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
import useRouteDay from '../hooks/useRouteDay';

export default function RouteDayScreen({ navigation }) {
  const [typedText, setTypedText] = useState('');
  const routeDay = useRouteDay(typedText.trim());
  const { date, today, routeId, dayQuery } = routeDay;
  const [menuCustomer, setMenuCustomer] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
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
          day.text && day.matchCount === 0 ? (
            <OffRouteMatches
              searchText={day.text}
              onClearSearch={() => setTypedText('')}
              onOpenMenu={setMenuCustomer}
            />
          ) : (
            <RouteDayList
              routeDay={routeDay}
              day={day}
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
          dueCustomerIds={dayQuery.data?.customerIds ?? []}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
