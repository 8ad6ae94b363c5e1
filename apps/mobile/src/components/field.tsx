import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  /** Shown in parentheses after the label, such as "optional". */
  labelNote?: string;
  /** Keeps `label` as the accessible name only, for a field inside a labeled group. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Marks the control as invalid without the message, which its group shows at full width. */
  isErrorHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  labelNote,
  isLabelHidden = false,
  hint,
  error,
  isErrorHidden = false,
  style,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const visibleError = isErrorHidden ? undefined : error;
  useAnnouncement(visibleError);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" weight="semibold">
          {label}
          {labelNote && <Text variant="label" color="textSecondary">{` (${labelNote})`}</Text>}
        </Text>
      )}
      {children}
      {visibleError ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={19} color="danger" />
          <Text
            role="alert"
            variant="label"
            weight="semibold"
            color="danger"
            style={styles.errorText}
          >
            {visibleError}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
