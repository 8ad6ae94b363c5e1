import { LIMITS } from '@sorrel/contracts';
import type { ReactElement } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import { describeTextError } from '../../i18n';
import type { ProfileFormControl } from './profile-form-schema';

export function NameField({ control }: { control: ProfileFormControl }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'name' });

  function describeNameError({ type }: FieldError): string {
    return type === 'too_small'
      ? t('profile.errors.nameRequired')
      : describeTextError(type, LIMITS.nameLength);
  }

  return (
    <TextField
      ref={ref}
      label={t('profile.name')}
      value={value}
      onChangeText={onChange}
      error={error && describeNameError(error)}
      autoCapitalize="words"
      autoComplete="name"
      returnKeyType="done"
    />
  );
}
