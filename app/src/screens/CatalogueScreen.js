import { useState } from 'react';
import BackHeader from '../components/BackHeader';
import PdfCatalogue from '../components/catalogue/PdfCatalogue';
import PhotoGrid from '../components/catalogue/PhotoGrid';
import ProductSearchBar from '../components/catalogue/ProductSearchBar';
import DraftSummaryFooter from '../components/orders/DraftSummaryFooter';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import TabHeader from '../components/TabHeader';
import useFocusedRow from '../hooks/useFocusedRow';
import useIsNarrow from '../hooks/useIsNarrow';
import useOpenDraft from '../hooks/useOpenDraft';
import usePdfCatalogue from '../hooks/usePdfCatalogue';
import useProductSearch from '../hooks/useProductSearch';
import { formatCount } from '../utils/text';

const ALERT_FILTER_KEYS = { promotion: 'isPromoted', clearance: 'isClearance' };

function listViewOptions({ hasIcons }) {
  return [
    { value: 'photos', title: 'Photos', icon: hasIcons ? 'images-outline' : undefined },
    { value: 'pdf', title: 'PDF', icon: hasIcons ? 'document-text-outline' : undefined },
  ];
}

// An alert lists the offers on products that the customer has bought.
function getInitialFilters({ filter, filters, customerId }) {
  if (!filter) return filters;
  return { [ALERT_FILTER_KEYS[filter]]: true, isBoughtBefore: Boolean(customerId) };
}

/**
 * The Catalogue tab, and the same screen pushed by an alert (`filter`) or an order (`draftId`).
 * `customerId` selects the prices; `text` and `filters` continue a product search.
 */
export default function CatalogueScreen({ route }) {
  const { params = {} } = route;
  const { customerId, draftId } = params;
  const isNarrow = useIsNarrow();
  const draftStore = useOpenDraft(draftId);
  const search = useProductSearch({
    customerId,
    initialText: params.text,
    initialFilters: getInitialFilters(params),
  });
  const { setFocusedIndex, isKeyboardVisible } = useFocusedRow(search.listRef);
  const pdfCatalogue = usePdfCatalogue();
  const [view, setView] = useState('photos');
  const showsPhotos = view === 'photos';
  const matchCount =
    showsPhotos && search.query.data && formatCount(search.query.data.matchCount, 'product');

  const viewOptions = listViewOptions({ hasIcons: isNarrow });
  const viewControl = (
    <SegmentedControl
      label="Catalogue format"
      options={viewOptions}
      value={view}
      onChange={setView}
    />
  );
  const header = (
    <>
      {route.name === 'CatalogueTab' ? (
        <TabHeader title="Catalogue" hasCompactPill>
          {viewControl}
        </TabHeader>
      ) : (
        <BackHeader title="Catalogue" subtitle={matchCount}>
          {viewControl}
        </BackHeader>
      )}
      {showsPhotos && <ProductSearchBar search={search} />}
    </>
  );

  return (
    <Screen
      header={header}
      footer={draftStore && !isKeyboardVisible && <DraftSummaryFooter draftStore={draftStore} />}
    >
      {showsPhotos ? (
        <PhotoGrid
          search={search}
          customerId={customerId}
          draftId={draftId}
          draftStore={draftStore}
          onFocusChange={setFocusedIndex}
        />
      ) : (
        <PdfCatalogue catalogue={pdfCatalogue} />
      )}
    </Screen>
  );
}
