import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandLogo, DetailScreen, ScreenTitle, Text } from '../../components';
import { SPACING } from '../../theme';
import { PasskeySignIn } from '../passkeys/passkey-sign-in';
import { CodeSignInForm } from './code-sign-in-form';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={<BrandLogo />}>
      <View style={styles.title}>
        <ScreenTitle title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')} />
      </View>
      <CodeSignInForm />
      <PasskeySignIn />
      <Text variant="label" color="textSecondary" align="center" style={styles.footnote}>
        {t('errors.notPatient')}
      </Text>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  footnote: { alignSelf: 'center', maxWidth: 300, marginTop: 'auto', paddingTop: SPACING.md },
});
