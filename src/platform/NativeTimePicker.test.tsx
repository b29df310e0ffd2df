import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestServices } from '../../test/support/renderApp';
import { LocaleProvider } from '../services/LocaleContext';
import { ServicesContext } from '../services/ServicesContext';
import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options of the wheel on iOS, and of the dialog that a tap opens on Android. */
async function openPicker(minuteOfDay: number, onChange = jest.fn()) {
  await render(
    <ServicesContext value={await createTestServices()}>
      <LocaleProvider>
        <NativeTimePicker accessibilityLabel="Time" minuteOfDay={minuteOfDay} onChange={onChange} />
      </LocaleProvider>
    </ServicesContext>,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('Time').props;
  await fireEvent.press(screen.getByText('Change time'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('the picker shows the time in UTC, whatever the zone of the phone', async () => {
  expect(await openPicker(13 * 60 + 50)).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2020-01-15T13:50:00Z'),
  });
});

test('a chosen time is reported as its minute of the day', async () => {
  const onChange = jest.fn();
  const { onValueChange } = await openPicker(0, onChange);

  onValueChange!({} as never, new Date('2020-01-15T23:59:00Z'));

  expect(onChange).toHaveBeenCalledWith(23 * 60 + 59);
});
