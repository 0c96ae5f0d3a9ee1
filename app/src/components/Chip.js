import { StyleSheet, View } from 'react-native';

import { Radius } from '../constants/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function getChipColors({ isSelected, tone }) {
  if (isSelected) return { background: 'primaryFill', border: 'primaryFill', foreground: 'onFill' };
  if (tone) return { background: `${tone}Tint`, border: `${tone}Tint`, foreground: tone };
  return { background: 'surface', border: 'border', foreground: 'textSecondary' };
}

/** A pill: a choice when `isSelected` is a boolean, else a button, tinted when it has a `tone`. */
export default function Chip({
  title,
  label = title,
  icon,
  trailingIcon,
  isSelected,
  isCompact,
  tone,
  onPress,
  style,
  ...props
}) {
  const colors = useColors();
  const { background, border, foreground } = getChipColors({ isSelected, tone });
  const choiceProps = isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected };

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...choiceProps}
      {...props}
    >
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        {icon && <Icon name={icon} size={17} color={foreground} />}
        <AppText variant="label" color={foreground} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 260 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: Radius.pill,
    borderWidth: 1,
  },
  compactPill: { paddingHorizontal: 11 },
  title: { flexShrink: 1 },
});
