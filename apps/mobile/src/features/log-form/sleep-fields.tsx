import { formatLogValues } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout, Chip, Field, FormTextField } from '../../components';
import { useLogEntries, useProfile } from '../../store';
import { rowStyles } from './row-styles';
import type { LogFormControlProps } from './use-log-form';

const RATINGS = ['1', '2', '3', '4', '5'];

function SleepQualityField({ control }: LogFormControlProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'sleepQuality' }).field;
  return (
    <Field
      label={t('logForm.fields.sleepQuality')}
      labelNote={t('logForm.optional')}
      hint={t('logForm.sleepQualityHint')}
    >
      <View role="radiogroup" style={rowStyles.row}>
        {RATINGS.map((rating) => (
          <Chip
            key={rating}
            label={rating}
            accessibilityLabel={t('logForm.sleepQualityOption', { rating })}
            isSelected={rating === value}
            onPress={() => onChange(rating === value ? '' : rating)}
            style={rowStyles.cell}
          />
        ))}
      </View>
    </Field>
  );
}

export function SleepFields({ control }: LogFormControlProps): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { errors } = useFormState({ control });
  const { localDate } = useWatch({ control, name: 'time' });
  const importedNight = useLogEntries(localDate).find(
    (entry) => entry.type === 'sleep' && entry.source === 'health',
  );
  return (
    <>
      <Field label={t('logForm.timeAsleep')} error={errors.sleepHours?.message}>
        <View style={rowStyles.row}>
          <FormTextField
            control={control}
            name="sleepHours"
            label={t('logForm.fields.sleepHours')}
            isLabelHidden
            isErrorHidden
            suffix="h"
            inputMode="decimal"
            style={rowStyles.cell}
          />
          <FormTextField
            control={control}
            name="sleepMinutes"
            dependentNames={['sleepHours']}
            label={t('logForm.fields.sleepMinutes')}
            isLabelHidden
            suffix="min"
            inputMode="numeric"
            style={rowStyles.cell}
          />
        </View>
      </Field>
      {importedNight && (
        <Callout
          tone="sleep"
          message={t('logForm.importedNight', {
            duration: formatLogValues(importedNight, unitSystem),
          })}
        />
      )}
      <SleepQualityField control={control} />
    </>
  );
}
