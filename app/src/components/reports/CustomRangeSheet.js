import { useState } from 'react';

import { listRangeShortcuts, validateRange } from '../../domain/reportPeriod';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import Banner from '../Banner';
import Button from '../Button';
import DatePickerSheet from '../DatePickerSheet';
import DividedList from '../DividedList';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import ChipGrid from './ChipGrid';

const FIELD_TITLES = { from: 'From', to: 'To' };

export default function CustomRangeSheet({ initialRange, onApply, onClose }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  const [editedField, setEditedField] = useState(null);
  const error = validateRange(range);

  function applyRange(chosenRange) {
    onClose();
    onApply(chosenRange);
  }

  if (editedField) {
    return (
      <DatePickerSheet
        title={FIELD_TITLES[editedField]}
        value={range[editedField]}
        maximumDate={today}
        onChange={(date) => setRange({ ...range, [editedField]: date })}
        onClose={() => setEditedField(null)}
      />
    );
  }
  return (
    <Sheet
      title="Custom period"
      onClose={onClose}
      footer={
        <Button
          title="Show this period"
          disabled={Boolean(error)}
          onPress={() => applyRange(range)}
        />
      }
    >
      <ChipGrid
        chips={listRangeShortcuts(today).map((shortcut) => ({
          title: shortcut.title,
          onPress: () => applyRange(shortcut.range),
        }))}
      />
      <DividedList>
        {Object.entries(FIELD_TITLES).map(([field, title]) => (
          <ListRow
            key={field}
            icon="calendar-outline"
            tone={error && field === 'to' ? 'danger' : 'primary'}
            label={`${title}: ${formatDate(range[field], 'medium')}`}
            title={title}
            subtitle={formatDate(range[field], 'medium')}
            hasChevron
            onPress={() => setEditedField(field)}
          />
        ))}
      </DividedList>
      {error && <Banner tone="danger" message={error} />}
    </Sheet>
  );
}
