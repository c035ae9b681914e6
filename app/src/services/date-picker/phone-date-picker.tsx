import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { Button } from '../../components/button';
import { useLanguage } from '../../hooks/use-language';
import type { DatePickerProps } from './date-picker';

// The native pickers use the phone's time zone. Noon exists on every day in every zone.
const toLocalNoon = (date: string) => new Date(`${date}T12:00:00`);

function formatLocalDate(date: Date) {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

export function PhoneDatePicker({ label, value, maximum, onChange }: DatePickerProps) {
  const language = useLanguage();
  const options = {
    value: toLocalNoon(value),
    maximumDate: toLocalNoon(maximum),
    onValueChange: (_event: unknown, date: Date) => onChange(formatLocalDate(date)),
  };
  // Android's picker is a dialog, with no inline control.
  if (Platform.OS === 'android') {
    return (
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={value}
        aria-label={`${label}: ${value}`}
        onPress={() => DateTimePickerAndroid.open(options)}
      />
    );
  }
  return (
    <View className="min-h-12 flex-row items-center">
      <DateTimePicker {...options} accessibilityLabel={label} display="compact" locale={language} />
    </View>
  );
}
