import type {DatePickerProps} from '@/shared/services/types';

export function DatePicker({
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps) {
  return (
    <input
      type="date"
      className="date-picker"
      aria-label="Delivery date"
      value={value}
      min={minDate}
      max={maxDate}
      onChange={({target}) => target.value && onChange(target.value)}
    />
  );
}
