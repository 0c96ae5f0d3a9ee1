import { useState } from 'react';
import { Pressable, StyleSheet, useColorScheme, View } from 'react-native';
import Svg, { G, Line, Polyline } from 'react-native-svg';

const PADDING = { top: 84, bottom: 64, horizontal: 40 };
const PIN_SIZE = 44;
const GRID_OFFSETS = Array.from({ length: 24 }, (_, index) => index * 72 - 200);
const PALETTES = {
  light: { land: '#ECEFE9', street: '#FFFFFF' },
  dark: { land: '#1C2230', street: '#2A3142' },
};

/** Returns an equirectangular projection, at one scale on both axes, that fits `points`. */
function createProjection(points, { width, height }) {
  const longitudeFactor = Math.cos((points[0].lat * Math.PI) / 180);
  const xs = points.map(({ lng }) => lng * longitudeFactor);
  const ys = points.map(({ lat }) => -lat);
  const getSpan = (values) => Math.max(...values) - Math.min(...values) || 0.01;
  const getCenter = (values) => (Math.max(...values) + Math.min(...values)) / 2;
  const innerHeight = height - PADDING.top - PADDING.bottom;
  const scale = Math.min((width - 2 * PADDING.horizontal) / getSpan(xs), innerHeight / getSpan(ys));

  return ({ lat, lng }) => ({
    x: width / 2 + (lng * longitudeFactor - getCenter(xs)) * scale,
    y: PADDING.top + innerHeight / 2 + (-lat - getCenter(ys)) * scale,
  });
}

/** Draws the pins and the line to scale over a decorative grid. */
export default function FakeMapView({ pins, line, lineColor }) {
  const [size, setSize] = useState({ width: 390, height: 440 });
  const { land, street } = PALETTES[useColorScheme()] ?? PALETTES.light;
  const project = createProjection(pins, size);
  const linePoints = line.map(project).map(({ x, y }) => `${x},${y}`);

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, { backgroundColor: land }]}
    >
      <Svg width="100%" height="100%">
        <G stroke={street} strokeWidth={6} transform="rotate(-5)">
          {GRID_OFFSETS.flatMap((offset) => [
            <Line key={`x${offset}`} x1={offset} x2={offset} y1={-200} y2={1600} />,
            <Line key={`y${offset}`} y1={offset} y2={offset} x1={-200} x2={1600} />,
          ])}
        </G>
        <Polyline
          points={linePoints.join(' ')}
          fill="none"
          stroke={lineColor}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
      {pins.map((pin) => {
        const { x, y } = project(pin);
        return (
          <Pressable
            key={pin.key}
            role={pin.onPress ? 'button' : 'img'}
            aria-label={pin.label}
            onPress={pin.onPress}
            style={[
              styles.pin,
              { left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2, zIndex: pin.zIndex },
            ]}
          >
            {pin.element}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
