import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { COMPACT_FONT_SCALE, SIZE, SPACING, TYPOGRAPHY, useTheme } from '../theme';
import { Field, type FieldProps } from './field';
import { InputFrame } from './input-frame';
import { Text } from './text';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit shown at the end of the input. */
  suffix?: string;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelNote,
  isLabelHidden,
  hint,
  error,
  isErrorHidden,
  style,
  suffix,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, labelNote, isLabelHidden, hint, error, isErrorHidden, style }}>
      <InputFrame hasError={Boolean(error)} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
            inputStyle,
          ]}
        />
        {suffix ? (
          <Text color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {suffix}
          </Text>
        ) : null}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minHeight: SIZE.control - 4,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
