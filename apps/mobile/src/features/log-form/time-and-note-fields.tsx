import {
  formatEntryTime,
  getEntryClockTime,
  getEntryTime,
  getHistoryStart,
  getInstantInTimeZone,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormTextField, PickerField } from '../../components';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { formatRelativeDate } from '../../i18n';
import { useCurrentDate, useTimeZone } from '../../store';
import { SPACING } from '../../theme';
import type { LogFormControlProps } from './use-log-form';

// Fits "Today, 12:24 PM". The two fields stack where they would be narrower.
const MIN_FIELD_WIDTH = 170;

interface TimeAndNoteFieldsProps extends LogFormControlProps {
  /** An entry from the plan stays on its plan date. */
  isDateFixed: boolean;
}

export function TimeAndNoteFields({ control, isDateFixed }: TimeAndNoteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceAdapters();
  const { fontScale } = useWindowDimensions();
  const currentDate = useCurrentDate();
  const timeZone = useTimeZone();
  const type = useWatch({ control, name: 'type' });
  const { field, fieldState } = useController({ control, name: 'time' });
  const { value: entryTime, onChange } = field;
  const { localDate } = entryTime;
  const range = isDateFixed
    ? { fromDate: localDate, toDate: localDate }
    : { fromDate: getHistoryStart(currentDate), toDate: currentDate };
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };

  return (
    <DateTimePicker
      mode="datetime"
      value={{ date: localDate, time: getEntryClockTime(entryTime) }}
      range={range}
      timeZone={timeZone}
      onChange={({ date, time }) =>
        onChange(getEntryTime(getInstantInTimeZone(date, time, timeZone), timeZone))
      }
    >
      {(togglePicker) => (
        <View style={styles.row}>
          <PickerField
            label={t(type === 'sleep' ? 'logForm.wakeTime' : 'logForm.time')}
            value={`${formatRelativeDate(localDate, currentDate, 'monthDay')}, ${formatEntryTime(entryTime)}`}
            error={fieldState.error?.message}
            onPress={() => {
              Keyboard.dismiss();
              togglePicker();
            }}
            style={fieldStyle}
          />
          <FormTextField
            control={control}
            name="note"
            label={t('logForm.fields.note')}
            placeholder={t('logForm.notePlaceholder')}
            style={fieldStyle}
          />
        </View>
      )}
    </DateTimePicker>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
});
