import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DISCARD_CONFIRMATION } from '../constants/messages';
import { Spacing } from '../constants/theme';
import useDialogs from '../hooks/useDialogs';
import AppText from './AppText';
import Column from './Column';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import Portal from './Portal';
import Row from './Row';
import SheetFrame from './SheetFrame';

/**
 * A bottom sheet, open while it is mounted. Its content scrolls above the pinned `footer`.
 * With `hasUnsavedChanges`, dismissing asks first.
 */
export default function Sheet({ title, subtitle, footer, hasUnsavedChanges, onClose, children }) {
  const { requestConfirmation } = useDialogs();

  // A keyboard that is already open would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  async function dismissSheet() {
    if (!hasUnsavedChanges || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  const header = (
    <Row>
      <Column flex>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      <IconButton
        icon="close"
        label="Close"
        color="textSecondary"
        onPress={dismissSheet}
        style={styles.close}
      />
    </Row>
  );

  return (
    <Portal>
      <SheetFrame label={title} header={header} onDismiss={dismissSheet}>
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </SheetFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  close: { marginRight: -Spacing.sm },
  content: { gap: Spacing.md, padding: Spacing.lg, paddingTop: Spacing.sm },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingBottom: Spacing.md,
    paddingTop: Spacing.xs,
  },
});
