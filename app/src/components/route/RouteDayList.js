import { useNavigation } from '@react-navigation/native';

import useLocalTime from '../../hooks/useLocalTime';
import useScrollReset from '../../hooks/useScrollReset';
import Button from '../Button';
import List from '../List';
import Row from '../Row';
import SyncNotice from '../sync/SyncNotice';
import MissedVisitsBanner from '../visits/MissedVisitsBanner';
import DayProgressCard from './DayProgressCard';
import EmptyDay from './EmptyDay';
import StopCard from './StopCard';

/** The stops of `day` that match the search, under the day's progress and notices. */
export default function RouteDayList({ routeDay, day, onOpenMenu, onOpenPlan, onAddCustomer }) {
  const navigation = useNavigation();
  const localTime = useLocalTime();
  const { today, routeId, loadMore, criteriaKey } = routeDay;
  const { date, text, customers, progress } = day;
  const listRef = useScrollReset(criteriaKey);
  const header = (
    <>
      <SyncNotice />
      {customers.length > 0 && (
        <DayProgressCard
          progress={progress}
          isFuture={date > today}
          onPlanRoute={() => navigation.navigate('RouteMap', { date, routeId })}
        />
      )}
      {date === today && <MissedVisitsBanner routeId={routeId} />}
    </>
  );
  const footer = (
    <Row>
      <Button
        title="Add a customer"
        icon="add"
        variant="secondary"
        size="small"
        flex={4}
        onPress={onAddCustomer}
      />
      <Button
        title="Visit plan"
        icon="grid-outline"
        variant="secondary"
        size="small"
        flex={3}
        onPress={onOpenPlan}
      />
    </Row>
  );
  return (
    <List
      ref={listRef}
      isRefreshable
      data={customers}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      header={!text && header}
      footer={!text && footer}
      renderItem={({ item }) => (
        <StopCard
          customer={item}
          date={date}
          localTime={localTime}
          searchText={text}
          onOpenMenu={() => onOpenMenu(item)}
        />
      )}
      empty={<EmptyDay day={day} routeDay={routeDay} />}
    />
  );
}
