import type { PlanItem } from '@sorrel/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark, Card, IconTile, Markdown, Text } from '../../components';
import { SIZE, useTheme } from '../../theme';

export function TipCard({ item }: { item: PlanItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconTile icon="bulb-outline" tone="sleep" />
      <View style={styles.text}>
        <Text variant="label" weight="semibold" color="sleep">
          {item.bodyMd ? item.title : t('plan.rows.tip')}
        </Text>
        {item.bodyMd ? <Markdown source={item.bodyMd} /> : <Text>{item.title}</Text>}
      </View>
    </Card>
  );
}

export function MotivationCard({ item }: { item: PlanItem }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.accentMuted }]}>
      <BrandMark size={SIZE.touchTarget} />
      <View style={styles.text}>
        <Text weight="semibold">{item.title}</Text>
        {item.bodyMd ? <Markdown source={item.bodyMd} /> : null}
        <Text variant="label" color="accent">
          {t('today.motivationSource')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
});
