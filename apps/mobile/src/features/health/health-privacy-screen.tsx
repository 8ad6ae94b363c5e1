import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, DetailScreen, Text } from '../../components';
import { SPACING } from '../../theme';
import { useHealthStoreName } from './use-health-store-name';

const SECTIONS = ['reading', 'purpose', 'recipients', 'control'] as const;

/** Health Connect's privacy policy link opens this screen, so it must work without a session. */
export function HealthPrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  return (
    <DetailScreen title={t('health.privacy.title')}>
      {SECTIONS.map((section) => (
        <Card key={section} style={styles.section}>
          <Text role="heading" variant="heading">
            {t(`health.privacy.${section}.title`)}
          </Text>
          <Text color="textSecondary">{t(`health.privacy.${section}.body`, { storeName })}</Text>
        </Card>
      ))}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
