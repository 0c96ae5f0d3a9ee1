import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, Spacing } from '../constants/theme';
import useRefreshControl from '../hooks/useRefreshControl';
import ListCell, { ItemCountContext } from './ListCell';

function CardSeparator() {
  return <View style={styles.separator} />;
}

const getItemId = (item) => item.id;

/**
 * A virtualized list of cards with the page margins. `header`, `footer` and `empty` are elements.
 * `isRefreshable` adds pull-to-refresh, which syncs. Other props go to FlashList.
 */
export default function List({ data, header, footer, empty, isRefreshable, ...props }) {
  const refreshControl = useRefreshControl(isRefreshable);
  const itemCount = useRef(data.length);
  useLayoutEffect(() => {
    itemCount.current = data.length;
  }, [data.length]);

  return (
    <View style={styles.container}>
      <ItemCountContext value={itemCount}>
        <FlashList
          data={data}
          CellRendererComponent={ListCell}
          keyExtractor={getItemId}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
          ListEmptyComponent={empty}
          refreshControl={refreshControl}
          // The default anchors the visible row, which scrolls the list after a sort or a search.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          {...props}
        />
      </ItemCountContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md },
  header: { gap: Spacing.sm, paddingBottom: Spacing.sm },
  footer: { gap: Spacing.sm, paddingTop: Spacing.sm },
  separator: { height: Spacing.sm },
});
