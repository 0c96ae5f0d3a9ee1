import BackHeader from '../components/BackHeader';
import ProductResults from '../components/catalogue/ProductResults';
import ProductSearchBar from '../components/catalogue/ProductSearchBar';
import Chip from '../components/Chip';
import DraftSummaryFooter from '../components/orders/DraftSummaryFooter';
import ProductSearchRow from '../components/orders/ProductSearchRow';
import Screen from '../components/Screen';
import useFocusedRow from '../hooks/useFocusedRow';
import useOpenDraft from '../hooks/useOpenDraft';
import useProductSearch from '../hooks/useProductSearch';
import { formatCount } from '../utils/text';

/** Adds products to the draft `draftId`, which the order editor below this screen has open. */
export default function ProductSearchScreen({ route, navigation }) {
  const { customerId, draftId } = route.params;
  const draftStore = useOpenDraft(draftId);
  const search = useProductSearch({ customerId });
  const { setFocusedIndex, isKeyboardVisible } = useFocusedRow(search.listRef);
  const { text, filters, query } = search;

  const header = (
    <>
      <BackHeader
        title="Add products"
        subtitle={query.data && formatCount(query.data.matchCount, 'product')}
      >
        <Chip
          title="Photos"
          label="Show as photo catalogue"
          icon="images-outline"
          tone="primary"
          onPress={() => navigation.navigate('Catalogue', { customerId, draftId, text, filters })}
        />
      </BackHeader>
      <ProductSearchBar search={search} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={!isKeyboardVisible && <DraftSummaryFooter draftStore={draftStore} />}
    >
      <ProductResults
        search={search}
        renderItem={({ item, index }) => (
          <ProductSearchRow
            product={item}
            index={index}
            searchText={text}
            draftStore={draftStore}
            onFocusChange={setFocusedIndex}
          />
        )}
      />
    </Screen>
  );
}
