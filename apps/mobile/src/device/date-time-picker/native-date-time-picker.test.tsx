import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const systemPickerMock = Platform.select({
  ios: SystemPicker,
  android: DateTimePickerAndroid.open,
});

function openPicker(props) {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker
      mode="datetime"
      value={{ date: '2027-01-15', time: '23:00' }}
      range={{ fromDate: '2027-01-01', toDate: '2027-01-15' }}
      timeZone="America/Los_Angeles"
      onChange={onChange}
      {...props}
    >
      {(togglePicker) => <Button title="Time" onPress={togglePicker} />}
    </NativeDateTimePicker>,
  );
  fireEvent.press(screen.getByRole('button'));
  return { onChange };
}

function selectInstant(timestamp) {
  const [{ onValueChange }] = systemPickerMock.mock.lastCall;
  act(() => onValueChange({ nativeEvent: {} }, new Date(timestamp)));
}

beforeEach(() => {
  systemPickerMock.mockClear();
});

it('passes the value and range as instants of the given time zone', () => {
  openPicker();

  expect(systemPickerMock.mock.lastCall[0]).toMatchObject({
    value: new Date('2027-01-16T07:00Z'),
    minimumDate: new Date('2027-01-01T08:00Z'),
    maximumDate: new Date('2027-01-16T07:59Z'),
    timeZoneName: 'America/Los_Angeles',
  });
});

it('reports the local date and time after both were selected', () => {
  const { onChange } = openPicker();

  selectInstant('2027-01-14T23:00-08:00');
  selectInstant('2027-01-14T18:30-08:00');

  expect(systemPickerMock.mock.lastCall[0].mode).toBe(
    Platform.select({ ios: 'datetime', android: 'time' }),
  );
  expect(onChange).toHaveBeenLastCalledWith({ date: '2027-01-14', time: '18:30' });
});

it('reports a date before 1970 without asking for a time', () => {
  const { onChange } = openPicker({ mode: 'date' });

  selectInstant('1968-02-29T23:00-08:00');

  expect(systemPickerMock.mock.lastCall[0].mode).toBe('date');
  expect(onChange).toHaveBeenLastCalledWith({ date: '1968-02-29', time: '23:00' });
});
