import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandLogo, Button, Callout, DetailScreen, ScreenTitle } from '../../components';
import { describeError } from '../../i18n';
import { useProfile, useSessionActions } from '../../store';
import { SPACING } from '../../theme';
import { DisclaimerCard } from './disclaimer-card';

export function AcceptDisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { clinicName } = useProfile();
  const { acceptDisclaimer, signOut } = useSessionActions();
  const acceptance = useMutation({ mutationFn: acceptDisclaimer });
  return (
    <DetailScreen
      title={<BrandLogo />}
      hasBackButton={false}
      footer={
        <>
          {acceptance.error && <Callout tone="danger" message={describeError(acceptance.error)} />}
          <Button
            label={t('disclaimer.accept')}
            isLoading={acceptance.isPending}
            onPress={acceptance.mutate}
          />
          <Button
            label={t('disclaimer.decline')}
            variant="outlined"
            onPress={() => void signOut()}
          />
        </>
      }
    >
      <View style={styles.title}>
        <ScreenTitle
          title={t('disclaimer.title')}
          subtitle={t('disclaimer.introduction', { clinicName })}
        />
      </View>
      <DisclaimerCard />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
