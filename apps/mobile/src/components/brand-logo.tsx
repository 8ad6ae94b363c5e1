import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { BrandMark } from './brand-mark';
import { CompactText } from './compact-text';

export function BrandLogo(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.logo}>
      <BrandMark size={40} />
      <CompactText variant="title" color="accent">
        {t('common.appName')}
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
