import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { PickerButton } from '@/components/dispatch/picker-button';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';
import type { DateTimeFieldProps } from '@/services/native-views';

/** The pickers exchange instants. UTC has no daylight saving, so there each wall time is exactly one instant. */
const PICKER_TIME_ZONE = 'UTC';
const DATE_FORMAT = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;

type Mode = DateTimeFieldProps['mode'];

function encodePickerValue(mode: Mode, value: string): Date {
  if (mode === 'time') return new Date(`2000-01-01T${value || '12:00'}:00Z`);
  return value ? new Date(`${value}T12:00:00Z`) : new Date();
}

function decodePickerValue(mode: Mode, pickerValue: Date): string {
  const isoText = pickerValue.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

/** Opens the system's dialog on Android, and its wheels under the field on iOS. */
export function DateTimeField({ mode, label, value, hasError, onChange }: DateTimeFieldProps) {
  const { scheme } = useTheme();
  const { locale, uses24HourClock } = useServices().device.getRegionalSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerValue = encodePickerValue(mode, value);
  const pickerProps = {
    mode,
    value: pickerValue,
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event: unknown, selectedValue: Date) => onChange(decodePickerValue(mode, selectedValue)),
  };

  function togglePicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock });
    // The wheels report only a change, so an empty field takes the value that they open on.
    if (value === '') onChange(decodePickerValue(mode, pickerValue));
    setIsExpanded(!isExpanded);
  }

  const timeFormat = { hour: 'numeric', minute: '2-digit', hourCycle: uses24HourClock ? 'h23' : 'h12' } as const;
  const formatOptions = { ...(mode === 'date' ? DATE_FORMAT : timeFormat), timeZone: PICKER_TIME_ZONE };
  const valueText = value && new Intl.DateTimeFormat(locale, formatOptions).format(pickerValue);

  return (
    <>
      <PickerButton
        label={label}
        valueText={valueText}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        hasError={hasError}
        onPress={togglePicker}
      />
      {isExpanded && <DateTimePicker {...pickerProps} display="spinner" themeVariant={scheme} />}
    </>
  );
}
