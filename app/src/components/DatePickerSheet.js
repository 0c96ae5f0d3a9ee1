import { useState } from 'react';

import useServices from '../hooks/useServices';
import Button from './Button';
import Sheet from './Sheet';

/** Picks a calendar date with the platform's picker. Open while it is mounted. */
export default function DatePickerSheet({
  title,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}) {
  const { Picker, hasOwnDialog, needsConfirmation } = useServices().datePicker;
  const [unconfirmedDate, setUnconfirmedDate] = useState(null);
  const shownDate = unconfirmedDate ?? value;

  function applyDate(date) {
    onClose();
    onChange(date);
  }

  const picker = (
    <Picker
      label={title}
      value={shownDate}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onDismiss={onClose}
      onChange={needsConfirmation ? setUnconfirmedDate : applyDate}
    />
  );

  if (hasOwnDialog) return picker;
  return (
    <Sheet
      title={title}
      footer={needsConfirmation && <Button title="Done" onPress={() => applyDate(shownDate)} />}
      onClose={onClose}
    >
      {picker}
    </Sheet>
  );
}
