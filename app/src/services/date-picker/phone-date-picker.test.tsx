import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../locales/i18n';
import { PhoneDatePicker } from './phone-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('gives the picked day by the phone’s calendar', () => {
  const pickedDate = new Date(2027, 0, 5, 0, 30);
  const event = { nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 0 } };
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) => onValueChange(event, pickedDate));
  const onChange = jest.fn();
  render(
    <PhoneDatePicker
      label="First day"
      value="2027-01-07"
      maximum="2027-01-09"
      onChange={onChange}
    />,
  );

  fireEvent(
    screen.getByLabelText(/^First day/),
    Platform.OS === 'ios' ? 'valueChange' : 'press',
    event,
    pickedDate,
  );
  expect(onChange.mock.calls).toEqual([['2027-01-05']]);
});
