import { useState } from 'react';
import { listProductCategories } from '../../db/productQueries';
import useIsNarrow from '../../hooks/useIsNarrow';
import useLocalQuery from '../../hooks/useLocalQuery';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import CountBadge from '../CountBadge';
import Row from '../Row';
import SearchField from '../SearchField';
import ProductFilterSheet from './ProductFilterSheet';
import { buildFamilyFilter, TOGGLE_FILTERS } from './productFilters';

const NO_CATEGORIES = { families: [], groups: [] };

/** The search box, filter button and chips for the result of `useProductSearch`. */
export default function ProductSearchBar({ search }) {
  const { text, setText, filters, updateFilters } = search;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const { data: categories = NO_CATEGORIES } = useLocalQuery(listProductCategories, {
    familyId: filters.familyId,
  });
  const group = categories.groups.find(({ id }) => id === filters.groupId);
  const removableFilters = [
    ...TOGGLE_FILTERS.filter(({ key }) => filters[key]),
    ...(group ? [{ key: 'groupId', title: group.name }] : []),
  ];
  const filterCount = Object.values(filters).filter(Boolean).length;

  return (
    <>
      <Row>
        <SearchField
          label="Search products"
          placeholder="Name, code or barcode"
          value={text}
          onChangeText={setText}
        />
        <Button
          title={filterCount === 0 && !isNarrow ? 'Filters' : undefined}
          label={filterCount === 0 ? 'Filters' : `Filters, ${filterCount} active`}
          icon="options-outline"
          variant="field"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        >
          <CountBadge count={filterCount} />
        </Button>
      </Row>
      <ChipRow>
        {removableFilters.map(({ key, title }) => (
          <Chip
            key={key}
            title={title}
            label={`Remove filter ${title}`}
            tone="primary"
            trailingIcon="close"
            onPress={() => updateFilters({ [key]: null })}
          />
        ))}
        {[{ id: null, name: 'All' }, ...categories.families].map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            isSelected={id === (filters.familyId ?? null)}
            onPress={() => updateFilters(buildFamilyFilter(id))}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <ProductFilterSheet
          search={search}
          categories={categories}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
