import { calendarDateSchema } from '@sorrel/contracts';
import { isDateInRange } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../../apps/mobile/src/device/date-time-picker/date-time-picker';

const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Text inputs in place of the system picker. Like it, they report only selectable values. */
export function FakeDateTimePicker({
  mode,
  value,
  range,
  onChange,
  children,
}: DateTimePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function changeDate(date: string): void {
    const isSelectable = calendarDateSchema.safeParse(date).success && isDateInRange(date, range);
    if (isSelectable) onChange({ ...value, date });
  }

  function changeTime(time: string): void {
    if (CLOCK_TIME_PATTERN.test(time)) onChange({ ...value, time });
  }

  return (
    <>
      {children(() => setIsOpen(!isOpen))}
      {isOpen && (
        <TextInput
          aria-label="Picker date"
          placeholder="YYYY-MM-DD"
          defaultValue={value.date}
          onChangeText={changeDate}
          style={styles.input}
        />
      )}
      {isOpen && mode === 'datetime' && (
        <TextInput
          aria-label="Picker time"
          placeholder="HH:mm"
          defaultValue={value.time}
          onChangeText={changeTime}
          style={styles.input}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { padding: 12, borderRadius: 12, backgroundColor: 'gainsboro', color: 'black' },
});
