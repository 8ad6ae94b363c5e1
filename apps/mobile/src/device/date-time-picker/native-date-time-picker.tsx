import SystemPicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker';
import { getEntryClockTime, getEntryTime, getInstantInTimeZone } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePicker, DateTimePickerProps, LocalDateTime } from './date-time-picker';

function getLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const entryTime = getEntryTime(instant, timeZone);
  return { date: entryTime.localDate, time: getEntryClockTime(entryTime) };
}

function getSystemOptions({ value, range, timeZone }: DateTimePickerProps): BaseProps {
  return {
    value: getInstantInTimeZone(value.date, value.time, timeZone),
    minimumDate: getInstantInTimeZone(range.fromDate, '00:00', timeZone),
    maximumDate: getInstantInTimeZone(range.toDate, '23:59', timeZone),
    timeZoneName: timeZone,
  };
}

function WheelPicker(props: DateTimePickerProps): ReactNode {
  const { mode, timeZone, onChange, children } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {children(() => setIsOpen(!isOpen))}
      {isOpen && (
        <SystemPicker
          {...getSystemOptions(props)}
          mode={mode}
          display="spinner"
          style={styles.wheel}
          onValueChange={(_event, instant) => onChange(getLocalDateTime(instant, timeZone))}
        />
      )}
    </>
  );
}

// Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog.
function DialogPicker(props: DateTimePickerProps): ReactNode {
  const { mode, timeZone, onChange, children } = props;

  function openTimeDialog(value: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      timeZoneName: timeZone,
      onValueChange: (_event, instant) => onChange(getLocalDateTime(instant, timeZone)),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      ...getSystemOptions(props),
      mode: 'date',
      onValueChange: (_event, instant) => {
        onChange(getLocalDateTime(instant, timeZone));
        if (mode === 'datetime') openTimeDialog(instant);
      },
    });
  }

  return children(openDateDialog);
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'ios' ? WheelPicker : DialogPicker;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
