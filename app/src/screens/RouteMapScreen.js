import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import BackHeader from '../components/BackHeader';
import Banner from '../components/Banner';
import IconButton from '../components/IconButton';
import LocationBanner from '../components/map/LocationBanner';
import NoStops from '../components/map/NoStops';
import RouteMap from '../components/map/RouteMap';
import StopPanel from '../components/map/StopPanel';
import StopPickerSheet from '../components/map/StopPickerSheet';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import { CONTENT_COLUMN, Radius, Spacing } from '../constants/theme';
import { listDueCustomers } from '../db/routeQueries';
import { hasCoordinates } from '../domain/coordinates';
import { MAX_ROUTE_STOPS } from '../domain/routeOptimization';
import { planRoute } from '../domain/routePlan';
import useFormatter from '../hooks/useFormatter';
import useLocalQuery from '../hooks/useLocalQuery';
import usePosition from '../hooks/usePosition';
import useServices from '../hooks/useServices';
import useToday from '../hooks/useToday';
import { formatCount, joinDetails } from '../utils/text';

export default function RouteMapScreen({ route }) {
  const { date, routeId } = route.params;
  const { MapView } = useServices();
  const { formatDistance } = useFormatter();
  const query = useLocalQuery(listDueCustomers, { date, routeId, today: useToday() });
  const { status, position, origin, retry } = usePosition();
  const [chosenIds, setChosenIds] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const placedCustomers = useMemo(() => query.data?.filter(hasCoordinates) ?? [], [query.data]);
  const unplacedCustomers = query.data?.filter((customer) => !hasCoordinates(customer));
  const plan = useMemo(() => {
    const isIncluded = ({ id, isVisited }) => (chosenIds ? chosenIds.includes(id) : !isVisited);
    return planRoute(origin, placedCustomers.filter(isIncluded));
  }, [origin, placedCustomers, chosenIds]);
  const selectedStop = plan.stops.find(({ id }) => id === selectedId) ?? plan.stops[0];
  const openPicker = () => setIsPickerOpen(true);

  const subtitle = joinDetails(
    selectedStop && formatCount(plan.stops.length, 'stop'),
    selectedStop && plan.totalKm > 0 && `${formatDistance(plan.totalKm)} in a straight line`,
  );
  const header = (
    <BackHeader title="Plan route" subtitle={subtitle}>
      {placedCustomers.length > 0 && (
        <IconButton icon="list" label="Choose stops" onPress={openPicker} />
      )}
    </BackHeader>
  );

  function renderPlan() {
    if (!selectedStop) {
      return (
        <NoStops
          hasPlacedCustomers={placedCustomers.length > 0}
          unplacedCustomers={unplacedCustomers}
          onChooseStops={openPicker}
        />
      );
    }
    return (
      <>
        <View style={MapView && styles.map}>
          {MapView && (
            <RouteMap
              plan={plan}
              position={position}
              selectedStop={selectedStop}
              onSelectStop={setSelectedId}
            />
          )}
          <View style={styles.banners}>
            <LocationBanner status={status} onRetry={retry} />
            {plan.excessCount > 0 && (
              <Banner
                message={`A route has at most ${MAX_ROUTE_STOPS} stops. Leave out ${plan.excessCount} to plan it.`}
                actionLabel="Choose"
                onAction={openPicker}
              />
            )}
          </View>
        </View>
        <StopPanel
          stops={plan.stops}
          selectedStop={selectedStop}
          unplacedCustomers={unplacedCustomers}
          onSelectStop={setSelectedId}
          style={styles.panel}
        />
      </>
    );
  }

  return (
    <Screen header={header}>
      <QueryContent query={query}>{renderPlan}</QueryContent>
      {isPickerOpen && (
        <StopPickerSheet
          customers={placedCustomers}
          includedIds={plan.stops.map(({ id }) => id)}
          onChange={setChosenIds}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 5, marginBottom: -Radius.sheet },
  banners: { ...CONTENT_COLUMN, gap: Spacing.sm, padding: Spacing.md, pointerEvents: 'box-none' },
  panel: { flex: 4 },
});
