import { ScrollView, StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';

/** Scrolls chips horizontally, through the 16-point margins of its parent. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -Spacing.lg },
  content: { alignItems: 'center', gap: Spacing.sm, paddingHorizontal: Spacing.lg },
});
