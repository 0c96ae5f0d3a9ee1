import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Column from './Column';
import Touchable from './Touchable';

/** A switch whose title is part of the target. `isCompact` suits a header. */
export default function Toggle({ title, subtitle, value, onChange, isCompact, style, ...props }) {
  const colors = useColors();
  const trackStyle = {
    backgroundColor: value ? colors.primaryFill : colors.borderStrong,
    alignItems: value ? 'flex-end' : 'flex-start',
  };

  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      {...props}
    >
      <Column style={isCompact ? styles.compactText : styles.text}>
        <AppText
          variant={isCompact ? 'caption' : 'bodyStrong'}
          color={isCompact ? 'textSecondary' : 'text'}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      <View style={[styles.track, trackStyle]}>
        <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  text: { flex: 1 },
  compactText: { flexShrink: 1 },
  track: { width: 44, padding: 2, borderRadius: Radius.pill },
  thumb: { width: 22, height: 22, borderRadius: Radius.pill },
});
