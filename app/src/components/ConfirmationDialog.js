import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import SheetFrame from './SheetFrame';

export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}) {
  // A keyboard that is already open would cover the question.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <SheetFrame role="alertdialog" label={title} onDismiss={() => onAnswer(false)}>
      <Column gap="sm" style={styles.content}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        <Button
          title={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button title={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </Column>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: Spacing.lg },
  message: { marginBottom: Spacing.sm },
});
