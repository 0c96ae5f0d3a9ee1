import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import Button from '../Button';
import Row from '../Row';
import SearchField from '../SearchField';
import CustomerSortSheet, { SORT_NAMES } from './CustomerSortSheet';

const MIN_WIDTH_FOR_SORT_NAME = 360;

/** The search field and sort button of a customer list. `children` follow them. */
export default function CustomerToolbar({
  searchText,
  onChangeSearchText,
  sort,
  onChangeSort,
  children,
}) {
  const { width, fontScale } = useWindowDimensions();
  const [isSorting, setIsSorting] = useState(false);
  const sortName = SORT_NAMES[sort.field];
  return (
    <Row>
      <SearchField
        label="Search customers"
        placeholder="Code, name or town"
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      <Button
        title={width / fontScale >= MIN_WIDTH_FOR_SORT_NAME ? sortName : undefined}
        label={`Sort: ${sortName}, ${sort.isDescending ? 'descending' : 'ascending'}`}
        icon={sort.isDescending ? 'arrow-down' : 'swap-vertical'}
        variant="field"
        size="small"
        onPress={() => setIsSorting(true)}
      />
      {children}
      {isSorting && (
        <CustomerSortSheet
          sort={sort}
          onChange={onChangeSort}
          onClose={() => setIsSorting(false)}
        />
      )}
    </Row>
  );
}
