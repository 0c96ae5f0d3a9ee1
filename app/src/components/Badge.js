import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` is primary, success, danger, warning, promotion or neutral. */
export default function Badge({ text, icon, tone = 'neutral', label, style }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText
        aria-label={label}
        variant="captionStrong"
        color={tone}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.pill,
  },
  text: { flexShrink: 1 },
});
