import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, Text } from '../../components';
import { SPACING, useIsLargeText } from '../../theme';
import { NumberField } from './number-field';
import { rowStyles } from './row-styles';
import type { LogFormControlProps } from './use-log-form';

// The rules span fields, so typing in one can clear another's error.
const BODY_FIELD_NAMES = ['weight', 'waist', 'bpSys', 'bpDia'] as const;

export function BodyFields({ control }: LogFormControlProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const isLargeText = useIsLargeText();
  const fieldProps = { control, dependentNames: BODY_FIELD_NAMES };
  return (
    <>
      <NumberField {...fieldProps} name="weight" labelNote={t('logForm.optional')} />
      <NumberField {...fieldProps} name="waist" labelNote={t('logForm.optional')} />
      <Field
        label={t('logForm.bloodPressure')}
        labelNote={t('logForm.bloodPressureNote')}
        error={(errors.bpSys ?? errors.bpDia)?.message}
      >
        <View style={isLargeText ? styles.stack : rowStyles.row}>
          <NumberField
            {...fieldProps}
            name="bpSys"
            isLabelHidden
            isErrorHidden
            suffix={t('logForm.upper')}
            style={!isLargeText && rowStyles.cell}
          />
          {!isLargeText && (
            <Text aria-hidden variant="heading" color="textSecondary" style={styles.separator}>
              /
            </Text>
          )}
          <NumberField
            {...fieldProps}
            name="bpDia"
            isLabelHidden
            isErrorHidden
            suffix={t('logForm.lower')}
            style={!isLargeText && rowStyles.cell}
          />
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  separator: { marginTop: SPACING.md },
});
