import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components';
import { SPACING, useTheme } from '../../theme';
import { PasskeyErrorCallout } from './passkey-error-callout';
import { usePasskeySignInMutation } from './passkey-requests';

/** The passkey identifies the account, so no email address is needed. */
export function PasskeySignIn(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const signInRequest = usePasskeySignInMutation();
  const line = <View style={[styles.line, { backgroundColor: colors.divider }]} />;

  function startSignIn(): void {
    Keyboard.dismiss();
    signInRequest.mutate();
  }

  return (
    <View style={styles.section}>
      <View style={styles.separator}>
        {line}
        <Text variant="label" color="textSecondary">
          {t('passkeys.separator')}
        </Text>
        {line}
      </View>
      {signInRequest.error && <PasskeyErrorCallout error={signInRequest.error} />}
      <Button
        label={t('passkeys.signIn')}
        icon="key-outline"
        variant="outlined"
        isLoading={signInRequest.isPending}
        onPress={startSignIn}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  line: { flex: 1, height: 1 },
});
