import useColors from '../../hooks/useColors';
import useServices from '../../hooks/useServices';
import PositionPin from './PositionPin';
import StopPin from './StopPin';

export default function RouteMap({ plan, position, selectedStop, onSelectStop }) {
  const { MapView } = useServices();
  const colors = useColors();

  const pins = plan.stops.map((stop) => {
    const isSelected = stop === selectedStop;
    return {
      // Android draws a marker's view once, so a changed look needs a new key.
      key: `${stop.id} ${stop.number} ${isSelected}`,
      lat: stop.lat,
      lng: stop.lng,
      label: `Pin: ${stop.name}`,
      zIndex: isSelected ? 2 : 1,
      element: <StopPin number={stop.number} isSelected={isSelected} />,
      onPress: () => onSelectStop(stop.id),
    };
  });
  if (position) {
    pins.push({
      ...position,
      key: 'position',
      label: 'Your position',
      zIndex: 0,
      element: <PositionPin />,
    });
  }

  return <MapView pins={pins} line={plan.line} lineColor={colors.primary} />;
}
