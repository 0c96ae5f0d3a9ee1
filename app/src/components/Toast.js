import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, Radius, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';
import useKeyboardHeight from '../hooks/useKeyboardHeight';
import AppText from './AppText';
import Touchable from './Touchable';

const DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const FOOTER_CLEARANCE = 96;

export default function Toast({ toast, onHide }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isError = toast.tone === 'danger';
  const foreground = isError ? 'onFill' : 'onInverse';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsTime = toast.actionLabel || toast.tone === 'danger';
    const timeoutId = setTimeout(onHide, needsTime ? LONG_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, onHide]);

  return (
    <View
      style={[
        styles.container,
        {
          bottom: insets.bottom + keyboardHeight + FOOTER_CLEARANCE,
          pointerEvents: toast.actionLabel ? 'auto' : 'none',
        },
      ]}
    >
      <View
        role="status"
        style={[styles.toast, { backgroundColor: isError ? colors.dangerFill : colors.inverse }]}
      >
        <AppText variant="value" color={foreground} style={styles.message}>
          {toast.message}
        </AppText>
        {toast.actionLabel && (
          <Touchable
            label={toast.actionLabel}
            style={styles.action}
            onPress={() => {
              onHide();
              toast.onAction();
            }}
          >
            <AppText variant="subheading" color={foreground}>
              {toast.actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, position: 'absolute', paddingHorizontal: Spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.lg,
    paddingHorizontal: Spacing.lg,
    borderRadius: Radius.control,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { justifyContent: 'center' },
});
