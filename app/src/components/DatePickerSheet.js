import useServices from '../hooks/useServices';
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
  const { datePicker } = useServices();
  const picker = (
    <datePicker.Picker
      label={title}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onDismiss={onClose}
      onChange={(date) => {
        onClose();
        onChange(date);
      }}
    />
  );

  if (datePicker.hasOwnDialog) return picker;
  return (
    <Sheet title={title} onClose={onClose}>
      {picker}
    </Sheet>
  );
}
