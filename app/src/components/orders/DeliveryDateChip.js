import { useState } from 'react';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import Chip from '../Chip';
import DatePickerSheet from '../DatePickerSheet';

export default function DeliveryDateChip({ deliveryDate, hasError, onChange }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Chip
        title={`Deliver ${formatDate(deliveryDate)}`}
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
