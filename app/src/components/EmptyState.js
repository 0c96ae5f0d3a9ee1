import { StyleSheet, View } from 'react-native';

import { Spacing } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** An empty, no-results, error or offline state with its next step. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} isRound />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {actionLabel && (
        <Button title={actionLabel} variant="secondary" onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xxl,
  },
  title: { marginTop: Spacing.md },
  message: { maxWidth: 300 },
  action: { minWidth: 200, marginTop: Spacing.md, paddingHorizontal: Spacing.xl },
});
