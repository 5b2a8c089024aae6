import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import {Platform} from 'react-native';
import {formatDay} from '@domain/format';
import {Button} from '@/components/ui/Button';
import {useColors} from '@/components/ui/useColors';
import type {DatePickerProps} from '@/shared/services/types';

// Dates are converted in the device time zone in both directions, so the day
// never shifts.
export function DatePicker({
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps) {
  const {brand} = useColors();
  const pickerProps = {
    mode: 'date' as const,
    value: dayjs(value).hour(12).toDate(),
    minimumDate: dayjs(minDate).toDate(),
    maximumDate: dayjs(maxDate).endOf('day').toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(dayjs(date).format('YYYY-MM-DD')),
  };
  return Platform.OS === 'android' ? (
    <Button
      variant="outline"
      icon={Calendar}
      label={formatDay(value)}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  ) : (
    <DateTimePicker {...pickerProps} display="inline" accentColor={brand} />
  );
}
