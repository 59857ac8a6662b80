import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressControl, renderApp } from '../../test/support/renderApp';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function openPicker() {
  DateTimePickerAndroid.open.mockClear();
  await renderApp({ url: 'nityadeep://panchang', DatePicker });
  await pressControl('Choose a date');
}

test("the day picked in the device's own time zone is the day shown", async () => {
  await openPicker();
  const [{ onValueChange }] = { ios: DateTimePicker, android: DateTimePickerAndroid.open }[Platform.OS].mock.lastCall;

  act(() => onValueChange({}, new Date(2027, 2, 14, 23, 30)));
  if (Platform.OS === 'ios') await pressControl('Show');

  expect(screen.getByText('14 March 2027')).toBeVisible();
});

test("the minute's refresh does not open Android's dialog again", async () => {
  await openPicker();
  await advanceTime(120_000);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes({ ios: 0, android: 1 }[Platform.OS]);
});
