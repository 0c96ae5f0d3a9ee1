import { useState } from 'react';

import useIsNarrow from '../../hooks/useIsNarrow';
import Button from '../Button';
import Row from '../Row';
import SearchField from '../SearchField';
import CustomerSortSheet, { SORT_NAMES } from './CustomerSortSheet';

/** The search field and sort button of a customer list. `children` follow them. */
export default function CustomerToolbar({
  searchText,
  onChangeSearchText,
  sort,
  onChangeSort,
  children,
}) {
  const isNarrow = useIsNarrow();
  const [isSorting, setIsSorting] = useState(false);
  const sortName = SORT_NAMES[sort.field];
  return (
    <Row>
      <SearchField
        label="Search customers"
        placeholder={isNarrow ? 'Search' : 'Code, name or town'}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      <Button
        title={isNarrow ? undefined : sortName}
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
