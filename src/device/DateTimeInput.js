import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { formatMoment } from '../utils/dates';

export function DateTimeInput({ label, value, min, max, onChange }) {
  const { i18n } = useTranslation();
  const range = {
    value: new Date(value),
    minimumDate: new Date(min),
    maximumDate: new Date(max),
  };
  const report = (_, moment) => onChange(moment.getTime());

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...range}
        mode="datetime"
        locale={`${i18n.language}-SE`}
        accessibilityLabel={label}
        onValueChange={report}
      />
    );
  }

  // Android has one dialog for the day and another for the time.
  const askTime = (_, day) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: day,
      onValueChange: report,
    });
  const askDay = () =>
    DateTimePickerAndroid.open({
      ...range,
      mode: 'date',
      onValueChange: askTime,
    });
  return (
    <Button
      kind="secondary"
      icon="calendar-clock"
      title={formatMoment(value)}
      accessibilityHint={label}
      onPress={askDay}
    />
  );
}
