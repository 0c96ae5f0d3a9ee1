import { useState } from 'react';
import useFormatter from '../../hooks/useFormatter';
import useIsNarrow from '../../hooks/useIsNarrow';
import useToday from '../../hooks/useToday';
import Chip from '../Chip';
import DatePickerSheet from '../DatePickerSheet';

export default function DeliveryDateChip({ deliveryDate, hasError, onChange }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const label = `Deliver ${formatDate(deliveryDate)}`;

  return (
    <>
      <Chip
        title={isNarrow ? formatDate(deliveryDate) : label}
        label={label}
        icon="calendar-outline"
        tone={hasError ? 'danger' : 'primary'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title="Delivery date"
          value={deliveryDate < today ? today : deliveryDate}
          minimumDate={today}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
