import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useColors, useIsDark } from '../../theme';
import { Button } from '../common';

export interface TimeInputProps {
  label: string;
  /** As `HH:MM`. */
  value: string;
  onChange: (value: string) => void;
}

// A day on which no clock changes, so that every time of day exists.
const asDate = (time: string) => new Date(`2026-01-15T${time}:00`);
const asTime = (date: Date) =>
  [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');

/** The system's time picker: in the row on iOS, and a dialog on Android. */
export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const accentColor = useColors().brand;
  const themeVariant = useIsDark() ? 'dark' : 'light';
  const picker = {
    mode: 'time',
    value: asDate(value),
    onValueChange: (_: unknown, date: Date) => onChange(asTime(date)),
  } as const;
  return Platform.OS === 'android' ? (
    <Button
      small
      variant="secondary"
      label={value}
      aria-label={`${label} ${value}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    />
  ) : (
    <DateTimePicker
      {...picker}
      display="compact"
      accessibilityLabel={label}
      accentColor={accentColor}
      themeVariant={themeVariant}
    />
  );
}
