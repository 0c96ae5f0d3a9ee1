import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker, Polyline } from 'react-native-maps';

const EDGE_PADDING = { top: 80, right: 48, bottom: 72, left: 48 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const STREET_LEVEL_DELTA = 0.01;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const toStreetRegion = (point) => ({
  ...toCoordinate(point),
  latitudeDelta: STREET_LEVEL_DELTA,
  longitudeDelta: STREET_LEVEL_DELTA,
});

/**
 * Draws `pins` (`{ key, lat, lng, label, zIndex, element, onPress? }`) and the `line` through its
 * points, and fits the view to the pins whenever their number changes. Needs at least one pin.
 */
function MapView({ pins, line, lineColor }) {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);

  const fitToPins = useEffectEvent(() => {
    if (pins.length === 1) map.current.animateToRegion(toStreetRegion(pins[0]));
    else map.current.fitToCoordinates(pins.map(toCoordinate), { edgePadding: EDGE_PADDING });
  });

  // Android's map throws when it is asked to fit before it has a size.
  useEffect(() => {
    if (isReady && hasLayout) fitToPins();
  }, [isReady, hasLayout, pins.length]);

  return (
    <NativeMapView
      ref={map}
      initialRegion={toStreetRegion(pins[0])}
      onMapReady={() => setIsReady(true)}
      onLayout={() => setHasLayout(true)}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {line.length > 1 && (
        <Polyline coordinates={line.map(toCoordinate)} strokeColor={lineColor} strokeWidth={4} />
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.key}
          coordinate={toCoordinate(pin)}
          anchor={CENTER_ANCHOR}
          zIndex={pin.zIndex}
          accessibilityLabel={pin.label}
          onPress={pin.onPress}
        >
          {pin.element}
        </Marker>
      ))}
    </NativeMapView>
  );
}

/** Returns the map component, or null on an Android build without a key, where the map crashes. */
export function selectMapView() {
  const lacksApiKey = Platform.OS === 'android' && !Constants.expoConfig.extra.hasAndroidMapsKey;
  return lacksApiKey ? null : MapView;
}
