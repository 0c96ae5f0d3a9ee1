import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';

/**
 * The frame of every screen: a white `header` under the status bar, the content, and a `footer`
 * pinned above the home bar or the keyboard.
 */
export default function Screen({ header, footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  const pageStyle = {
    backgroundColor: colors.page,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, pageStyle]}
    >
      <View style={[styles.header, barStyle, { paddingTop: insets.top }]}>
        <View style={styles.headerContent}>{header}</View>
      </View>
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer && (
        <View style={[styles.footer, barStyle, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1 },
  headerContent: {
    ...CONTENT_COLUMN,
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
  footer: { borderTopWidth: 1 },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
});
