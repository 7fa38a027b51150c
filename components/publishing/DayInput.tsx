import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui';
import { colours } from '@/constants/theme';
import { dayOf } from '@/domain/publishing';

import type { DayInputProps } from './day-input.types';
import { dayText } from './words';

/** The phone's own date picker: a control in the form on iOS, and a dialog on Android. */
export function DayInput({ label, value, earliest, onChange }: DayInputProps): ReactElement {
  const picker = {
    mode: 'date',
    value: parseISO(value),
    // iOS would show a past day as the earliest one, without saying that it has changed.
    minimumDate: parseISO(value < earliest ? value : earliest),
    onValueChange: (_: unknown, date: Date): void => onChange(dayOf(date)),
  } as const;
  if (Platform.OS === 'android') {
    return (
      <Button
        kind="outline"
        icon="calendar"
        label={dayText(value)}
        aria-label={`${label}: ${dayText(value)}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <View className="min-h-11 items-start justify-center">
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant="light"
        accentColor={colours.brand.DEFAULT}
        accessibilityLabel={label}
      />
    </View>
  );
}
