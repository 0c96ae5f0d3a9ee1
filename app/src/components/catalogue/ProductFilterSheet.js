import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Button from '../Button';
import Chip from '../Chip';
import Column from '../Column';
import Row from '../Row';
import Sheet from '../Sheet';
import Toggle from '../Toggle';
import { buildFamilyFilter, TOGGLE_FILTERS } from './productFilters';

function CategoryChips({ title, categories, selectedId = null, onChange }) {
  if (categories.length === 0) return null;
  return (
    <Column gap="xs">
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      <Row wrap gap="none" role="radiogroup" aria-label={title} style={styles.chips}>
        {[{ id: null, name: 'All' }, ...categories].map(({ id, name }) => (
          <Chip key={id} title={name} isSelected={id === selectedId} onPress={() => onChange(id)} />
        ))}
      </Row>
    </Column>
  );
}

/** Every change applies at once, and the button states how many products remain. */
export default function ProductFilterSheet({ search, categories, onClose }) {
  const { filters, updateFilters, clearFilters, hasCustomer, query } = search;
  const footer = (
    <Row>
      <Button title="Reset" variant="secondary" flex={1} onPress={clearFilters} />
      <Button
        title={`Show ${formatCount(query.data?.matchCount ?? 0, 'product')}`}
        flex={2}
        onPress={onClose}
      />
    </Row>
  );

  return (
    <Sheet title="Filters" footer={footer} onClose={onClose}>
      <Column>
        {TOGGLE_FILTERS.filter(({ needsCustomer }) => hasCustomer || !needsCustomer).map(
          ({ key, title }) => (
            <Toggle
              key={key}
              title={title}
              value={Boolean(filters[key])}
              onChange={(value) => updateFilters({ [key]: value })}
            />
          ),
        )}
      </Column>
      <CategoryChips
        title="Family"
        categories={categories.families}
        selectedId={filters.familyId}
        onChange={(familyId) => updateFilters(buildFamilyFilter(familyId))}
      />
      <CategoryChips
        title="Group"
        categories={categories.groups}
        selectedId={filters.groupId}
        onChange={(groupId) => updateFilters({ groupId })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: Spacing.sm },
});
