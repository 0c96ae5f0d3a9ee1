import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import DatePickerSheet from '../../src/components/DatePickerSheet';
import OverlayHost from '../../src/components/OverlayHost';
import SearchField from '../../src/components/SearchField';
import Sheet from '../../src/components/Sheet';
import TextField from '../../src/components/TextField';
import Toast from '../../src/components/Toast';
import { ServicesContext } from '../../src/hooks/contexts';
import { pressButton } from '../support/interactions';

// The preset's TextInput mock omits the code that writes `value` back to the native view.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const { Commands: textInputCommands } =
  Platform.OS === 'android'
    ? require('react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent')
    : require('react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent');

afterEach(() => jest.restoreAllMocks());

function FormSheet({ Field = TextField, transformText = (text) => text }) {
  const [text, setText] = useState('');
  return (
    <Sheet title="Form" hasUnsavedChanges onClose={() => {}}>
      <Field label="Name" value={text} onChangeText={(typed) => setText(transformText(typed))} />
    </Sheet>
  );
}

function renderOverlay(element, services) {
  return render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <OverlayHost>{element}</OverlayHost>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
}

describe('typing in a sheet', () => {
  /** Returns the texts that were written to the native input after it reported `text`. */
  async function typeText(element, text) {
    await renderOverlay(element);
    const setText = jest.spyOn(textInputCommands, 'setTextAndSelection').mockImplementation();
    await fireEvent(screen.getByLabelText('Name'), 'change', {
      nativeEvent: { text, eventCount: 1 },
    });
    return setText.mock.calls.map(([, , writtenText]) => writtenText);
  }

  test.each([
    ['TextField', TextField],
    ['SearchField', SearchField],
  ])('does not rewrite the text of a %s, which would move the cursor', async (_, Field) => {
    expect(await typeText(<FormSheet Field={Field} />, 'a')).toEqual([]);
  });

  test('restores the text when the owner refuses the change', async () => {
    expect(await typeText(<FormSheet transformText={() => ''} />, 'a')).toEqual(['']);
  });
});

test('a confirmation closes the keyboard, which would cover it', async () => {
  await renderOverlay(<FormSheet />);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Close');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a toast moves above the keyboard', async () => {
  await render(<Toast toast={{ message: 'Not saved' }} onHide={() => {}} />);

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
  );

  expect(screen.root).toHaveStyle({ bottom: 396 });
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
});

describe('a date picker that also reports a change of month, as on iOS', () => {
  const onChange = jest.fn();

  beforeEach(async () => {
    onChange.mockClear();
    const Picker = jest.fn(() => null);
    await renderOverlay(
      <DatePickerSheet title="Day" value="2027-01-11" onChange={onChange} onClose={() => {}} />,
      { datePicker: { Picker, needsConfirmation: true } },
    );
    await act(async () => Picker.mock.lastCall[0].onChange('2027-03-11'));
  });

  test('applies nothing before "Done"', () => {
    expect(onChange).not.toHaveBeenCalled();
  });

  test('applies its last date on "Done"', async () => {
    await pressButton('Done');

    expect(onChange.mock.calls).toEqual([['2027-03-11']]);
  });
});
