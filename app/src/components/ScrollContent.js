import { StyleSheet } from 'react-native';

import { CONTENT_COLUMN, Spacing } from '../constants/theme';
import useRefreshControl from '../hooks/useRefreshControl';
import FormScrollView from './FormScrollView';

/** Scrolling page content with the page margins, for a bounded number of cards. */
export default function ScrollContent({ isRefreshable, children, ...props }) {
  const refreshControl = useRefreshControl(isRefreshable);
  return (
    <FormScrollView
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      {...props}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
});
