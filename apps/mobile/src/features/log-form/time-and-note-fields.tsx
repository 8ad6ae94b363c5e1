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
import { Keyboard } from 'react-native';

import { FormTextField, PickerField } from '../../components';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { formatRelativeDate } from '../../i18n';
import { useCurrentDate, useTimeZone } from '../../store';
import { FieldPair } from './field-pair';
import type { LogFormControlProps } from './use-log-form';

interface TimeAndNoteFieldsProps extends LogFormControlProps {
  /** An entry from the plan stays on its plan date. */
  isDateFixed: boolean;
}

export function TimeAndNoteFields({ control, isDateFixed }: TimeAndNoteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceAdapters();
  const currentDate = useCurrentDate();
  const timeZone = useTimeZone();
  const type = useWatch({ control, name: 'type' });
  const { field, fieldState } = useController({ control, name: 'time' });
  const { value: entryTime, onChange } = field;
  const { localDate } = entryTime;
  const range = isDateFixed
    ? { fromDate: localDate, toDate: localDate }
    : { fromDate: getHistoryStart(currentDate), toDate: currentDate };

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
        <FieldPair>
          <PickerField
            label={t(type === 'sleep' ? 'logForm.wakeTime' : 'logForm.time')}
            value={`${formatRelativeDate(localDate, currentDate, 'monthDay')}, ${formatEntryTime(entryTime)}`}
            error={fieldState.error?.message}
            onPress={() => {
              Keyboard.dismiss();
              togglePicker();
            }}
          />
          <FormTextField
            control={control}
            name="note"
            label={t('logForm.fields.note')}
            placeholder={t('logForm.optionalPlaceholder')}
          />
        </FieldPair>
      )}
    </DateTimePicker>
  );
}
