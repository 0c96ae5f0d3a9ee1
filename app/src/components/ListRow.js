import { StyleSheet, View } from 'react-native';

import { Spacing } from '../constants/theme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A row of a card or sheet: `icon` or `leading`, two lines of text, then `trailing`. */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  leading,
  trailing,
  hasChevron,
  onPress,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      style={[styles.row, style]}
      {...(onPress && { onPress: () => onPress() })}
      {...props}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column flex>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    minHeight: 52,
    paddingVertical: Spacing.sm,
  },
});
