import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { FieldPair } from './field-pair';
import { NumberField } from './number-field';
import type { LogFormControlProps } from './use-log-form';

export function ActivityFields({ control }: LogFormControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="activityName"
        label={t('logForm.fields.activityName')}
      />
      <FieldPair>
        <NumberField control={control} name="activityMinutes" />
        <NumberField
          control={control}
          name="activityKcal"
          placeholder={t('logForm.optionalPlaceholder')}
        />
      </FieldPair>
    </>
  );
}
