import { StyleSheet, View } from 'react-native';

import { Radius, Size, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A tinted message with an optional action. Pass `icon={null}` for none. */
export default function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle',
  actionLabel,
  onAction,
  style,
}) {
  const colors = useColors();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      {icon && <Icon name={icon} color={tone} />}
      <AppText variant="value" color={tone} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Touchable label={actionLabel} onPress={() => onAction()} style={styles.action}>
          <AppText variant="label" color={tone} align="right">
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    minHeight: Size.touchTarget,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { justifyContent: 'center', maxWidth: '42%' },
});
