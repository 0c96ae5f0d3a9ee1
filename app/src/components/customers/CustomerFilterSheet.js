import { formatCount } from '../../utils/text';
import Button from '../Button';
import Row from '../Row';
import Sheet from '../Sheet';
import FilterGroup from './FilterGroup';
import { toggleFilterValue } from './filterGroups';

/** Applies each choice at once, so that its button can state the result. */
export default function CustomerFilterSheet({ groups, filters, matchCount, onChange, onClose }) {
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Row>
          <Button title="Clear all" variant="secondary" onPress={() => onChange({})} />
          <Button title={`Show ${formatCount(matchCount, 'customer')}`} flex onPress={onClose} />
        </Row>
      }
    >
      {groups
        .filter(({ options }) => options.length > 0)
        .map(({ name, title, options }) => (
          <FilterGroup
            key={name}
            title={title}
            options={options}
            selectedValues={filters[name] ?? []}
            onToggle={(value) => onChange(toggleFilterValue(filters, name, value))}
          />
        ))}
    </Sheet>
  );
}
