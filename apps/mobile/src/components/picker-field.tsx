import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import { Field, type FieldProps } from './field';
import { InputFrame } from './input-frame';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  value,
  placeholder,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable aria-label={fieldProps.label} aria-valuetext={text} onPress={() => onPress()}>
        <InputFrame hasError={Boolean(fieldProps.error)}>
          <Text color={value === null ? 'textSecondary' : 'textPrimary'} style={styles.value}>
            {text}
          </Text>
        </InputFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.md },
});
