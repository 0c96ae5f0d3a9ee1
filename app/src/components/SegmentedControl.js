import { StyleSheet, View } from 'react-native';

import { Radius, Size } from '../constants/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `options` are `{ value, title, icon? }`; an option with an icon shows only that. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.field }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                options.length > 2 && styles.denseSegment,
                isSelected && selectedStyle,
              ]}
            >
              {option.icon ? (
                <Icon name={option.icon} size={18} color={color} />
              ) : (
                <AppText variant="label" color={color} numberOfLines={1}>
                  {option.title}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // With a fixed height, Yoga measures the options; without, they would fill a parent row.
  track: { flexDirection: 'row', height: Size.touchTarget, borderRadius: Radius.control },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderRadius: Radius.control - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  denseSegment: { paddingHorizontal: 2 },
});
