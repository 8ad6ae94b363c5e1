import { unitSystemSchema, type UnitSystem } from '@sorrel/contracts';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, SegmentedControl } from '../../components';
import { useProfile } from '../../store';
import { formatHeightInput, parseHeightInput } from './height-input';
import type { ProfileFormControl } from './profile-form-schema';

export function UnitsField({ control }: { control: ProfileFormControl }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { field: unitField } = useController({ control, name: 'unitSystem' });
  const { field: heightField } = useController({ control, name: 'heightCm' });

  function changeUnitSystem(unitSystem: UnitSystem): void {
    const heightCm = parseHeightInput(heightField.value, unitField.value, profile.heightCm);
    if (!Number.isNaN(heightCm)) heightField.onChange(formatHeightInput(heightCm));
    unitField.onChange(unitSystem);
  }

  return (
    <Field label={t('profile.units')} hint={t(`profile.unitHints.${unitField.value}`)}>
      <SegmentedControl
        label={t('profile.units')}
        options={unitSystemSchema.options.map((value) => ({
          value,
          label: t(`profile.unitSystems.${value}`),
        }))}
        value={unitField.value}
        onChange={changeUnitSystem}
      />
    </Field>
  );
}
