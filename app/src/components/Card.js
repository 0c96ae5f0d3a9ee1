import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/** A bordered surface. With `onPress` it is one button, so it must not contain other controls. */
export default function Card({
  title,
  accessory,
  tone,
  gap = 'sm',
  onPress,
  style,
  children,
  ...props
}) {
  const colors = useColors();
  const Container = onPress ? Touchable : View;
  const appearance = {
    backgroundColor: colors.surface,
    borderColor: tone ? `${colors[tone]}55` : colors.border,
    gap: Spacing[gap],
  };

  return (
    <Container style={[styles.card, appearance, style]} {...(onPress && { onPress })} {...props}>
      {title && (
        <Row>
          <AppText role="heading" variant="subheading" color={tone} style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: Spacing.lg,
    paddingVertical: 14,
    borderRadius: Radius.card,
    borderWidth: 1,
  },
  title: { flex: 1 },
});
