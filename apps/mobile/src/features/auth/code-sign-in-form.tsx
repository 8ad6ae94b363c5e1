import { hasErrorReason } from '@sorrel/client';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Callout, Card, TextField } from '../../components';
import { describeError } from '../../i18n';
import { COMPACT_FONT_SCALE, FONT_FAMILIES, SPACING } from '../../theme';
import { useCodeSignIn } from './use-code-sign-in';

export function CodeSignInForm(): ReactElement {
  const { t } = useTranslation();
  const { form, submitCode, requestCode, isSigningIn, isRequestingCode, requestedEmail, error } =
    useCodeSignIn();
  const isRejected = hasErrorReason(error, 'sign_in_failed');

  return (
    <Card style={styles.card}>
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('auth.signIn.email')}
            error={fieldState.error && t('auth.signIn.emailError')}
            value={field.value}
            onChangeText={field.onChange}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('code')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('auth.signIn.code')}
            hint={t('auth.signIn.codeHint')}
            error={fieldState.error && t('auth.signIn.codeError')}
            value={field.value}
            onChangeText={field.onChange}
            autoComplete="one-time-code"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submitCode}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            inputStyle={styles.code}
          />
        )}
      />
      {error && (
        <Callout
          tone="danger"
          message={describeError(error)}
          detail={isRejected ? t('auth.signIn.checkCode') : undefined}
        />
      )}
      {requestedEmail && (
        <Callout
          tone="food"
          icon="mail-outline"
          message={t('auth.signIn.codeRequested')}
          detail={t('auth.signIn.codeRequestedDetail', { email: requestedEmail })}
        />
      )}
      <View style={styles.actions}>
        <Button label={t('auth.signIn.submit')} isLoading={isSigningIn} onPress={submitCode} />
        <Button
          label={t('auth.signIn.requestCode')}
          icon="mail-outline"
          variant="tinted"
          isLoading={isRequestingCode}
          onPress={requestCode}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, paddingVertical: 20 },
  code: { fontFamily: FONT_FAMILIES.semibold, fontSize: 24, letterSpacing: 6, textAlign: 'center' },
  actions: { gap: SPACING.sm },
});
