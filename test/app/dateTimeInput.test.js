import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '../../src/device/DateTimeInput';
import '../../src/locales';

jest.mock('../../src/components/Icon', () => ({ Icon: () => null }));

test('a day and a time come back as one moment', () => {
  const onChange = jest.fn();
  const [day, moment] = [
    new Date(2027, 2, 28, 12),
    new Date(2027, 2, 28, 20, 30),
  ];
  render(
    <DateTimeInput
      label="End time"
      value={0}
      min={0}
      max={moment.getTime()}
      onChange={onChange}
    />,
  );

  if (Platform.OS === 'ios') {
    DateTimePicker.mock.lastCall[0].onValueChange({}, moment);
  } else {
    const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
    fireEvent.press(screen.getByRole('button'));
    dialog().onValueChange({}, day);
    expect(dialog()).toMatchObject({ mode: 'time', value: day });
    dialog().onValueChange({}, moment);
  }
  expect(onChange.mock.calls).toEqual([[moment.getTime()]]);
});
