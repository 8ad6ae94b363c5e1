import { formatDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, PickerField } from '../../components';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { useCurrentDate, useTimeZone } from '../../store';
import { SIZE, SPACING } from '../../theme';
import type { ProfileFormControl } from './profile-form-schema';

const EARLIEST_BIRTH_DATE = '1910-01-01';
// Near most patients' birth year, to shorten the scroll.
const INITIAL_PICKER_DATE = '1972-01-01';

export function BirthDateField({ control }: { control: ProfileFormControl }): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceAdapters();
  const { field } = useController({ control, name: 'birthDate' });
  const currentDate = useCurrentDate();
  const timeZone = useTimeZone();
  return (
    <DateTimePicker
      mode="date"
      value={{ date: field.value ?? INITIAL_PICKER_DATE, time: '12:00' }}
      range={{ fromDate: EARLIEST_BIRTH_DATE, toDate: currentDate }}
      timeZone={timeZone}
      onChange={({ date }) => field.onChange(date)}
    >
      {(togglePicker) => (
        <View style={styles.row}>
          <PickerField
            label={t('profile.birthDate')}
            labelNote={t('profile.optional')}
            value={field.value && formatDate(field.value, 'monthDayYear')}
            placeholder={t('profile.chooseBirthDate')}
            onPress={togglePicker}
            style={styles.field}
          />
          {field.value !== null && (
            <View style={styles.action}>
              <IconButton
                icon="close"
                variant="muted"
                label={t('profile.removeBirthDate')}
                onPress={() => field.onChange(null)}
              />
            </View>
          )}
        </View>
      )}
    </DateTimePicker>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  action: { height: SIZE.control, justifyContent: 'center' },
});
