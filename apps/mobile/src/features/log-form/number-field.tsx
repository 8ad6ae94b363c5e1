import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, type TextField } from '../../components';
import { useProfile } from '../../store';
import { getFieldUnit, isDecimalField, type NumberFieldName } from './number-field-rules';
import type { LogFormControlProps } from './use-log-form';

interface NumberFieldProps extends LogFormControlProps, Partial<ComponentProps<typeof TextField>> {
  name: NumberFieldName;
}

export function NumberField(props: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  return (
    <FormTextField
      label={t(`logForm.fields.${props.name}`)}
      suffix={getFieldUnit(props.name, unitSystem)}
      inputMode={isDecimalField(props.name, unitSystem) ? 'decimal' : 'numeric'}
      {...props}
    />
  );
}
