import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Size, Spacing } from '../../constants/theme';
import CatalogueCard from './CatalogueCard';
import ProductResults from './ProductResults';

const MIN_COLUMN_WIDTH = 170;

/** The result of `search` as photo tiles, in as many columns as fit. Other props go to each tile. */
export default function PhotoGrid({ search, ...cardProps }) {
  const { width } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor(Math.min(width, Size.maxContentWidth) / MIN_COLUMN_WIDTH),
  );

  return (
    <ProductResults
      key={columnCount}
      search={search}
      isRefreshable={!cardProps.draftStore}
      numColumns={columnCount}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <CatalogueCard product={item} index={index} searchText={search.text} {...cardProps} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: Spacing.md, paddingVertical: Spacing.sm },
  cell: { flex: 1, padding: Spacing.xs },
});
