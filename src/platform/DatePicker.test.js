import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl, renderApp } from '../../test/support/renderApp';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test("the day picked in the device's own time zone is the day shown", async () => {
  await renderApp({ url: 'nityadeep://panchang', DatePicker });
  await pressControl('Choose a date');

  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 14, 23, 30)));
  if (Platform.OS === 'ios') await pressControl('Show');

  expect(screen.getByText('14 March 2027')).toBeVisible();
});
