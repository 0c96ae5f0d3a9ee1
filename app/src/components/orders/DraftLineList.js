import { useState } from 'react';
import { getProductsById } from '../../db/productQueries';
import useLineActions from '../../hooks/useLineActions';
import useLocalQuery from '../../hooks/useLocalQuery';
import List from '../List';
import DraftLineCard from './DraftLineCard';
import DraftLineSheets from './DraftLineSheets';

/** The editable lines of `draft`, the current state of `draftStore`, with their sheets. */
export default function DraftLineList({ draftStore, draft, onFocusChange, ...listProps }) {
  const { header, lines } = draft;
  const lineActions = useLineActions(draftStore);
  const [sheet, setSheet] = useState(null);
  const { data: productsById } = useLocalQuery(getProductsById, {
    customerId: header.customerId,
    productIds: lines.map((line) => line.productId),
  });
  const sheetLine = sheet && lines.find((line) => line.id === sheet.lineId);

  return (
    <>
      <List
        data={lines}
        renderItem={({ item, index }) => (
          <DraftLineCard
            line={item}
            index={index}
            product={productsById?.get(item.productId)}
            lineActions={lineActions}
            onOpenSheet={setSheet}
            onFocusChange={onFocusChange}
          />
        )}
        {...listProps}
      />
      {sheetLine && (
        <DraftLineSheets
          name={sheet.name}
          line={sheetLine}
          product={productsById?.get(sheetLine.productId)}
          header={header}
          lineActions={lineActions}
          onOpenSheet={setSheet}
        />
      )}
    </>
  );
}
