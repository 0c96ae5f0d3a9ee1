import OptionSheet from '../OptionSheet';
import SegmentedControl from '../SegmentedControl';

export const SORT_NAMES = { visitOrder: 'Visit order', code: 'Code', name: 'Name', town: 'Town' };

const FIELD_OPTIONS = Object.entries(SORT_NAMES).map(([value, title]) => ({ value, title }));
const DIRECTION_OPTIONS = [
  { value: false, title: 'Ascending' },
  { value: true, title: 'Descending' },
];

export default function CustomerSortSheet({ sort, onChange, onClose }) {
  return (
    <OptionSheet
      title="Sort by"
      options={FIELD_OPTIONS}
      value={sort.field}
      onChange={(field) => onChange({ ...sort, field })}
      onClose={onClose}
    >
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={sort.isDescending}
        onChange={(isDescending) => onChange({ ...sort, isDescending })}
      />
    </OptionSheet>
  );
}
