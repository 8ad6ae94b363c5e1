import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { NumberField } from './number-field';
import type { LogFormControlProps } from './use-log-form';

export function FoodFields({ control }: LogFormControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField control={control} name="foodName" label={t('logForm.fields.foodName')} />
      <NumberField control={control} name="foodKcal" />
    </>
  );
}
