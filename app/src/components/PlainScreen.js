import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';
import FormScrollView from './FormScrollView';

/** A scrolling white page without a header, for screens outside the signed-in app. */
export default function PlainScreen({ children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: colors.surface, paddingTop: insets.top }]}
    >
      <FormScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + Spacing.xl }]}
      >
        {children}
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    maxWidth: 480,
    flexGrow: 1,
    gap: Spacing.lg,
    paddingHorizontal: Spacing.xl,
    paddingTop: Spacing.sm,
  },
});
