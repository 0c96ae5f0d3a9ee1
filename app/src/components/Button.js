import { ActivityIndicator, StyleSheet } from 'react-native';

import { Radius, Size, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primaryFill', foreground: 'onFill' },
  success: { background: 'successFill', foreground: 'onFill' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  dangerSecondary: { background: 'dangerTint', foreground: 'danger' },
  field: { background: 'field', foreground: 'primary' },
  onFill: { background: 'onFill', foreground: 'primaryFill' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
};

/** `size` is "large" (52 points) or "small" (44). `label` defaults to `title`. */
export default function Button({
  title,
  label = title,
  icon,
  trailingIcon,
  variant = 'primary',
  size = 'large',
  isLoading,
  flex,
  onPress,
  style,
  children,
  ...props
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const isLarge = size === 'large';

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        !background && styles.unfilled,
        { backgroundColor: colors[background], flex: flex === true ? 1 : flex },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={isLarge ? 20 : 18} color={foreground} />}
      {title && (
        <AppText
          variant={isLarge ? 'bodyStrong' : 'label'}
          color={foreground}
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.control,
  },
  large: { minHeight: Size.button, minWidth: Size.button, gap: Spacing.sm, borderRadius: 14 },
  unfilled: { paddingHorizontal: 0 },
  title: { flexShrink: 1 },
});
