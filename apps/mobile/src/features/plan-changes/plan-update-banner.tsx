import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconButton, Text, Touchable } from '../../components';
import { usePatientActions, usePlanChanges } from '../../store';
import { SIZE, SPACING } from '../../theme';

export function PlanUpdateBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isSeen, itemChanges, targetChanges } = usePlanChanges();
  const { markPlanSeen } = usePatientActions();
  if (isSeen) return null;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.navigate('/plan-changes')} style={styles.link}>
        <Icon name="sync-circle" size={26} color="accent" />
        <Text variant="label" weight="semibold" style={styles.text}>
          {t('planChanges.updated')}
          {' · '}
          <Text variant="label" weight="semibold" color="accent">
            {t('planChanges.count', { count: itemChanges.length + targetChanges.length })}
          </Text>
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        color="textSecondary"
        label={t('planChanges.dismiss')}
        onPress={markPlanSeen}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1 },
});
