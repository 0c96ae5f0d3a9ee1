import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from '../../src/services/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function renderPicker(props) {
  await render(<datePicker.Picker value="2027-01-11" {...props} />);
  const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return nativePicker.mock.lastCall[0];
}

test('the picker opens on the local start of the date', async () => {
  const { value } = await renderPicker();

  expect(value).toEqual(new Date(2027, 0, 11));
});

test('a picked instant is returned as its local calendar date', async () => {
  const onChange = jest.fn();
  const { onValueChange } = await renderPicker({ onChange });

  onValueChange({}, new Date(2027, 0, 14, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-14');
});
