import type { UnitSystem } from '@sorrel/contracts';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, TextField } from '../../components';
import { SPACING } from '../../theme';
import { formatHeightLimit, type HeightInput } from './height-input';
import type { ProfileFormControl } from './profile-form-schema';

const HEIGHT_PARTS: Record<UnitSystem, (keyof HeightInput)[]> = {
  metric: ['centimeters'],
  imperial: ['feet', 'inches'],
};

export function HeightField({ control }: { control: ProfileFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'heightCm' });
  const unitSystem = useWatch({ control, name: 'unitSystem' });
  const limits = {
    min: formatHeightLimit('min', unitSystem),
    max: formatHeightLimit('max', unitSystem),
  };
  return (
    <Field
      label={t('profile.height')}
      labelNote={t('profile.optional')}
      error={fieldState.error && t('profile.errors.height', limits)}
    >
      <View style={styles.row}>
        {HEIGHT_PARTS[unitSystem].map((part, index) => (
          <TextField
            key={part}
            // A failed submit focuses this input, which scrolls the error into view.
            ref={index === 0 ? field.ref : undefined}
            label={t(`profile.heightFields.${part}.label`)}
            isLabelHidden
            suffix={t(`profile.heightFields.${part}.symbol`)}
            inputMode={part === 'feet' ? 'numeric' : 'decimal'}
            value={field.value[part]}
            onChangeText={(text) => field.onChange({ ...field.value, [part]: text })}
            style={styles.part}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  part: { flex: 1 },
});
